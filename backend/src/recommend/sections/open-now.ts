import { character, timeLeft } from '../merit';
import type { Section } from '../section';

export const openNow: Section = {
  id: 'openNow',
  fits: (cafe, outing) => Boolean(outing.openMin(cafe)),
  searches: () => [{ filters: ['openNow'] }],
  merit: (cafe, outing) =>
    (outing.staysOpen(cafe, 45) ? 1 : 0) + 0.3 * (timeLeft(cafe, outing) + character(cafe)),
  mentions: ['open'],
  reach: ({ radiusM }) => [radiusM, radiusM],
};
