import { type Message, messageTextSchema, parseOrRefuse, retraction } from '@wayhuddle/domain';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '../services/ids';
import { chatScope } from '../sync/ports';
import { orStorageFull } from './errors';
import { account } from './runtime';
import { useSyncStatus } from './stores';

export type Delivery = 'sending' | 'failed' | 'sent';

type Content = Pick<Message, 'text'> & Partial<Pick<Message, 'replyToId' | 'poll'>>;

/** Resolves once the message is stored on the device and shown; rejects with a `Refusal`. */
export async function sendMessage(
  tripId: string,
  { text, replyToId = null, poll = null }: Content,
): Promise<void> {
  const { engine, userId } = account();
  const now = engine.clock.now();
  const initial: Omit<Message, 'id' | 'rev' | 'sequence'> = {
    senderId: userId,
    text: parseOrRefuse(messageTextSchema, text),
    sentAt: now,
    writtenAt: now,
    replyToId,
    poll,
    pollClosed: false,
    retracted: false,
  };
  await orStorageFull(engine.submit([{ ...chatScope(tripId), recordId: newId(), initial }]));
}

/** An unconfirmed message may have landed all the same, so it too is written, under its id and without its text. */
export function retractMessage(tripId: string, { id, rev, sequence, ...fields }: Message): Promise<void> {
  const initial = rev === 0 ? { ...fields, ...retraction } : undefined;
  return orStorageFull(
    account().engine.supersede({ ...chatScope(tripId), recordId: id, initial, changes: retraction }),
  );
}

export const closePoll = (tripId: string, recordId: string): Promise<void> =>
  orStorageFull(account().engine.submit([{ ...chatScope(tripId), recordId, changes: { pollClosed: true } }]));

export const retrySending = (tripId: string): void => account().engine.retry(tripId);

/** The messages that have a write on its way, by id. */
export const useUndelivered = (tripId: string): Partial<Record<string, Delivery>> =>
  useSyncStatus(
    useShallow(({ waiting }) =>
      Object.fromEntries(
        waiting
          .filter((entry) => entry.collection === 'messages' && entry.tripId === tripId)
          .map(({ recordId, isStalled }) => [recordId, isStalled ? 'failed' : 'sending'] as const),
      ),
    ),
  );
