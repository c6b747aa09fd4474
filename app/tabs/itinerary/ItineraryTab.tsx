import { useHeld } from '../../components/hooks/useHeld';
import { useSchedule } from '../../data/schedule';
import { useView } from '../../data/views';
import type { TabProps } from '../../navigation/routes';
import { WhenLoaded } from '../../parts/WhenLoaded';
import { useJustSaved } from './justSaved';
import { DayList } from './list/DayList';

export function ItineraryTab({ tripId, isActive }: TabProps) {
  // A hidden tab catches up when it is shown again.
  const schedule = useHeld(useSchedule(tripId), !isActive);
  const savedId = useJustSaved(({ stopId }) => (isActive ? stopId : null));
  return (
    <WhenLoaded view={useView('stops', tripId)} what="the itinerary">
      <DayList tripId={tripId} schedule={schedule} savedId={savedId} />
    </WhenLoaded>
  );
}
