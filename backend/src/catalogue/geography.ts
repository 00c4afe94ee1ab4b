import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { distanceM, type Point } from '@cafe-finder/domain/geo';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { romanise } from '@cafe-finder/domain/romanise';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { OperatorError } from '../errors';
import { readOpenStations, readTowns, type Station, type Town } from './places/landmarks';
import { nearestMunicipality } from './places/municipal-points';
import { nearestFinder } from './places/nearest-finder';
import { loadOutlines, type Municipality } from './places/outlines';

interface Placement {
  prefectureCode: number;
  municipality?: string;
  /** As an address, from the prefecture down. */
  nearestTown?: string;
  station?: Cafe['station'];
}

export interface Geography {
  /** Null outside Japan. */
  place(point: Point): Placement | null;
}

const TOWN_REACH_M = 5_000;
const STATION_REACH_M = 5_000;
/** How far from a municipality's point a place outside every outline still counts as Japan. */
const SHORE_REACH_M = 15_000;
/** The same with no outlines to go by: Tsushima's far end is 57 km from its point. */
const UNMAPPED_REACH_M = 60_000;

async function readIfPresent<T>(path: string, read: (path: string) => Promise<T>): Promise<T | undefined> {
  if (!existsSync(path)) return undefined;
  try {
    return await read(path);
  } catch (cause) {
    throw new OperatorError(`Cannot read ${path}: ${(cause as Error).message}`, { cause });
  }
}

/** The files disagree on 鎌ケ谷 and 鎌ヶ谷. */
const isSameMunicipality = ({ municipality: a }: Municipality, { municipality: b }: Municipality) =>
  a === b || a.replace('ヶ', 'ケ') === b.replace('ヶ', 'ケ');

const addressOf = ({ prefectureCode, municipality }: Municipality, town?: Town) =>
  `${PREFECTURES[prefectureCode - 1]!.name}${municipality}${town?.name ?? ''}`;

const stationFrom = (point: Point, station: Station): Cafe['station'] => ({
  name: station.name,
  nameLatin: romanise(station.kana) || undefined,
  distanceM: Math.round(distanceM(point, station)),
});

/** Reads whichever area files there are. With none, a place gets only the prefecture of the nearest municipality. */
export async function loadGeography(dataDir: string): Promise<Geography> {
  const areaFile = (name: string) => join(dataDir, 'areas', name);
  const outlineAt = await readIfPresent(areaFile('boundaries.topojson'), loadOutlines);
  const nearestTown = nearestFinder((await readIfPresent(areaFile('towns.csv'), readTowns)) ?? []);
  const nearestStation = nearestFinder(
    (await readIfPresent(areaFile('stations.csv'), readOpenStations)) ?? [],
  );

  return {
    place(point) {
      const outline = outlineAt?.(point);
      // A town over the border would contradict the municipality, however near it is.
      const town = outline
        ? nearestTown(point, TOWN_REACH_M, (town) => isSameMunicipality(town, outline))
        : nearestTown(point, TOWN_REACH_M);
      const area = outline ?? town;
      const prefectureCode = (
        area ?? nearestMunicipality(point, outlineAt ? SHORE_REACH_M : UNMAPPED_REACH_M)
      )?.prefectureCode;
      if (!prefectureCode) return null;
      const station = nearestStation(point, STATION_REACH_M);
      return {
        prefectureCode,
        ...(area && { municipality: area.municipality, nearestTown: addressOf(area, town) }),
        ...(station && { station: stationFrom(point, station) }),
      };
    },
  };
}
