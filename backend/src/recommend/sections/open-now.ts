import { character, timeLeft } from '../merit';
import type { Section } from '../section';

const STILL_NEAR_M = 10_000;

export const openNow: Section = {
  id: 'openNow',
  fits: (cafe, outing) => Boolean(outing.openMin(cafe)),
  searches: () => [{ filters: ['openNow'] }],
  merit: (cafe, outing) =>
    (outing.staysOpen(cafe, 45) ? 1 : 0) + 0.3 * (timeLeft(cafe, outing) + character(cafe)),
  mentions: ['open'],
  reach: ({ radiusM }) => [Math.min(radiusM, STILL_NEAR_M), Math.min(radiusM, STILL_NEAR_M)],
};
