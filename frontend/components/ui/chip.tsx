import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Touchable } from './touchable';
import { Txt } from './txt';

interface ChipProps {
  label: string;
  active?: boolean;
  icon?: ReactNode;
  /** A toggle, one of a set, or a way to something else. */
  role?: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
}

export function Chip({ label, active = false, icon, role = 'checkbox', onPress }: ChipProps) {
  const palette = usePalette();
  const surface = active
    ? { backgroundColor: palette.tintFill, borderColor: palette.tint }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : active}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, surface]}>
        {icon}
        <Txt size="label" color={active ? 'onTintFill' : 'text'}>
          {label}
        </Txt>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
  },
});
