import { type BalanceLine, balanceLines, balanceOf } from '@wayhuddle/domain';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardSegment, segmentPosition } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderBar } from '../../../components/HeaderBar';
import { useBottomInset } from '../../../components/hooks/useBottomInset';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { SectionHeading } from '../../../components/SectionHeading';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { type TripBooks, useBooks } from '../../../data/books';
import { nameInList, type Person, usePeopleOf } from '../../../data/people';
import { dayLabel } from '../../../locale/dates';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme/metrics';
import { openEntry } from '../entries';
import { MoneyLine } from '../MoneyLine';
import { Standing } from '../Standing';
import { figure, money, signedFigure, standingLabel, toneOfNet } from '../wording';

function detailOf(line: BalanceLine, currency: string): string {
  const sums = line.kind === 'expense' ? Object.entries({ paid: line.paid, share: line.share }) : [];
  const named = sums
    .filter(([, sum]) => sum !== '0')
    .map(([name, sum]) => `${name}\u00a0${figure(sum, currency)}`);
  return [dayLabel(line.record.date), ...named].join(' · ');
}

export function PersonBalanceScreen({ navigation, route: { params } }: ScreenProps<'PersonBalance'>) {
  const books = useBooks(params.tripId);
  const { id: tripId, currency } = books.trip;
  const people = usePeopleOf(books.trip, books.guests);
  const person = people.get(params.personId);
  const paddingBottom = useBottomInset();
  const rows = useMemo(
    () =>
      balanceLines(person.id, books).map((line, index, { length }) => ({
        line,
        position: segmentPosition(index, length),
      })),
    [person.id, books],
  );

  return (
    <Screen
      header={
        <HeaderBar title={nameInList(person)} subtitle={standingLabel(person)} onBack={navigation.goBack} />
      }
    >
      {rows.length === 0 ? (
        <EmptyState
          icon={Scale}
          title="Nothing paid or shared"
          hint={`Expenses that ${person.name} pays or shares will be listed here.`}
        />
      ) : (
        <List
          data={rows}
          keyExtractor={({ line }) => line.record.id}
          contentContainerStyle={{ padding: space.lg, paddingBottom }}
          ListHeaderComponent={<Sums person={person} books={books} />}
          renderItem={({ item: { line, position } }) => (
            <CardSegment position={position}>
              <Tappable testID="balance-line" feedback="fill" onPress={() => openEntry(tripId, line.record)}>
                <MoneyLine entry={line.record} people={people} detail={detailOf(line, currency)}>
                  <Text weight="bold" align="right" tone={toneOfNet(line.net)}>
                    {signedFigure(line.net, currency)}
                  </Text>
                </MoneyLine>
              </Tappable>
            </CardSegment>
          )}
        />
      )}
    </Screen>
  );
}

function Sums({ person, books }: { person: Person; books: TripBooks }) {
  const { currency } = books.trip;
  const { paid, share, sent, received, net } = balanceOf(person.id, books);
  const sums = {
    'Paid for expenses': paid,
    'Share of expenses': share,
    ...(sent !== '0' && { 'Paid back': sent }),
    ...(received !== '0' && { Received: received }),
  };
  return (
    <>
      <Card padded style={styles.sums}>
        <Standing variant="heading" person={person} net={net} currency={currency} />
        {Object.entries(sums).map(([label, sum]) => (
          <View key={label} style={styles.sum}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant="small">{money(sum, currency)}</Text>
          </View>
        ))}
      </Card>
      <SectionHeading title="Behind this balance" trailing={currency} />
    </>
  );
}

const styles = StyleSheet.create({
  sums: { gap: space.sm },
  sum: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
