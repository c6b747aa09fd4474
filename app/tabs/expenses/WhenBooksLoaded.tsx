import type { ReactNode } from 'react';
import type { TripBooks } from '../../data/books';
import { WhenLoaded } from '../../parts/WhenLoaded';

/** Expenses without their payments would show a wrong balance, so all are read from storage before any shows. */
export function WhenBooksLoaded({
  books: { state, expenses },
  children,
}: {
  books: TripBooks;
  children: ReactNode;
}) {
  return (
    <WhenLoaded view={{ state, records: state === 'unread' ? [] : expenses }} what="the expenses">
      {children}
    </WhenLoaded>
  );
}
