import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Credit } from '@cafe-finder/domain/schemas/credits';
import type { SourceRecord } from '../../catalogue/source-record';

/** What each source last said of each cafe. It keeps ids stable, and lets one file be imported alone. */
export const sourceRecords = sqliteTable('source_records', {
  key: text('key').primaryKey(),
  cafeId: text('cafe_id').notNull(),
  record: text('record', { mode: 'json' }).$type<SourceRecord>().notNull(),
  /** Counts the imports: of two undated records, the one that changed later is believed. */
  generation: integer('generation').notNull(),
});

export const credits = sqliteTable('credits', {
  id: text('id').primaryKey(),
  credit: text('credit', { mode: 'json' }).$type<Credit>().notNull(),
});
