import { balanceOf, printMoney, type Trip } from '@wayhuddle/domain';
import { deviceLocale } from '../locale/device';
import { account } from './runtime';

/** What a person still owes or is owed, for the warning before they go. Null when they are square. */
export async function openBalance(
  trip: Trip,
  personId: string,
): Promise<{ owes: boolean; amount: string } | null> {
  const { engine } = account();
  const read = async <C extends 'expenses' | 'payments' | 'guests'>(collection: C) => {
    await engine.show({ collection, tripId: trip.id });
    return engine.view({ collection, tripId: trip.id }).records;
  };
  const [expenses, payments, guests] = await Promise.all([
    read('expenses'),
    read('payments'),
    read('guests'),
  ]);
  const { net } = balanceOf(personId, { trip, expenses, payments, guests });
  if (net === '0') return null;
  return {
    owes: net.startsWith('-'),
    amount: printMoney(net.replace('-', ''), trip.currency, deviceLocale.tag),
  };
}
