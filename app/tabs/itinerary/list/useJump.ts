import { type RefObject, useMemo, useRef, useState } from 'react';
import { type ListRef, PAST_THE_EDGE, presentPlace, rowsOf, type Target } from './positions';

const indexOf = (list: ListRef, key?: string) => rowsOf(list).findIndex((row) => row.key === key);

/**
 * Moves a list to a row. Rows above it that are measured on arrival push it away, and the list makes up for that
 * only once the jump is over. Until then `holdTarget` does, after each layout. It also holds the row that the list
 * opens on.
 */
export function useJump(listRef: RefObject<ListRef | null>, firstKey: string) {
  const underWay = useRef<{ key?: string; viewOffset: number; top?: number } | null>({
    key: firstKey,
    viewOffset: PAST_THE_EDGE,
  });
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

      /** Where the list is, or where it is going. */
      place: (): Target | null => {
        const [list, held] = [listRef.current, underWay.current];
        if (!list) return null;
        return held ? { index: indexOf(list, held.key), viewOffset: held.viewOffset } : presentPlace(list);
      },

      holdTarget: () => {
        const [list, held] = [listRef.current, underWay.current];
        if (!list || !held) return;
        const index = indexOf(list, held.key);
        const top = list.getLayout(index)?.y;
        if (top === undefined || top === held.top) return;
        held.top = top;
        // `scrollToOffset` would tell the list only with the next scroll event, and rows would blink out until then.
        void list.scrollToIndex({ index, viewOffset: held.viewOffset, animated: false });
      },
    }),
    [listRef],
  );
  return { ...moves, hasJumped };
}
