import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { MIGRATIONS_DIR } from '../paths';

/** Opens a database file, or `:memory:`, and brings its tables up to date. */
export function openDatabase(file: string) {
  const client = new Sqlite(file, { timeout: 15_000 });
  client.pragma('journal_mode = WAL');
  // A write that was acknowledged must outlast a power cut, and a deleted account must leave no bytes.
  client.pragma('synchronous = FULL');
  client.pragma('secure_delete = ON');
  const db = drizzle(client);
  client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: MIGRATIONS_DIR });
  client.pragma('foreign_keys = ON');
  return db;
}

export type Database = ReturnType<typeof openDatabase>;

/** Runs `work` in a transaction that takes the write lock first, so that its reads stay true. It may nest. */
export const inTransaction = <T>(db: Database, work: () => T): T => db.$client.transaction(work).immediate();
