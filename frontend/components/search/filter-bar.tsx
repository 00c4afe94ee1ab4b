import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FILTER_IDS } from '@cafe-finder/domain/filters';
import { FacilityIcon } from '@/components/cafe/facility-icon';
import { joinParts } from '@/components/cafe/place-text';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useFilterLabel } from '@/hooks/use-filter-label';
import { useSearchInAddress } from '@/hooks/use-search-in-address';
import { useWide } from '@/hooks/use-wide';
import { clearFilters, switchFilter, useSearch } from '@/stores/search';
import { TimeChip } from './time-chip';

/** The time control and the chips. They wrap on a wide screen, and scroll under a thumb. It pads itself. */
export function FilterBar() {
  useSearchInAddress();
  const { t } = useTranslation('nearby');
  const labelOf = useFilterLabel();
  const wide = useWide();
  const filters = useSearch((search) => search.filters);
  const timed = useSearch((search) => search.atMs !== null);

  const chips = (
    <>
      <TimeChip />
      {FILTER_IDS.map((id) => {
        const active = filters.includes(id);
        return (
          <Chip
            key={id}
            label={labelOf(id)}
            active={active}
            icon={<FacilityIcon id={id} size={16} color={active ? 'onTintFill' : 'muted'} />}
            onPress={() => switchFilter(id)}
          />
        );
      })}
    </>
  );
  const clear = (filters.length > 0 || timed) && (
    <Button look="plain" label={t('clear')} aria-label={t('clearFilters')} onPress={clearFilters} />
  );

  if (wide)
    return (
      <View role="group" aria-label={t('filters')} style={[styles.chips, styles.wrap]}>
        {chips}
        {clear}
      </View>
    );
  return (
    <View role="group" aria-label={t('filters')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {chips}
      </ScrollView>
      {clear && (
        <View style={styles.summary}>
          <Txt size="dense" weight="semibold" color="muted" numberOfLines={2} style={styles.chosen}>
            {joinParts(...filters.map(labelOf))}
          </Txt>
          {clear}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: SPACE.xs, paddingHorizontal: SPACE.page },
  wrap: { flexWrap: 'wrap' },
  // Chips that are on may be scrolled out of sight, so a line below names them.
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.page, paddingRight: 4 },
  chosen: { flex: 1 },
});
