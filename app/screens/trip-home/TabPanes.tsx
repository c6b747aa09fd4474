import { memo, startTransition, useEffect, useState } from 'react';
import { Concealable } from '../../components/Concealable';
import { whenIdle } from '../../components/whenIdle';
import { useTripPref } from '../../data/tripPrefs';
import { type TabProps, type TripTab, tripTabs } from '../../navigation/routes';
import { tabs } from './tabs';

/** Lets taps through before each further tab is drawn. */
const BREATHER_MS = 150;

/** Draws the active tab, and then the others out of sight, one by one, so that no switch has to wait. */
export const TabPanes = memo(function TabPanes({ tripId }: { tripId: string }) {
  const active = useTripPref(tripId, 'lastTab');
  const [drawn, setDrawn] = useState([active]);
  if (!drawn.includes(active)) setDrawn([...drawn, active]);

  const next = tripTabs.find((tab) => !drawn.includes(tab));
  useEffect(() => {
    if (!next) return;
    const draw = () => startTransition(() => setDrawn((earlier) => [...earlier, next]));
    const timer = setTimeout(() => void whenIdle().then(draw), BREATHER_MS);
    return () => clearTimeout(timer);
  }, [next]);

  return tripTabs
    .filter((tab) => drawn.includes(tab))
    .map((tab) => <Pane key={tab} tab={tab} tripId={tripId} isActive={tab === active} />);
});

const Pane = memo(function Pane({ tab, tripId, isActive }: TabProps & { tab: TripTab }) {
  return (
    <Concealable role="tabpanel" aria-label={tabs[tab].label} isConcealed={!isActive}>
      {tabs[tab].draw({ tripId, isActive })}
    </Concealable>
  );
});
