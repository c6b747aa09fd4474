import { useState } from 'react';
import type { ViewState } from './views';

/** A hidden tab draws its records once they have loaded, and then skips their changes until it is shown again. */
export function useWhileActive<Shown extends { state: ViewState }>(latest: Shown, isActive: boolean): Shown {
  const [shown, setShown] = useState(latest);
  if (shown !== latest && (isActive || shown.state !== 'ready')) setShown(latest);
  return shown;
}
