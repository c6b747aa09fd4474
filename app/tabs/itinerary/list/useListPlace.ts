import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createStore } from 'zustand';
import { setTripPrefs, tripPrefs } from '../../../data/tripPrefs';
import type { Row } from './rows';

/** Scrolled exactly to a header, a list can fall a fraction short and keep the day before stuck. */
const PAST_THE_EDGE = 2;

type List = FlashListRef<Row>;

const rowsOf = (list: List) => list.props.data ?? [];

const headerIndexOf = (list: List, section: string) =>
  rowsOf(list).findIndex((row) => row.section === section);

/** Where a row is, measured from the top of the list's window. */
function edgesOf(list: List, index: number) {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, bottom: top + height, height };
}

/** The first row that reaches further down the window than `depth`. */
function rowAt(list: List, depth: number): number {
  let index = Math.max(0, list.getFirstVisibleIndex());
  while (index < rowsOf(list).length - 1 && edgesOf(list, index).bottom <= depth) index += 1;
  return index;
}

/** Which day the list shows, and the ways to move it. The day is a store, so that scrolling redraws only the pills. */
export function useListPlace(tripId: string, firstSection: string, isCompact: boolean) {
  const listRef = useRef<List>(null);
  const [inSight] = useState(() => createStore(() => firstSection));
  const anchor = useRef<{ index: number; viewOffset: number }>(null);

  useLayoutEffect(() => {
    if (anchor.current) void listRef.current?.scrollToIndex(anchor.current);
    anchor.current = null;
  }, [isCompact]);

  const moves = useMemo(
    () => ({
      followScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        const list = listRef.current;
        const top = list && rowsOf(list)[rowAt(list, 24)];
        if (!top) return;
        // The last days cannot reach the top, so one that was picked stays picked.
        const { contentOffset, layoutMeasurement, contentSize } = nativeEvent;
        const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - PAST_THE_EDGE;
        if (!isAtEnd || inSight.getState() < top.section) inSight.setState(top.section);
      },

      showSection: (section: string) => {
        const list = listRef.current;
        inSight.setState(section);
        void list?.scrollToIndex({ index: headerIndexOf(list, section), viewOffset: PAST_THE_EDGE });
      },

      showStop: (stopId: string) => {
        const list = listRef.current;
        const index = list ? rowsOf(list).findIndex(({ key }) => key === stopId) : -1;
        if (!list || index < 0) return;
        const { top, bottom } = edgesOf(list, index);
        if (top > 0 && bottom <= list.getWindowSize().height) return;
        void list.scrollToIndex({ index, viewPosition: 0.4 });
      },

      /** The header that was tapped stays under the finger; if it is stuck, so does the first stop below it. */
      toggleCompact: (section: string) => {
        const list = listRef.current;
        if (list) {
          const headerIndex = headerIndexOf(list, section);
          const header = edgesOf(list, headerIndex);
          anchor.current =
            header.top > 0
              ? { index: headerIndex, viewOffset: -header.top }
              : { index: rowAt(list, header.height + 24), viewOffset: PAST_THE_EDGE - header.height };
        }
        setTripPrefs(tripId, { compactItinerary: !tripPrefs(tripId).compactItinerary });
      },
    }),
    [inSight, tripId],
  );
  return { listRef, inSight, ...moves };
}
