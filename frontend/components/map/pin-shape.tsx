import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { RADIUS, TOUCH_SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { Pin } from './surface';

/** `drop` is from the middle of a pin to the middle of its name. */
export const NAME_BOX = { width: 112, height: 18, drop: 24 };
export const nameDrop = (pin: Pin) => NAME_BOX.drop + (pin.chosen ? 8 : 0);

/** Open is a full disc, closed a square with a moon, and unknown a ring, so that colour is never the only sign. */
const LOOKS = {
  open: { side: 28, round: true, fill: 'good', ink: 'card', edge: 'card', icon: 'cafe' },
  closed: { side: 24, round: false, fill: 'muted', ink: 'card', edge: 'card', icon: 'moon' },
  unknown: { side: 26, round: true, fill: 'card', ink: 'tint', edge: 'tint', icon: 'cafe-outline' },
  cluster: { side: 32, round: true, fill: 'tint', ink: 'onTint', edge: 'card', icon: null },
  spot: { side: 28, round: false, fill: 'tint', ink: 'onTint', edge: 'card', icon: null },
  place: { side: 30, round: true, fill: 'tint', ink: 'onTint', edge: 'card', icon: 'cafe' },
  me: { side: 18, round: true, fill: 'text', ink: 'card', edge: 'card', icon: null },
} as const;

/** Always the same small size, since Android draws it into a bitmap. */
export function PinShape({ pin: { look, text = '', chosen } }: { pin: Pin }) {
  const palette = usePalette();
  const { side: usualSide, round, fill, ink, edge, icon } = LOOKS[look];
  const side = chosen ? 36 : usualSide + 3 * Math.min(3, Math.max(0, text.length - 1));
  const halo = chosen ? palette.accent : look === 'me' ? `${palette.text}2E` : undefined;
  return (
    <View collapsable={false} style={[styles.frame, { backgroundColor: halo }]}>
      <View
        style={[
          styles.body,
          { width: side, height: side, borderRadius: round ? RADIUS.pill : RADIUS.badge },
          { backgroundColor: palette[fill], borderColor: palette[edge] },
        ]}
      >
        {text ? (
          <Txt
            size="caption"
            weight="bold"
            color={ink}
            allowFontScaling={false}
            style={text.length > 3 && styles.long}
          >
            {text}
          </Txt>
        ) : (
          icon && <Icon name={icon} size={side * 0.54} color={ink} />
        )}
      </View>
    </View>
  );
}

export function PinName({ name }: { name: string }) {
  const backgroundColor = `${usePalette().card}E6`;
  return (
    <View collapsable={false} style={styles.nameBox}>
      <Txt
        size="caption"
        weight="semibold"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { backgroundColor }]}
      >
        {name}
      </Txt>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  frame: { ...centred, width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: RADIUS.pill },
  body: { ...centred, borderWidth: 2 },
  long: { fontSize: 10 },
  nameBox: { ...centred, width: NAME_BOX.width, height: NAME_BOX.height },
  name: { maxWidth: '100%', fontSize: 11, paddingHorizontal: 4, borderRadius: RADIUS.badge },
});
