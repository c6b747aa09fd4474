import { useMemo } from 'react';
import { useWhileActive } from '../../data/useWhileActive';
import { useSchedule } from '../../data/schedule';
import { useView } from '../../data/views';
import type { TabProps } from '../../navigation/routes';
import { WhenLoaded } from '../../parts/WhenLoaded';
import { useJustSaved } from './justSaved';
import { DayList } from './list/DayList';

export function ItineraryTab({ tripId, isActive }: TabProps) {
  const view = useView('stops', tripId);
  const schedule = useSchedule(tripId);
  const latest = useMemo(() => ({ ...view, schedule }), [view, schedule]);
  const shown = useWhileActive(latest, isActive);
  const savedId = useJustSaved(({ stopId }) => (isActive ? stopId : null));
  return (
    <WhenLoaded view={shown} what="the itinerary">
      <DayList tripId={tripId} schedule={shown.schedule} savedId={savedId} />
    </WhenLoaded>
  );
}
