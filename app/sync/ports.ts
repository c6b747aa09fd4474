import {
  type AnyRecord,
  type CallInput,
  type CallName,
  type CallReply,
  type Collection,
  isAccountCollection,
  type Message,
} from '@wayhuddle/domain';

/** One collection of records. `tripId` is empty for the profile, and is ignored when it names the trips themselves. */
export interface Scope<C extends Collection = Collection> {
  collection: C;
  tripId: string;
}

export const pathOf = ({ collection, tripId }: Scope): string =>
  isAccountCollection(collection) ? `account/${collection}` : `trip/${tripId}/${collection}`;

export const profileScope: Scope<'users'> = { collection: 'users', tripId: '' };
export const tripsScope: Scope<'trips'> = { collection: 'trips', tripId: '' };
export const chatScope = (tripId: string): Scope<'messages'> => ({ collection: 'messages', tripId });

/** The part of AsyncStorage that sync uses. No call is assumed to be atomic across keys. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Snapshot {
  records: AnyRecord[];
  /** The latest `syncedAt` among them, or 0. */
  syncedAt: number;
}

export type HistoryCursor = Pick<Message, 'sentAt' | 'id'>;

export interface HistoryPage extends Snapshot {
  /** Where the next older page starts, or null at the beginning of the chat. */
  next: HistoryCursor | null;
}

/** The rules said no to the signed-in user. */
export type Denied = 'denied';

/** The server. Nothing here queues or retries: a request lands, or rejects and may still have landed. */
export interface Remote {
  /** Rejects with a `Refusal` for a deliberate no. */
  call<Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallReply<Name>>;
  /** Creates all the messages or none. One that exists already denies the batch. */
  createMessages(tripId: string, messages: Message[]): Promise<void | Denied>;
  /** Those of the records that exist. */
  read(scope: Scope, ids: string[]): Promise<AnyRecord[] | Denied>;
  /** Reads a record and writes what `change` makes of it, in one transaction, unless that is the same object. */
  update(
    scope: Scope,
    id: string,
    change: (current: AnyRecord | undefined) => AnyRecord | undefined,
  ): Promise<AnyRecord | undefined | Denied>;
  olderMessages(tripId: string, before: HistoryCursor | null, count: number): Promise<HistoryPage>;
  /** Reports server snapshots only: what changed after `since`, or the whole collection when that is null. */
  listen(
    scope: Scope,
    since: number | null,
    onSnapshot: (snapshot: Snapshot) => void,
    onError: (error: Error) => void,
  ): () => void;
  /** Drops the listeners' connection and opens a new one. */
  reconnect(): Promise<void>;
}
