import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '@/components/search/filter-bar';
import { LocationPrompt } from '@/components/search/location-prompt';
import { SearchField } from '@/components/search/search-field';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { TabPage } from '@/components/ui/page';
import { SkeletonRows } from '@/components/ui/skeleton';
import { SPACE } from '@/constants/theme';
import { useNearbyCafes, type NearbyCafes } from '@/hooks/use-nearby-cafes';
import { useNearbyLeads } from '@/hooks/use-nearby-leads';
import { useNearbyParams } from '@/hooks/use-nearby-params';
import { locate } from '@/services/locate';
import { askAgain, setMatch, useSearch } from '@/stores/search';
import { NearbyResults } from './nearby-results';

/** What stays in sight however far the list is scrolled. */
function Banners({ list, onRetry }: { list: NearbyCafes; onRetry: () => void }) {
  const { t } = useTranslation(['nearby', 'common']);
  const unconfirmed = useSearch((search) => search.match === 'unconfirmed');
  const refusal = list.moreFailed ? null : list.refusal;
  if (!list.offline && !refusal && !unconfirmed) return null;
  return (
    <View style={[styles.padded, styles.banners]}>
      {list.offline && (
        <Notice
          tone="warn"
          icon="cloud-offline-outline"
          text={t('common:offline')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
      {refusal && <ErrorNotice error={refusal} onRetry={onRetry} />}
      {unconfirmed && (
        <Notice
          tone="tint"
          text={t('unconfirmed.viewing')}
          action={{ label: t('unconfirmed.back'), onPress: () => setMatch('confirmed') }}
        />
      )}
    </View>
  );
}

export function NearbyScreen() {
  const { t } = useTranslation(['nearby', 'common']);
  const params = useNearbyParams();
  const list = useNearbyCafes(params);
  const leads = useNearbyLeads(params);
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    if (useSearch.getState().place === null) locate();
    askAgain();
    void list.reload().then(() => setRefreshing(false));
  }

  return (
    <TabPage
      title={t('common:tabs.index')}
      actions={
        params && <IconButton icon="refresh" label={t('refresh')} disabled={refreshing} onPress={refresh} />
      }
    >
      <View style={styles.page}>
        <View style={styles.padded}>
          <SearchField />
        </View>
        <FilterBar />
        <Banners list={list} onRetry={refresh} />
        {list.cafes ? (
          <NearbyResults
            cafes={list.cafes}
            list={list}
            leads={list.offline ? undefined : leads}
            params={params}
            refreshing={refreshing}
            onRefresh={refresh}
          />
        ) : !params ? (
          <LocationPrompt />
        ) : list.fetching ? (
          <View style={styles.padded}>
            <SkeletonRows />
          </View>
        ) : (
          list.offline && (
            <EmptyState
              icon="cloud-offline-outline"
              title={t('nothingKept.title')}
              text={t('nothingKept.text')}
            />
          )
        )}
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 4, overflow: 'hidden' },
  padded: { paddingHorizontal: SPACE.page },
  banners: { gap: SPACE.xs, paddingBottom: 4 },
});
