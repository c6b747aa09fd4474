import type { Travel } from '@wayhuddle/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { showToast } from '../../../components/overlays/toasts';
import { Text } from '../../../components/Text';
import { retryLeg } from '../../../data/legs';
import { useSyncStatus } from '../../../data/stores';
import { travelLabel } from '../../../locale/travel';
import { space } from '../../../theme/metrics';
import { modeIcons } from '../modeIcons';

function tryAgain(tripId: string, legId: string) {
  if (useSyncStatus.getState().isOnline) retryLeg(tripId, legId);
  else showToast({ message: 'Needs connection' });
}

export function TravelChip({ tripId, travel }: { tripId: string; travel: Travel }) {
  const label = travelLabel(travel) ?? '';
  switch (travel.kind) {
    case 'none':
      return null;
    case 'timed':
    case 'transit':
      return <Chip icon={modeIcons[travel.mode]} label={label} />;
    case 'samePlace':
      return <Chip variant="muted" icon={MapPin} label={label} />;
    case 'needsConnection':
      return <Chip variant="muted" icon={CloudOff} label={label} />;
    case 'unavailable':
      return (
        <Chip
          variant="muted"
          icon={RotateCw}
          label={label}
          aria-label="Travel time unavailable. Try again"
          onPress={() => tryAgain(tripId, travel.legId)}
        />
      );
    case 'pending':
      return (
        <View accessible role="progressbar" aria-label="Working out the travel time">
          <Chip variant="muted" label="" style={styles.placeholder} />
        </View>
      );
    case 'skippedCountry':
      return (
        <View
          accessible
          role="group"
          aria-label={`No travel time across countries: ${label}`}
          style={styles.border}
        >
          <Chip variant="muted" label="—" />
          <Text variant="small" tone="muted" style={styles.countries}>
            {label}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  placeholder: { width: 120, opacity: 0.6 },
  border: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  countries: { flexShrink: 1 },
});
