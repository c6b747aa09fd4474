import type { Trip } from '@wayhuddle/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useToday } from '../../components/hooks/useClock';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useTrips } from '../../data/trips';
import type { ScreenProps } from '../../navigation/routes';
import { SyncStrip } from '../../parts/SyncStrip';
import { WhenLoaded } from '../../parts/WhenLoaded';
import { space } from '../../theme/metrics';
import { TripBanner } from './TripBanner';
import { TripCard } from './TripCard';
import { tripSections } from './tripSections';

const titled = (title: string, trips: Trip[]) => (trips.length > 0 ? [title, ...trips] : []);

export function TripsScreen({ navigation }: ScreenProps<'Trips'>) {
  const trips = useTrips();
  const today = useToday();
  const { upcoming, past } = tripSections(trips.records, today);

  function drawRow(row: Trip | string) {
    if (typeof row === 'string') return <SectionHeading title={row} style={styles.heading} />;
    const Row = row === upcoming[0] ? TripBanner : TripCard;
    return (
      <View style={styles.trip}>
        <Row trip={row} today={today} onPress={() => navigation.navigate('TripHome', { tripId: row.id })} />
      </View>
    );
  }

  return (
    <Screen
      footer={
        <BottomBar style={styles.buttons}>
          <Button
            variant="secondary"
            label="Join with code"
            icon={KeyRound}
            style={styles.button}
            onPress={() => navigation.navigate('JoinTrip')}
          />
          <Button
            label="New trip"
            icon={Plus}
            style={styles.button}
            onPress={() => navigation.navigate('TripEditor', {})}
          />
        </BottomBar>
      }
    >
      <View style={styles.top}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="display">
            Trips
          </Text>
          <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
        </View>
        <SyncStrip rounded />
      </View>
      <WhenLoaded view={trips} what="your trips">
        {trips.records.length === 0 ? (
          <EmptyState
            icon={Luggage}
            title="No trips yet"
            hint="Start one and invite your friends, or join theirs with a code."
          />
        ) : (
          <List
            data={[...titled('Upcoming', upcoming), ...titled('Past', past)]}
            renderItem={({ item }) => drawRow(item)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            contentContainerStyle={styles.list}
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -10 },
  list: { paddingHorizontal: space.lg },
  heading: { paddingTop: space.sm },
  trip: { paddingBottom: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: 160 },
});
