import { readFile } from 'node:fs/promises';
import { feature } from 'topojson-client';
import type { Point } from '@cafe-finder/domain/geo';
import { insideTest, type Ring } from './polygon';

export interface Municipality {
  prefectureCode: number;
  /** With its county or city, as in an address: 石狩郡当別町, 札幌市中央区. */
  municipality: string;
}

const CELLS_PER_DEGREE = 10;
const cell = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);
const cellKey = (x: number, y: number) => x * 10_000 + y;

/** The grid cells that a polygon's bounding box touches. */
function* cellsUnder([shell = []]: Ring[]) {
  const xs = shell.map(([lng]) => cell(lng!));
  const ys = shell.map(([, lat]) => cell(lat!));
  for (let x = Math.min(...xs); x <= Math.max(...xs); x++) {
    for (let y = Math.min(...ys); y <= Math.max(...ys); y++) yield cellKey(x, y);
  }
}

/** Every area in a TopoJSON file. */
export function readAreas(topoJson: string) {
  const topology: Parameters<typeof feature>[0] = JSON.parse(topoJson);
  return Object.values(topology.objects)
    .map((layer) => feature(topology, layer))
    .flatMap((layer) => ('features' in layer ? layer.features : [layer]))
    .flatMap(({ geometry, properties }) => {
      if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];
      const polygons: Ring[][] = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
      return [{ polygons, properties: properties as Record<string, string | null> }];
    });
}

/** Reads the land ministry's N03 outlines, and gives a function that tells which municipality holds a point. */
export async function loadOutlines(path: string): Promise<(point: Point) => Municipality | undefined> {
  const grid = new Map<number, { area: Municipality; holds: (point: Point) => boolean }[]>();
  for (const { polygons, properties } of readAreas(await readFile(path, 'utf8'))) {
    const { N03_003: parent, N03_004: name, N03_007: code } = properties;
    if (!code) continue;
    const area = {
      prefectureCode: Number(code.slice(0, 2)),
      municipality: `${parent && /[郡市]$/.test(parent) ? parent : ''}${name ?? ''}`,
    };
    for (const rings of polygons) {
      const outline = { area, holds: insideTest(rings) };
      for (const key of cellsUnder(rings)) if (!grid.get(key)?.push(outline)) grid.set(key, [outline]);
    }
  }
  return (point) =>
    grid.get(cellKey(cell(point.lng), cell(point.lat)))?.find(({ holds }) => holds(point))?.area;
}
