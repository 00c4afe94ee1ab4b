export const PARTS = ['areas', 'permits', 'osm'] as const;
export type Part = (typeof PARTS)[number];

export interface Download {
  part: Part;
  /** Its path in the data folder. */
  file: string;
  url: string;
}

const GITHUB = 'https://raw.githubusercontent.com';

export const OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

export const DOWNLOADS: Download[] = [
  { part: 'areas', file: 'areas/towns.csv', url: 'https://geolonia.github.io/japanese-addresses/latest.csv' },
  {
    part: 'areas',
    file: 'areas/stations.csv',
    url: `${GITHUB}/Seo-4d696b75/station_database/c07b4598b21826cc10190bbcb279582528ef775b/out/main/station.csv`,
  },
  {
    part: 'areas',
    file: 'areas/municipalities.json',
    url: `${GITHUB}/code4fukui/localgovjp/232edc3ae7b6e58d7cc931df6ee09dc7ce2c2257/localgovjp.json`,
  },
  {
    part: 'areas',
    file: 'areas/boundaries.topojson',
    url: `${GITHUB}/smartnews-smri/japan-topography/b403e71eb97f1fdf32f63d16bd485129f703855e/data/municipality/topojson/s0010/N03-21_210101.json`,
  },
  {
    part: 'permits',
    file: 'cafes/permits.csv',
    url: 'https://food.japan-facilities.com/api/facilities-all.csv',
  },
];
