import type { Backend, Services } from '../services/services';
import type { SyncEngine } from '../sync/engine';
import type { Remote } from '../sync/ports';
import type { Vault } from '../sync/vault';

export interface Account {
  userId: string;
  vault: Vault;
  engine: SyncEngine;
  /** Ready once the backend has loaded. */
  remote: Promise<Remote>;
}

let provided: Services | undefined;
let loadedBackend: Promise<Backend> | undefined;
let signedIn: Account | undefined;

export function provideServices(next: Services): void {
  provided = next;
  loadedBackend = undefined;
}

export function services(): Services {
  if (!provided) throw new Error('The app was started without its services');
  return provided;
}

export const backend = (): Promise<Backend> => (loadedBackend ??= services().loadBackend());

export function setAccount(next: Account | undefined): void {
  signedIn = next;
}

/** For effects and timers, which can outlive a sign-out. */
export const accountIfAny = (): Account | undefined => signedIn;

export function account(): Account {
  if (!signedIn) throw new Error('Nobody is signed in');
  return signedIn;
}
