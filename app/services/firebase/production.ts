import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import type { Backend } from '../services';
import type { Settings } from '../settings';
import { firebaseBackend } from './backend';
import { createClients } from './clients';

export function productionBackend(settings: Settings, reportError: (error: Error) => void): Backend {
  const options = {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const persistence = getReactNativePersistence(AsyncStorage);
  return firebaseBackend(
    createClients(initializeApp(options), persistence, settings.EXPO_PUBLIC_FUNCTIONS_REGION),
    reportError,
  );
}
