import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { edgesOf } from '../../components/List';
import type { ListRef } from './listGeometry';
import { TOAST_ROOM } from './rowMetrics';
import type { Row } from './rows';
import type { Adding } from './useAdding';

/** Keeps the input in the list's window as the keyboard shrinks that, and as new items push the input down. */
export function useInputInSight(list: ListRef | null, rows: Row[], adding: Adding) {
  const isTyping = useStore(adding, (state) => state.isTyping);
  const index = isTyping ? rows.findIndex(({ type }) => type === 'input') : -1;
  const [resizes, setResizes] = useState(0);

  useEffect(() => {
    if (!list || index < 0) return;
    // By the next frame the list has measured its new rows.
    const frame = requestAnimationFrame(() => {
      const { top, bottom } = edgesOf(list, index);
      if (top >= 0 && bottom + TOAST_ROOM <= list.getWindowSize().height) return;
      void list.scrollToIndex({ index, viewPosition: 1, viewOffset: TOAST_ROOM, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [list, index, resizes]);

  /** For the `onLayout` of the list's window and of the input's row. */
  const onResize = useCallback(() => {
    if (adding.getState().isTyping) setResizes((count) => count + 1);
  }, [adding]);

  return { onResize };
}
