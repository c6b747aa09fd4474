import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { space } from '../../../theme/metrics';
import type { ChatRow } from './chatRows';

export const END_PADDING = space.md;
const NEAR_END = 40;

interface Options {
  opensAtEnd: boolean;
  /** Whether the chat goes on below the list's last row. */
  hasNewer: boolean;
  firstUnreadIndex: number;
  /** More arrived than fits on the screen. */
  onOverflow: () => void;
}

/**
 * Keeps a list that is at its end there, as messages arrive or the keyboard opens. FlashList can do that too, but
 * would rush past unread messages: this stops before the first of them would leave the screen.
 */
export function useFollowEnd(
  list: RefObject<FlashListRef<ChatRow> | null>,
  { opensAtEnd, hasNewer, firstUnreadIndex, onOverflow }: Options,
) {
  // Null until it is known whether the place where the list opens is near its end.
  const [isAtEnd, setAtEnd] = useState<boolean | null>(opensAtEnd || null);
  const last = useRef({ isAtEnd, offset: 0, end: 0, frame: 0, hadUnread: firstUnreadIndex >= 0 });

  function setFollowing(follows: boolean) {
    last.current.isAtEnd = follows;
    setAtEnd(follows);
  }

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    if (contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END) setFollowing(!hasNewer);
    else if (contentOffset.y < last.current.offset || last.current.isAtEnd === null) setFollowing(false);
    last.current.offset = contentOffset.y;
  }

  function follow() {
    const rows = list.current;
    if (!rows) return;
    const end = rows.getChildContainerDimensions().height + END_PADDING - rows.getWindowSize().height;
    const hasMoved = end !== last.current.end;
    const { hadUnread } = last.current;
    last.current.end = end;
    last.current.hadUnread = firstUnreadIndex >= 0;
    if (end <= 0) return setFollowing(true);
    // A list that opens at its very top reports no scrolling.
    if (last.current.isAtEnd === null && rows.getAbsoluteLastScrollOffset() === 0)
      setFollowing(end < NEAR_END);
    if (!hasMoved || !last.current.isAtEnd) return;

    const firstUnread = rows.getLayout(firstUnreadIndex)?.y ?? Infinity;
    // Others' messages can arrive out of sight, above a screenful of one's own that were queued.
    const isYetToBeSeen = !hadUnread || firstUnread >= last.current.offset;
    const overflows = isYetToBeSeen && firstUnread < end - NEAR_END;
    if (!overflows) return rows.scrollToOffset({ offset: end, animated: false });
    setFollowing(false);
    onOverflow();
  }

  /** A frame later, a phone's scroll view has its new size too. */
  function onLayout() {
    cancelAnimationFrame(last.current.frame);
    last.current.frame = requestAnimationFrame(follow);
  }

  return { isAtEnd, onScroll, onLayout };
}
