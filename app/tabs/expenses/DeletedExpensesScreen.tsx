import { FlashList } from '@shopify/flash-list';
import type { Expense, Payment } from '@wayhuddle/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { CardSegment, segmentPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBar } from '../../components/HeaderBar';
import { useBottomInset } from '../../components/hooks/useBottomInset';
import { showToast } from '../../components/overlays/toasts';
import { Screen } from '../../components/Screen';
import { attempt } from '../../data/attempt';
import { useBooks } from '../../data/books';
import { restoreRecord } from '../../data/deletion';
import { usePeopleOf } from '../../data/people';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { MoneyLine } from './MoneyLine';
import { WhenBooksLoaded } from './WhenBooksLoaded';
import { asObject, momentLabel, money, titleOf } from './wording';

const deletedAt = (record: Expense | Payment) => record.fieldTimes.deleted ?? record.updatedAt;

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
        .map((record, index, { length }) => ({ record, position: segmentPosition(index, length) })),
    [expenses, payments],
  );

  async function restore(record: Expense | Payment) {
    await restoreRecord('title' in record ? 'expenses' : 'payments', trip.id, record.id);
    showToast({ message: `Restored “${titleOf(record, people)}”` });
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
          <FlashList
            data={rows}
            keyExtractor={({ record }) => record.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: space.lg, paddingBottom }}
            renderItem={({ item: { record, position } }) => (
              <CardSegment testID="deleted-expense" position={position}>
                <MoneyLine
                  record={record}
                  people={people}
                  detail={`${money(record.amount, record.currency)}\nDeleted by ${asObject(people.get(record.deletedBy ?? record.updatedBy))} on ${momentLabel(deletedAt(record))}`}
                >
                  <Button
                    small
                    variant="secondary"
                    label="Restore"
                    aria-label={`Restore ${titleOf(record, people)}`}
                    onPress={() => attempt(restore(record))}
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
