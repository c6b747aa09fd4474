import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Emulators } from '../backend/addresses';

declare global {
  var wayhuddleEmulators: Emulators | undefined;
}

/** Expo's development server hands public variables over afresh with every bundle, outside Metro's cache. */
function fromLauncher(): Emulators {
  const json: unknown = process.env.EXPO_PUBLIC_EMULATORS;
  if (typeof json !== 'string') throw new Error('Start this app with "npm run dev".');
  const launched = JSON.parse(json) as Emulators;
  const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return { ...launched, host: host ?? launched.host };
}

/** A browser test sets the global before the page loads, so one web export suits any backend. */
export const emulators: Emulators = globalThis.wayhuddleEmulators ?? fromLauncher();
