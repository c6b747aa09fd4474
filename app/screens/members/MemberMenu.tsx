import type { Trip } from '@wayhuddle/domain';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { confirm } from '../../components/overlays/dialogs';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { attempt } from '../../data/attempt';
import { removeMember, transferOwnership } from '../../data/members';
import { openBalance } from '../../data/openBalance';
import type { Person } from '../../data/people';
import { setBlocked } from '../../data/profile';
import { useUserId } from '../../data/stores';
import { useBlocked } from '../../data/unread';
import { askToBlock } from '../../parts/askToBlock';
import { whileSaying } from '../../parts/whileSaying';

interface Props {
  trip: Trip;
  person: Person;
  visible: boolean;
  onClose: () => void;
}

async function askToMakeOwner(trip: Trip, { id, name }: Person) {
  const isSure = await confirm({
    title: `Make ${name} the owner?`,
    message: `You will stay as a member. Only ${name} will be able to edit or delete the trip, and to invite or remove people.`,
    confirmLabel: 'Make owner',
  });
  if (isSure) await whileSaying('Handing the trip over…', () => transferOwnership(trip.id, id));
}

async function askToRemove(trip: Trip, { id, name }: Person) {
  const balance = await openBalance(trip, id);
  const warning = balance
    ? `${name} ${balance.owes ? 'still owes' : 'is still owed'} ${balance.amount}. `
    : '';
  const isSure = await confirm({
    title: `Remove ${name}?`,
    message: `${warning}They will lose the trip, and the invite code will stop working. Their messages and expenses stay.`,
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (isSure) await whileSaying(`Removing ${name}…`, () => removeMember(trip.id, id));
}

export function MemberMenu({ trip, person, ...sheet }: Props) {
  const isOwner = useUserId() === trip.ownerId;
  const isBlocked = useBlocked()[person.id];
  return (
    <MenuSheet
      {...sheet}
      title={person.name}
      actions={[
        isOwner && { label: 'Make owner', icon: Crown, onPress: () => attempt(askToMakeOwner(trip, person)) },
        {
          label: isBlocked ? 'Unblock' : 'Block',
          icon: Ban,
          onPress: () => attempt(isBlocked ? setBlocked(person.id, false) : askToBlock(person)),
        },
        isOwner && {
          label: 'Remove',
          icon: UserMinus,
          destructive: true,
          onPress: () => attempt(askToRemove(trip, person)),
        },
      ]}
    />
  );
}
