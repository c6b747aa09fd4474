import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';
import { lightHaptic } from '../../components/haptics';
import { type Edges, edgesOf } from '../../components/List';
import { attempt } from '../../data/attempt';
import { moveItem } from '../../data/checklist';
import { THUMB_SIZE } from '../../theme/metrics';
import { indexAt, itemsInSight, type ListRef, slotNear } from './listGeometry';
import { LIST_MARGIN } from './rowMetrics';
import type { ItemRow } from './rows';

/** Less than a scroll view waits for, so that on a handle the drag wins. */
const DRAG_FROM = 4;
const SCROLL_EDGE = 72;
const TOP_SPEED_PER_MS = 0.9;

/** From -1 at the window's top edge to 1 at its bottom edge, and 0 away from both. */
const pullAt = (y: number, height: number) =>
  Math.max(
    -1,
    Math.min(1, (Math.min(0, y - SCROLL_EDGE) + Math.max(0, y - height + SCROLL_EDGE)) / SCROLL_EDGE),
  );

/**
 * Drag to reorder. One gesture covers the column of handles, since a row's own would end when the list
 * recycles that row. The rows stay put: a copy follows the finger, and a line shows where it will land.
 */
export function useItemDrag(tripId: string, list: ListRef | null) {
  const [hand] = useState(() => createStore<{ touched?: ItemRow; lifted?: ItemRow }>(() => ({})));
  const lifted = useStore(hand, (state) => state.lifted);
  const fingerY = useSharedValue(0);
  const lineY = useSharedValue(0);
  const handles = useSharedValue<Edges[]>([]);

  const gesture = useMemo(() => {
    function touch(y: number) {
      if (!list) return;
      const index = indexAt(list, y);
      const row = list.props.data?.[index];
      lineY.set(edgesOf(list, index).top);
      hand.setState({ touched: row?.type === 'item' ? row : undefined });
    }

    function lift() {
      hand.setState(({ touched }) => ({ lifted: touched }));
      lightHaptic();
    }

    function drop(y: number) {
      const row = hand.getState().lifted;
      const slot = list && slotNear(list, y)?.slot;
      const rows = list?.props.data ?? [];
      // Put back where it was, it must not pass the items that the filter hides there.
      if (!row || !slot || rows[rows.indexOf(slot) - 1]?.key === row.key) return;
      lightHaptic();
      attempt(moveItem(tripId, row.key, slot.section, slot.item?.id));
    }

    // A frame later, so that the click which ends a drag by mouse still finds it going on.
    const letGo = () => requestAnimationFrame(() => hand.setState({ lifted: undefined }));

    return Gesture.Pan()
      .maxPointers(1)
      .hitSlop({ right: -LIST_MARGIN, width: THUMB_SIZE })
      .activeOffsetY([-DRAG_FROM, DRAG_FROM])
      .onTouchesDown(({ allTouches: [finger] }, manager) => {
        // Decided on the UI thread, before the drag could take a swipe between handles away from the list.
        const isOnHandle =
          finger && handles.get().some(({ top, bottom }) => top <= finger.y && finger.y < bottom);
        if (isOnHandle) scheduleOnRN(touch, finger.y);
        else manager.fail();
      })
      .onStart(({ y }) => {
        fingerY.set(y);
        scheduleOnRN(lift);
      })
      .onUpdate(({ y }) => fingerY.set(y))
      .onEnd(({ y }, wasDropped) => {
        if (wasDropped) scheduleOnRN(drop, y);
      })
      .onFinalize(() => scheduleOnRN(letGo));
  }, [tripId, list, hand, handles, fingerY, lineY]);

  useEffect(() => {
    if (!lifted || !list) return;
    const liftedAt = fingerY.get();
    let lastTime: number | undefined;
    let frame = requestAnimationFrame(function follow(time) {
      const y = fingerY.get();
      const pull = pullAt(y, list.getWindowSize().height);
      // A row that is picked up near an edge scrolls the list only once it moves towards that edge.
      if (pull * (y - liftedAt) > 0) {
        const distance = pull * TOP_SPEED_PER_MS * (time - (lastTime ?? time));
        list.scrollToOffset({
          offset: Math.max(0, list.getAbsoluteLastScrollOffset() + distance),
          animated: false,
        });
      }
      lineY.set(slotNear(list, y)?.top ?? y);
      lastTime = time;
      frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [lifted, list, fingerY, lineY]);

  const isDragging = useCallback(() => hand.getState().lifted !== undefined, [hand]);
  /** Call whenever the rows have moved. */
  const locateHandles = useCallback(() => handles.set(list ? itemsInSight(list) : []), [handles, list]);
  return { gesture, lifted, isDragging, locateHandles, fingerY, lineY };
}
