import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** The card's look, for a card that is also a button. */
export function useCardStyle() {
  const palette = usePalette();
  return [styles.card, { backgroundColor: palette.card, borderColor: palette.border }];
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.md, gap: SPACE.sm },
});
