import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { startCrashReports } from './services/crashReports';
import { watchNetwork } from './services/network';
import { checkSettings } from './services/settings';

// Expo inlines only variables that are spelled out in full.
const settings = checkSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  EXPO_PUBLIC_SUPPORT_URL: process.env.EXPO_PUBLIC_SUPPORT_URL,
});
const reportError = startCrashReports(settings.EXPO_PUBLIC_BUGSNAG_API_KEY);

registerRootComponent(
  createApp({
    storage: AsyncStorage,
    loadBackend: async () =>
      (await import('./services/firebase/production')).productionBackend(settings, reportError),
    watchNetwork,
    reportError,
    links: {
      terms: settings.EXPO_PUBLIC_TERMS_URL,
      privacy: settings.EXPO_PUBLIC_PRIVACY_URL,
      support: settings.EXPO_PUBLIC_SUPPORT_URL,
    },
  }),
);
