import { having } from '../merit';
import type { Section } from '../section';

export const kissaten: Section = {
  id: 'kissaten',
  fits: (cafe) => cafe.kind === 'kissaten',
  merit: (cafe) => (cafe.chainId ? 0 : 1) + 0.4 * (having(cafe, 'breakfast') + having(cafe, 'ownRoast')),
  mentions: ['kissaten', 'breakfast', 'ownRoast'],
  peakHours: [6, 11],
};
