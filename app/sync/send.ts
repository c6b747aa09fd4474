import {
  type AnyRecord,
  changesBetween,
  isShared,
  maxCount,
  type Message,
  recordKinds,
  Refusal,
  type TripDetails,
} from '@wayhuddle/domain';
import type { ServerClock } from './clock';
import { createsTrip, type Entry } from './outbox';
import { applyEntry } from './overlay';
import { profileScope, type Remote, tripsScope } from './ports';

/** With neither record nor refusal, the entry landed and its record will come from the listener. */
export interface Outcome {
  entry: Entry;
  record?: AnyRecord | undefined;
  refusal?: string | null;
}

interface Sender {
  remote: Remote;
  userId: string;
  clock: ServerClock;
}

type Batch = [Entry, ...Entry[]];

/** Whether the user has lost the trip: removed from it, or it was deleted. */
export async function isShutOut({ remote, userId }: Omit<Sender, 'clock'>, tripId: string): Promise<boolean> {
  if ((await remote.read(tripsScope, [tripId])) !== 'denied') return false;
  // A server that denies even one's own profile is out of order, which must not cost anyone their outbox.
  if ((await remote.read(profileScope, [userId])) === 'denied') throw new Error('Everything is denied');
  return true;
}

function whyDenied({ collection, changes }: Entry): string {
  if (collection === 'trips') return 'Only the trip’s owner can change it';
  if ('choices' in changes) return 'The poll closed before your vote arrived';
  return 'The server did not accept it';
}

const isEmpty = (changes: object) => Object.keys(changes).length === 0;

const DENIALS_TO_BELIEVE = 3;
const denials = new WeakMap<Entry, number>();

/** The rules also deny when their look-up of a busy trip fails, so only a denial that repeats is a refusal. */
function refused(entry: Entry): Outcome[] {
  const count = (denials.get(entry) ?? 0) + 1;
  denials.set(entry, count);
  if (count < DENIALS_TO_BELIEVE) throw new Error('Denied, perhaps only for now');
  return [{ entry, refusal: whyDenied(entry) }];
}

async function unreadable(sender: Sender, { tripId }: Entry): Promise<never> {
  if (tripId && (await isShutOut(sender, tripId)))
    throw new Refusal('not-member', 'You are no longer in this trip');
  throw new Error('A read was denied to a member');
}

const wellFormed = ({ collection }: Entry, record: unknown) =>
  recordKinds[collection].schema.safeParse(record).data;

async function sendTrip({ remote, userId }: Sender, entry: Entry): Promise<Outcome[]> {
  const { name, startDate, endDate, currency } = entry.initial as TripDetails;
  const details = { name, startDate, endDate, currency };
  const { trip } = await remote.call('createTrip', {
    tripId: entry.tripId,
    authorId: userId,
    details,
    at: entry.at,
  });
  return [{ entry, record: wellFormed(entry, trip) }];
}

async function sendEdits({ remote, userId }: Sender, entries: Batch): Promise<Outcome[]> {
  const { tripId, writerId } = entries[0];
  const edits = entries.map(({ sequence, collection, recordId, initial, changes, at, seen }) => {
    return { sequence, collection, recordId, initial, changes, at, seen };
  });
  const { verdicts } = await remote.call('applyEdits', { tripId, authorId: userId, writerId, edits });
  return entries.map((entry, index) => {
    const verdict = verdicts[index];
    if (!verdict) throw new Error('The server’s reply lacks a verdict');
    return { entry, refusal: verdict.refusal, record: wellFormed(entry, verdict.record) };
  });
}

async function sendMessages(sender: Sender, entries: Batch): Promise<Outcome[]> {
  const { remote, userId } = sender;
  const [first] = entries;
  const messages = entries.map((entry) => ({ ...(applyEntry(undefined, entry, userId) as Message), rev: 1 }));
  if ((await remote.createMessages(first.tripId, messages)) !== 'denied') {
    return entries.map((entry) => ({ entry }));
  }

  // One message that landed on an earlier try denies its whole batch.
  const ids = messages.map(({ id }) => id);
  const present = await remote.read(first, ids);
  if (present === 'denied') return unreadable(sender, first);
  const landed = entries
    .map((entry) => ({ entry, record: present.find(({ id }) => id === entry.recordId) }))
    .filter(({ record }) => record);
  if (landed.length > 0) return landed;
  return entries.length > 1 ? sendMessages(sender, [first]) : refused(first);
}

async function sendUpdate(sender: Sender, entry: Entry): Promise<Outcome[]> {
  const { remote, userId, clock } = sender;
  let revRead: number | undefined;
  const record = await remote.update(entry, entry.recordId, (current) => {
    revRead = current?.rev;
    // It landed on an earlier try. Merged again after the clock was corrected, it could take a later time.
    if (current && isEmpty(changesBetween(entry.collection, current, entry.changes))) return current;
    const merged = applyEntry(current, entry, userId, clock.now());
    return merged && merged !== current ? { ...merged, rev: merged.rev + 1 } : current;
  });
  if (record && record !== 'denied') {
    const lacksServerTime = entry.collection === 'messages' && revRead === undefined;
    return [lacksServerTime ? { entry } : { entry, record }];
  }

  // The rules also deny a write that merely lost a race, since its `rev` is then stale.
  const present = await remote.read(entry, [entry.recordId]);
  if (present === 'denied') return unreadable(sender, entry);
  return present[0]?.rev === revRead ? refused(entry) : [];
}

export const isNewMessage = ({ collection, initial, changes }: Entry) =>
  collection === 'messages' && initial !== null && isEmpty(changes);

function leadingRun([first, ...rest]: Batch, limit: number, belongs: (entry: Entry) => boolean): Batch {
  const end = rest.findIndex((entry) => !belongs(entry));
  return [first, ...rest.slice(0, Math.min(end < 0 ? rest.length : end, limit - 1))];
}

/**
 * Sends as much of the head of a lane as one request carries. An entry without an outcome is to be sent again.
 * Rejects when it is unknown what happened, and with a `not-member` refusal when the trip is lost.
 */
export async function sendHead(sender: Sender, lane: Batch): Promise<Outcome[]> {
  const [first] = lane;
  try {
    if (createsTrip(first)) return await sendTrip(sender, first);
    if (isShared(first.collection)) {
      const sameWriter = ({ writerId }: Entry) => writerId === first.writerId;
      return await sendEdits(sender, leadingRun(lane, maxCount.editsPerRequest, sameWriter));
    }
    if (!isNewMessage(first)) return await sendUpdate(sender, first);
    return await sendMessages(sender, leadingRun(lane, maxCount.messagesPerRequest, isNewMessage));
  } catch (error) {
    if (error instanceof Refusal && error.reason !== 'not-member')
      return [{ entry: first, refusal: error.message }];
    throw error;
  }
}
