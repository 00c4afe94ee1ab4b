import { setImmediate as nextTurn } from 'node:timers/promises';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { romanise, soundKey } from '@cafe-finder/domain/romanise';
import type { Area } from '@cafe-finder/domain/schemas/area';
import { JoinedTexts } from '../search/joined-texts';
import { csvRows } from './csv-rows';
import { bareReading, inside, type Municipality } from './municipalities';
import { placeKey } from './place-keys';

/** One spelling of a place. Of namesakes, the heavier comes first. */
export interface Entry {
  key: string;
  area: Area;
  weight: number;
}

const MOST_INNER_MATCHES = 200;
const WEIGHTS = { bigCity: 18, prefecture: 15, city: 14, station: 9, smallTown: 8, ward: 6 };

/** Prefectures, municipalities and stations, under every spelling of their names. */
export class Landmarks {
  private readonly byInitial = new Map<string, Entry[]>();
  private allKeys?: JoinedTexts<Entry>;

  add(area: Area, weight: number, names: string[], readings: string[]): void {
    this.allKeys = undefined;
    const spoken = readings.map(foldText);
    for (const key of new Set([...names.map(placeKey), ...spoken, ...spoken.map(soundKey)])) {
      const entries = this.byInitial.get(key.charAt(0)) ?? [];
      entries.push({ key, area, weight });
      this.byInitial.set(key.charAt(0), entries);
    }
  }

  startingWith(key: string): Entry[] {
    // One letter or syllable begins too many stations for any to be a fair guess.
    const lightest = /^([a-zぁ-ゖ]|[a-z][aiueo])$/.test(key) ? WEIGHTS.city : 0;
    const entries = this.byInitial.get(key.charAt(0)) ?? [];
    return entries.filter((entry) =>
      entry.weight >= lightest ? entry.key.startsWith(key) : entry.key === key,
    );
  }

  containing(key: string): Entry[] {
    if (!this.allKeys) {
      const entries = [...this.byInitial.values()].flat();
      this.allKeys = new JoinedTexts(
        entries,
        entries.map((entry) => entry.key),
      );
    }
    return this.allKeys.holding(key, MOST_INNER_MATCHES);
  }
}

function addPrefectures(landmarks: Landmarks): void {
  for (const { code, name, kana, latin, lat, lng } of PREFECTURES) {
    landmarks.add(
      {
        name,
        nameLatin: latin,
        kind: 'prefecture',
        within: '',
        withinLatin: null,
        prefectureCode: code,
        lat,
        lng,
        precision: 'prefecture',
      },
      WEIGHTS.prefecture,
      [name, name.replace(/[都府県]$/, '')],
      [kana, kana.replace(/(と|ふ|けん)$/, ''), `${latin} prefecture`],
    );
  }
}

function addMunicipality(
  landmarks: Landmarks,
  { name, ownName, kana, city, hasWards, area }: Municipality,
): void {
  const bare = bareReading(ownName, kana);
  const size = hasWards
    ? 'bigCity'
    : area.kind === 'ward'
      ? 'ward'
      : name.endsWith('市')
        ? 'city'
        : 'smallTown';
  landmarks.add(
    area,
    WEIGHTS[size],
    [name, ownName, ownName.slice(0, -1)],
    [kana, bare, city ? city.kana + kana : `${bare} city`],
  );
}

export async function addStations(
  landmarks: Landmarks,
  path: string,
  municipalities: Municipality[],
): Promise<void> {
  const longestFirst = municipalities.toSorted((a, b) => b.name.length - a.name.length);
  const byPrefecture = PREFECTURES.map(({ code }) =>
    longestFirst.filter(({ area }) => area.prefectureCode === code),
  );
  const columns = [
    /^original_name$/,
    /^name_kana$/,
    /^prefecture$/,
    /^address$/,
    /^closed$/,
    /^lat$/,
    /^lng$/,
  ];
  for await (const [name, kana, code, address, closed, ...point] of csvRows(path, columns)) {
    const prefecture = PREFECTURES[Number(code) - 1];
    const [lat, lng] = point.map(Number);
    if (closed === '1' || !prefecture || !name || !lat || !lng) continue;
    const home = byPrefecture[prefecture.code - 1]!.find((municipality) =>
      address?.includes(municipality.name),
    );
    const area: Area = {
      name: name.endsWith('駅') ? name : `${name}駅`,
      nameLatin: kana ? `${romanise(kana)} Station` : null,
      kind: 'station',
      ...(home
        ? inside(home)
        : { within: prefecture.name, withinLatin: prefecture.latin, prefectureCode: prefecture.code }),
      lat,
      lng,
      precision: 'station',
    };
    landmarks.add(
      area,
      WEIGHTS.station,
      [name, area.name, name.replace(/〈.*/, '駅')],
      kana ? [kana, `${kana}えき`] : [],
    );
  }
}

export async function listLandmarks(municipalities: Municipality[]): Promise<Landmarks> {
  const landmarks = new Landmarks();
  addPrefectures(landmarks);
  for (const [index, municipality] of municipalities.entries()) {
    addMunicipality(landmarks, municipality);
    if (index % 50 === 0) await nextTurn();
  }
  return landmarks;
}
