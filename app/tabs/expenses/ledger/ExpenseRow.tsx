import type { Expense, Trip } from '@wayhuddle/domain';
import { memo } from 'react';
import type { SegmentPosition } from '../../../components/Card';
import type { People } from '../../../data/people';
import { rootNavigation } from '../../../navigation/rootNavigation';
import { SwipeRow } from '../../../parts/swipe/SwipeRow';
import { categories } from '../categories';
import { MoneyLine, PaidAmount } from '../MoneyLine';
import { asSubject } from '../wording';

interface Props {
  expense: Expense;
  position: SegmentPosition;
  trip: Trip;
  people: People;
}

export const ExpenseRow = memo(function ExpenseRow({ expense, position, trip, people }: Props) {
  const detail = `${categories[expense.category].label} · ${asSubject(people.get(expense.payerId))} paid`;
  return (
    <SwipeRow
      testID="expense"
      rowKey={expense.id}
      position={position}
      onPress={() => rootNavigation.navigate('ExpenseEditor', { tripId: trip.id, recordId: expense.id })}
    >
      <MoneyLine record={expense} people={people} detail={detail}>
        <PaidAmount record={expense} trip={trip} />
      </MoneyLine>
    </SwipeRow>
  );
});
