/** Where the app finds the Firebase emulators. */
export interface Emulators {
  host: string;
  projectId: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export interface Backend extends Emulators {
  inboxUrl: string;
  photonUrl: string;
  osrmUrl: string;
}

export const functionUrl = ({ host, functionsPort, projectId }: Emulators, name: string): string =>
  `http://${host}:${functionsPort}/${projectId}/us-central1/${name}`;
