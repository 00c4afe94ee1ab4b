import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MOODS, type Mood } from '@cafe-finder/domain/recommendations';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';

const ICONS: Record<Mood, IconName> = {
  work: 'laptop-outline',
  study: 'school-outline',
  morning: 'sunny-outline',
  longStay: 'book-outline',
  beans: 'bag-handle-outline',
  hopping: 'footsteps-outline',
  specialty: 'cafe-outline',
  driving: 'car-outline',
};
const LARGE_TEXT = 1.3;

/** Pressing the chosen mood again clears it. */
export function MoodPicker({
  mood,
  onChange,
}: {
  mood: Mood | undefined;
  onChange: (mood: Mood | undefined) => void;
}) {
  const { t } = useTranslation('recommended');
  const palette = usePalette();
  const wide = useWide();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale >= LARGE_TEXT ? '40%' : wide ? '10%' : '21%';
  return (
    <View role="group" aria-label={t('moodQuestion')} style={styles.moods}>
      {MOODS.map((id) => {
        const active = id === mood;
        const surface = active
          ? { backgroundColor: palette.tint, borderColor: palette.tint }
          : { backgroundColor: palette.card, borderColor: palette.border };
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-label={t(`mood.${id}`)}
            aria-checked={active}
            onPress={() => onChange(active ? undefined : id)}
            style={[styles.mood, surface, { flexBasis }]}
          >
            <Icon name={ICONS[id]} size={22} color={active ? 'onTint' : 'tint'} />
            <Txt size="caption" weight="semibold" color={active ? 'onTint' : 'text'} style={styles.label}>
              {t(`mood.${id}`)}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  moods: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  mood: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.sm,
  },
  label: { textAlign: 'center' },
});
