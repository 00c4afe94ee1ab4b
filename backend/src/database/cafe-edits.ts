import { FACTS, type Fact } from '@cafe-finder/domain/facts';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { scheduleSchema, type Schedule } from '@cafe-finder/domain/schemas/hours';

type Derived = 'id' | 'origins' | 'source' | 'updatedAt';
/** The value of each editable field. `hours` holds the whole schedule, and null clears an optional field. */
type Editable = { hours: Schedule } & {
  [Field in Exclude<keyof Cafe, Derived | keyof Schedule>]-?: undefined extends Cafe[Field]
    ? NonNullable<Cafe[Field]> | null
    : Cafe[Field];
};

export type CafeEdits = {
  [Field in keyof Editable]?: { value: Editable[Field]; by: 'editor' | 'members'; at: string };
};

const isFact = (field: string): field is Fact => FACTS.includes(field as Fact);
const NO_SCHEDULE = Object.fromEntries(Object.keys(scheduleSchema.shape).map((field) => [field, undefined]));

/** The cafe as users see it. */
export function applyEdits(base: Cafe, edits: CafeEdits | null): Cafe {
  if (!edits) return base;
  const cafe = { ...base, origins: { ...base.origins } };
  const oldestFirst = Object.entries(edits).sort(([, a], [, b]) => a.at.localeCompare(b.at));
  for (const [field, { value, by, at }] of oldestFirst) {
    if (field === 'hours') Object.assign(cafe, NO_SCHEDULE, value);
    else Object.assign(cafe, { [field]: isFact(field) ? value : (value ?? undefined) });
    if (isFact(field)) cafe.origins[field] = { by, date: at.slice(0, 10) };
    cafe.source = by === 'editor' ? 'editor' : 'user';
    if (cafe.updatedAt === null || at > cafe.updatedAt) cafe.updatedAt = at;
  }
  return cafe;
}
