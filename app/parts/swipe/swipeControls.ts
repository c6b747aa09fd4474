import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';
import { showFailure } from '../../data/attempt';
import { motion } from '../../theme/metrics';
import { foldAway, slideBack, slideShut, type SwipeMotion } from './useSwipeMotion';

const USUAL_ROW_HEIGHT = 62;

/** What a list's rows and its gesture do to one another, away from the UI thread. */
export function createSwipeControls(swipe: SwipeMotion) {
  const state = createStore(() => ({ openKey: '', isFolding: false }));
  let foldedHeight = USUAL_ROW_HEIGHT;
  let touchWas: 'tap' | 'dismissal' | 'swipe' = 'tap';

  const onShut = () => state.setState({ openKey: '' });
  const shut = () => {
    const { openKey, isFolding } = state.getState();
    if (openKey && !isFolding) slideShut(swipe, onShut);
  };

  let removeOpenRow = shut;

  return {
    swipe,
    state,
    shut,
    onShut,
    onTouch: (key: string) => {
      const { openKey } = state.getState();
      swipe.touchedKey.set(key);
      touchWas = openKey ? 'dismissal' : 'tap';
      if (key !== openKey) shut();
    },
    onGrab: (openKey: string) => {
      touchWas = 'swipe';
      state.setState({ openKey });
    },
    onAllTheWay: () => removeOpenRow(),
    /** For the open row to say how it is deleted. Returns the way to take that back. */
    whenAllTheWay: (remove: () => void) => {
      removeOpenRow = remove;
      return () => void (removeOpenRow = shut);
    },
    /** Runs `open`, unless the press only shuts a row, or is the click with which a mouse ends its swipe. */
    onPress: (open: () => void) => {
      if (touchWas === 'tap') open();
      if (touchWas !== 'swipe') shut();
      touchWas = 'tap';
    },
    remove: async (key: string, height: number | undefined, deleteRecord: () => Promise<void>) => {
      if (state.getState().isFolding) return;
      state.setState({ openKey: key, isFolding: true });
      foldedHeight = height ?? USUAL_ROW_HEIGHT;
      foldAway(swipe, key, foldedHeight);
      await Promise.all([
        deleteRecord().catch(showFailure),
        new Promise((folded) => setTimeout(folded, motion.regular)),
      ]);
      state.setState({ openKey: '', isFolding: false });
    },
    bringBack: (key: string) => {
      onShut();
      slideBack(swipe, key, foldedHeight);
    },
  };
}

export const SwipeControls = createContext<ReturnType<typeof createSwipeControls> | null>(null);
