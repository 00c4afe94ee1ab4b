import { useTranslation } from 'react-i18next';
import { formatDistance } from '@cafe-finder/domain/geo';
import { Notice } from '@/components/ui/notice';
import { useFilterLabel } from '@/hooks/use-filter-label';
import { PAGE_SIZE } from '@/services/nearby';
import type { Leads } from '@/services/nearby-leads';
import { clearFilters, setMatch, switchFilter } from '@/stores/search';

function FarNotice({ farM, drop }: Leads) {
  const { t } = useTranslation('nearby');
  const labelOf = useFilterLabel();
  const sentences = [
    farM !== undefined && t('far.match', { distance: formatDistance(farM) }),
    drop && t('far.without', { filter: labelOf(drop.filter), distance: formatDistance(drop.distanceM) }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Notice
      tone="warn"
      text={sentences.join(' ')}
      action={
        drop
          ? {
              label: t('far.drop', { filter: labelOf(drop.filter) }),
              onPress: () => switchFilter(drop.filter),
            }
          : { label: t('clearFilters'), onPress: clearFilters }
      }
    />
  );
}

function UnconfirmedOffer({ close, nearestM }: NonNullable<Leads['unconfirmed']>) {
  const { t } = useTranslation('nearby');
  return (
    <Notice
      icon="help-circle-outline"
      text={
        close > 0
          ? t('unconfirmed.close', { count: close, shown: close < PAGE_SIZE ? close : `${PAGE_SIZE}+` })
          : t('unconfirmed.nearer', { distance: formatDistance(nearestM) })
      }
      action={{ label: t('unconfirmed.show'), onPress: () => setMatch('unconfirmed') }}
    />
  );
}

export function LeadNotices({ leads }: { leads: Leads }) {
  return (
    <>
      <FarNotice {...leads} />
      {leads.unconfirmed && <UnconfirmedOffer {...leads.unconfirmed} />}
    </>
  );
}
