import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Whether the chat is in front of the user: its tab, its screen and the app itself. */
export function useIsWatched(isActiveTab: boolean): boolean {
  const navigation = useNavigation();
  // `useIsFocused` would draw a hidden chat again whenever another tab opens an editor.
  const subscribe = useCallback(
    (check: () => void) => {
      const appState = AppState.addEventListener('change', check);
      const stops = [navigation.addListener('focus', check), navigation.addListener('blur', check)];
      return () => {
        appState.remove();
        stops.forEach((stop) => stop());
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => isActiveTab && navigation.isFocused() && AppState.currentState === 'active',
  );
}
