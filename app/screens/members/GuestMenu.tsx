import type { Guest, Trip } from '@wayhuddle/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { confirm } from '../../components/overlays/dialogs';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { attempt } from '../../data/attempt';
import { deleteWithUndo } from '../../data/deletion';
import { openBalance } from '../../data/openBalance';
import { updateRecords } from '../../data/records';
import { useUserId } from '../../data/stores';

interface Props {
  trip: Trip;
  guest: Guest;
  visible: boolean;
  onClose: () => void;
  onRename: () => void;
}

const setClaim = (trip: Trip, before: Guest, claimedBy: string | null) =>
  updateRecords('guests', trip.id, [{ before, after: { claimedBy } }]);

async function askToTakePlace(trip: Trip, guest: Guest, userId: string) {
  const isSure = await confirm({
    title: `Take ${guest.name}’s place?`,
    message: `What ${guest.name} paid and owes becomes yours. Where you both had a share, you keep one.`,
    confirmLabel: 'Take their place',
  });
  if (isSure) await setClaim(trip, guest, userId);
}

async function askToRemove(trip: Trip, { id, name }: Guest) {
  const balance = await openBalance(trip, id);
  const isSure =
    !balance ||
    (await confirm({
      title: `Remove ${name}?`,
      message: `${name} ${balance.owes ? 'still owes' : 'is still owed'} ${balance.amount}. They stay in Balances, and new expenses leave them out.`,
      confirmLabel: 'Remove',
      destructive: true,
    }));
  if (isSure) await deleteWithUndo('guests', trip.id, id, name);
}

export function GuestMenu({ trip, guest, onRename, ...sheet }: Props) {
  const userId = useUserId();
  return (
    <MenuSheet
      {...sheet}
      title={guest.name}
      actions={
        guest.claimedBy
          ? [{ label: 'Make a guest again', icon: Undo, onPress: () => attempt(setClaim(trip, guest, null)) }]
          : [
              {
                label: 'This is me',
                icon: UserCheck,
                onPress: () => attempt(askToTakePlace(trip, guest, userId)),
              },
              { label: 'Rename', icon: Pencil, onPress: onRename },
              {
                label: 'Remove',
                icon: UserMinus,
                destructive: true,
                onPress: () => attempt(askToRemove(trip, guest)),
              },
            ]
      }
    />
  );
}
