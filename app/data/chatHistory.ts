import type { Message } from '@wayhuddle/domain';
import { useCallback, useEffect } from 'react';
import { keepTrying } from '../sync/keepTrying';
import { chatScope } from '../sync/ports';
import type { View } from '../sync/replica';
import { accountIfAny } from './runtime';
import { useIsOnline } from './stores';
import { useViewOf } from './views';
import { whenIdle } from './whenIdle';

type Enough = (oldestFirst: readonly Message[]) => boolean;

const fallsShort = ({ state, isWhole, records }: View<'messages'>, enough: Enough) =>
  state === 'ready' && !isWhole && !enough(records);

/**
 * Reaches back in a chat until its view holds `enough`, which must keep its identity. Returns true for as long as
 * older messages are awaited.
 */
export function useOlderMessages(tripId: string, enough: Enough, when: 'now' | 'whenIdle' = 'now'): boolean {
  const isOnline = useIsOnline();
  const isShort = useViewOf('messages', tripId, (view) => fallsShort(view, enough));
  useEffect(() => {
    const engine = accountIfAny()?.engine;
    if (!isShort || !engine) return;
    return keepTrying(async (signal) => {
      if (when === 'whenIdle') await whenIdle();
      await engine.showMessages(tripId, (messages) => signal.aborted || enough(messages));
      if (fallsShort(engine.view(chatScope(tripId)), enough))
        throw new Error('Older messages are out of reach');
    });
  }, [isShort, isOnline, tripId, enough, when]);
  return isShort;
}

/** A message of any age: undefined while it is being looked for, and null if the chat does not have it. */
export function useMessage(tripId: string, messageId: string): Message | null | undefined {
  const find = useCallback(
    (all: readonly Message[]) => all.findLast(({ id }) => id === messageId),
    [messageId],
  );
  const isHeld = useCallback((all: readonly Message[]) => find(all) !== undefined, [find]);
  const isAwaited = useOlderMessages(tripId, isHeld, 'whenIdle');
  return useViewOf('messages', tripId, ({ records }) => find(records)) ?? (isAwaited ? undefined : null);
}
