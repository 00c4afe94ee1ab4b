import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@cafe-finder/domain/geo';
import type { Area } from '@cafe-finder/domain/schemas/area';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Txt } from '@/components/ui/txt';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import type { Suggestion } from '@/hooks/use-suggestions';
import type { Language } from '@/i18n';

const ICONS: Record<Area['kind'] | 'cafe', IconName> = {
  prefecture: 'map-outline',
  city: 'business-outline',
  ward: 'business-outline',
  town: 'location-outline',
  station: 'train-outline',
  postalCode: 'mail-outline',
  cafe: 'cafe-outline',
};

export const areaName = (area: Area, language: Language): string =>
  (language === 'en' && area.nameLatin) || area.name;

function describe(suggestion: Suggestion, language: Language) {
  if ('cafe' in suggestion) {
    const { name, municipality, address } = suggestion.cafe;
    return { kind: 'cafe' as const, title: name, where: municipality ?? address };
  }
  const { area } = suggestion;
  const title = areaName(area, language);
  return {
    kind: area.kind,
    title,
    original: title === area.name ? undefined : area.name,
    where: (language === 'en' && area.withinLatin) || area.within,
  };
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  highlighted: boolean;
  showDistance: boolean;
  onPress: () => void;
}

export function SuggestionRow({ suggestion, highlighted, showDistance, onPress }: SuggestionRowProps) {
  const { t } = useTranslation('search');
  const palette = usePalette();
  const { kind, title, original, where } = describe(suggestion, useLanguage());
  const detail = [t(`kind.${kind}`), where].filter(Boolean).join(' · ');
  const aside = 'cafe' in suggestion && showDistance ? formatDistance(suggestion.cafe.distanceM) : original;
  return (
    <Touchable
      aria-label={[title, detail, aside].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, highlighted && { backgroundColor: palette.tintFill }]}
    >
      <Icon name={ICONS[kind]} color="tint" />
      <View style={styles.text}>
        <Txt size="label" numberOfLines={2}>
          {title}
        </Txt>
        <Txt size="caption" color="muted" numberOfLines={2}>
          {detail}
        </Txt>
      </View>
      {aside && (
        <Txt size="dense" color="muted" numberOfLines={2} style={styles.aside}>
          {aside}
        </Txt>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  text: { flex: 1 },
  aside: { maxWidth: '30%', textAlign: 'right' },
});
