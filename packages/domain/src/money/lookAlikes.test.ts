import { aGuest, aPayment, tripIn } from '../../../../test/support/money';
import { lookAlikePayments, seenLookAlikes } from '.';

const booksWith = (...payments) => ({
  trip: tripIn('EUR', { USD: '0.5' }),
  payments,
  guests: [aGuest('gil', 'ben')],
});
const byAna = aPayment({ id: 'a', createdBy: 'ana', createdAt: 9 });
const byBen = aPayment({ id: 'b', createdBy: 'ben', createdAt: 1, date: '2027-05-02' });

it('asks about a payment that both sides recorded, and picks the same one to delete everywhere', () => {
  const pairs = [{ keep: byAna, duplicate: byBen }];
  expect(lookAlikePayments(booksWith(byAna, byBen))).toEqual(pairs);
  expect(lookAlikePayments(booksWith(byBen, byAna))).toEqual(pairs);
});

it.each([{ fromId: 'gil' }, { amount: '20', currency: 'USD' }])('sees through %j', (fields) => {
  expect(lookAlikePayments(booksWith(byAna, { ...byBen, ...fields }))).toHaveLength(1);
});

it.each([
  { createdBy: 'ana' },
  { amount: '10.01' },
  { currency: 'USD' },
  { fromId: 'ana', toId: 'ben' },
  { deleted: true },
  { distinctFrom: { a: true } },
  { id: '0', distinctFrom: { a: true } },
])('does not ask with %j', (fields) => {
  expect(lookAlikePayments(booksWith(byAna, { ...byBen, ...fields }))).toEqual([]);
});

it('asks about three records one pair at a time', () => {
  const byCho = aPayment({ id: 'c', createdBy: 'cho' });
  expect(lookAlikePayments(booksWith(byCho, byBen, byAna))).toEqual([{ keep: byAna, duplicate: byBen }]);
  expect(lookAlikePayments(booksWith(byCho, byAna))).toEqual([{ keep: byAna, duplicate: byCho }]);
});

it('notes the look-alikes that the author of a new payment could see', () => {
  expect(seenLookAlikes(byBen, booksWith(byAna, aPayment({ amount: '3' })))).toEqual({ a: true });
});
