import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { rootNavigation } from '../navigation/rootNavigation';

const systemZone = () => getCalendars()[0].timeZone;

/** What is typed on these is stored as it is typed. */
const SAFE_TO_RESTART = ['Trips', 'TripHome'];

/** Hermes keeps the time zone that it started in, so after a flight today's date and every time would be off. */
export function useRestartInNewZone(): void {
  useEffect(() => {
    const launchZone = systemZone();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active' || systemZone() === launchZone || !rootNavigation.isReady()) return;
      if (SAFE_TO_RESTART.includes(rootNavigation.getCurrentRoute()?.name ?? '')) void reloadAppAsync();
    });
    return () => subscription.remove();
  }, []);
}
