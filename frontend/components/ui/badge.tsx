import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Txt } from './txt';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const [ink, fill] = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[fill] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Txt size="caption" weight="semibold" color={ink} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    borderRadius: RADIUS.badge,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
