import { useFocusEffect } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type Ref, useCallback, useRef } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton, useFloatingButtonClearance } from '../../components/FloatingButton';
import { useWhileActive } from '../../data/useWhileActive';
import { SectionHeading } from '../../components/SectionHeading';
import { type TripBooks, useBooks } from '../../data/books';
import { usePeopleOf } from '../../data/people';
import { useUserId } from '../../data/stores';
import { dayLabel } from '../../locale/dates';
import { rootNavigation } from '../../navigation/rootNavigation';
import type { TabProps } from '../../navigation/routes';
import { type OpenRow, SwipeList } from '../../parts/swipe/SwipeList';
import { space } from '../../theme/metrics';
import { EntryRow } from './EntryRow';
import { FilterNote } from './ledger/FilterNote';
import { LateJoinerOffer } from './ledger/LateJoinerOffer';
import { TotalCard } from './ledger/TotalCard';
import { type LedgerRow, useLedger } from './ledger/useLedger';
import { WhenBooksLoaded } from './WhenBooksLoaded';
import { money } from './wording';

export function ExpensesTab({ tripId, isActive }: TabProps) {
  const openRowRef = useRef<OpenRow>(null);
  // Nobody should come back to a Delete button under their thumb.
  useFocusEffect(useCallback(() => (isActive ? () => openRowRef.current?.shut() : undefined), [isActive]));
  return <Ledger books={useWhileActive(useBooks(tripId), isActive)} openRowRef={openRowRef} />;
}

const Ledger = memo(function Ledger({ books, openRowRef }: { books: TripBooks; openRowRef: Ref<OpenRow> }) {
  const { trip } = books;
  const tripId = trip.id;
  const people = usePeopleOf(trip, books.guests);
  const me = people.get(useUserId());
  const { summary, rows, filter, setFilter } = useLedger(books);
  const paddingBottom = useFloatingButtonClearance();

  const drawRow = useCallback(
    ({ item }: { item: LedgerRow }) =>
      item.type === 'day' ? (
        <SectionHeading title={dayLabel(item.key)} trailing={money(item.total, trip.currency)} />
      ) : (
        <EntryRow entry={item.expense} position={item.position} trip={trip} people={people} />
      ),
    [trip, people],
  );

  function add() {
    // The new expense could be one that the filter hides.
    setFilter(null);
    rootNavigation.navigate('ExpenseEditor', { tripId });
  }

  return (
    <>
      <WhenBooksLoaded books={books}>
        {rows.length === 0 ? (
          <EmptyState
            icon={Wallet}
            title="No expenses yet"
            hint="Log what anyone pays, in any currency, and see who owes whom."
          >
            <Button label="Add first expense" onPress={add} />
          </EmptyState>
        ) : (
          <SwipeList
            data={rows}
            renderItem={drawRow}
            openRowRef={openRowRef}
            contentContainerStyle={{ paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom }}
            ListHeaderComponent={
              <>
                <TotalCard books={books} me={me} summary={summary} filter={filter} onFilter={setFilter} />
                <LateJoinerOffer books={books} people={people} />
                {filter && <FilterNote filter={filter} onClear={() => setFilter(null)} />}
              </>
            }
          />
        )}
      </WhenBooksLoaded>
      <FloatingButton label="Add expense" onPress={add} />
    </>
  );
});
