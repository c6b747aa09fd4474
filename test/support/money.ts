import { type Expense, expenseCategories, type Payment } from '@wayhuddle/domain';
import fc from 'fast-check';

export const seeded = { seed: 4217, numRuns: 300 };

let made = 0;
const stored = () => {
  made += 1;
  return {
    id: `record-${made}`,
    rev: 1,
    createdAt: made,
    updatedAt: made,
    fieldTimes: {},
    createdBy: 'ana',
    updatedBy: 'ana',
    deleted: false,
    deletedBy: null,
    date: '2027-05-01',
    amount: '10',
    currency: 'EUR',
  };
};

export const anExpense = (fields: Partial<Expense> = {}): Expense => ({
  ...stored(),
  title: 'Taxi',
  rateToTrip: '1',
  rateCurrency: fields.currency ?? 'EUR',
  category: 'transport',
  payerId: 'ana',
  note: '',
  shares: { ana: 1, ben: 1, cho: 1 },
  exactAmounts: null,
  sourceMessageId: null,
  ...fields,
});

export const aPayment = (fields: Partial<Payment> = {}): Payment => ({
  ...stored(),
  fromId: 'ben',
  toId: 'ana',
  distinctFrom: {},
  ...fields,
});

export const aGuest = (id: string, claimedBy: string | null = null) => ({ id, claimedBy, deleted: false });

export const tripIn = (currency: string, formerRates = {}) => ({
  currency,
  formerRates,
  memberIds: ['ana', 'ben', 'cho'],
});

/** A decimal string times 10^decimals, computed without the code under test. */
export function scaled(decimal: string, decimals: number): bigint {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(`${whole}${fraction.padEnd(decimals, '0')}`);
}

export const sumInThousandths = (amounts: string[]) =>
  amounts.reduce((sum, amount) => sum + scaled(amount, 3), 0n);

/** Canonical positive decimals, spread evenly over their lengths. */
export const anyDecimal = (wholeDigits: number, decimals: number) =>
  fc.tuple(fc.nat(wholeDigits), fc.nat(decimals)).chain(([whole, places]) =>
    fc.bigInt(1n, whole + places === 0 ? 1n : 10n ** BigInt(whole + places) - 1n).map((units) => {
      const digits = String(units).padStart(places + 1, '0');
      const point = digits.length - places;
      return `${digits.slice(0, point)}.${digits.slice(point)}`.replace(/0+$/, '').replace(/\.$/, '');
    }),
  );

const anyPerson = fc.constantFrom('ana', 'ben', 'cho', 'former', 'guest-1', 'guest-2');

const anyExpense = fc
  .record({
    id: fc.uuid(),
    amount: anyDecimal(6, 2),
    currency: fc.constantFrom('JPY', 'USD', 'THB'),
    rateToTrip: anyDecimal(3, 10),
    rateCurrency: fc.constantFrom('KRW', 'EUR', 'JOD', 'CHF'),
    category: fc.constantFrom(...expenseCategories),
    payerId: anyPerson,
    shares: fc.dictionary(anyPerson, fc.constantFrom(0, 1, 1, 1, 2, 99)),
    exactAmounts: fc.option(fc.dictionary(anyPerson, anyDecimal(6, 2)), { freq: 2 }),
    deleted: fc.constantFrom(false, false, false, true),
  })
  .map(anExpense);

const anyPayment = fc
  .record({
    fromId: anyPerson,
    toId: anyPerson,
    amount: anyDecimal(6, 2),
    currency: fc.constantFrom('KRW', 'EUR', 'JOD', 'CHF'),
    deleted: fc.boolean(),
  })
  .map(aPayment);

const anyGuest = (id: string) => fc.constantFrom(null, 'ana', 'ben').map((member) => aGuest(id, member));

/** A trip that used to be in francs, with some records that need a rate. */
export const anyBooks = fc.record({
  trip: fc
    .tuple(fc.constantFrom('KRW', 'EUR', 'JOD'), anyDecimal(2, 30))
    .map(([currency, CHF]) => tripIn(currency, { CHF })),
  expenses: fc.array(anyExpense, { maxLength: 30, size: 'max' }),
  payments: fc.array(anyPayment),
  guests: fc.tuple(anyGuest('guest-1'), anyGuest('guest-2')),
});
