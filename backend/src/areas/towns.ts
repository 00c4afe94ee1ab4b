import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Point } from '@cafe-finder/domain/geo';
import { buildTowns, TOWNS_SCHEMA } from './build-towns';

/** Raise it when the table or its keys change, so that cached tables are built again. */
const FORMAT = 1;
const MOST_ROWS = 60;
const NO_LIMIT = -1;
const AFTER_ANY = '\u{10ffff}';

export interface Town extends Point {
  municipality: string;
  key: string;
  name: string;
  latin: string | null;
  sound: string | null;
}

/** The towns stay on disk: there are too many to keep in memory. */
export class Towns {
  private readonly byKey;
  private readonly namesakes;
  private readonly bySound;
  private readonly inMunicipality;
  private readonly inCity;
  private readonly exactly;

  constructor(db: Sqlite.Database) {
    const select = (where: string, limit = MOST_ROWS) =>
      db.prepare<string[], Town>(
        `SELECT municipality, key, name, latin, sound, round(lat / points, 6) AS lat, round(lng / points, 6) AS lng
         FROM towns ${where} LIMIT ${limit}`,
      );
    this.byKey = select('WHERE NOT block AND key BETWEEN ? AND ? ORDER BY key');
    this.namesakes = select('WHERE NOT block AND key = ?', NO_LIMIT);
    this.bySound = select('WHERE sound BETWEEN ? AND ? ORDER BY sound');
    this.inMunicipality = select('WHERE municipality = ? AND key BETWEEN ? AND ? ORDER BY key');
    this.inCity = select(
      'INDEXED BY towns_by_key WHERE NOT block AND key = ? AND municipality BETWEEN ? AND ?',
    );
    this.exactly = select('WHERE municipality = ? AND key = ?');
  }

  startingWith(key: string): Town[] {
    const towns = this.byKey.all(key, key + AFTER_ANY);
    // Hundreds of towns are called 本町, and the nearest must be among those ranked.
    return towns[MOST_ROWS - 1]?.key === key ? this.namesakes.all(key) : towns;
  }

  soundingLike(sound: string): Town[] {
    return this.bySound.all(sound, sound + AFTER_ANY);
  }

  startingWithIn(municipality: string, key: string): Town[] {
    return this.inMunicipality.all(municipality, key, key + AFTER_ANY);
  }

  /** The towns of this name in any ward of a city. */
  namedInCity(city: string, key: string): Town[] {
    return this.inCity.all(key, city, city + AFTER_ANY);
  }

  /** The town with which an address starts, whatever follows it. */
  leading(municipality: string, address: string): Town | undefined {
    for (let length = address.length; length >= Math.min(2, address.length) && length > 0; length--) {
      const town = this.exactly.get(municipality, address.slice(0, length));
      if (town) return town;
    }
  }
}

async function buildCache(source: string, cache: string): Promise<void> {
  const draft = `${cache}.${randomUUID()}`;
  const db = new Sqlite(draft);
  try {
    db.exec(
      `PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF; PRAGMA cache_size = -20000; ${TOWNS_SCHEMA}`,
    );
    await buildTowns(db, source);
    db.close();
    renameSync(draft, cache);
  } finally {
    db.close();
    rmSync(draft, { force: true });
  }
}

export const noTowns = (): Towns => new Towns(new Sqlite(':memory:').exec(TOWNS_SCHEMA));

function cacheName(source: string): string {
  const { size, mtimeMs } = statSync(source);
  return `towns-${FORMAT}-${size}-${Math.round(mtimeMs)}.cache`;
}

export const isCached = (source: string, cacheDir: string): boolean =>
  existsSync(join(cacheDir, cacheName(source)));

/** Builds the table of a town list in `cacheDir`, unless it is there, and returns its path. */
export async function cacheTowns(source: string, cacheDir: string): Promise<string> {
  const name = cacheName(source);
  if (!isCached(source, cacheDir)) {
    await buildCache(source, join(cacheDir, name));
    for (const old of readdirSync(cacheDir)) {
      if (/^towns-.+\.cache/.test(old) && !old.startsWith(name)) rmSync(join(cacheDir, old), { force: true });
    }
  }
  return join(cacheDir, name);
}

export const openTowns = (cache: string): Towns =>
  new Towns(new Sqlite(cache, { readonly: true }).exec('PRAGMA cache_size = -4000'));
