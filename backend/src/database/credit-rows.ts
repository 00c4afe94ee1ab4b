import type { Credit } from '@cafe-finder/domain/schemas/credits';
import type { Database } from './open';
import { credits } from './schema/sources';

export const readCredits = (db: Database): Credit[] =>
  db
    .select()
    .from(credits)
    .all()
    .map(({ credit }) => credit);

/** Adds a source's credit. Publishers of earlier imports stay, as their records do. */
export function saveCredit(db: Database, fresh: Credit): void {
  const earlier = readCredits(db).find(({ id }) => id === fresh.id)?.publishers ?? [];
  const byName = new Map([...earlier, ...fresh.publishers].map((publisher) => [publisher.name, publisher]));
  const credit = { ...fresh, publishers: [...byName.keys()].sort().map((name) => byName.get(name)!) };
  db.insert(credits)
    .values({ id: credit.id, credit })
    .onConflictDoUpdate({ target: credits.id, set: { credit } })
    .run();
}
