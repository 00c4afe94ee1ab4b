import Ionicons from '@expo/vector-icons/Ionicons';
import type { Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: whatever holds it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
