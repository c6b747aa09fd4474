import { createClients, type FirebaseClients } from '@wayhuddle/app/services/firebase/clients';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Emulators } from '../backend/addresses';

export function emulatedClients(emulators: Emulators, persistence: Persistence): FirebaseClients {
  const { host, projectId, authPort, firestorePort, functionsPort } = emulators;
  const clients = createClients({ projectId, apiKey: 'unchecked' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestorePort);
  connectFunctionsEmulator(clients.functions, host, functionsPort);
  return clients;
}
