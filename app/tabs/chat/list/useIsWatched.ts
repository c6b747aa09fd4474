import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(check: () => void): () => void {
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}

/** Whether the chat is in front of the user: its tab, its screen and the app itself. */
export function useIsWatched(isActiveTab: boolean): boolean {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  return isActiveTab && isFocused && isInFront;
}
