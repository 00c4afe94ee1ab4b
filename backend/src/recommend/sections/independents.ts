import { character } from '../merit';
import { WALKABLE_M } from '../reasons';
import type { Section } from '../section';

export const independents: Section = {
  id: 'independents',
  fits: (cafe) => cafe.chainId === undefined && !cafe.positionRough,
  merit: (cafe, outing) => character(cafe) + (outing.openMin(cafe) ? 0.7 : 0),
  mentions: ['independent', 'kissaten', 'ownRoast'],
  reach: () => [WALKABLE_M, WALKABLE_M],
  peakHours: [13, 18],
};
