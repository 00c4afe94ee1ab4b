import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Language } from '@/i18n';
import type { Preferences } from '@/stores/preferences';

export interface PlatformLook {
  appearance: Preferences['appearance'];
  background: string;
  language: Language;
}

/** Makes what the system draws (keyboard, pickers, map, window) match the app. */
export function dressPlatform({ appearance, background }: PlatformLook): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(background);
}
