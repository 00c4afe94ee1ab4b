import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { NearbyCafe } from '@cafe-finder/domain/schemas/cafe';
import { RADIUS, SPACE } from '@/constants/theme';
import type { NearbyCafes } from '@/hooks/use-nearby-cafes';
import { usePalette } from '@/hooks/use-palette';
import type { NearbyParams } from '@/services/nearby';
import type { Leads } from '@/services/nearby-leads';
import { useCafePanel } from '@/stores/cafe-panel';
import { CafeList } from './cafe-list';
import { ListFooter } from './list-footer';
import { ListHeader } from './list-header';
import { MovedOffer } from './moved-offer';

interface NearbyResultsProps {
  cafes: NearbyCafe[];
  list: NearbyCafes;
  leads?: Leads;
  params: NearbyParams | null;
  refreshing: boolean;
  onRefresh: () => void;
}

export function NearbyResults({ cafes, list, leads, params, ...refresh }: NearbyResultsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const selectedId = useCafePanel((panel) => panel.cafeId);
  const rows = useRef<FlashListRef<NearbyCafe>>(null);
  useScrollToTop(rows);
  const search = JSON.stringify(params);
  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const canLoadMore = list.hasMore && !list.moreFailed && !list.outdated && !list.fromDevice;
  return (
    <View aria-busy={list.outdated} style={styles.results}>
      <CafeList
        {...refresh}
        ref={rows}
        cafes={cafes}
        selectedId={selectedId}
        header={<ListHeader list={list} leads={leads} centred={params !== null} />}
        footer={<ListFooter list={list} />}
        onEndReached={() => canLoadMore && list.loadMore()}
      />
      {list.outdated && (
        <View style={[styles.busy, { backgroundColor: palette.card, borderColor: palette.border }]}>
          <ActivityIndicator aria-label={t('loading')} color={palette.tint} />
        </View>
      )}
      <MovedOffer />
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  busy: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    padding: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
