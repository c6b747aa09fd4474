import type { Books, Guest, Trip } from '@wayhuddle/domain';
import { useMemo } from 'react';
import { tripsScope } from '../sync/ports';
import type { View } from '../sync/replica';
import { account } from './runtime';
import { useTrip } from './trips';
import { useView, type ViewState } from './views';

export interface TripBooks extends Books {
  trip: Trip;
  guests: readonly Guest[];
  /** That of the collection which is furthest from ready. */
  state: ViewState;
}

function booksOf(
  trip: Trip,
  expenses: View<'expenses'>,
  payments: View<'payments'>,
  guests: View<'guests'>,
): TripBooks {
  const states = [expenses.state, payments.state, guests.state];
  const state = states.includes('unread') ? 'unread' : (states.find((each) => each !== 'ready') ?? 'ready');
  return { trip, expenses: expenses.records, payments: payments.records, guests: guests.records, state };
}

/** A trip's money, deleted records included. */
export function useBooks(tripId: string): TripBooks {
  const trip = useTrip(tripId);
  const expenses = useView('expenses', tripId);
  const payments = useView('payments', tripId);
  const guests = useView('guests', tripId);
  return useMemo(() => booksOf(trip, expenses, payments, guests), [trip, expenses, payments, guests]);
}

/** The same for an action, which reads from storage what no screen has shown yet. */
export async function readBooks(tripId: string): Promise<TripBooks | undefined> {
  const { engine } = account();
  const read = async <C extends 'expenses' | 'payments' | 'guests'>(collection: C) => {
    await engine.show({ collection, tripId });
    return engine.view({ collection, tripId });
  };
  const [expenses, payments, guests] = await Promise.all([
    read('expenses'),
    read('payments'),
    read('guests'),
  ]);
  const trip = engine.find(tripsScope, tripId);
  return trip && booksOf(trip, expenses, payments, guests);
}
