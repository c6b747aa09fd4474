import {
  choicesAfterTap,
  groupBy,
  type Mark,
  markId,
  type Message,
  type Poll,
  type Reaction,
  toggled,
} from '@wayhuddle/domain';
import pLimit from 'p-limit';
import { useMemo } from 'react';
import { useMessages } from './chatHistory';
import { orStorageFull } from './errors';
import type { People, Person } from './people';
import { account } from './runtime';
import { useBlocked } from './unread';
import { useView, useViewOf } from './views';

type Response = Pick<Mark, 'choices' | 'reactions' | 'pinned'>;

const NO_RESPONSE: Response = { choices: [], reactions: [], pinned: false };

/** A second quick tap has to build on the first, which shows only once it is stored. */
const inTurn = pLimit(1);

function changeMark(tripId: string, messageId: string, change: (current: Response) => Partial<Response>) {
  return inTurn(() => {
    const { engine, userId } = account();
    const scope = { collection: 'marks', tripId } as const;
    const recordId = markId(messageId, userId);
    const changes = change(engine.find(scope, recordId) ?? NO_RESPONSE);
    const initial = { ...NO_RESPONSE, messageId, userId };
    return orStorageFull(engine.submit([{ ...scope, recordId, initial, changes }]));
  });
}

export const toggleVote = (tripId: string, messageId: string, poll: Poll, option: number): Promise<void> =>
  changeMark(tripId, messageId, ({ choices }) => ({ choices: choicesAfterTap(poll, choices, option) }));

export const toggleReaction = (tripId: string, messageId: string, emoji: Reaction): Promise<void> =>
  changeMark(tripId, messageId, ({ reactions }) => ({ reactions: toggled(reactions, emoji) }));

export const setPinned = (tripId: string, messageId: string, pinned: boolean): Promise<void> =>
  changeMark(tripId, messageId, () => ({ pinned }));

const groupings = new WeakMap<readonly Mark[], ReadonlyMap<string, Mark[]>>();

function byMessage({ records }: { records: readonly Mark[] }) {
  const groups = groupings.get(records) ?? groupBy(records, ({ messageId }) => messageId);
  groupings.set(records, groups);
  return groups;
}

export const useMarksByMessage = (tripId: string): ReadonlyMap<string, Mark[]> =>
  useViewOf('marks', tripId, byMessage);

/** Only its author can take a pin off, so it lapses when they leave the trip. */
const livePins = (marks: readonly Mark[], people: People) =>
  marks.filter(({ pinned, userId }) => pinned && people.get(userId).standing === 'member');

export const pinnersOf = (marks: readonly Mark[], people: People): Person[] =>
  livePins(marks, people).map(({ userId }) => people.get(userId));

/** Newest first. */
export function usePinnedMessages(tripId: string, people: People): { pinned: Message[]; isAwaited: boolean } {
  const { records: marks } = useView('marks', tripId);
  const blocked = useBlocked();
  const ids = useMemo(
    () => [...new Set(livePins(marks, people).map(({ messageId }) => messageId))],
    [marks, people],
  );
  const { found, isAwaited } = useMessages(tripId, ids);
  const pinned = found
    .filter(({ retracted, senderId }) => !retracted && !blocked[senderId])
    .sort((a, b) => b.sentAt - a.sentAt || b.sequence - a.sequence);
  return { pinned, isAwaited };
}
