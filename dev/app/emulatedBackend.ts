import AsyncStorage from '@react-native-async-storage/async-storage';
import { firebaseBackend } from '@wayhuddle/app/services/firebase/backend';
import type { Backend } from '@wayhuddle/app/services/services';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { emulatedClients } from './emulatedClients';
import { emulators } from './emulators';

export function emulatedBackend(reportError: (error: Error) => void): Backend {
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return firebaseBackend(emulatedClients(emulators, persistence), reportError);
}
