import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';
import { Txt } from './txt';

const LOOKS = {
  primary: { ink: 'onTint', fill: 'tint', edge: 'tint' },
  secondary: { ink: 'text', fill: 'card', edge: 'border' },
  danger: { ink: 'bad', fill: 'badFill', edge: 'bad' },
  plain: { ink: 'tint', fill: null, edge: null },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  busy?: boolean;
}

function useSurface(look: keyof typeof LOOKS) {
  const palette = usePalette();
  const { ink, fill, edge } = LOOKS[look];
  return { ink, surface: fill && { backgroundColor: palette[fill], borderColor: palette[edge] } };
}

export function Button({ label, icon, look = 'primary', busy, disabled, style, ...props }: ButtonProps) {
  const palette = usePalette();
  const { ink, surface } = useSurface(look);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, styles.labelled, surface, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Txt size="label" color={ink} style={styles.label}>
        {label}
      </Txt>
    </Touchable>
  );
}

/** A button that shows only its icon; the label is for screen readers. */
export function IconButton({
  label,
  icon,
  look = 'plain',
  color,
  style,
  ...props
}: Omit<ButtonProps, 'busy'> & { icon: IconName; color?: keyof Palette }) {
  const { ink, surface } = useSurface(look);
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, surface, style]}>
      <Icon name={icon} size={22} color={color ?? ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  labelled: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
