import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { CardSegment, segmentPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBar } from '../../components/HeaderBar';
import { useBottomInset } from '../../components/hooks/useBottomInset';
import { List } from '../../components/List';
import { showToast } from '../../components/overlays/toasts';
import { Screen } from '../../components/Screen';
import { attempt } from '../../data/attempt';
import { useBooks } from '../../data/books';
import { restoreRecord } from '../../data/deletion';
import { usePeopleOf } from '../../data/people';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { collectionOf, type Entry, titleOf } from './entries';
import { MoneyLine } from './MoneyLine';
import { WhenBooksLoaded } from './WhenBooksLoaded';
import { asObject, momentLabel, money } from './wording';

const deletedAt = (entry: Entry) => entry.fieldTimes.deleted ?? entry.updatedAt;

export function DeletedExpensesScreen({ navigation, route }: ScreenProps<'DeletedExpenses'>) {
  const books = useBooks(route.params.tripId);
  const { trip, expenses, payments, guests } = books;
  const people = usePeopleOf(trip, guests);
  const paddingBottom = useBottomInset();
  const rows = useMemo(
    () =>
      [...expenses, ...payments]
        .filter(({ deleted }) => deleted)
        .sort((a, b) => deletedAt(b) - deletedAt(a))
        .map((entry, index, { length }) => ({ entry, position: segmentPosition(index, length) })),
    [expenses, payments],
  );

  async function restore(entry: Entry) {
    await restoreRecord(collectionOf(entry), trip.id, entry.id);
    showToast({ message: `Restored “${titleOf(entry, people)}”` });
  }

  return (
    <Screen header={<HeaderBar title="Recently deleted" subtitle={trip.name} onBack={navigation.goBack} />}>
      <WhenBooksLoaded books={books}>
        {rows.length === 0 ? (
          <EmptyState
            icon={ArchiveRestore}
            title="Nothing deleted"
            hint="An expense or payment that anyone deletes waits here, and anyone can restore it."
          />
        ) : (
          <List
            data={rows}
            keyExtractor={({ entry }) => entry.id}
            contentContainerStyle={{ padding: space.lg, paddingBottom }}
            renderItem={({ item: { entry, position } }) => (
              <CardSegment testID="deleted-expense" position={position}>
                <MoneyLine
                  entry={entry}
                  people={people}
                  detail={`${money(entry.amount, entry.currency)}\nDeleted by ${asObject(people.get(entry.deletedBy ?? entry.updatedBy))}\n${momentLabel(deletedAt(entry))}`}
                >
                  <Button
                    small
                    variant="secondary"
                    label="Restore"
                    aria-label={`Restore ${titleOf(entry, people)}`}
                    onPress={() => attempt(restore(entry))}
                  />
                </MoneyLine>
              </CardSegment>
            )}
          />
        )}
      </WhenBooksLoaded>
    </Screen>
  );
}
