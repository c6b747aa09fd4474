import { randomUUID } from 'expo-crypto';

/** For libraries that expect a browser's `crypto.randomUUID`, which a phone lacks. */
export function provideRandomUuid(): void {
  const host: { crypto?: { randomUUID?: () => string } } = globalThis;
  (host.crypto ??= {}).randomUUID ??= randomUUID;
}
