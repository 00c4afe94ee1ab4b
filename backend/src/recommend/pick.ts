import { japanDay } from '@cafe-finder/domain/hours/japan-time';
import { PICK_RADIUS_M } from '@cafe-finder/domain/recommendations';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Recommendations } from '@cafe-finder/domain/schemas/recommendations';
import { dailyDraw } from './daily-draw';
import { hasSeats, type Outing } from './outing';
import { explain } from './reasons';
import { hasVisited } from './taste';

/** The `turn`th of the draw: unvisited before visited, independents before chains, shut ones only if all are. */
function drawn(outing: Outing, turn: number, taken: ReadonlySet<string>): Cafe | undefined {
  const tiers: Cafe[][] = [[], [], [], []];
  const shut: Cafe[] = [];
  for (const cafe of dailyDraw(outing.tree, outing.centre, PICK_RADIUS_M, japanDay(outing.atMs))) {
    if (!hasSeats(cafe) || taken.has(cafe.id)) continue;
    const tier = (hasVisited(cafe, outing.taste) ? 2 : 0) + (cafe.chainId ? 1 : 0);
    (outing.isShut(cafe) ? shut : tiers[tier]!).push(cafe);
    if (tiers[0]!.length > turn) return cafe;
  }
  const choices = tiers.some((tier) => tier.length > 0) ? tiers.flat() : shut;
  return choices[turn % choices.length];
}

export function pickOfTheDay(
  outing: Outing,
  turn: number,
  taken: ReadonlySet<string>,
): Pick<Recommendations, 'pick' | 'pickChoices'> {
  const cafe = drawn(outing, turn, taken);
  if (!cafe) {
    const inReach = outing.find({ test: hasSeats }, PICK_RADIUS_M, 1).length > 0;
    return { pick: null, pickChoices: inReach ? 'shownAbove' : 'none' };
  }
  const rivals = (other: Cafe) =>
    other !== cafe &&
    hasSeats(other) &&
    !taken.has(other.id) &&
    (outing.isShut(cafe) || !outing.isShut(other));
  return {
    pick: explain(cafe, ['independent', 'kissaten', 'specialty', 'ownRoast', 'open'], outing),
    pickChoices: outing.find({ test: rivals }, PICK_RADIUS_M, 1).length > 0 ? 'several' : 'one',
  };
}
