import type { Message, Profile } from '@wayhuddle/domain';
import { useEffect } from 'react';
import { accountIfAny } from './runtime';
import { useUserId } from './stores';
import { useViewOf } from './views';

/** One more than a badge can show. */
const MOST_COUNTED = 100;
const NOBODY: Profile['blocked'] = {};

export const useBlocked = (): Profile['blocked'] =>
  useViewOf('users', '', ({ records }) => records[0]?.blocked ?? NOBODY);

/** The `sentAt` up to which the user has read, which starts at their joining. Undefined until it is known. */
export function useReadUpTo(tripId: string): number | undefined {
  const userId = useUserId();
  return useViewOf('members', tripId, ({ records }) => records.find(({ id }) => id === userId)?.lastReadAt);
}

export const canBeUnread = (message: Message, userId: string, blocked: Profile['blocked']): boolean =>
  message.senderId !== userId && !message.retracted && !blocked[message.senderId];

function countUnread(
  messages: readonly Message[],
  readUpTo: number,
  userId: string,
  blocked: Profile['blocked'],
) {
  let count = 0;
  const reached = messages.findLast((message) => {
    if (message.rev > 0 && message.sentAt <= readUpTo) return true;
    if (canBeUnread(message, userId, blocked)) count += 1;
    return count === MOST_COUNTED;
  });
  return { count, isCertain: reached !== undefined };
}

/** Reads only as far back in the chat as the count needs. */
export function useUnreadCount(tripId: string): number {
  const userId = useUserId();
  const blocked = useBlocked();
  const readUpTo = useReadUpTo(tripId) ?? Infinity;
  const count = useViewOf(
    'messages',
    tripId,
    ({ records }) => countUnread(records, readUpTo, userId, blocked).count,
  );
  const needsMore = useViewOf('messages', tripId, ({ records, state, isWhole }) => {
    return state === 'ready' && !isWhole && !countUnread(records, readUpTo, userId, blocked).isCertain;
  });

  useEffect(() => {
    if (!needsMore) return;
    void accountIfAny()?.engine.showMessages(
      tripId,
      (all) => countUnread(all, readUpTo, userId, blocked).isCertain,
    );
  }, [needsMore, tripId, readUpTo, userId, blocked]);
  return count;
}
