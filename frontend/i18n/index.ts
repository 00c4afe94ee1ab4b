import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences, type Preferences } from '@/stores/preferences';
import { cafe } from './cafe';
import { common } from './common';
import { detail } from './detail';
import { map } from './map';
import { nearby } from './nearby';
import { recommended } from './recommended';
import { search } from './search';
import { settings } from './settings';

const NAMESPACES = { common, cafe, nearby, detail, map, recommended, search, settings };

export type Language = 'en' | 'ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

const resourcesIn = (language: Language) =>
  Object.fromEntries(Object.entries(NAMESPACES).map(([name, both]) => [name, both[language]]));

function chosenLanguage({ language }: Preferences): Language {
  if (language !== 'system') return language;
  const spoken = getLocales().find(({ languageCode }) => languageCode === 'ja' || languageCode === 'en');
  return spoken?.languageCode === 'ja' ? 'ja' : 'en';
}

void i18next.use(initReactI18next).init({
  lng: chosenLanguage(usePreferences.getState()),
  resources: { en: resourcesIn('en'), ja: resourcesIn('ja') },
  defaultNS: 'common',
  initAsync: false,
  // React shows text as text. A cafe's name may hold "$t(" or "{{", which must not be read as markup.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

usePreferences.subscribe((preferences) => void i18next.changeLanguage(chosenLanguage(preferences)));
