import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApp } from '@wayhuddle/app/App';
import { watchNetwork } from '@wayhuddle/app/services/network';
import { registerRootComponent } from 'expo';
import { inOnlyTab } from './onlyTab';

inOnlyTab(() =>
  registerRootComponent(
    createApp({
      storage: AsyncStorage,
      loadBackend: async () => (await import('./emulatedBackend')).emulatedBackend(console.error),
      watchNetwork,
      reportError: console.error,
      links: {
        terms: 'https://wayhuddle.test/terms',
        privacy: 'https://wayhuddle.test/privacy',
        support: 'https://wayhuddle.test/support',
      },
    }),
  ),
);
