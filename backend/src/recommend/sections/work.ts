import { allOf, cleanAir, having, timeLeft } from '../merit';
import type { Section } from '../section';

const SESSION_MIN = 60;

/** Wi-Fi, and nothing known that would spoil an hour's work. */
export const work: Section = {
  id: 'work',
  fits: (cafe, outing) =>
    allOf(cafe.wifi, cafe.smoking !== 'allowed', outing.staysOpen(cafe, SESSION_MIN) ?? true),
  searches: () => [{ filters: ['wifi'] }, { filters: ['wifi', 'independent'] }],
  merit: (cafe, outing) =>
    1.5 * having(cafe, 'wifi') + having(cafe, 'outlets') + timeLeft(cafe, outing) + 0.4 * cleanAir(cafe),
  mentions: ['wifi', 'outlets', 'open'],
  needs: ['wifi'],
  peakHours: [9, 18],
};
