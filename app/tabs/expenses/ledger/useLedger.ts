import { type Expense, type ExpenseCategory, ledgerDays, summarizeLedger } from '@wayhuddle/domain';
import { useMemo, useState } from 'react';
import { segmentPosition, type SegmentPosition } from '../../../components/Card';
import type { TripBooks } from '../../../data/books';

export type LedgerFilter = ExpenseCategory | 'needsRate' | null;

export type LedgerRow =
  | { type: 'day'; key: string; total: string }
  | { type: 'expense'; key: string; expense: Expense; position: SegmentPosition };

export function useLedger({ trip, expenses }: TripBooks) {
  const [chosen, setFilter] = useState<LedgerFilter>(null);
  const summary = useMemo(() => summarizeLedger(expenses, trip), [expenses, trip]);

  // A filter ends with the last expense that it shows.
  const showsAny =
    chosen === 'needsRate'
      ? summary.leftOut.length > 0
      : summary.categories.some(({ category }) => category === chosen);
  const filter = showsAny ? chosen : null;
  if (filter !== chosen) setFilter(filter);

  const rows = useMemo(() => {
    const shown =
      filter === 'needsRate'
        ? summary.leftOut
        : expenses.filter(({ category }) => !filter || category === filter);
    const all: LedgerRow[] = [];
    for (const day of ledgerDays(shown, trip)) {
      all.push({ type: 'day', key: day.date, total: day.total });
      day.expenses.forEach((expense, index, { length }) =>
        all.push({ type: 'expense', key: expense.id, expense, position: segmentPosition(index, length) }),
      );
    }
    return all;
  }, [expenses, trip, summary, filter]);

  return { summary, rows, filter, setFilter };
}
