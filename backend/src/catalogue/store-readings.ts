import { createHash } from 'node:crypto';
import { count, sql } from 'drizzle-orm';
import { saveBaseCafes } from '../database/cafe-rows';
import { saveCredit } from '../database/credit-rows';
import { inTransaction, type Database } from '../database/open';
import { cafes } from '../database/schema/cafes';
import { sourceRecords } from '../database/schema/sources';
import type { Geography } from './geography';
import { composeCafe, type DatedRecord } from './merge/compose-cafe';
import { groupRecords, type Entry } from './merge/group-records';
import type { Reading, SourceRecord } from './source-record';

export interface Changes {
  added: number;
  changed: number;
  /** New records that describe a cafe which another record describes too. */
  merged: number;
  total: number;
}

type Member = Entry & DatedRecord;

const idFor = (keys: string[]) => createHash('sha256').update(keys.sort()[0]!).digest('hex').slice(0, 12);

/** The stored records with the readings laid over them. A record that a file no longer has stays as it was. */
function overlay(stored: Member[], readings: Map<string, Reading>, generation: number): Member[] {
  const members = new Map(stored.map((member) => [member.record.key, member]));
  const take = (record: SourceRecord, file: string) => {
    const before = members.get(record.key);
    const same = before && JSON.stringify(before.record) === JSON.stringify(record);
    members.set(record.key, {
      record,
      file,
      cafeId: before?.cafeId ?? record.cafe.id,
      generation: same ? before.generation : generation,
    });
  };
  // Where files overlap, the last one speaks for a record.
  const latest = new Map<string, [SourceRecord, string]>();
  for (const [file, { records, closedKeys = [] }] of readings) {
    for (const key of closedKeys) {
      const record = members.get(key)?.record;
      if (record) latest.set(key, [{ ...record, cafe: { ...record.cafe, status: 'closed' } }, file]);
    }
    for (const record of records) latest.set(record.key, [record, file]);
  }
  for (const [record, file] of latest.values()) take(record, file);
  return [...members.values()];
}

/** Merges what was read, by file, into the catalogue: all of it or, on any failure, none. */
export function storeReadings(db: Database, readings: Map<string, Reading>, geography: Geography): Changes {
  const countCafes = () => db.select({ cafes: count() }).from(cafes).get()!.cafes;
  const saveRecord = db
    .insert(sourceRecords)
    .values({
      key: sql.placeholder('key'),
      cafeId: sql.placeholder('cafeId'),
      record: sql.placeholder('record'),
      generation: sql.placeholder('generation'),
    })
    .onConflictDoUpdate({
      target: sourceRecords.key,
      set: { record: sql`excluded.record`, generation: sql`excluded.generation` },
    })
    .prepare();

  return inTransaction(db, () => {
    const before = countCafes();
    const stored = db.select().from(sourceRecords).all();
    const generation = stored.reduce((newest, row) => Math.max(newest, row.generation), 0) + 1;
    const members = overlay(stored, readings, generation);
    const groups = groupRecords(members);

    const composed = groups.map((group) => {
      const cafeId = group.cafeId ?? idFor(group.members.map(({ record }) => record.key));
      for (const { record, generation: changedIn } of group.members) {
        if (changedIn === generation) saveRecord.run({ key: record.key, cafeId, record, generation });
      }
      return composeCafe(cafeId, group.members, geography);
    });
    const written = saveBaseCafes(db, composed);
    for (const { credit } of readings.values()) if (credit) saveCredit(db, credit);

    const total = countCafes();
    const mergedBefore = stored.length - new Set(stored.map(({ cafeId }) => cafeId)).size;
    return {
      added: total - before,
      changed: written - (total - before),
      merged: members.length - groups.length - mergedBefore,
      total,
    };
  });
}
