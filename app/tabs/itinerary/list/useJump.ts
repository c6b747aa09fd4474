import { type RefObject, useMemo, useRef, useState } from 'react';
import { type ListRef, rowsOf, type Target } from './positions';

/**
 * Moves a list to a row. Rows above it that are measured on arrival push it away, and the list makes up for that
 * only once the jump is over. Until then `holdTarget` does, after each layout.
 */
export function useJump(listRef: RefObject<ListRef | null>) {
  const underWay = useRef<{ key?: string; viewOffset: number; offset?: number }>(null);
  const [hasJumped, setJumped] = useState(false);

  const moves = useMemo(
    () => ({
      jump: ({ index, viewOffset }: Target) => {
        const list = listRef.current;
        if (!list) return;
        setJumped(true);
        // By key, since a stop can arrive above it meanwhile.
        const started = (underWay.current = { key: rowsOf(list)[index]?.key, viewOffset });
        void list.scrollToIndex({ index, viewOffset, animated: false }).then(() => {
          if (underWay.current === started) underWay.current = null;
        });
      },

      holdTarget: () => {
        const [list, held] = [listRef.current, underWay.current];
        const layout = held && list?.getLayout(rowsOf(list).findIndex(({ key }) => key === held.key));
        if (!list || !layout) return;
        const offset = layout.y + list.getFirstItemOffset() + held.viewOffset;
        if (offset !== held.offset) list.scrollToOffset({ offset, animated: false });
        held.offset = offset;
      },
    }),
    [listRef],
  );
  return { ...moves, hasJumped };
}
