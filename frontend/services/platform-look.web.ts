import type { PlatformLook } from './platform-look';

export function dressPlatform({ appearance, background, language }: PlatformLook): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  document.body.style.background = background;
}
