import type { Fact, YesNoFact } from '@cafe-finder/domain/facts';
import type { Verdict } from '@cafe-finder/domain/filters';
import type { Cafe, Origin } from '@cafe-finder/domain/schemas/cafe';
import type { Outing } from './outing';

const SURENESS: Record<Origin['by'], number> = {
  editor: 1,
  members: 1,
  stated: 0.9,
  chain: 0.6,
  inferred: 0.5,
};
/** Hours left beyond these add nothing. */
const LONG_VISIT_MIN = 300;

const sureness = (cafe: Cafe, fact: Fact) => SURENESS[cafe.origins[fact]?.by ?? 'stated'];

/** 0 unless the cafe is known to have the fact; else up to 1, by who vouches for it. */
export const having = (cafe: Cafe, fact: YesNoFact): number => (cafe[fact] ? sureness(cafe, fact) : 0);

const CLEAN_AIR = { nonSmoking: 1, separated: 0.3, unknown: 0, allowed: -1 };

export const cleanAir = (cafe: Cafe): number => CLEAN_AIR[cafe.smoking] * sureness(cafe, 'smoking');

export const timeLeft = (cafe: Cafe, outing: Outing): number =>
  Math.min(1, (outing.openMin(cafe) ?? 0) / LONG_VISIT_MIN);

/** Up to 1 for a cafe that is known to be something special. */
export const character = (cafe: Cafe): number =>
  Math.max(having(cafe, 'ownRoast'), cafe.kind === 'kissaten' || cafe.kind === 'specialty' ? 0.7 : 0);

export const allOf = (...verdicts: Verdict[]): Verdict =>
  verdicts.includes(false) ? false : verdicts.includes(null) ? null : true;

export const anyOf = (...verdicts: Verdict[]): Verdict =>
  verdicts.includes(true) ? true : verdicts.includes(null) ? null : false;
