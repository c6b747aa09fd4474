import { type Ref, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useHeld } from '../../components/hooks/useHeld';
import { List, type ListProps } from '../../components/List';
import { lastUndone } from '../../data/deletion';
import { createSwipeControls, SwipeControls } from './swipeControls';
import { comeToRest, swipeGesture, useSwipeMotion } from './useSwipeMotion';

interface Keyed {
  /** Of a row that can be deleted, its record's id. */
  key: string;
  type: string;
}

export interface OpenRow {
  shut: () => void;
}

const keyOf = ({ key }: Keyed) => key;
const typeOf = ({ type }: Keyed) => type;

/** A list whose `SwipeRow`s slide aside to show Delete. One gesture serves them all, which keeps a row cheap. */
export function SwipeList<Item extends Keyed>({
  data,
  openRowRef,
  ...list
}: ListProps<Item> & { data: readonly Item[]; openRowRef?: Ref<OpenRow> }) {
  const swipe = useSwipeMotion();
  const [controls] = useState(() => createSwipeControls(swipe));
  const { openKey, isFolding } = useStore(controls.state);
  // A deleted record is gone at once, so the rows stay as they were while its own folds away.
  const rows = useHeld(data, () => isFolding);
  const isOpen = openKey !== '' && !isFolding;
  const gesture = useMemo(() => swipeGesture(swipe, isOpen, controls), [swipe, isOpen, controls]);
  useImperativeHandle(openRowRef, () => controls, [controls]);

  useEffect(() => {
    if (isFolding) return;
    controls.onShut();
    comeToRest(swipe);
    return lastUndone.subscribe(({ recordId }) => controls.bringBack(recordId));
  }, [controls, swipe, isFolding]);

  const hasLostOpenRow = isOpen && !rows.some(({ key }) => key === openKey);
  useEffect(() => {
    if (hasLostOpenRow) controls.shut();
  }, [controls, hasLostOpenRow]);

  return (
    <SwipeControls value={controls}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => swipe.listWidth.set(nativeEvent.layout.width)}
          style={styles.fill}
        >
          <List {...list} data={rows} keyExtractor={keyOf} getItemType={typeOf} onScroll={controls.shut} />
        </View>
      </GestureDetector>
    </SwipeControls>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
