import type { TFunction } from 'i18next';
import { FACTS } from '@cafe-finder/domain/facts';
import { walkMinutes } from '@cafe-finder/domain/geo';
import { HOUR_MS } from '@cafe-finder/domain/hours/japan-time';
import { openStatus } from '@cafe-finder/domain/hours/open-status';
import type { Reason } from '@cafe-finder/domain/recommendations';
import type { RecommendedCafe } from '@cafe-finder/domain/schemas/recommendations';
import { distanceText, joinParts } from '@/components/cafe/place-text';

interface Wording {
  t: TFunction<'recommended'>;
  tCafe: TFunction<'cafe'>;
  atMs: number;
}

/** Worked out from the clock, so that a cached card stays true. The status badge covers the last hour. */
function hoursLeft(cafe: RecommendedCafe, { t, atMs }: Wording): string | false {
  const status = openStatus(cafe, atMs);
  const count =
    status.state === 'open' && status.closesAt ? Math.floor((status.closesAt - atMs) / HOUR_MS) : 0;
  return count > 0 && t('openHours', { count });
}

function word(reason: Reason, cafe: RecommendedCafe, wording: Wording): string | false {
  const { t, tCafe } = wording;
  if (reason === 'open') return hoursLeft(cafe, wording);
  if (reason === 'walk') return !cafe.stop && tCafe('walk', { minutes: walkMinutes(cafe.distanceM) });
  if (reason === 'distance')
    return !cafe.stop && t('away', { distance: distanceText(cafe, cafe.distanceM, tCafe) });
  const basis = reason === 'nonSmoking' ? 'smoking' : FACTS.find((id) => id === reason);
  const by = basis && cafe.origins[basis]?.by;
  const fact = t(`reason.${reason}`);
  return by === 'chain' || by === 'inferred' ? t(`origin.${by}`, { fact }) : fact;
}

export const reasonText = (cafe: RecommendedCafe, wording: Wording): string =>
  joinParts(...cafe.reasons.map((reason) => word(reason, cafe, wording)));
