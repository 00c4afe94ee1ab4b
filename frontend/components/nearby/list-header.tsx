import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@cafe-finder/domain/geo';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { FAR_M } from '@/constants/search';
import { SPACE } from '@/constants/theme';
import type { NearbyCafes } from '@/hooks/use-nearby-cafes';
import type { Leads } from '@/services/nearby-leads';
import { useLocation } from '@/stores/location';
import { clearFilters, useSearch } from '@/stores/search';
import { LeadNotices } from './lead-notices';

interface ListHeaderProps {
  list: NearbyCafes;
  leads?: Leads;
  centred: boolean;
}

/** What there is to know before reading the rows, or in place of them. */
export function ListHeader({ list: { cafes, fromDevice, outdated }, leads, centred }: ListHeaderProps) {
  const { t } = useTranslation('nearby');
  const filtered = useSearch((search) => search.filters.length > 0);
  const fromPosition = useSearch((search) => search.place === null);
  const approximate = useLocation((location) => location.approximate) && fromPosition && centred;
  const nearestM = cafes?.[0]?.distanceM ?? 0;
  const remote = !filtered && !fromDevice && !outdated && nearestM > FAR_M;
  const nothing = fromDevice ? 'noneOffline' : 'none';
  const noticed = !centred || approximate || remote || Object.values(leads ?? {}).some(Boolean);
  return (
    <View style={[styles.header, noticed && styles.spaced]}>
      {!centred && <Notice text={t('lastSearch')} />}
      {approximate && <Notice icon="locate-outline" text={t('approximate')} />}
      {remote && <Notice text={t('far.plain', { distance: formatDistance(nearestM) })} />}
      {leads && <LeadNotices leads={leads} />}
      {cafes?.length === 0 && (
        <EmptyState
          icon="cafe-outline"
          title={t(`${nothing}.title`)}
          text={filtered ? t(`${nothing}.text`) : undefined}
        >
          {filtered && <Button label={t('clearFilters')} onPress={clearFilters} />}
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.xs }, spaced: { paddingBottom: SPACE.sm } });
