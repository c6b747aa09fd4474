import { useView } from '../../data/views';
import type { TabProps } from '../../navigation/routes';
import { WhenLoaded } from '../../parts/WhenLoaded';
import { DayList } from './list/DayList';

export function ItineraryTab({ tripId }: TabProps) {
  return (
    <WhenLoaded view={useView('stops', tripId)} what="the itinerary">
      <DayList tripId={tripId} />
    </WhenLoaded>
  );
}
