import { createContext, use } from 'react';
import { PALETTES, type Palette } from '@/constants/theme';

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export const useScheme = () => use(SchemeContext);

export const usePalette = (): Palette => PALETTES[useScheme()];
