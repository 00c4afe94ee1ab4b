import type { Fact } from '@cafe-finder/domain/facts';
import { distanceM } from '@cafe-finder/domain/geo';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { RecommendedCafe } from '@cafe-finder/domain/schemas/recommendations';
import { hasSeats, roundRadius, type Outing } from './outing';
import { explain } from './reasons';
import type { Section } from './section';
import { hasVisited, starsOf } from './taste';

/** A section with fewer cafes than this looks farther. */
export const FEW_CAFES = 3;
const WIDENING = 2.5;
const WIDEN_UP_TO_M = 20_000;
/** Distances below this share of the radius hardly count. */
const CLOSE_SHARE = 0.15;
const SHUT_PENALTY = 1000;
const VISITED_PENALTY = 1;
const ROUGH_POSITION_PENALTY = 0.5;
const MIDDLING_STARS = 3;
const MERIT_PER_STAR = 0.4;

function score(cafe: Cafe, section: Section, outing: Outing, metres: number, radiusM: number): number {
  const stars = starsOf(cafe, outing.taste) ?? MIDDLING_STARS;
  return (
    section.merit(cafe, outing) +
    (stars - MIDDLING_STARS) * MERIT_PER_STAR -
    Math.log1p(metres / (radiusM * CLOSE_SHARE)) -
    (outing.isShut(cafe) ? SHUT_PENALTY : 0) -
    (hasVisited(cafe, outing.taste) ? VISITED_PENALTY : 0) -
    (cafe.positionRough ? ROUGH_POSITION_PENALTY : 0)
  );
}

function oneBranchPerChain(cafes: Cafe[]): Cafe[] {
  const chains = new Set<string>();
  return cafes.filter(
    ({ chainId }) => chainId === undefined || (!chains.has(chainId) && chains.add(chainId)),
  );
}

export const usualReach = ({ radiusM }: Outing) =>
  [radiusM, Math.max(radiusM, Math.min(radiusM * WIDENING, WIDEN_UP_TO_M))] as const;

/** A section's cafes, best first, from the `depth` nearest that each of its searches finds. */
export function rank(section: Section, outing: Outing, depth: number, taken?: ReadonlySet<string>) {
  const [fromM, toM] = section.reach?.(outing) ?? usualReach(outing);
  const belongs = (cafe: Cafe) =>
    (section.takesSeatless || hasSeats(cafe)) && section.fits(cafe, outing) === true && !taken?.has(cafe.id);
  const gather = (withinM: number) =>
    (section.searches?.(outing) ?? [{}]).flatMap((search) =>
      outing.find(
        { ...search, test: (cafe) => (search.test?.(cafe) ?? true) && belongs(cafe) },
        withinM,
        depth,
      ),
    );

  let radiusM = fromM;
  let found = [...new Set(gather(radiusM))];
  while (oneBranchPerChain(found).length < FEW_CAFES && radiusM < toM) {
    radiusM = roundRadius(radiusM + 1);
    found = [...new Set(gather(radiusM))];
  }
  const ranked = found
    .map((cafe) => ({ cafe, score: score(cafe, section, outing, distanceM(outing.centre, cafe), fromM) }))
    .sort((a, b) => b.score - a.score)
    .map(({ cafe }) => cafe);
  return { radiusM, cafes: oneBranchPerChain(ranked) };
}

function isUnknown(cafe: Cafe, fact: Fact): boolean {
  if (fact === 'hours') return cafe.hours.length === 0;
  return fact === 'smoking' ? cafe.smoking === 'unknown' : cafe[fact] === null;
}

export function toCard(cafe: Cafe, section: Section, outing: Outing): RecommendedCafe {
  const card = explain(cafe, section.mentions, outing, !section.byCar);
  if (section.id === 'unconfirmed')
    card.unknown = (section.needs ?? []).filter((fact) => isUnknown(cafe, fact));
  return card;
}
