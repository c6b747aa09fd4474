import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import { saveReadMarker, useFirstUnread, useMarkSeen } from '../../../data/unread';
import type { ChatRow } from './chatRows';

const LOOK_EVERY_MS = 250;
/** The foot of a bubble holds only its time, which need not be in view. */
const UNREAD_FOOT = 28;

function lowestRowInView(list: FlashListRef<ChatRow>): ChatRow | undefined {
  const bottom = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  const { endIndex } = list.computeVisibleIndices();
  const layout = list.getLayout(endIndex);
  return (
    layout && list.props.data?.[layout.y + layout.height - UNREAD_FOOT <= bottom ? endIndex : endIndex - 1]
  );
}

/**
 * Marks what is on screen as read. It looks for itself while anything is unread, since FlashList reports rows by
 * index and so misses a message that takes the place of another.
 */
export function useReadTracking(
  tripId: string,
  list: RefObject<FlashListRef<ChatRow> | null>,
  isWatched: boolean,
): void {
  const markSeen = useMarkSeen(tripId);
  const hasUnread = useFirstUnread(tripId) !== undefined;
  const look = useEffectEvent(() => {
    const row = list.current && lowestRowInView(list.current);
    if (row) markSeen(row.message);
  });

  useEffect(() => {
    if (!isWatched || !hasUnread) return;
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isWatched, hasUnread]);

  useEffect(() => (isWatched ? () => saveReadMarker(tripId) : undefined), [isWatched, tripId]);
}
