import AsyncStorage from '@react-native-async-storage/async-storage';
import { firebaseBackend } from '@wayhuddle/app/services/firebase/backend';
import { createClients } from '@wayhuddle/app/services/firebase/clients';
import type { Backend } from '@wayhuddle/app/services/services';
import { browserLocalPersistence, connectAuthEmulator, getReactNativePersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { emulators } from './emulators';

export function emulatedBackend(reportError: (error: Error) => void): Backend {
  const { host, projectId, authPort, firestorePort, functionsPort } = emulators;
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const clients = createClients({ projectId, apiKey: 'unchecked' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestorePort);
  connectFunctionsEmulator(clients.functions, host, functionsPort);
  return firebaseBackend(clients, reportError);
}
