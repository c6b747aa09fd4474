import { balanceOf, printMoney, type Trip } from '@wayhuddle/domain';
import { deviceLocale } from '../locale/device';
import { readBooks } from './books';

/** What a person still owes or is owed, for the warning before they go. Null when they are square. */
export async function openBalance(
  trip: Trip,
  personId: string,
): Promise<{ owes: boolean; amount: string } | null> {
  const books = await readBooks(trip.id);
  const net = books ? balanceOf(personId, { ...books, trip }).net : '0';
  if (net === '0') return null;
  return {
    owes: net.startsWith('-'),
    amount: printMoney(net.replace('-', ''), trip.currency, deviceLocale.tag),
  };
}
