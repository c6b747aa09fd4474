import {
  type AnyRecord,
  type Collection,
  type Fields,
  isAccountCollection,
  recordKinds,
} from '@wayhuddle/domain';
import { Timestamp as ListenedTimestamp } from 'firebase/firestore';
import { serverTimestamp, Timestamp } from 'firebase/firestore/lite';
import type { Scope } from '../../sync/ports';

/** From either Firestore client. */
export interface DocumentSnapshot {
  id: string;
  exists(): boolean;
  data(): Fields | undefined;
}

export const collectionPath = ({ collection, tripId }: Scope): string =>
  isAccountCollection(collection) ? collection : `trips/${tripId}/${collection}`;

/** Exact to the microsecond, which `Timestamp.fromMillis` is not; a page boundary must match its message. */
export const timeParts = (millis: number): [seconds: number, nanoseconds: number] => [
  Math.floor(millis / 1000),
  Math.round((millis % 1000) * 1000) * 1000,
];

export function plainFields(snapshot: DocumentSnapshot): Fields {
  const fields: Fields = { ...snapshot.data(), id: snapshot.id };
  for (const [name, value] of Object.entries(fields)) {
    if (value instanceof Timestamp || value instanceof ListenedTimestamp) fields[name] = value.toMillis();
  }
  return fields;
}

/** The documents as records. A malformed one is reported and left out, so that it cannot take a screen down. */
export function readDocuments(
  collection: Collection,
  snapshots: DocumentSnapshot[],
  reportError: (error: Error) => void,
): { records: AnyRecord[]; syncedAt: number } {
  const records: AnyRecord[] = [];
  let syncedAt = 0;
  for (const snapshot of snapshots.filter((each) => each.exists())) {
    const fields = plainFields(snapshot);
    const result = recordKinds[collection].schema.safeParse(fields);
    if (result.success) records.push(result.data);
    else reportError(new Error(`Malformed ${String(result.error.issues[0]?.path[0])} in ${collection}`));
    if (typeof fields.syncedAt === 'number') syncedAt = Math.max(syncedAt, fields.syncedAt);
  }
  return { records, syncedAt };
}

/** Half an emoji is not valid UTF-8. Firestore would fail its write on every retry, and so block the lane. */
const withWholeCharacters = (_name: string, value: unknown) =>
  typeof value === 'string' ? value.replace(/[\uD800-\uDFFF]/gu, '\uFFFD') : value;

/** What to write to turn `before` into `record`. Fields that this version of the app does not know stay untouched. */
export function fieldsToWrite(collection: Collection, record: AnyRecord, before: Fields = {}): Fields {
  const changed = Object.entries(record).filter(([name, value]) => name !== 'id' && value !== before[name]);
  const fields = JSON.parse(JSON.stringify(Object.fromEntries(changed), withWholeCharacters)) as Fields;
  if ('sentAt' in fields) fields.sentAt = serverTimestamp();
  if (typeof fields.lastReadAt === 'number')
    fields.lastReadAt = new Timestamp(...timeParts(fields.lastReadAt));
  if (!isAccountCollection(collection)) fields.syncedAt = serverTimestamp();
  return fields;
}
