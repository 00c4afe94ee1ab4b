import { having } from '../merit';
import type { Section } from '../section';

/** An independent cafe or roaster may serve specialty coffee without being known for it. */
export const specialty: Section = {
  id: 'specialty',
  fits: ({ kind, chainId }) =>
    kind === 'specialty' || (chainId === undefined && (kind === 'roaster' || kind === 'cafe') ? null : false),
  merit: (cafe) => 2 * having(cafe, 'ownRoast') + 0.5 * having(cafe, 'sellsBeans') + (cafe.chainId ? 0 : 0.5),
  mentions: ['specialty', 'ownRoast', 'sellsBeans'],
  peakHours: [11, 18],
};
