import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { today } from '../../locale/dates';

const CHECK_EVERY_MS = 10_000;

function onTick(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Follows a coarse reading of the clock, such as the day or the minute. */
export const useClock = <Reading extends string | number>(read: () => Reading): Reading =>
  useSyncExternalStore(onTick, read);

export const useToday = (): string => useClock(today);
