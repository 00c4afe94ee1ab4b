import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Credit } from '@cafe-finder/domain/schemas/credits';
import type { Context } from '../context';
import { readCredits } from '../database/credit-rows';

/** The files of the data folder that are read where they lie. */
const FILE_CREDITS: (Omit<Credit, 'publishers'> & { file: string })[] = [
  {
    file: 'areas/towns.csv',
    id: 'towns',
    credit: 'Geolonia 住所データ',
    licence: 'CC BY 4.0',
    url: 'https://github.com/geolonia/japanese-addresses',
  },
  {
    file: 'areas/stations.csv',
    id: 'stations',
    credit: '駅データ (Seo-4d696b75/station_database)',
    licence: 'CC BY-SA 4.0',
    url: 'https://github.com/Seo-4d696b75/station_database',
  },
  {
    file: 'areas/municipalities.json',
    id: 'municipalities',
    credit: 'localgovjp (Code for Fukui)',
    licence: 'CC0 1.0',
    url: 'https://github.com/code4fukui/localgovjp',
  },
  {
    file: 'areas/boundaries.topojson',
    id: 'boundaries',
    credit: '国土数値情報（行政区域）国土交通省を加工して作成',
    licence: '国土数値情報 利用規約',
    url: 'https://github.com/smartnews-smri/japan-topography',
  },
  {
    file: 'basemap/japan.pmtiles',
    id: 'basemap',
    credit: '© OpenMapTiles © OpenStreetMap contributors',
    licence: 'CC BY 4.0, ODbL 1.0',
    url: 'https://openmaptiles.org/',
  },
];

/** The imported sources, then the area and map files that are present. */
export function listCredits({ db, settings }: Context): Credit[] {
  const present = FILE_CREDITS.flatMap(({ file, ...credit }) =>
    existsSync(join(settings.dataDir, file)) ? [{ ...credit, publishers: [] }] : [],
  );
  return [...readCredits(db), ...present];
}
