import { needsRate, type Trip } from '@wayhuddle/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderBar } from '../../../components/HeaderBar';
import { useBottomInset } from '../../../components/hooks/useBottomInset';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { NoticeStrip } from '../../../components/NoticeStrip';
import { TOAST_MIN_HEIGHT } from '../../../components/overlays/toastLayout';
import { Screen } from '../../../components/Screen';
import { SectionHeading } from '../../../components/SectionHeading';
import { useBooks } from '../../../data/books';
import { nameInList, type People, usePeopleOf } from '../../../data/people';
import { useUserId } from '../../../data/stores';
import { countOf } from '../../../locale/words';
import type { ScreenProps } from '../../../navigation/routes';
import { SwipeList } from '../../../parts/swipe/SwipeList';
import { SyncStrip } from '../../../parts/SyncStrip';
import { space } from '../../../theme/metrics';
import { EntryRow } from '../EntryRow';
import { WhenBooksLoaded } from '../WhenBooksLoaded';
import { figure } from '../wording';
import { type BalanceRow, balanceRows } from './balanceRows';
import { LookAlikeCard } from './LookAlikeCard';
import { NetRow } from './NetRow';
import { PaidAndShareRow } from './PaidAndShareRow';
import { SuggestionRow } from './SuggestionRow';

function draw(row: BalanceRow, trip: Trip, people: People) {
  switch (row.type) {
    case 'heading':
      return <SectionHeading title={row.title} trailing={row.trailing} />;
    case 'lookAlikes':
      return <LookAlikeCard tripId={trip.id} pair={row.pair} people={people} />;
    case 'net':
      return (
        <NetRow
          trip={trip}
          person={people.get(row.balance.personId)}
          net={row.balance.net}
          reach={row.reach}
          longestNet={row.longestNet}
          position={row.position}
        />
      );
    case 'settled':
      return (
        <Card style={styles.settled}>
          <ListRow
            title="All settled"
            detail="Nobody owes anything."
            leading={<Icon icon={CircleCheck} size={28} tone="success" />}
          />
        </Card>
      );
    case 'suggestion': {
      const { from, to, amount } = row.suggestion;
      return (
        <SuggestionRow
          trip={trip}
          from={people.get(from)}
          to={people.get(to)}
          amount={amount}
          position={row.position}
        />
      );
    }
    case 'payment':
      return <EntryRow entry={row.payment} position={row.position} trip={trip} people={people} />;
    case 'tableHead':
      return <PaidAndShareRow name="Member" paid="Paid" share="Share" position="first" />;
    case 'paidAndShare':
      return (
        <PaidAndShareRow
          name={nameInList(people.get(row.balance.personId))}
          paid={figure(row.balance.paid, trip.currency)}
          share={figure(row.balance.share, trip.currency)}
          position={row.position}
        />
      );
  }
}

export function BalancesScreen({ navigation, route }: ScreenProps<'Balances'>) {
  const { tripId } = route.params;
  const books = useBooks(tripId);
  const { trip } = books;
  const people = usePeopleOf(trip, books.guests);
  const userId = useUserId();
  const paddingBottom = useBottomInset() + TOAST_MIN_HEIGHT;
  const rows = useMemo(() => balanceRows(books, userId), [books, userId]);
  const drawRow = useCallback(({ item }: { item: BalanceRow }) => draw(item, trip, people), [trip, people]);
  const entries = [...books.expenses, ...books.payments].filter(({ deleted }) => !deleted);
  const leftOut = entries.filter((entry) => needsRate(entry, trip)).length;

  return (
    <Screen
      header={
        <>
          <HeaderBar
            title="Balances"
            onBack={navigation.goBack}
            actions={
              <IconButton
                icon={Plus}
                label="Record a payment"
                onPress={() => navigation.navigate('PaymentEditor', { tripId })}
              />
            }
          />
          <SyncStrip />
          {leftOut > 0 && (
            <NoticeStrip
              icon={TriangleAlert}
              message={`Leaves out ${countOf(leftOut, 'amount that needs', 'amounts that need')} a rate`}
            />
          )}
        </>
      }
    >
      <WhenBooksLoaded books={books}>
        {entries.length === 0 ? (
          <EmptyState
            icon={Scale}
            title="Nothing to settle yet"
            hint="Add an expense, and see here who owes whom."
          />
        ) : (
          <SwipeList
            data={rows}
            renderItem={drawRow}
            contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
          />
        )}
      </WhenBooksLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ settled: { marginTop: space.lg, paddingVertical: space.xs } });
