import { anExpense } from '../../../../test/support/money';
import { expenseSchema } from '../records/shared';
import { reconcileExpense } from '.';

const opened = anExpense({ currency: 'USD', rateToTrip: '0.9', rateCurrency: 'EUR' });
const shares = (ana, ben, cho) => ({ shares: { ana, ben, cho } });
const amount = { amount: '12' };
const rate = { rateToTrip: '0.95' };
const yen = { amount: '1500', currency: 'JPY', rateToTrip: '0.006' };
const itemised = { exactAmounts: { ana: '4', ben: '6' } };
const saved = (theirs, mine) => reconcileExpense(opened, { ...opened, ...mine }, { ...opened, ...theirs });

it.each([
  ['an amount and a rate', amount, rate],
  ['a rate and an amount', rate, amount],
  ['a rate and exact parts', rate, itemised],
  ['a currency and a title', yen, { title: 'Cab' }],
  ['a currency and shares', yen, shares(2, 1, 1)],
  ['exact parts and nothing', itemised, {}],
])('keeps both of %s', (_what, theirs, mine) => {
  expect(saved(theirs, mine)).toEqual({ ...opened, ...theirs, ...mine });
});

it.each([
  ['a rate for another currency', yen, rate],
  ['an amount in another currency', yen, amount],
  ['a new currency, under their rate for the old', rate, yen],
  ['an amount that their parts do not add up to', itemised, amount],
  ['parts of another amount', amount, itemised],
  ['shares that their parts would overrule', itemised, shares(1, 1, 0)],
  ['shares that with theirs would leave nobody', shares(0, 1, 0), shares(1, 0, 0)],
])('lets the later save win with %s', (_what, theirs, mine) => {
  expect(saved(theirs, mine)).toEqual({ ...opened, ...mine });
});

it('keeps two people’s changes to different shares', () => {
  expect(saved(shares(1, 2, 1), shares(1, 1, 0))).toMatchObject(shares(1, 2, 0));
});

it('gives an expense that the server accepts, whichever two changes meet', () => {
  const changes = [{}, amount, rate, yen, itemised, shares(0, 1, 0), shares(1, 0, 0)];
  changes.push({ currency: 'EUR', rateToTrip: '1' }, { ...itemised, ...shares(0, 0, 0) });
  const refused = changes
    .flatMap((theirs) => changes.map((mine) => ({ theirs, mine })))
    .filter(({ theirs, mine }) => !expenseSchema.safeParse(saved(theirs, mine)).success);
  expect(refused).toEqual([]);
});
