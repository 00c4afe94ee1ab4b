import type { FilterId, MatchMode, Visit } from '@cafe-finder/domain/filters';
import { isOpenFor } from '@cafe-finder/domain/hours/open-status';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Branch, Listing } from './cafe-tree';
import { nameMatcher } from './name-match';
import { hasCombination, neededTraits, OPEN_BIT, type Traits } from './traits';

export interface Criteria extends Partial<Visit> {
  filters?: readonly FilterId[];
  match?: MatchMode;
  q?: string;
  /** A further rule. Unlike the filters it cannot skip branches, so bound its search by distance. */
  test?: (cafe: Cafe) => boolean;
}

/** Decides which cafes a search keeps: `matchFilters` of the domain, made quick with trait bits. */
export class Sieve {
  private readonly facts: number;
  private readonly hours: number;
  private readonly unconfirmed: boolean;
  private readonly visit: Visit;
  private readonly hasName: ((cafe: Cafe) => boolean) | undefined;
  private readonly test: Criteria['test'];

  constructor({ filters = [], atMs = 0, stayMin = 0, match, q, test }: Criteria = {}) {
    this.visit = { atMs, stayMin };
    ({ facts: this.facts, hours: this.hours } = neededTraits(filters, this.visit));
    this.unconfirmed = match === 'unconfirmed';
    this.hasName = q ? nameMatcher(q) : undefined;
    this.test = test;
  }

  /** False when no cafe with these traits, or with a part of them, can pass. */
  allows({ yes, unknown, hours }: Traits): boolean {
    if ((hours & this.hours) !== this.hours) return false;
    if (!this.unconfirmed) return (yes & this.facts) === this.facts;
    return (unknown & this.facts) !== 0 && ((yes | unknown) & this.facts) === this.facts;
  }

  /** False when no cafe below the branch can pass. */
  enters(branch: Branch): boolean {
    return this.allows(branch) && (this.unconfirmed || hasCombination(branch.combinations, this.facts));
  }

  /** The slower checks, for a listing that `allows` has let through. */
  confirms({ cafe, yes }: Listing): boolean {
    if (this.facts & yes & OPEN_BIT && !isOpenFor(cafe, this.visit.atMs, this.visit.stayMin)) return false;
    return (this.hasName?.(cafe) ?? true) && (this.test?.(cafe) ?? true);
  }
}

/** The criteria of a checked request. */
export const criteriaOf = (
  query: Omit<Criteria, 'atMs' | 'test'> & { at?: string },
  nowMs: number,
): Criteria => ({
  filters: query.filters,
  atMs: query.at ? Date.parse(query.at) : nowMs,
  stayMin: query.stayMin,
  match: query.match,
  q: query.q,
});
