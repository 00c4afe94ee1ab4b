import { having } from '../merit';
import type { Section } from '../section';

export const roasters: Section = {
  id: 'roasters',
  fits: (cafe) => cafe.ownRoast,
  searches: () => [{ filters: ['ownRoast'] }],
  merit: (cafe) => having(cafe, 'ownRoast') + 0.4 * having(cafe, 'sellsBeans') + (cafe.chainId ? 0 : 0.5),
  mentions: ['ownRoast', 'sellsBeans'],
  peakHours: [11, 17],
};
