import type { Trip } from '@wayhuddle/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CardSegment, type SegmentPosition } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { Person } from '../../../data/people';
import { rootNavigation } from '../../../navigation/rootNavigation';
import { space } from '../../../theme/metrics';
import { asObject, asSubject, money } from '../wording';

interface Props {
  trip: Trip;
  from: Person;
  to: Person;
  amount: string;
  position: SegmentPosition;
}

export const SuggestionRow = memo(function SuggestionRow({ trip, from, to, amount, position }: Props) {
  const { id: tripId, currency } = trip;
  const title = `${asSubject(from)} ${from.isMe ? 'pay' : 'pays'} ${asObject(to)}`;
  const draft = { fromId: from.id, toId: to.id, amount, currency };
  return (
    <CardSegment testID="suggestion" position={position} style={styles.row}>
      <Avatar name={from.name} hue={from.hue} />
      <View style={styles.words}>
        <Text>{title}</Text>
        <Text weight="bold">{money(amount, currency)}</Text>
      </View>
      <Button
        small
        variant="secondary"
        label="Mark paid"
        accessibilityHint={title}
        onPress={() => rootNavigation.navigate('PaymentEditor', { tripId, draft })}
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});
