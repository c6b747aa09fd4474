import type { Invite } from '@wayhuddle/domain';
import type { KeyValueStorage, Remote } from '../sync/ports';

export interface Invites {
  /** The trip's unrevoked code, which may have expired. */
  current(tripId: string): Promise<Invite | null>;
  /** Revokes the trip's code, and puts `next` in its place. */
  replace(tripId: string, next: Invite | null): Promise<void>;
}

export interface Backend {
  /** For the functions that need no user. */
  call: Remote['call'];
  /** Acts as that user only, and fails as if offline while anyone else is signed in. */
  remoteFor(userId: string): Remote;
  invites: Invites;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** Reports who is signed in, once that is known and on every change. */
  watchUser(onUser: (userId: string | null) => void): () => void;
}

export interface OperatorLinks {
  terms: string;
  privacy: string;
  support: string;
}

/** What an entry point hands to the app. */
export interface Services {
  storage: KeyValueStorage;
  /** Called after the first screen is drawn, since loading Firebase takes longer than drawing it. */
  loadBackend: () => Promise<Backend>;
  /** Reports each change of connection, and repeats itself when the app returns to the foreground. */
  watchNetwork: (onChange: (isOnline: boolean) => void) => void;
  reportError: (error: Error) => void;
  links: OperatorLinks;
}
