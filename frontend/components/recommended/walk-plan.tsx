import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockTime, minuteOfDay } from '@cafe-finder/domain/hours/japan-time';
import type { RecommendedCafe } from '@cafe-finder/domain/schemas/recommendations';
import { MiniMap } from '@/components/map/mini-map';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';
import { ReasonCard } from './reason-card';

const MARK_SIZE = 26;

function Stop({ cafe, position }: { cafe: RecommendedCafe; position: number }) {
  const { t } = useTranslation('recommended');
  const palette = usePalette();
  return (
    <View style={styles.stop}>
      <View style={styles.rail}>
        <View style={[styles.mark, { backgroundColor: palette.tint }]}>
          <Txt size="label" color="onTint" allowFontScaling={false}>
            {position + 1}
          </Txt>
        </View>
        <View style={[styles.line, { backgroundColor: palette.border }]} />
      </View>
      <View style={styles.body}>
        {cafe.stop && (
          <Txt size="dense" color="muted">
            {t(position === 0 ? 'stop.first' : 'stop.next', {
              minutes: cafe.stop.travelMin,
              time: clockTime(minuteOfDay(Date.parse(cafe.stop.arriveAt))),
            })}
          </Txt>
        )}
        <ReasonCard cafe={cafe} />
      </View>
    </View>
  );
}

/** The walk on a map, and its stops in order with the minutes between them. */
export function WalkPlan({ cafes }: { cafes: RecommendedCafe[] }) {
  const wide = useWide();
  return (
    <View style={[styles.plan, wide && styles.widePlan]}>
      <View style={wide && styles.half}>
        <MiniMap cafes={cafes} height={wide ? 420 : 260} />
      </View>
      <View style={wide && styles.half}>
        {cafes.map((cafe, position) => (
          <Stop key={cafe.id} cafe={cafe} position={position} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { gap: SPACE.md },
  widePlan: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, flexBasis: 300 },
  stop: { flexDirection: 'row', gap: SPACE.sm },
  rail: { alignItems: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2 },
  body: { flex: 1, gap: SPACE.xs, paddingTop: 3, paddingBottom: SPACE.md },
});
