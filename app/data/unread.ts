import { countSentBy, type Message, messagesIn, type Profile, readMarkerAt } from '@wayhuddle/domain';
import { useCallback } from 'react';
import { create } from 'zustand';
import { chatScope, tripsScope } from '../sync/ports';
import { useOlderMessages } from './chatHistory';
import { accountIfAny } from './runtime';
import { useUserId } from './stores';
import { useViewOf } from './views';

/** One more than a badge can show. */
const MOST_COUNTED = 100;
const SAVE_MARKER_AFTER_MS = 2000;
const NOBODY: Profile['blocked'] = {};

export const useBlocked = (): Profile['blocked'] =>
  useViewOf('users', '', ({ records }) => records[0]?.blocked ?? NOBODY);

/** How far each chat has been read on this device, which runs ahead of the sparingly written marker. */
const useSeen = create<Partial<Record<string, number>>>(() => ({}));
const seenKey = (userId: string, tripId: string) => `${userId}/${tripId}`;
const markerTimers = new Map<string, ReturnType<typeof setTimeout>>();

/** The `sentAt` up to which the user has read, which starts at their joining. Nothing is unread until it is known. */
export function useReadUpTo(tripId: string): number {
  const userId = useUserId();
  const seen = useSeen((all) => all[seenKey(userId, tripId)] ?? 0);
  const marker = useViewOf(
    'members',
    tripId,
    ({ records }) => records.find(({ id }) => id === userId)?.lastReadAt,
  );
  return Math.max(seen, marker ?? Infinity);
}

function useCanBeUnread(): (message: Message) => boolean {
  const userId = useUserId();
  const blocked = useBlocked();
  return useCallback(
    ({ senderId, retracted }) => senderId !== userId && !retracted && !blocked[senderId],
    [userId, blocked],
  );
}

/** Picks a chat's oldest unread messages, at most `limit` of them. */
function useUnreadAmong(tripId: string, limit: number): (messages: readonly Message[]) => Message[] {
  const readUpTo = useReadUpTo(tripId);
  const canBeUnread = useCanBeUnread();
  return useCallback(
    (messages) => messagesIn(messages, { around: readUpTo, before: 0, after: limit }, canBeUnread).messages,
    [readUpTo, canBeUnread, limit],
  );
}

export function useFirstUnread(tripId: string): Message | undefined {
  const unreadAmong = useUnreadAmong(tripId, 1);
  return useViewOf('messages', tripId, ({ records }) => unreadAmong(records)[0]);
}

/** Reads only as far back in the chat as the count needs. */
export function useUnreadCount(tripId: string): number {
  const readUpTo = useReadUpTo(tripId);
  const unreadAmong = useUnreadAmong(tripId, MOST_COUNTED);
  const isCertain = useCallback(
    (all: readonly Message[]) =>
      readUpTo === Infinity || countSentBy(all, readUpTo) > 0 || unreadAmong(all).length === MOST_COUNTED,
    [readUpTo, unreadAmong],
  );
  useOlderMessages(tripId, isCertain);
  return useViewOf('messages', tripId, ({ records }) => unreadAmong(records).length);
}

/** Writes the read marker now, if it has moved. */
export function saveReadMarker(tripId: string): void {
  clearTimeout(markerTimers.get(tripId));
  const signedIn = accountIfAny();
  // A write to a trip that was just left or lost would be denied, and so announce its loss again.
  if (!markerTimers.delete(tripId) || !signedIn?.engine.find(tripsScope, tripId)) return;
  const lastReadAt = useSeen.getState()[seenKey(signedIn.userId, tripId)];
  if (lastReadAt === undefined) return;
  // With storage full, the messages merely count as unread again after a restart.
  signedIn.engine
    .supersede({ collection: 'members', tripId, recordId: signedIn.userId, changes: { lastReadAt } })
    .catch(() => undefined);
}

/** Returns the way to say that the chat has been on screen down to a message. Only unread ones move the marker. */
export function useMarkSeen(tripId: string): (message: Message) => void {
  const firstUnread = useFirstUnread(tripId);
  const canBeUnread = useCanBeUnread();
  return (message) => {
    const signedIn = accountIfAny();
    if (!signedIn || !firstUnread) return;
    const marker = readMarkerAt(signedIn.engine.view(chatScope(tripId)).records, message, canBeUnread);
    if (marker < firstUnread.sentAt) return;
    useSeen.setState({ [seenKey(signedIn.userId, tripId)]: marker });
    if (markerTimers.has(tripId)) return;
    markerTimers.set(
      tripId,
      setTimeout(() => saveReadMarker(tripId), SAVE_MARKER_AFTER_MS),
    );
  };
}
