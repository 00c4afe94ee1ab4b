import { anyOf, character, having } from '../merit';
import type { Section } from '../section';

export const beans: Section = {
  id: 'beans',
  fits: (cafe) => cafe.sellsBeans ?? anyOf(cafe.ownRoast, null),
  searches: () => [{ filters: ['sellsBeans'] }, { filters: ['ownRoast'] }],
  merit: (cafe) =>
    having(cafe, 'sellsBeans') + having(cafe, 'ownRoast') + 0.5 * character(cafe) + (cafe.chainId ? 0 : 0.7),
  mentions: ['sellsBeans', 'ownRoast', 'open'],
  needs: ['sellsBeans'],
  takesSeatless: true,
};
