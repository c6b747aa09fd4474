import { useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';

const NEAR_TOP_SCREENS = 3;
const REST_MS = 120;

/** A scroll handler in place of `onStartReached`: FlashList slips if rows are added above while it is moving. */
export function useRestNearTop(onRest: () => void): (scroll: NativeScrollEvent) => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  return ({ contentOffset, layoutMeasurement }) => {
    clearTimeout(timer.current);
    if (contentOffset.y < NEAR_TOP_SCREENS * layoutMeasurement.height)
      timer.current = setTimeout(onRest, REST_MS);
  };
}
