import { Tabs } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { CafePanel } from '@/components/detail/cafe-panel';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';
import { TabBar } from './tab-bar';

export function TabShell() {
  const palette = usePalette();
  const wide = useWide();
  const surface = [
    { backgroundColor: palette.background, borderColor: palette.border },
    wide && styles.sheet,
  ];
  return (
    <View role="main" style={[styles.shell, wide && styles.wideShell]}>
      <Tabs
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: wide ? 'left' : 'bottom',
          sceneStyle: surface,
        }}
      />
      {wide && <CafePanel style={surface} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  wideShell: { padding: SPACE.md, gap: SPACE.sm },
  sheet: { borderWidth: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
