import type { ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json';

const APP_ID = process.env.APP_ID ?? 'jp.cafefinder.app';
const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;
const reasons = english.ios;

export default {
  name: 'Cafe Finder',
  slug: 'cafe-finder',
  version: '0.1.0',
  scheme: 'cafefinder',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/locales/en.json', ja: './assets/locales/ja.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/icon-foreground.png', backgroundColor: '#B64D1A' },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFCF8',
        dark: { backgroundColor: '#17120F' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
} satisfies ExpoConfig;
