import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { showFailure } from '../../data/attempt';
import { lastUndone } from '../../data/deletion';
import { motion } from '../../theme/metrics';
import { OpenRowKey, SwipeControls } from './SwipeRow';
import { comeToRest, foldAway, slideBack, slideShut, swipeGesture, useSwipeMotion } from './useSwipeMotion';

const USUAL_ROW_HEIGHT = 62;
/** Left on, it would keep a new top row out of sight. */
const NO_ANCHOR = { disabled: true };

interface Keyed {
  /** Of a row that can be deleted, its record's id. */
  key: string;
  type: string;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  data: readonly Item[];
  onDelete: (item: Item) => Promise<void>;
}

const keyOf = ({ key }: Keyed) => key;
const typeOf = ({ type }: Keyed) => type;

/** A list whose `SwipeRow`s slide aside to show Delete. One gesture serves them all, which keeps a row cheap. */
export function SwipeList<Item extends Keyed>({ data, onDelete, ...props }: Props<Item>) {
  const swipe = useSwipeMotion();
  const list = useRef<FlashListRef<Item>>(null);
  const [openKey, setOpenKey] = useState('');
  // A deleted record is gone at once, so the rows stay as they were while its own folds away.
  const [whileFolding, setWhileFolding] = useState<readonly Item[] | null>(null);
  const latest = useRef({ openKey, onDelete });
  const rowHeight = useRef(USUAL_ROW_HEIGHT);
  const isFolding = useRef(false);
  const touchWas = useRef<'tap' | 'dismissal' | 'swipe'>('tap');
  useLayoutEffect(() => {
    latest.current = { openKey, onDelete };
  });

  const onShut = useCallback(() => setOpenKey(''), []);
  const controls = useMemo(() => {
    const shut = () => {
      if (latest.current.openKey && !isFolding.current) slideShut(swipe, onShut);
    };
    async function remove(key: string) {
      const rows = list.current?.props.data ?? [];
      const index = rows.findIndex((row) => row.key === key);
      if (!rows[index] || isFolding.current) return;
      isFolding.current = true;
      rowHeight.current = list.current?.getLayout(index)?.height ?? USUAL_ROW_HEIGHT;
      setOpenKey(key);
      setWhileFolding(rows);
      foldAway(swipe, key, rowHeight.current);
      await Promise.all([
        latest.current.onDelete(rows[index]).catch(showFailure),
        new Promise((folded) => setTimeout(folded, motion.regular)),
      ]);
      isFolding.current = false;
      setOpenKey('');
      setWhileFolding(null);
    }
    return {
      swipe,
      shut,
      remove: (key: string) => void remove(key),
      touch(key: string) {
        swipe.touchedKey.set(key);
        touchWas.current = latest.current.openKey ? 'dismissal' : 'tap';
        if (key !== latest.current.openKey) shut();
      },
      grab(key: string) {
        touchWas.current = 'swipe';
        setOpenKey(key);
      },
      press(open: () => void) {
        if (touchWas.current === 'tap') open();
        // A mouse ends its swipe with a click.
        if (touchWas.current !== 'swipe') shut();
        touchWas.current = 'tap';
      },
    };
  }, [swipe, onShut]);

  const isOpen = openKey !== '' && !whileFolding;
  const gesture = useMemo(
    () => swipeGesture(swipe, isOpen, { onGrab: controls.grab, onShut, onAllTheWay: controls.remove }),
    [swipe, isOpen, controls, onShut],
  );

  useEffect(() => {
    if (whileFolding) return;
    comeToRest(swipe);
    return lastUndone.subscribe(({ recordId }) => {
      setOpenKey('');
      slideBack(swipe, recordId, rowHeight.current);
    });
  }, [swipe, whileFolding]);
  // In a browser this runs when another screen covers the list, which cuts a closing row's animation short.
  useEffect(() => onShut, [onShut]);

  return (
    <SwipeControls value={controls}>
      <OpenRowKey value={openKey}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => swipe.listWidth.set(nativeEvent.layout.width)}
            style={styles.fill}
          >
            <FlashList
              {...props}
              ref={list}
              data={whileFolding ?? data}
              keyExtractor={keyOf}
              getItemType={typeOf}
              maintainVisibleContentPosition={NO_ANCHOR}
              onScroll={controls.shut}
            />
          </View>
        </GestureDetector>
      </OpenRowKey>
    </SwipeControls>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
