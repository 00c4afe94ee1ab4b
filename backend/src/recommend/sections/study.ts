import { FILTER_RULES } from '@cafe-finder/domain/filters';
import { allOf, anyOf, cleanAir, having, timeLeft } from '../merit';
import type { Section } from '../section';

const SESSION_MIN = 120;

/** Smoke-free, with outlets or Wi-Fi, and not known to shut within two hours. */
export const study: Section = {
  id: 'study',
  fits: (cafe, outing) =>
    allOf(
      FILTER_RULES.nonSmoking(cafe, { atMs: outing.atMs, stayMin: 0 }),
      anyOf(cafe.outlets, cafe.wifi),
      outing.staysOpen(cafe, SESSION_MIN) ?? true,
    ),
  searches: () => [{ filters: ['nonSmoking', 'outlets'] }, { filters: ['nonSmoking', 'wifi'] }],
  merit: (cafe, outing) =>
    1.5 * cleanAir(cafe) +
    1.2 * having(cafe, 'outlets') +
    timeLeft(cafe, outing) +
    0.3 * having(cafe, 'wifi'),
  mentions: ['nonSmoking', 'outlets', 'wifi', 'open'],
  needs: ['smoking', 'outlets', 'wifi'],
};
