import { isLocated, placesAround } from '@wayhuddle/domain';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SelectInput } from '../../../components/inputs/SelectInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { tripSchedule } from '../../../data/schedule';
import { openLink } from '../../../parts/openLink';
import { space } from '../../../theme/metrics';
import { PlaceSearch } from './PlaceSearch';
import { cityAndCountry, mapsLink, noPlace, type StopPlace } from './stopPlace';
import type { StopForm } from './useStopEditor';

const SUGGESTION_COUNT = 5;

interface Props {
  tripId: string;
  form: StopForm;
  onChange: (place: StopPlace) => void;
}

const placeIn = ({ placeName, placeCity, lat, lng, countryCode, timeZone }: StopPlace): StopPlace => ({
  placeName,
  placeCity,
  lat,
  lng,
  countryCode,
  timeZone,
});

export function PlaceField({ tripId, form, onChange }: Props) {
  const place = useWatch({ control: form.control, compute: placeIn });
  // Null while the search is closed.
  const [tripPlaces, setTripPlaces] = useState<ReturnType<typeof placesAround> | null>(null);
  const close = () => setTripPlaces(null);

  function pick(picked: StopPlace) {
    close();
    onChange(picked);
  }

  return (
    <View style={styles.field}>
      <SelectInput
        label="Place (optional)"
        text={place.placeName}
        placeholder="Search for a place"
        icon={Search}
        onPress={() => setTripPlaces(placesAround(tripSchedule(tripId), form.getValues(), SUGGESTION_COUNT))}
        onClear={() => onChange(noPlace)}
      />
      {place.placeName !== null && (
        <View style={styles.details}>
          <Text variant="small" tone="muted" style={styles.whereabouts}>
            {isLocated(place) ? cityAndCountry(place) : 'Kept as typed, so it gets no travel time'}
          </Text>
          <Button
            small
            variant="secondary"
            icon={MapIcon}
            label="Open in maps"
            onPress={() => openLink(mapsLink(place, Platform.OS))}
          />
        </View>
      )}
      <Sheet visible={tripPlaces !== null} onClose={close} title="Place" layout="list">
        {tripPlaces && <PlaceSearch tripPlaces={tripPlaces} onPick={pick} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  whereabouts: { flex: 1, minWidth: 120 },
});
