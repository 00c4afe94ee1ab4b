import { eq, gt, sql } from 'drizzle-orm';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { applyEdits, type CafeEdits } from './cafe-edits';
import { inTransaction, type Database } from './open';
import { cafes } from './schema/cafes';

const nextRevision = sql<number>`(select coalesce(max(revision), 0) + 1 from cafes)`;

/** Adds or replaces cafes as their sources give them, in one transaction. Returns how many differed. */
export function saveBaseCafes(db: Database, bases: Iterable<Cafe>): number {
  const upsert = db
    .insert(cafes)
    .values({ id: sql.placeholder('id'), base: sql.placeholder('base'), revision: nextRevision })
    .onConflictDoUpdate({
      target: cafes.id,
      set: { base: sql`excluded.base`, revision: sql`excluded.revision` },
      setWhere: sql`${cafes.base} <> excluded.base`,
    })
    .prepare();
  return inTransaction(db, () => {
    let written = 0;
    for (const base of bases) written += upsert.run({ id: base.id, base }).changes;
    return written;
  });
}

export const readCafeRow = (db: Database, id: string) =>
  db.select().from(cafes).where(eq(cafes.id, id)).get();

/** Lays further edits over a cafe. Call `catalogue.refresh()` once the transaction has ended. */
export function saveCafeEdits(db: Database, id: string, edits: CafeEdits): void {
  inTransaction(db, () => {
    const merged = { ...readCafeRow(db, id)?.edits, ...edits };
    db.update(cafes).set({ edits: merged, revision: nextRevision }).where(eq(cafes.id, id)).run();
  });
}

/** The cafes written after a revision, oldest first, with their edits applied. */
export function readCafesSince(db: Database, revision: number, limit = Number.MAX_SAFE_INTEGER) {
  const rows = db
    .select()
    .from(cafes)
    .where(gt(cafes.revision, revision))
    .orderBy(cafes.revision)
    .limit(limit)
    .all();
  return {
    cafes: rows.map((row) => applyEdits(row.base, row.edits)),
    revision: rows.at(-1)?.revision ?? revision,
  };
}
