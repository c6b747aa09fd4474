import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { lightHaptic } from '../../components/haptics';
import { motion, space } from '../../theme/metrics';

export const ACTION_WIDTH = 88;
export const UNFOLDED = 10_000;
export const SLOP = 10;
/** The part of the list's width past which letting go deletes. */
const ALL_THE_WAY = 0.75;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.1;
const settling = { duration: motion.regular, easing: Easing.out(Easing.cubic) };

/** Only one row moves at a time, so a whole list shares these values, and a recycled row has none to inherit. */
export function useSwipeMotion() {
  const touchedKey = useSharedValue('');
  const movingKey = useSharedValue('');
  const offset = useSharedValue(0);
  const maxHeight = useSharedValue(UNFOLDED);
  const listWidth = useSharedValue(0);
  const grabbedAt = useSharedValue<number | null>(null);
  const isAllTheWay = useSharedValue(false);
  return useMemo(
    () => ({ touchedKey, movingKey, offset, maxHeight, listWidth, grabbedAt, isAllTheWay }),
    [touchedKey, movingKey, offset, maxHeight, listWidth, grabbedAt, isAllTheWay],
  );
}

export type SwipeMotion = ReturnType<typeof useSwipeMotion>;

export function slideShut({ offset }: SwipeMotion, onShut: () => void): void {
  'worklet';
  offset.set(
    withTiming(0, settling, (isFinished) => {
      if (isFinished) scheduleOnRN(onShut);
    }),
  );
}

export function foldAway(swipe: SwipeMotion, key: string, height: number): void {
  if (swipe.movingKey.get() !== key) swipe.offset.set(0);
  swipe.movingKey.set(key);
  swipe.maxHeight.set(height);
  swipe.maxHeight.set(withTiming(0, { duration: motion.regular }));
  swipe.offset.set(withTiming(-swipe.listWidth.get(), settling));
}

export function slideBack(
  { movingKey, offset, maxHeight, listWidth }: SwipeMotion,
  key: string,
  height: number,
) {
  movingKey.set(key);
  offset.set(-listWidth.get());
  offset.set(withTiming(0, { duration: motion.regular }));
  maxHeight.set(0);
  // It stops short and then jumps, because FlashList overlooks a last change of one point.
  maxHeight.set(
    withTiming(height - space.xs, settling, (isFinished) => {
      if (isFinished) maxHeight.set(UNFOLDED);
    }),
  );
}

export function comeToRest(swipe: SwipeMotion): void {
  swipe.movingKey.set('');
  swipe.offset.set(0);
  swipe.maxHeight.set(UNFOLDED);
  swipe.isAllTheWay.set(false);
}

interface SwipeEvents {
  onGrab: (key: string) => void;
  onShut: () => void;
  onAllTheWay: () => void;
}

export function swipeGesture(
  swipe: SwipeMotion,
  isOpen: boolean,
  { onGrab, onShut, onAllTheWay }: SwipeEvents,
) {
  const { touchedKey, movingKey, offset, maxHeight, listWidth, grabbedAt, isAllTheWay } = swipe;
  return (
    Gesture.Pan()
      // With every row shut, a swipe to the right is left to the phone's own way of going back.
      .activeOffsetX(isOpen ? [-SLOP, SLOP] : -SLOP)
      .failOffsetY([-SLOP, SLOP])
      .onBegin(() => touchedKey.set(''))
      .onUpdate(({ translationX }) => {
        let start = grabbedAt.get();
        if (start === null) {
          const key = touchedKey.get();
          if (!key || maxHeight.get() !== UNFOLDED) return;
          start = key === movingKey.get() ? offset.get() : 0;
          grabbedAt.set(start);
          movingKey.set(key);
          scheduleOnRN(onGrab, key);
        }
        const position = Math.min(0, start + translationX);
        const isPast = -position > ALL_THE_WAY * listWidth.get();
        if (isPast !== isAllTheWay.get()) scheduleOnRN(lightHaptic);
        isAllTheWay.set(isPast);
        offset.set(position);
      })
      .onFinalize(({ velocityX }, wasLetGo) => {
        const wasGrabbed = grabbedAt.get() !== null;
        grabbedAt.set(null);
        if (!wasGrabbed) {
          if (isOpen && touchedKey.get() !== movingKey.get()) slideShut(swipe, onShut);
        } else if (wasLetGo && isAllTheWay.get()) {
          scheduleOnRN(onAllTheWay);
        } else if (wasLetGo && offset.get() + velocityX * FLICK_SECONDS < -ACTION_WIDTH / 2) {
          offset.set(withTiming(-ACTION_WIDTH, settling));
          scheduleOnRN(lightHaptic);
        } else {
          isAllTheWay.set(false);
          slideShut(swipe, onShut);
        }
      })
  );
}
