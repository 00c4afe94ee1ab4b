import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../errors';

const CAFE_FILE = /^[^.].*\.(csv|json|geojson|jsonl)$/i;

export const cafesDir = (dataDir: string): string => join(dataDir, 'cafes');

function filesIn(dir: string): string[] {
  return readdirSync(dir)
    .sort()
    .flatMap((name) => {
      const path = join(dir, name);
      if (!name.startsWith('.') && statSync(path).isDirectory()) return filesIn(path);
      return CAFE_FILE.test(name) ? [path] : [];
    });
}

export const hasCafeFiles = (dataDir: string): boolean =>
  existsSync(cafesDir(dataDir)) && filesIn(cafesDir(dataDir)).length > 0;

/** The named files, and the cafe files in the named folders. */
export function listCafeFiles(paths: string[]): string[] {
  return paths.flatMap((path) => {
    if (!existsSync(path)) throw new OperatorError(`${path} does not exist.`);
    const files = statSync(path).isDirectory() ? filesIn(path) : [path];
    if (files.length === 0) throw new OperatorError(`${path} holds no .csv, .json, .geojson or .jsonl file.`);
    return files;
  });
}
