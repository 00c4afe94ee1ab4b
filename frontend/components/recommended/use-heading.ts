import { useTranslation } from 'react-i18next';
import { STOP_MIN, type SectionId } from '@cafe-finder/domain/recommendations';
import { joinParts } from '@/components/cafe/place-text';
import { useSearch } from '@/stores/search';

export const kilometres = (metres: number) => ({ km: metres / 1000 });

/** A section's title, and a line with its rule and how far it looked. "You" and "now" are said only when true. */
export function useHeading(id: SectionId, radiusM?: number): { title: string; rule: string } {
  const { t } = useTranslation('recommended');
  const openTitle = useSearch(({ atMs, place }) =>
    atMs !== null ? 'openThen' : place ? 'openHere' : 'title.openNow',
  );
  return {
    title: t(id === 'openNow' ? openTitle : `title.${id}`),
    rule: joinParts(
      t(`rule.${id}`, { minutes: STOP_MIN }),
      radiusM !== undefined && t('within', kilometres(radiusM)),
    ),
  };
}
