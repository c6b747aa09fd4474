import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createStore } from 'zustand';
import { whenIdle } from '../../../components/whenIdle';
import { setTripPrefs, tripPrefs } from '../../../data/tripPrefs';
import {
  isAtEnd,
  type ListRef,
  placeAt,
  rowsOf,
  startOf,
  type Target,
  topSection,
  wayToStop,
} from './positions';
import { headerKey } from './rows';
import { useJump } from './useJump';

/** Which day the list shows, and the ways to move it. The day is a store, so that scrolling redraws only the pills. */
export function useListPlace(tripId: string, sections: string[], firstSection: string, isCompact: boolean) {
  const listRef = useRef<ListRef>(null);
  const [inSight] = useState(() => createStore(() => firstSection));
  const anchor = useRef<Target>(null);
  const lastWidth = useRef<number>(null);
  const { jump, place, holdTarget, hasJumped } = useJump(listRef, headerKey(firstSection));
  const [isSparse, setSparse] = useState(true);

  useLayoutEffect(() => {
    if (anchor.current) jump(anchor.current);
    anchor.current = null;
  }, [isCompact, isSparse, jump]);

  // On opening and in a new view, the rows in sight come first. Those above push the list as they are measured, by
  // more than it can make up for by itself, so they are drawn under a jump.
  useEffect(() => {
    if (!isSparse) return;
    void whenIdle().then(() => {
      anchor.current = place();
      setSparse(false);
    });
  }, [isSparse, place]);

  // New trip dates can take away the very day that is shown.
  useEffect(() => {
    const top = !sections.includes(inSight.getState()) && listRef.current && topSection(listRef.current);
    if (top) inSight.setState(top);
  }, [inSight, sections]);

  const moves = useMemo(
    () => ({
      afterLayout: () => {
        const list = listRef.current;
        if (!list) return;
        const { width } = list.getWindowSize();
        const wasResized = width !== (lastWidth.current ?? width);
        lastWidth.current = width;
        // At a new width, as on a turned tablet, the list guesses every earlier row's height afresh.
        if (wasResized) jump(startOf(list, inSight.getState()));
        holdTarget();
      },

      followScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        const top = listRef.current && topSection(listRef.current);
        // The last days cannot reach the top, so one that was picked stays picked.
        if (top && (!isAtEnd(nativeEvent) || inSight.getState() < top)) inSight.setState(top);
      },

      showSection: (section: string) => {
        inSight.setState(section);
        if (listRef.current) jump(startOf(listRef.current, section));
      },

      showStop: (stopId: string) => {
        const list = listRef.current;
        const row = list && rowsOf(list).find(({ key }) => key === stopId);
        if (!row) return;
        inSight.setState(row.section);
        const target = wayToStop(list, row);
        if (target) jump(target);
      },

      toggleCompact: (section: string) => {
        anchor.current = listRef.current && placeAt(listRef.current, section);
        setSparse(true);
        setTripPrefs(tripId, { compactItinerary: !tripPrefs(tripId).compactItinerary });
      },
    }),
    [inSight, tripId, jump, holdTarget],
  );
  return { listRef, inSight, hasJumped, isSparse, ...moves };
}
