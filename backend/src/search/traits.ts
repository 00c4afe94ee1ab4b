import {
  FILTER_IDS,
  FILTER_RULES,
  filtersInForce,
  type FilterId,
  type Visit,
} from '@cafe-finder/domain/filters';
import { minuteOfDay } from '@cafe-finder/domain/hours/japan-time';
import { spanMinutes } from '@cafe-finder/domain/hours/open-status';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';

/**
 * A cafe's answers to the filters as bits, which a search can test for a whole branch of the tree.
 * `hours` has a bit for each hour of the day in which the cafe is ever open, so it only rules cafes out.
 */
export interface Traits {
  yes: number;
  unknown: number;
  hours: number;
}

const filterBit = (id: FilterId) => 1 << FILTER_IDS.indexOf(id);
export const OPEN_BIT = filterBit('openNow');
const ALL_HOURS = 2 ** 24 - 1;
const ANY_VISIT = { atMs: 0, stayMin: 0 };

function hourBits(startMin: number, endMin: number): number {
  let bits = 0;
  for (let hour = Math.floor(startMin / 60); hour * 60 < endMin; hour++) bits |= 1 << (hour % 24);
  return bits;
}

export function traitsOf(cafe: Cafe): Traits {
  const traits = { yes: 0, unknown: 0, hours: 0 };
  const hasHours = cafe.hours.length > 0;
  FILTER_IDS.forEach((id, position) => {
    const verdict = id === 'openNow' ? hasHours || null : FILTER_RULES[id](cafe, ANY_VISIT);
    if (verdict !== false) traits[verdict ? 'yes' : 'unknown'] |= 1 << position;
  });
  if (!hasHours) traits.hours = ALL_HOURS;
  for (const span of cafe.hours) traits.hours |= hourBits(...spanMinutes(span));
  for (const span of cafe.publicHolidayHours ?? []) traits.hours |= hourBits(...spanMinutes(span));
  return traits;
}

/** The bits that a cafe needs in order to meet the filters. */
export function neededTraits(filters: readonly FilterId[], visit: Visit): { facts: number; hours: number } {
  const facts = filtersInForce(filters, visit).reduce((bits, id) => bits | filterBit(id), 0);
  const arrival = minuteOfDay(visit.atMs);
  return { facts, hours: facts & OPEN_BIT ? hourBits(arrival, arrival + Math.max(1, visit.stayMin)) : 0 };
}

/** A bit for each possible set of filters. */
export const noCombinations = (): Int32Array => new Int32Array(2 ** FILTER_IDS.length / 32);

export const hasCombination = (combinations: Int32Array, facts: number): boolean =>
  (combinations[facts >> 5]! & (1 << (facts & 31))) !== 0;

/** Marks every subset of a cafe's `yes` bits. */
export function addCombinations(combinations: Int32Array, yes: number): void {
  if (hasCombination(combinations, yes)) return;
  for (let subset = yes; subset > 0; subset = (subset - 1) & yes)
    combinations[subset >> 5]! |= 1 << (subset & 31);
  combinations[0]! |= 1;
}
