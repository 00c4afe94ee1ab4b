import createIconSet from '@expo/vector-icons/createIconSet';
import type { FilterId } from '@cafe-finder/domain/filters';
import type { Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** Code points of Material Design Icons. Naming only these keeps the full glyph map out of the bundle. */
const GLYPHS: Record<FilterId, number> = {
  openNow: 0xf0150, // clock-outline
  wifi: 0xf05a9,
  outlets: 0xf1425, // power-plug-outline
  parking: 0xf03e3,
  smokingOk: 0xf04b4, // smoking
  nonSmoking: 0xf04b5, // smoking-off
  sellsBeans: 0xf0e63, // seed-outline
  ownRoast: 0xf0238, // fire
  breakfast: 0xf0cef, // bread-slice-outline
  independent: 0xf10c1, // storefront-outline
};

const Glyph = createIconSet(
  GLYPHS,
  'material-community',
  require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
);

/** Decoration: whatever holds it carries the label. */
export function FacilityIcon({
  id,
  size = 16,
  color = 'text',
}: {
  id: FilterId;
  size?: number;
  color?: keyof Palette;
}) {
  return <Glyph aria-hidden name={id} size={size} color={usePalette()[color]} />;
}
