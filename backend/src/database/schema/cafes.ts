import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { CafeEdits } from '../cafe-edits';

export const cafes = sqliteTable('cafes', {
  id: text('id').primaryKey(),
  /** The cafe as its sources give it. Imports write here, and never to `edits`. */
  base: text('base', { mode: 'json' }).$type<Cafe>().notNull(),
  /** What members and editors have settled, which is laid over `base`. */
  edits: text('edits', { mode: 'json' }).$type<CafeEdits>(),
  /** Rises across the table with every write, so that a running server can read just what changed. */
  revision: integer('revision').notNull().unique(),
});
