import { useTranslation } from 'react-i18next';
import type { FilterId } from '@cafe-finder/domain/filters';
import { useSearch } from '@/stores/search';

/** The chips' names. "Open now" reads "Open then" once another time is chosen. */
export function useFilterLabel(): (id: FilterId) => string {
  const { t } = useTranslation(['nearby', 'cafe']);
  const later = useSearch((search) => search.atMs !== null);
  return (id) => (id === 'openNow' && later ? t('openThen') : t(`cafe:filter.${id}`));
}
