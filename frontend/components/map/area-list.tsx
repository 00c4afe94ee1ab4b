import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Box, Point } from '@cafe-finder/domain/geo';
import { boxHolds } from '@cafe-finder/domain/mercator';
import type { Cafe, NearbyCafe } from '@cafe-finder/domain/schemas/cafe';
import { CafeList } from '@/components/nearby/cafe-list';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { measuredFrom, useAreaCafes } from './use-map-queries';

interface AreaListProps {
  box: Box;
  middle: Point;
  origin: Point;
  total: number;
  selectedId?: string;
  onPress?: (cafe: Cafe) => void;
  onHover?: (cafe: Cafe | null) => void;
}

/** The cafes in the map's view, by their distance from where Nearby measures. */
export function AreaList({ box, middle, origin, total, ...list }: AreaListProps) {
  const { t } = useTranslation('map');
  const { data, loading } = useAreaCafes(boxHolds(box, origin) ? origin : middle);
  const rows = useRef<FlashListRef<NearbyCafe>>(null);
  const cafes = (data?.cafes ?? [])
    .filter((cafe) => boxHolds(box, cafe))
    .map((cafe) => measuredFrom(origin, cafe))
    .sort((a, b) => a.distanceM - b.distanceM);
  const index = cafes.findIndex(({ id }) => id === list.selectedId);
  useEffect(() => {
    if (index < 0 || !rows.current) return;
    const { startIndex, endIndex } = rows.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex)
      void rows.current.scrollToIndex({ index, viewPosition: 0.5 });
  }, [index]);

  if (!data) return <View style={styles.padded}>{loading && <SkeletonRows count={4} />}</View>;
  const header =
    !loading && cafes.length < total ? (
      <Txt size="caption" color="muted" style={styles.note}>
        {t('partOfList', { shown: cafes.length })}
      </Txt>
    ) : undefined;
  return <CafeList {...list} ref={rows} cafes={cafes} header={header} />;
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACE.page },
  note: { paddingBottom: SPACE.sm },
});
