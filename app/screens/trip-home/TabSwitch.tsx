import { Keyboard } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { setTripPrefs, useTripPref } from '../../data/tripPrefs';
import { useUnreadCount } from '../../data/unread';
import { type TripTab, tripTabs } from '../../navigation/routes';
import { tabs } from './tabs';

export function TabSwitch({ tripId }: { tripId: string }) {
  const active = useTripPref(tripId, 'lastTab');
  const unread = useUnreadCount(tripId);
  // The open chat tells of new messages itself.
  const badge = active === 'chat' ? 0 : unread;

  function switchTo(lastTab: TripTab) {
    Keyboard.dismiss();
    setTripPrefs(tripId, { lastTab });
  }

  return (
    <SegmentedControl
      label="Trip sections"
      options={tripTabs.map((value) => ({
        value,
        label: tabs[value].label,
        badge: value === 'chat' ? badge : 0,
      }))}
      value={active}
      onChange={switchTo}
    />
  );
}
