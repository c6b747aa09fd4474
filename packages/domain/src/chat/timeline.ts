import type { Message } from '../records/owned';

/** How many messages were sent up to a time. Unconfirmed ones come last, whatever their own clock says. */
export function countSentBy(messages: readonly Message[], time: number): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const message = messages[middle];
    if (message && message.rev > 0 && message.sentAt <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A part of a chat, held by a time so that it stays put while messages arrive at either end. */
export interface Stretch {
  around: number;
  /** How many messages up to and including that time. */
  before: number;
  after: number;
}

/** Costs only as much as the stretch is long, however long the chat is. */
export function messagesIn(
  messages: readonly Message[],
  { around, before, after }: Stretch,
  isShown: (message: Message) => boolean,
) {
  function take(from: number, step: number, count: number) {
    const taken: Message[] = [];
    let index = from;
    for (let next = messages[index]; next && taken.length < count; next = messages[(index += step)]) {
      if (isShown(next)) taken.push(next);
    }
    return { taken, hasMore: messages[index] !== undefined };
  }
  const split = countSentBy(messages, around);
  const older = take(split - 1, -1, before);
  const newer = take(split, 1, after);
  return {
    lacksOlder: older.taken.length < before,
    hasNewer: newer.hasMore,
    messages: [...older.taken.reverse(), ...newer.taken],
  };
}

/**
 * The read marker for someone who has seen the chat down to `seen`. Messages sent in one batch share a time,
 * which counts only once the last of them has been seen.
 */
export function readMarkerAt(
  messages: readonly Message[],
  seen: Message,
  canBeUnread: (message: Message) => boolean,
): number {
  const end = countSentBy(messages, seen.rev > 0 ? seen.sentAt : Infinity);
  const time = messages[end - 1]?.sentAt ?? 0;
  let start = end;
  while (messages[start - 1]?.sentAt === time) start -= 1;
  const batch = messages.slice(start, end);
  const unseen = seen.rev > 0 ? batch.slice(batch.findIndex(({ id }) => id === seen.id) + 1) : [];
  return unseen.some(canBeUnread) ? (messages[start - 1]?.sentAt ?? 0) : time;
}
