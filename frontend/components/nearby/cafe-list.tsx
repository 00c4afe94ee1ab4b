import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NearbyCafe } from '@cafe-finder/domain/schemas/cafe';
import { CafeRow } from '@/components/cafe/cafe-row';
import { SPACE } from '@/constants/theme';
import { useOpenCafe } from '@/hooks/use-open-cafe';
import { useSearch } from '@/stores/search';

interface CafeListProps extends Pick<
  FlashListProps<NearbyCafe>,
  'onEndReached' | 'onRefresh' | 'refreshing'
> {
  cafes: NearbyCafe[];
  selectedId?: string | null;
  /** By default it opens the cafe. */
  onPress?: (cafe: NearbyCafe) => void;
  onHover?: (cafe: NearbyCafe | null) => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  ref?: Ref<FlashListRef<NearbyCafe>>;
}

/** FlashList would otherwise follow a row as the order changes, and leave the list scrolled. */
const STAY_PUT = { disabled: true };
const idOf = (cafe: NearbyCafe) => cafe.id;

/** The rows of a search. Only those on or near the screen are mounted. */
export function CafeList({ cafes, selectedId, onPress, onHover, header, footer, ...list }: CafeListProps) {
  const openCafe = useOpenCafe();
  const unknownOf = useSearch(({ match, filters }) => (match === 'unconfirmed' ? filters : undefined));
  return (
    <FlashList
      {...list}
      testID="cafe-list"
      data={cafes}
      keyExtractor={idOf}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <CafeRow
            cafe={item}
            unknownOf={unknownOf}
            selected={item.id === selectedId}
            onPress={onPress ?? openCafe}
            onHoverIn={onHover && (() => onHover(item))}
            onHoverOut={onHover && (() => onHover(null))}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={STAY_PUT}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.sm },
  row: { paddingBottom: SPACE.sm },
});
