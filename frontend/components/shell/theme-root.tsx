import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { SchemeContext } from '@/hooks/use-palette';
import { dressPlatform } from '@/services/platform-look';
import { usePreferences } from '@/stores/preferences';

export function ThemeRoot({ children }: { children: ReactNode }) {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  const { background, card, text, border, tint } = PALETTES[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const language = useLanguage();

  useEffect(() => dressPlatform({ appearance, background, language }), [appearance, background, language]);

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider
        value={{ ...base, colors: { ...base.colors, background, card, text, border, primary: tint } }}
      >
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
}
