import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'vitest';
import { readSettings } from '../src/settings';

export const REAL_DATA_DIR = readSettings({ CAFE_DATA_DIR: process.env.CAFE_DATA_DIR }).dataDir;

/** A group of tests that reads `part` of the data folder, and says so when that is absent. */
export function describeWithData(part: string, title: string, tests: () => void): void {
  if (existsSync(join(REAL_DATA_DIR, part))) return void describe(title, tests);
  console.warn(`Skipped "${title}": it needs ${part} in CAFE_DATA_DIR.`);
  describe.skip(title, tests);
}
