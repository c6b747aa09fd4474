import type { Point, Stop } from '@wayhuddle/domain';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SearchInput } from '../../../components/inputs/SearchInput';
import { ListRow } from '../../../components/ListRow';
import { NoticeStrip } from '../../../components/NoticeStrip';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/metrics';
import { cityAndCountry, fromSearch, noPlace, type StopPlace } from './stopPlace';
import { usePlaceSearch } from './usePlaceSearch';

interface Props {
  /** Offered before anything is typed. The first also biases the search. */
  tripPlaces: (Stop & Point)[];
  onPick: (place: StopPlace) => void;
}

export function PlaceSearch({ tripPlaces, onPick }: Props) {
  const search = usePlaceSearch(tripPlaces[0]);
  const { found, problem, typedName, isBusy, isOnline } = search;
  const isBlank = search.text.trim() === '';
  return (
    <>
      <View style={styles.top}>
        <SearchInput
          autoFocus
          label="Search places"
          value={search.text}
          onChangeText={search.setText}
          busy={isBusy}
        />
        {problem !== undefined && (
          <NoticeStrip rounded icon={isOnline ? Info : undefined} message={problem} />
        )}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        {search.canRetry && <ListRow icon={RotateCw} title="Try again" onPress={search.retry} />}
        {isBlank && (
          <ListRow icon={LocateFixed} title="Near me" disabled={!isOnline} onPress={search.searchNearMe} />
        )}
        {found?.places.length === 0 && !isBusy && (
          <Text role="status" tone="muted" style={styles.remark}>
            {isBlank
              ? 'No places found nearby. Type a name instead.'
              : 'No places found. Check the spelling, or add the city.'}
          </Text>
        )}
        {found?.places.map((place) => (
          <ListRow
            key={`${place.name} ${place.detail}`}
            testID="place-result"
            icon={MapPin}
            title={place.name}
            detail={place.detail || cityAndCountry(fromSearch(place))}
            onPress={() => onPick(fromSearch(place))}
          />
        ))}
        {typedName !== '' && (
          <ListRow
            icon={PencilLine}
            title={`Keep “${typedName}” as typed`}
            detail="Without a position, it gets no travel time"
            onPress={() => onPick({ ...noPlace, placeName: typedName })}
          />
        )}
        {isBlank && !found && tripPlaces.length > 0 && (
          <>
            <SectionHeading title="Already in this trip" style={styles.remark} />
            {tripPlaces.map((stop) => (
              <ListRow
                key={stop.id}
                icon={MapPin}
                title={stop.placeName ?? stop.title}
                detail={cityAndCountry(stop)}
                onPress={() => onPick(stop)}
              />
            ))}
          </>
        )}
      </ScrollView>
      {found && (
        <Text variant="caption" tone="muted" align="center" style={styles.credit}>
          {found.attribution}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  remark: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  credit: { paddingTop: space.sm },
});
