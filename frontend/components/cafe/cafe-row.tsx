import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FilterId } from '@cafe-finder/domain/filters';
import type { NearbyCafe } from '@cafe-finder/domain/schemas/cafe';
import { useCardStyle } from '@/components/ui/card';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import { CafeTile } from './cafe-tile';
import { FacilityIcons } from './facility-icons';
import { distanceText, englishName, joinParts, stationText, walkTo } from './place-text';
import { StatusBadge } from './status-badge';

interface CafeRowProps extends Pick<TouchableProps, 'onHoverIn' | 'onHoverOut'> {
  cafe: NearbyCafe;
  /** The filters to mark where the cafe's answer is unknown. */
  unknownOf?: readonly FilterId[];
  selected?: boolean;
  onPress: (cafe: NearbyCafe) => void;
}

/** It has no label of its own: a screen reader reads its parts, so the status can change without the row. */
export function CafeRow({ cafe, unknownOf, selected, onPress, ...hover }: CafeRowProps) {
  const { t } = useTranslation('cafe');
  const language = useLanguage();
  const palette = usePalette();
  const card = useCardStyle();
  const walkMin = walkTo(cafe, cafe.distanceM);
  const english = language === 'en' && englishName(cafe);
  const about = joinParts(
    cafe.kind !== 'cafe' && t(`kind.${cafe.kind}`),
    stationText(cafe, t, language, true) ?? cafe.municipality,
    cafe.floor,
    cafe.mayHaveNoSeats && t('mayHaveNoSeats'),
  );
  return (
    <Touchable
      {...hover}
      testID="cafe-row"
      onPress={() => onPress(cafe)}
      style={[card, styles.row, selected && { borderColor: palette.tint, backgroundColor: palette.tintFill }]}
    >
      <CafeTile cafe={cafe} />
      <View style={styles.body}>
        <View style={styles.top}>
          <View style={styles.names}>
            <Txt testID="cafe-name" size="strong" style={styles.name}>
              {cafe.name}
            </Txt>
            {english && (
              <Txt size="dense" numberOfLines={1}>
                {english}
              </Txt>
            )}
            {about !== '' && (
              <Txt size="caption" color="muted">
                {about}
              </Txt>
            )}
          </View>
          <View style={styles.reach}>
            <Txt
              testID="cafe-distance"
              size="strong"
              weight="bold"
              color={selected ? 'onTintFill' : 'tint'}
              style={styles.name}
            >
              {distanceText(cafe, cafe.distanceM, t)}
            </Txt>
            {walkMin !== undefined && (
              <Txt size="caption" color="muted">
                {t('walk', { minutes: walkMin })}
              </Txt>
            )}
          </View>
        </View>
        <View style={styles.facts}>
          <StatusBadge schedule={cafe} walkMin={walkMin} />
          <FacilityIcons cafe={cafe} unknownOf={unknownOf} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  body: { flex: 1, gap: 4 },
  top: { flexDirection: 'row', gap: SPACE.sm },
  names: { flex: 1 },
  name: { lineHeight: 22 },
  reach: { alignItems: 'flex-end', maxWidth: '40%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: SPACE.xs },
});
