import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const RECHECK_MS = 5000;

export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  let last: NetworkState | undefined;
  let recheck: ReturnType<typeof setTimeout> | undefined;

  const update = (state: NetworkState, { always = false } = {}) => {
    const isOnline = state.isConnected !== false;
    // Moving from Wi-Fi to mobile data breaks open connections too.
    const changed = last ? last.isConnected !== state.isConnected || last.type !== state.type : !isOnline;
    last = state;
    if (changed || always) onChange(isOnline);
    // Android can miss the event that ends an outage while the app is frozen.
    clearTimeout(recheck);
    if (!isOnline) recheck = setTimeout(ask, RECHECK_MS);
  };
  const ask = (options?: { always: boolean }) =>
    void getNetworkStateAsync().then((state) => update(state, options));

  addNetworkStateListener(update);
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') ask({ always: true });
  });
  ask();
}
