// Checks a reply against the cafes' own fields, with none of the recommender's code.
import { distanceM, type Point } from '@cafe-finder/domain/geo';
import { isOpenFor } from '@cafe-finder/domain/hours/open-status';
import { STOP_MIN, type Reason, type SectionId } from '@cafe-finder/domain/recommendations';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Recommendations, RecommendedCafe } from '@cafe-finder/domain/schemas/recommendations';

/** A guest's request between 04:00 and 22:00 in Japan, with no heading. */
export interface Asked extends Point {
  at: string;
}

const open = (cafe: Cafe, { at }: Asked, stayMin = 0) => isOpenFor(cafe, Date.parse(at), stayMin);
const openLate = (cafe: Cafe, { at }: Asked) => isOpenFor(cafe, Date.parse(`${at.slice(0, 10)}T22:00+09:00`));

export const isSeatless = (cafe: Cafe): boolean => cafe.mayHaveNoSeats === true || cafe.kind === 'beanShop';

const REASON_HOLDS: Record<Reason, (cafe: RecommendedCafe, asked: Asked) => unknown> = {
  wifi: (cafe) => cafe.wifi,
  outlets: (cafe) => cafe.outlets,
  parking: (cafe) => cafe.parking,
  sellsBeans: (cafe) => cafe.sellsBeans,
  ownRoast: (cafe) => cafe.ownRoast,
  breakfast: (cafe) => cafe.breakfast,
  nonSmoking: (cafe) => cafe.smoking === 'nonSmoking',
  kissaten: (cafe) => cafe.kind === 'kissaten',
  specialty: (cafe) => cafe.kind === 'specialty',
  independent: (cafe) => !cafe.chainId,
  open: (cafe, asked) => open(cafe, asked),
  openLate,
  openOnArrival: (cafe) => cafe.stop && isOpenFor(cafe, Date.parse(cafe.stop.arriveAt)),
  walk: (cafe, asked) => distanceM(asked, cafe) <= 2000,
  distance: (cafe, asked) => Math.abs(distanceM(asked, cafe) - cafe.distanceM) < 1,
  ahead: () => false,
  unvisited: () => false,
  wellRated: () => false,
};

/** What each heading claims of its cafes. */
export const HEADING_HOLDS: Record<
  SectionId,
  (cafe: Cafe & Pick<RecommendedCafe, 'stop'>, asked: Asked) => unknown
> = {
  openNow: (cafe, asked) => open(cafe, asked),
  nearest: () => true,
  unconfirmed: (cafe, asked) => open(cafe, asked) !== false,
  roasters: (cafe) => cafe.ownRoast,
  kissaten: (cafe) => cafe.kind === 'kissaten',
  openLate,
  independents: (cafe, asked) => !cafe.chainId && distanceM(asked, cafe) <= 2001,
  work: (cafe, asked) => cafe.wifi && cafe.smoking !== 'allowed' && open(cafe, asked, 60) !== false,
  study: (cafe, asked) =>
    cafe.smoking === 'nonSmoking' && (cafe.wifi || cafe.outlets) && open(cafe, asked, 120) !== false,
  breakfast: (cafe) => cafe.breakfast,
  longStay: (cafe, asked) => open(cafe, asked, 180) && cafe.smoking !== 'allowed',
  beans: (cafe) => cafe.sellsBeans ?? cafe.ownRoast,
  hopping: (cafe) => cafe.stop && isOpenFor(cafe, Date.parse(cafe.stop.arriveAt), STOP_MIN) !== false,
  specialty: (cafe) => cafe.kind === 'specialty',
  driving: (cafe, asked) => cafe.parking && open(cafe, asked, 30) !== false,
};

const repeats = (values: string[]) => values.filter((value, position) => values.indexOf(value) < position);

/** Each broken promise, as "kind: detail". */
export function faultsOf({ sections, pick, mood }: Recommendations, asked: Asked): string[] {
  const cards = [...sections.flatMap((section) => section.cafes), ...(pick ? [pick] : [])];
  const faults = repeats(cards.map(({ id }) => id)).map((id) => `repeat: ${id}`);
  for (const cafe of cards) {
    if (cafe.reasons.length === 0) faults.push(`no reason: ${cafe.id}`);
    if (isSeatless(cafe) && mood !== 'beans') faults.push(`no seats: ${cafe.id}`);
    for (const reason of cafe.reasons)
      if (!REASON_HOLDS[reason](cafe, asked)) faults.push(`false reason: ${reason} of ${cafe.id}`);
  }
  for (const { id, cafes, radiusM } of sections) {
    if (cafes.length === 0) faults.push(`empty section: ${id}`);
    if (repeats(cafes.flatMap(({ chainId }) => chainId ?? [])).length > 0) faults.push(`chain twice: ${id}`);
    if (!cafes.every((cafe) => HEADING_HOLDS[id](cafe, asked) && cafe.distanceM <= radiusM + 1))
      faults.push(`false heading: ${id}`);
    const shut = cafes.map((cafe) => open(cafe, asked) === false);
    if (shut.includes(true) && shut.lastIndexOf(false) > shut.indexOf(true))
      faults.push(`shut before open: ${id}`);
  }
  if (pick && distanceM(asked, pick) > 5001) faults.push(`far pick: ${pick.id}`);
  return faults;
}
