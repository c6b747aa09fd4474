import type { Tally } from '@wayhuddle/domain';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/overlays/Sheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { nameInList } from '../../../data/people';
import { space } from '../../../theme/metrics';
import { useChat } from '../ChatContext';

/** Who chose what, by name. */
export function TallySheet({ tallies, ...sheet }: SheetProps & { tallies: readonly Tally[] }) {
  const { people } = useChat();
  return (
    <Sheet {...sheet} layout="rows">
      {tallies.map(({ label, userIds }, index) => (
        <View key={index} role="group" aria-label={label}>
          <SectionHeading title={label} trailing={String(userIds.length)} style={styles.heading} />
          {userIds.map(people.get).map((person) => (
            <ListRow
              key={person.id}
              title={nameInList(person)}
              leading={<Avatar name={person.name} hue={person.hue} />}
              style={styles.person}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  person: { minHeight: 0 },
});
