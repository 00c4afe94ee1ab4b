import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FILES } from '@/constants/fonts';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts have loaded, or failed to. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  const ready = loaded || error !== null;
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  return ready;
}
