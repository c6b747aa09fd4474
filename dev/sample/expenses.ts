import type { ExpenseCategory, Trip } from '@wayhuddle/domain';
import { newId } from '../seed/defaults';
import type { Draft, Seeder } from '../seed/seeder';
import { dayOf } from './calendar';
import type { Login } from './logins';

export const expenseOn =
  (trip: Trip) =>
  (
    day: number,
    title: string,
    amount: string,
    category: ExpenseCategory,
    payerId: Login,
    more?: Draft<'expenses'>,
  ) => ({ date: dayOf(trip, day), title, amount, category, payerId, ...more });

export async function seedExpenses(seed: Seeder, trip: Trip): Promise<void> {
  const expense = expenseOn(trip);
  const hana = newId();
  const inYen = { currency: 'JPY', rateToTrip: '9.1' };
  const inDollars = { currency: 'USD', rateToTrip: '1350' };

  await seed.guests(trip, [{ id: hana, name: 'Hana' }]);
  const expenses = [
    expense(1, 'Hanok, three nights', '420000', 'lodging', 'mina'),
    expense(1, 'Two eSIMs', '24.50', 'other', 'theo', {
      ...inDollars,
      shares: { mina: 0, jonas: 0, theo: 1, priya: 1 },
    }),
    expense(1, 'Airport train', '44000', 'transport', 'jonas'),
    expense(1, 'Tower tickets', '88000', 'activity', 'priya'),
    expense(2, 'Tea and ceramics', '48000', 'shopping', 'priya', {
      exactAmounts: { priya: '30000', mina: '18000' },
    }),
    expense(2, 'Pancakes and makgeolli', '56000', 'food', 'theo', {
      shares: { mina: 1, jonas: 2, priya: 1, theo: 2 },
      note: 'Jonas and Theo went back for seconds',
    }),
    expense(3, 'Fried chicken picnic', '72500', 'food', 'priya', {
      shares: { mina: 1, jonas: 1, priya: 1, theo: 1, [hana]: 1 },
    }),
    expense(4, 'Busan flat', '140000', 'lodging', 'mina'),
    expense(4, 'KTX tickets', '239200', 'transport', 'jonas'),
    expense(5, 'Coffee', '18000', 'food', 'theo', { deleted: true, deletedBy: 'theo' }),
    expense(5, 'Market breakfast', '72000', 'food', 'jonas'),
    expense(5, 'Airport taxi, two bags', '23600', 'transport', 'priya'),
    expense(5, 'Ramen stalls', '5000', 'food', 'theo', inYen),
  ];
  const withoutHana = { mina: 1, jonas: 1, priya: 1, theo: 1, [hana]: 0 };
  await seed.expenses(
    trip,
    expenses.map((each) => ({ shares: withoutHana, ...each })),
  );
  await seed.payments(trip, [
    { fromId: 'theo', toId: 'mina', amount: '50000', date: dayOf(trip, 4), createdBy: 'theo' },
  ]);
}
