import type { Point } from '@cafe-finder/domain/geo';

const CELLS_PER_DEGREE = 100;
const ROW = 100_000;

const cellOf = (lat: number, lng: number) => Math.floor(lat) * ROW + Math.floor(lng);
const grids = new WeakMap<readonly Point[], Map<number, number>>();

function gridOf(cafes: readonly Point[]): Map<number, number> {
  const grid = new Map<number, number>();
  for (const { lat, lng } of cafes) {
    const cell = cellOf(lat * CELLS_PER_DEGREE, lng * CELLS_PER_DEGREE);
    grid.set(cell, (grid.get(cell) ?? 0) + 1);
  }
  grids.set(cafes, grid);
  return grid;
}

/** Counts the cafes within about a kilometre of a point. */
export function cafeDensity(cafes: readonly Point[]): (point: Point) => number {
  const grid = grids.get(cafes) ?? gridOf(cafes);
  const count = (cell: number) => grid.get(cell) ?? 0;
  return ({ lat, lng }) => {
    const corner = cellOf(lat * CELLS_PER_DEGREE - 0.5, lng * CELLS_PER_DEGREE - 0.5);
    return count(corner) + count(corner + 1) + count(corner + ROW) + count(corner + ROW + 1);
  };
}
