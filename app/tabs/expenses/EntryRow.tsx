import type { Trip } from '@wayhuddle/domain';
import { memo } from 'react';
import type { SegmentPosition } from '../../components/Card';
import type { People } from '../../data/people';
import { dayLabel } from '../../locale/dates';
import { SwipeRow } from '../../parts/swipe/SwipeRow';
import { categories } from './categories';
import { deleteEntry, type Entry, isExpense, openEntry } from './entries';
import { MoneyLine, PaidAmount } from './MoneyLine';
import { asObject, asSubject } from './wording';

interface Props {
  entry: Entry;
  position: SegmentPosition;
  trip: Trip;
  people: People;
}

/** An expense or a payment that opens on a tap and can be swiped away. */
export const EntryRow = memo(function EntryRow({ entry, position, trip, people }: Props) {
  const detail = isExpense(entry)
    ? `${categories[entry.category].label} · ${asSubject(people.get(entry.payerId))} paid`
    : `${dayLabel(entry.date)} · marked by ${asObject(people.get(entry.createdBy))}`;
  return (
    <SwipeRow
      testID={isExpense(entry) ? 'expense' : 'payment'}
      rowKey={entry.id}
      position={position}
      onPress={() => openEntry(trip.id, entry)}
      onDelete={() => deleteEntry(trip.id, entry, people)}
    >
      <MoneyLine entry={entry} people={people} detail={detail}>
        <PaidAmount entry={entry} trip={trip} />
      </MoneyLine>
    </SwipeRow>
  );
});
