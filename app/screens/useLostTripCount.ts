import { useEffect, useState } from 'react';
import { watchTrips } from '../data/trips';
import { rootNavigation } from '../navigation/rootNavigation';

/** Goes up whenever a trip leaves the device while one of its screens is open. */
export function useLostTripCount(): number {
  const [count, setCount] = useState(0);
  useEffect(
    () =>
      watchTrips((trips) => {
        const routes = rootNavigation.isReady() ? rootNavigation.getRootState()?.routes : undefined;
        const isOrphan = ({ params }: { params?: { tripId?: string } }) =>
          params?.tripId !== undefined && !trips.some(({ id }) => id === params.tripId);
        if (routes?.some(isOrphan)) setCount((earlier) => earlier + 1);
      }),
    [],
  );
  return count;
}
