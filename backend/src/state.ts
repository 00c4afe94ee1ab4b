import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase, type Database } from './database/open';
import type { CatalogueKind } from './search/catalogue';
import type { Settings } from './settings';

const DATABASE_FILE = 'cafe-finder.db';

export interface State {
  kind: CatalogueKind;
  db: Database;
  filesDir: string;
}

/** Opens one catalogue's database. Each has a folder of its own, so that sample and real data never mix. */
export function openState({ stateDir }: Settings, kind: CatalogueKind): State {
  const filesDir = join(stateDir, kind);
  mkdirSync(filesDir, { recursive: true, mode: 0o700 });
  return { kind, filesDir, db: openDatabase(join(filesDir, DATABASE_FILE)) };
}
