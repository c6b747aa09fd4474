import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { HeaderBar } from '../../components/HeaderBar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { nameInList, usePeople } from '../../data/people';
import { useTrip } from '../../data/trips';
import { useBlocked } from '../../data/unread';
import { countOf } from '../../locale/words';
import type { ScreenProps } from '../../navigation/routes';
import { GuestsSection } from './GuestsSection';
import { InviteCard } from './InviteCard';
import { MemberMenu } from './MemberMenu';

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>) {
  const trip = useTrip(route.params.tripId);
  const people = usePeople(trip.id);
  const blocked = useBlocked();
  const owner = people.get(trip.ownerId);
  const [menu, setMenu] = useState({ personId: owner.id, visible: false });

  return (
    <Screen scroll header={<HeaderBar title="Members" subtitle={trip.name} onBack={navigation.goBack} />}>
      {owner.isMe ? (
        <InviteCard trip={trip} />
      ) : (
        <Text tone="muted">To bring someone along, ask {owner.name} for an invite code.</Text>
      )}
      <SectionHeading title={countOf(people.members.length, 'person', 'people')} />
      <Card divided>
        {people.members.map((person) => (
          <ListRow
            key={person.id}
            testID="member"
            title={nameInList(person)}
            detail={blocked[person.id] ? 'Blocked' : undefined}
            leading={<Avatar name={person.name} hue={person.hue} size={36} />}
            trailing={person === owner ? <Chip label="Owner" /> : 'Member'}
            chevron={!person.isMe}
            onPress={person.isMe ? undefined : () => setMenu({ personId: person.id, visible: true })}
          />
        ))}
      </Card>
      <GuestsSection tripId={trip.id} />
      <MemberMenu
        trip={trip}
        person={people.get(menu.personId)}
        visible={menu.visible}
        onClose={() => setMenu({ ...menu, visible: false })}
      />
    </Screen>
  );
}
