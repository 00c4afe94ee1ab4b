import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PICK_RADIUS_M } from '@cafe-finder/domain/recommendations';
import type { Recommendations } from '@cafe-finder/domain/schemas/recommendations';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { ReasonCard } from './reason-card';
import { kilometres } from './use-heading';

interface PickProps extends Pick<Recommendations, 'pick' | 'pickChoices'> {
  /** Absent while the server is out of reach. */
  onAnother?: () => void;
}

export function PickOfTheDay({ pick, pickChoices, onAnother }: PickProps) {
  const { t } = useTranslation('recommended');
  const palette = usePalette();
  if (pickChoices === 'none')
    return <Notice icon="shuffle" text={t('pick.none', kilometres(PICK_RADIUS_M))} />;
  if (!pick) return null;
  return (
    <View testID="pick" style={[styles.pick, { backgroundColor: palette.tintFill }]}>
      <View style={styles.heading}>
        <Txt size="section" color="onTintFill" style={styles.title}>
          {t('pick.title')}
        </Txt>
        {pickChoices === 'several' && (
          <Button
            look="secondary"
            icon="shuffle"
            label={t('pick.another')}
            disabled={!onAnother}
            onPress={onAnother}
          />
        )}
      </View>
      <View aria-live="polite">
        <ReasonCard cafe={pick} tileSize={56} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pick: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.tab },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_SIZE,
  },
  title: { flexGrow: 1 },
});
