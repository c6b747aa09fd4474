import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@wayhuddle/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { attempt } from '../../data/attempt';
import { useUserId } from '../../data/stores';
import { tripPrefs } from '../../data/tripPrefs';
import { askToDelete, askToLeave } from './partingWays';
import { tabs } from './tabs';

interface Props {
  trip: Trip;
  visible: boolean;
  onClose: () => void;
}

export function TripMenu({ trip, ...sheet }: Props) {
  const navigation = useNavigation();
  const userId = useUserId();
  const isOwner = trip.ownerId === userId;
  const tripId = trip.id;
  return (
    <MenuSheet
      {...sheet}
      title={trip.name}
      actions={[
        ...tabs[tripPrefs(tripId).lastTab].menu(tripId),
        { label: 'Members', icon: Users, onPress: () => navigation.navigate('Members', { tripId }) },
        isOwner && {
          label: 'Edit trip',
          icon: Pencil,
          onPress: () => navigation.navigate('TripEditor', { tripId }),
        },
        { label: 'Leave trip', icon: LogOut, onPress: () => attempt(askToLeave(trip, userId)) },
        isOwner && {
          label: 'Delete trip',
          icon: Trash,
          destructive: true,
          onPress: () => attempt(askToDelete(trip)),
        },
      ]}
    />
  );
}
