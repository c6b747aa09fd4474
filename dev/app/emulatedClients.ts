import { createClients, type FirebaseClients } from '@wayhuddle/app/services/firebase/clients';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Emulators } from '../backend/addresses';

export function emulatedClients(
  emulators: Emulators,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const { host, projectId, authPort, firestorePort, functionsPort } = emulators;
  const clients = createClients(initializeApp({ projectId, apiKey: 'unchecked' }, appName), persistence);
  for (const { auth, firestore } of [clients, clients.writer]) {
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
  }
  connectFunctionsEmulator(clients.functions, host, functionsPort);
  return clients;
}
