import { memo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTripPref } from '../../data/tripPrefs';
import { type TabProps, type TripTab, tripTabs } from '../../navigation/routes';
import { tabs } from './tabs';

export const TabPanes = memo(function TabPanes({ tripId }: { tripId: string }) {
  const active = useTripPref(tripId, 'lastTab');
  return tripTabs.map((tab) => <Pane key={tab} tab={tab} tripId={tripId} isActive={tab === active} />);
});

/** Mounted on its first visit and then kept at full size, since a list with no size would mount all its rows. */
const Pane = memo(function Pane({ tab, tripId, isActive }: TabProps & { tab: TripTab }) {
  const [wasVisited, setVisited] = useState(isActive);
  if (isActive && !wasVisited) setVisited(true);
  if (!wasVisited) return null;
  return (
    <View
      role="tabpanel"
      aria-label={tabs[tab].label}
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isActive ? styles.front : styles.hidden]}
    >
      {tabs[tab].draw({ tripId, isActive })}
    </View>
  );
});

const styles = StyleSheet.create({
  front: { zIndex: 1 },
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0, pointerEvents: 'none' } }),
});
