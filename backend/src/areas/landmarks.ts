import { setImmediate as nextTurn } from 'node:timers/promises';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { romanise, soundKey } from '@cafe-finder/domain/romanise';
import type { Area } from '@cafe-finder/domain/schemas/area';
import { csvRows } from './csv-rows';
import { bareReading, inside, type Municipality } from './municipalities';
import { placeKey } from './place-keys';

/** One spelling of a place. Of namesakes, the heavier comes first. */
export interface Entry {
  key: string;
  area: Area;
  weight: number;
}

const WEIGHTS = { bigCity: 18, prefecture: 15, city: 14, station: 9, smallTown: 8, ward: 6 };

/** Prefectures, municipalities and stations, under every spelling of their names. */
export class Landmarks {
  private readonly byInitial = new Map<string, Entry[]>();

  add(area: Area, weight: number, names: string[], readings: string[]): void {
    const spoken = readings.map(foldText);
    for (const key of new Set([...names.map(placeKey), ...spoken, ...spoken.map(soundKey)])) {
      const entries = this.byInitial.get(key.charAt(0)) ?? [];
      entries.push({ key, area, weight });
      this.byInitial.set(key.charAt(0), entries);
    }
  }

  startingWith(key: string): Entry[] {
    return this.byInitial.get(key.charAt(0))?.filter((entry) => entry.key.startsWith(key)) ?? [];
  }

  containing(key: string): Entry[] {
    const found: Entry[] = [];
    for (const entries of this.byInitial.values()) {
      for (const entry of entries) if (entry.key.includes(key)) found.push(entry);
    }
    return found;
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
