import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { HeaderBar } from '../../components/HeaderBar';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { setOpenTrip, useTrip } from '../../data/trips';
import { dayRangeLabel } from '../../locale/dates';
import { countOf } from '../../locale/words';
import type { ScreenProps } from '../../navigation/routes';
import { SyncStrip } from '../../parts/SyncStrip';
import { TabPanes } from './TabPanes';
import { TabSwitch } from './TabSwitch';
import { TripMenu } from './TripMenu';

export function TripHomeScreen({ navigation, route }: ScreenProps<'TripHome'>) {
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const [isMenuOpen, setMenuOpen] = useState(false);

  useEffect(() => {
    void setOpenTrip(tripId);
    return () => void setOpenTrip(null);
  }, [tripId]);

  return (
    <Screen
      header={
        <>
          <HeaderBar
            title={trip.name}
            subtitle={`${dayRangeLabel(trip.startDate, trip.endDate)} · ${countOf(trip.memberIds.length, 'member')}`}
            onBack={navigation.goBack}
            actions={<IconButton icon={Ellipsis} label="Trip menu" onPress={() => setMenuOpen(true)} />}
          >
            <TabSwitch tripId={tripId} />
          </HeaderBar>
          <SyncStrip />
        </>
      }
    >
      <TabPanes tripId={tripId} />
      <TripMenu trip={trip} visible={isMenuOpen} onClose={() => setMenuOpen(false)} />
    </Screen>
  );
}
