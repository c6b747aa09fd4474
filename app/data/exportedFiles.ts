import { eraseSharedFile } from '../services/sharing';
import { pathOf, tripsScope } from '../sync/ports';
import { useViews } from './stores';

/** An exported file goes when any trip leaves the device, by itself or with the account. */
export function eraseExportsWithTrips(): void {
  const path = pathOf(tripsScope);
  useViews.subscribe(({ [path]: trips }, { [path]: earlier }) => {
    const isGone = ({ id }: { id: string }) => !trips?.records.some((trip) => trip.id === id);
    if (trips !== earlier && earlier?.records.some(isGone)) eraseSharedFile();
  });
}
