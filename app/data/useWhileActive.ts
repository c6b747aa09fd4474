import { useHeld } from '../components/hooks/useHeld';
import type { ViewState } from './views';

/** A hidden tab draws its records once they have loaded, and then skips their changes until it is shown again. */
export const useWhileActive = <Shown extends { state: ViewState }>(latest: Shown, isActive: boolean): Shown =>
  useHeld(latest, ({ state }) => !isActive && state === 'ready');
