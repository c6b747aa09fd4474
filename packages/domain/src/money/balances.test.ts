import fc from 'fast-check';
import {
  aGuest,
  anExpense,
  anyBooks,
  aPayment,
  scaled,
  seeded,
  sumInThousandths,
  tripIn,
} from '../../../../test/support/money';
import { balanceLines, balanceOf, balancesOf, suggestedPayments } from '.';

const booksWith = (records) => ({ trip: tripIn('EUR'), expenses: [], payments: [], guests: [], ...records });
const netsOf = (books) => balancesOf(books).map(({ personId, net }) => `${personId} ${net}`);

it('counts what was paid, shared and paid back, and nothing deleted', () => {
  const books = booksWith({
    expenses: [anExpense({ amount: '30' }), anExpense({ deleted: true })],
    payments: [aPayment({ amount: '4.5' }), aPayment({ deleted: true })],
  });
  expect(netsOf(books)).toEqual(['ana 15.5', 'ben -5.5', 'cho -10']);
  expect(balanceOf('ana', books)).toMatchObject({ paid: '30', share: '10', sent: '0', received: '4.5' });
  expect(balanceLines('ben', books)).toEqual([
    { kind: 'payment', record: books.payments[0], net: '4.5' },
    { kind: 'expense', record: books.expenses[0], paid: '0', share: '10', net: '-10' },
  ]);
});

it('keeps former members and guests, until a member takes the guest’s place', () => {
  const expenses = [anExpense({ payerId: 'gil', shares: { former: 1, ana: 1 } })];
  const nets = (guest) => netsOf(booksWith({ expenses, guests: [guest] }));
  expect(nets({ ...aGuest('gil'), deleted: true })).toEqual([
    'gil 10',
    'ben 0',
    'cho 0',
    'ana -5',
    'former -5',
  ]);
  expect(nets(aGuest('gil', 'ben'))).toEqual(['ben 10', 'cho 0', 'ana -5', 'former -5']);
});

it('stays exact at the limits', () => {
  const largest = { amount: '99999999999.999', currency: 'JOD', shares: { ben: 98, cho: 49 } };
  const expenses = Array.from({ length: 10_000 }, () => anExpense(largest));
  const payments = [aPayment({ amount: '0.001', currency: 'JOD' })];
  expect(
    suggestedPayments(balancesOf(booksWith({ trip: tripIn('JOD'), expenses, payments })), 'JOD'),
  ).toEqual([
    { from: 'ben', to: 'ana', amount: '666666666666659.999' },
    { from: 'cho', to: 'ana', amount: '333333333333330' },
  ]);
});

it('gives balances that sum to zero, in whatever order the records came', () => {
  fc.assert(
    fc.property(anyBooks, (books) => {
      const balances = balancesOf(books);
      expect(sumInThousandths(balances.map(({ net }) => net))).toBe(0n);
      const expenses = books.expenses.map((expense) => ({ ...expense })).reverse();
      expect(balancesOf({ ...books, expenses })).toEqual(balances);
    }),
    seeded,
  );
});

it('explains each balance by lines that add up to it', () => {
  fc.assert(
    fc.property(anyBooks, (books) => {
      for (const balance of balancesOf(books)) {
        const { personId, net } = balance;
        expect(balanceOf(personId, books)).toEqual(balance);
        expect(sumInThousandths(balanceLines(personId, books).map((line) => line.net))).toBe(scaled(net, 3));
      }
    }),
    seeded,
  );
});

it('leaves everyone at zero once the suggested payments are made', () => {
  fc.assert(
    fc.property(anyBooks, (books) => {
      const { currency } = books.trip;
      const made = suggestedPayments(balancesOf(books), currency).map(({ from, to, amount }) =>
        aPayment({ fromId: from, toId: to, amount, currency }),
      );
      const after = balancesOf({ ...books, payments: [...books.payments, ...made] });
      expect(new Set(after.map(({ net }) => net))).toEqual(new Set(['0']));
    }),
    seeded,
  );
});
