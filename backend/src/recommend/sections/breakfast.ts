import { having } from '../merit';
import type { Section } from '../section';

export const breakfast: Section = {
  id: 'breakfast',
  fits: (cafe) => cafe.breakfast,
  searches: () => [{ filters: ['breakfast'] }, { filters: ['breakfast', 'independent'] }],
  merit: (cafe, outing) =>
    having(cafe, 'breakfast') + (cafe.kind === 'kissaten' ? 1.5 : 0) + (outing.openMin(cafe) ? 0.7 : 0),
  mentions: ['breakfast', 'kissaten', 'open'],
  needs: ['breakfast'],
  peakHours: [4, 11],
};
