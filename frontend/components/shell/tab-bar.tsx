import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';

const TABS = [
  { name: 'index', icon: 'cafe' },
  { name: 'map', icon: 'map' },
  { name: 'recommended', icon: 'sparkles' },
  { name: 'saved', icon: 'heart' },
  { name: 'journal', icon: 'book' },
] as const satisfies { name: string; icon: IconName }[];

/** The bar at the bottom of a phone, and the rail at the side of a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWide();
  const shape = wide ? styles.rail : [styles.bar, { paddingBottom: SPACE.xs + insets.bottom }];
  return (
    <View role="tablist" style={[shape, { backgroundColor: palette.tint }]}>
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const active = route === state.routes[state.index];
        const ink = active ? 'tint' : 'onTint';
        const open = () => {
          const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!active && !press.defaultPrevented) navigation.navigate(name);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={active}
            onPress={open}
            style={[
              styles.tab,
              wide ? styles.railTab : styles.barTab,
              active && { backgroundColor: palette.card },
            ]}
          >
            <Icon name={icon} size={22} color={ink} />
            <Txt
              size={wide ? 'label' : 'caption'}
              weight="semibold"
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={!wide && styles.barLabel}
            >
              {t(`tabs.${name}`)}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: SPACE.xs },
  rail: {
    width: 188,
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingTop: SPACE.page,
    marginRight: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  tab: { minHeight: 52, alignItems: 'center', borderRadius: RADIUS.tab },
  barTab: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  barLabel: { fontSize: 11 },
  railTab: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.md },
});
