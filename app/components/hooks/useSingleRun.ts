import { NavigationContext } from '@react-navigation/native';
import { use, useRef, useState } from 'react';

/** A save on the device ends sooner than this, and so neither flashes a spinner nor draws its form again. */
const BUSY_AFTER_MS = 200;

/**
 * Makes a double tap run an action once. A local save can end between the two taps, so `run` is ignored
 * both while the action runs and once its screen is on the way out.
 */
export function useSingleRun<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const navigation = use(NavigationContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current || navigation?.isFocused() === false) return;
    running.current = true;
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    try {
      await action(...args);
    } finally {
      clearTimeout(timer);
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (...args: Args) => void run(...args), busy };
}
