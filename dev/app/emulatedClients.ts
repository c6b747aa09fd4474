import { createClients, type FirebaseClients } from '@wayhuddle/app/services/firebase/clients';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Emulators } from '../backend/addresses';

export function emulatedClients(
  emulators: Emulators,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const { host, projectId, authPort, firestorePort, functionsPort } = emulators;
  const clients = createClients(initializeApp({ projectId, apiKey: 'unchecked' }, appName), persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestorePort);
  connectLiteEmulator(clients.firestoreLite, host, firestorePort);
  connectFunctionsEmulator(clients.functions, host, functionsPort);
  return clients;
}
