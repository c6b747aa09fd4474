import type { Message } from '@wayhuddle/domain';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { whenIdle } from '../components/whenIdle';
import { keepTrying } from '../sync/keepTrying';
import { chatScope } from '../sync/ports';
import type { View } from '../sync/replica';
import { accountIfAny } from './runtime';
import { useIsOnline } from './stores';
import { useViewOf } from './views';

type Enough = (oldestFirst: readonly Message[]) => boolean;

const fallsShort = ({ state, isWhole, records }: View<'messages'>, enough: Enough) =>
  state === 'ready' && !isWhole && !enough(records);

/**
 * Reaches back in a chat until its view holds `enough`, which must keep its identity. Returns true for as long as
 * older messages are awaited.
 */
export function useOlderMessages(tripId: string, enough: Enough): boolean {
  const isOnline = useIsOnline();
  const isShort = useViewOf('messages', tripId, (view) => fallsShort(view, enough));
  useEffect(() => {
    const engine = accountIfAny()?.engine;
    if (!isShort || !engine) return;
    return keepTrying(async (signal) => {
      await engine.showMessages(tripId, (messages) => signal.aborted || enough(messages));
      if (fallsShort(engine.view(chatScope(tripId)), enough))
        throw new Error('Older messages are out of reach');
    });
  }, [isShort, isOnline, tripId, enough]);
  return isShort;
}

/** Messages of any age, without the history in between. `ids` must keep its identity. */
export function useMessages(
  tripId: string,
  ids: readonly string[],
): { found: Message[]; isAwaited: boolean } {
  const isOnline = useIsOnline();
  const found = useViewOf(
    'messages',
    tripId,
    useShallow(() => ids.flatMap((id) => accountIfAny()?.engine.findMessage(tripId, id) ?? [])),
  );
  const isFetched = useViewOf('messages', tripId, ({ state }) => state === 'ready');
  const isWhole = useViewOf('messages', tripId, (view) => view.isWhole);
  const isAwaited = found.length < ids.length && !(isFetched && isWhole);
  useEffect(() => {
    if (!isAwaited || !isFetched) return;
    return keepTrying(async (signal) => {
      await whenIdle();
      if (!signal.aborted) await accountIfAny()?.engine.seekMessages(tripId, ids);
    });
  }, [isAwaited, isFetched, isOnline, tripId, ids]);
  return { found, isAwaited };
}

/** Undefined while it is being looked for, and null if the chat does not have it. */
export function useMessage(tripId: string, messageId: string): Message | null | undefined {
  const ids = useMemo(() => [messageId], [messageId]);
  const { found, isAwaited } = useMessages(tripId, ids);
  return found[0] ?? (isAwaited ? undefined : null);
}
