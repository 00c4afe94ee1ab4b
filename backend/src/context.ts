import type { Database } from './database/open';
import type { Logger } from './logger';
import type { Catalogue } from './search/catalogue';
import type { Settings } from './settings';

/** What every service may use. */
export interface Context {
  settings: Settings;
  db: Database;
  catalogue: Catalogue;
  /** The folder of this database, for the files that belong with it. */
  filesDir: string;
  logger: Logger;
  /** Epoch milliseconds. */
  now: () => number;
}
