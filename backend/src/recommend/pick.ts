import { japanDay } from '@cafe-finder/domain/hours/japan-time';
import { PICK_RADIUS_M } from '@cafe-finder/domain/recommendations';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Recommendations } from '@cafe-finder/domain/schemas/recommendations';
import { hasSeats, type Outing } from './outing';
import { explain } from './reasons';
import { hasVisited } from './taste';

const POSITIONS = 2 ** 20;

/** A cafe's place in the day's draw. It rests on nothing else, so a few steps down the street keep the pick. */
function ticket(id: string, day: number): number {
  let hash = Math.imul(day, 0x9e3779b1);
  for (let at = 0; at < id.length; at++) {
    hash = Math.imul(hash ^ id.charCodeAt(at), 0x85ebca6b);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

function seatedCafesInReach(outing: Outing): Cafe[] {
  const cafes: Cafe[] = [];
  // Passing none of them spares the search from sorting thousands by distance.
  const collect = (cafe: Cafe) => {
    if (hasSeats(cafe)) cafes.push(cafe);
    return false;
  };
  outing.find({ test: collect }, PICK_RADIUS_M, 1);
  return cafes;
}

/** The `turn`th of the draw: unvisited before visited, independents before chains, shut ones only if all are. */
function drawn(cafes: Cafe[], turn: number, outing: Outing): Cafe | undefined {
  const day = japanDay(outing.atMs);
  const draw = new Float64Array(cafes.length);
  cafes.forEach((cafe, position) => (draw[position] = ticket(cafe.id, day) * POSITIONS + position));
  const tiers: Cafe[][] = [[], [], [], []];
  const shut: Cafe[] = [];
  for (const entry of draw.sort()) {
    const cafe = cafes[entry % POSITIONS]!;
    const tier = (hasVisited(cafe, outing.taste) ? 2 : 0) + (cafe.chainId ? 1 : 0);
    (outing.isShut(cafe) ? shut : tiers[tier]!).push(cafe);
    if (tiers[0]!.length > turn) return cafe;
  }
  const choices = shut.length === cafes.length ? shut : tiers.flat();
  return choices[turn % choices.length];
}

export function pickOfTheDay(
  outing: Outing,
  turn: number,
  taken: ReadonlySet<string>,
): Pick<Recommendations, 'pick' | 'pickChoices'> {
  const cafes = seatedCafesInReach(outing);
  const cafe = drawn(taken.size > 0 ? cafes.filter(({ id }) => !taken.has(id)) : cafes, turn, outing);
  return {
    pick: cafe ? explain(cafe, ['independent', 'kissaten', 'specialty', 'ownRoast', 'open'], outing) : null,
    pickChoices: cafes.length,
  };
}
