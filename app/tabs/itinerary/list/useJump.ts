import { type RefObject, useEffect, useMemo, useRef } from 'react';
import { type List, offsetOf, type Target } from './positions';

/**
 * Moves a list to a row. Rows above it that are measured on arrival push it away, and the list makes up for that
 * only once the jump is over. Until then `holdTarget` does, after each layout.
 */
export function useJump(listRef: RefObject<List | null>) {
  const underWay = useRef<{ target: Target; offset?: number }>(null);

  // In a browser, a jump never ends if an editor covers the list first.
  useEffect(() => () => void (underWay.current = null), []);

  return useMemo(
    () => ({
      jump: (target: Target) => {
        underWay.current = { target };
        void listRef.current?.scrollToIndex({ ...target, animated: false }).then(() => {
          if (underWay.current?.target === target) underWay.current = null;
        });
      },

      holdTarget: () => {
        if (!listRef.current || !underWay.current) return;
        const offset = offsetOf(listRef.current, underWay.current.target);
        if (offset !== underWay.current.offset) listRef.current.scrollToOffset({ offset, animated: false });
        underWay.current.offset = offset;
      },
    }),
    [listRef],
  );
}
