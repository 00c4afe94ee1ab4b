import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from '@cafe-finder/domain/geo';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { MUNICIPAL_POINTS, nearestMunicipality, type MunicipalPoint } from '../places/municipal-points';
import { readAreas } from '../places/outlines';
import { insideTest } from '../places/polygon';
import type { Dice } from './dice';

/** Roughly in proportion to how many cafes a place has; a village is 1. */
const BUSY_PLACES: Record<string, number> = {
  大阪市: 900,
  名古屋市: 650,
  京都市: 550,
  横浜市: 450,
  神戸市: 380,
  福岡市: 380,
  札幌市: 350,
  渋谷区: 320,
  新宿区: 280,
  港区: 280,
  千代田区: 260,
  中央区: 220,
  仙台市: 200,
  広島市: 200,
};
const DENSE_FROM_WEIGHT = 100;
const CAPITALS = new Set(PREFECTURES.map((capital) => nearestMunicipality(capital, 10_000)));

function weightOf(place: MunicipalPoint): number {
  if (place.name.endsWith('区')) return BUSY_PLACES[place.name] ?? DENSE_FROM_WEIGHT;
  if (CAPITALS.has(place)) return BUSY_PLACES[place.name] ?? 70;
  return place.name.endsWith('市') ? 9 : place.name.endsWith('町') ? 2 : 1;
}

function japanCoast() {
  const atlas = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const japan = readAreas(readFileSync(atlas, 'utf8')).filter(
    ({ properties }) => properties.name === 'Japan',
  );
  return insideTest(japan.flatMap(({ polygons }) => polygons.flat()));
}

const toSixPlaces = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function stepFrom({ lat, lng }: Point, metres: number, dice: Dice): Point {
  const bearing = dice.fraction() * 2 * Math.PI;
  const degrees = metres / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return {
    lat: toSixPlaces(lat + degrees * Math.cos(bearing)),
    lng: toSixPlaces(lng + (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}

export interface Site extends Point {
  place: MunicipalPoint;
  dense: boolean;
}

/** Gives the site of the nth cafe: one in each municipality first, and then more where there are more people. */
export function siteChooser(dice: Dice): (nth: number) => Site {
  const isOnLand = japanCoast();
  const anyPlace = dice.weighted(MUNICIPAL_POINTS, weightOf);

  return (nth) => {
    const place = MUNICIPAL_POINTS[nth] ?? anyPlace();
    const weight = weightOf(place);
    const spreadM = place.name.endsWith('区') ? 800 : 600 + 45 * Math.sqrt(weight);
    // Cafes thin out from the centre. The coast is coarse, so a step into the sea is tried again shorter.
    let metres = 40 - spreadM * Math.log((1 - dice.fraction()) * (1 - dice.fraction() * 0.7));
    let point = stepFrom(place, metres, dice);
    while (metres > 150 && !isOnLand(point)) point = stepFrom(place, (metres *= 0.7), dice);
    return { ...point, place, dense: weight >= DENSE_FROM_WEIGHT };
  };
}
