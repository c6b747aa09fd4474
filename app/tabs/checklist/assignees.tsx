import type { ChecklistItem } from '@wayhuddle/domain';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import type { PickerOption } from '../../components/overlays/pickerRows';
import { nameInList, type People, type Person } from '../../data/people';
import { space } from '../../theme/metrics';

type Assignment = Pick<ChecklistItem, 'assigneeId' | 'forEveryone'>;

// No id has a colon.
const ANYONE = ':anyone';
export const EVERYONE = ':everyone';

export const choiceOf = ({ assigneeId, forEveryone }: Assignment): string =>
  forEveryone ? EVERYONE : (assigneeId ?? ANYONE);

export const assignmentOf = (choice: string): Assignment => ({
  assigneeId: choice === ANYONE || choice === EVERYONE ? null : choice,
  forEveryone: choice === EVERYONE,
});

const groups = [
  { value: ANYONE, label: 'Anyone', detail: 'One tick for the whole group', icon: User },
  { value: EVERYONE, label: 'Everyone', detail: 'A tick for each member', icon: Users },
];

/** Someone who has left is listed only for the item that is still theirs. */
export function assigneeOptions(people: People, assigneeId: string | null): PickerOption[] {
  const listed = new Set(assigneeId ? [...people.members, people.get(assigneeId)] : people.members);
  return [
    ...groups.map(({ icon, ...group }) => ({
      ...group,
      leading: (
        <View style={styles.likeAvatar}>
          <Icon icon={icon} />
        </View>
      ),
    })),
    ...[...listed].map((person) => ({
      value: person.id,
      label: nameInList(person),
      detail: person.standing === 'former' ? 'No longer in this trip' : undefined,
      leading: <Avatar name={person.name} hue={person.hue} />,
    })),
  ];
}

/** "Everyone · 2 of 4", naming the last one whom the group is waiting for. */
export function everyoneSummary({ ticks }: ChecklistItem, members: Person[]): string {
  const missing = members.filter(({ id }) => !ticks[id]);
  const count = `Everyone · ${members.length - missing.length} of ${members.length}`;
  const last = missing.length === 1 && members.length > 1 ? missing[0] : undefined;
  return last ? `${count} · waiting for ${last.isMe ? 'you' : last.name}` : count;
}

const styles = StyleSheet.create({ likeAvatar: { padding: space.xs } });
