import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useFontsReady } from '@/hooks/use-fonts-ready';
import { useScheme } from '@/hooks/use-palette';
import { watchConnectivity } from '@/services/connectivity';
import { queryClient } from '@/services/query-client';
import { SampleNotice } from './sample-notice';
import { ThemeRoot } from './theme-root';

function Toasts() {
  return <Toaster theme={useScheme()} />;
}

export function AppRoot() {
  useEffect(() => watchConnectivity(), []);
  if (!useFontsReady()) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <QueryClientProvider client={queryClient}>
        <ThemeRoot>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
            <SampleNotice />
            <Stack screenOptions={{ headerShown: false }} />
          </SafeAreaView>
          <Toasts />
        </ThemeRoot>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
