import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'com.wayhuddle.app';

/** Android gives AsyncStorage 6 MB, which one large trip fills. */
const withRoomForTrips: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
  });

/** `assets` is the path of the assets folder from the Expo project that is being built. */
export const appConfig = (assets: string): ExpoConfig =>
  withRoomForTrips({
    name: 'Wayhuddle',
    slug: 'wayhuddle',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      adaptiveIcon: { foregroundImage: `${assets}/adaptive-icon.png`, backgroundColor: '#141414' },
      // A restored backup would bring back an outbox that was sent long ago.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { favicon: `${assets}/favicon.png` },
    plugins: [
      'expo-localization',
      [
        'expo-splash-screen',
        {
          image: `${assets}/splash.png`,
          imageWidth: 160,
          backgroundColor: '#ECECE8',
          dark: { backgroundColor: '#000000' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Wayhuddle uses your location to list nearby places when you tap Near me.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The motion text keeps its default: the app never asks, but Apple rejects an upload without it.
        },
      ],
    ],
  });

export default (): ExpoConfig => appConfig('./assets');
