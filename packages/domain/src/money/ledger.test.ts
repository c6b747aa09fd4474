import fc from 'fast-check';
import {
  anExpense,
  anyBooks,
  aPayment,
  scaled,
  seeded,
  sumInThousandths,
  tripIn,
} from '../../../../test/support/money';
import {
  changeTripCurrency,
  convertedAmount,
  lastRate,
  ledgerDays,
  minorDigits,
  summarizeLedger,
  usedCurrencies,
} from '.';

const spent = (amount, currency, rateToTrip = '1', rateCurrency = currency) =>
  anExpense({ amount, currency, rateToTrip, rateCurrency });

describe('the total', () => {
  it.each([
    ['2.01', 'USD', '1350', 'KRW', '2713.5', '2714'],
    ['1', 'USD', '2713.495', 'KRW', '2713.5', '2713'],
    ['12.345', 'JOD', '1.41', 'USD', '17.41', '17.41'],
    ['7.4', 'USD', '0.925', 'EUR', '6.85', '6.85'],
    ['7.4000', 'USD', '0.925000000000', 'EUR', '6.85', '6.85'],
    ['1.5', 'USD', '0.709', 'JOD', '1.064', '1.064'],
  ])('of %s %s at %s is rounded once in %s', (amount, from, rate, to, preciseTotal, total) => {
    const expense = spent(amount, from, rate, to);
    expect(summarizeLedger([expense], tripIn(to))).toMatchObject({ total, preciseTotal });
    expect(convertedAmount(expense, tripIn(to))).toBe(total);
  });

  it('leaves out what is deleted, and lists what needs a rate', () => {
    const stranded = spent('5', 'EUR');
    const expenses = [spent('10000', 'KRW'), spent('10', 'USD', '1350', 'KRW'), stranded];
    const deleted = expenses.map((expense) => ({ ...expense, deleted: true }));
    expect(summarizeLedger([...expenses, ...deleted], tripIn('KRW'))).toMatchObject({
      total: '23500',
      leftOut: [stranded],
    });
  });

  it('rounds up the categories nearest the next unit, and lists the largest first', () => {
    const expenses = Object.entries({ food: '1.7', lodging: '3.5', other: '2.6' }).map(([category, amount]) =>
      anExpense({ category, amount, currency: 'KRW' }),
    );
    expect(summarizeLedger(expenses, tripIn('KRW')).categories).toEqual([
      { category: 'lodging', amount: '3' },
      { category: 'other', amount: '3' },
      { category: 'food', amount: '2' },
    ]);
  });

  it('equals the exact sum, and its categories add up to it', () => {
    fc.assert(
      fc.property(anyBooks, ({ expenses, trip }) => {
        const toTrip = { ...trip.formerRates, [trip.currency]: '1' };
        const exact = expenses
          .filter(({ deleted }) => !deleted)
          .map(
            ({ amount, rateToTrip, rateCurrency }) =>
              scaled(amount, 2) * scaled(rateToTrip, 10) * scaled(toTrip[rateCurrency] ?? '0', 30),
          )
          .reduce((sum, value) => sum + value, 0n);
        const digits = minorDigits(trip.currency);
        const unit = 10n ** BigInt(42 - digits);

        const { total, categories } = summarizeLedger(expenses, trip);
        expect(scaled(total, digits)).toBe((exact + unit / 2n) / unit);
        expect(sumInThousandths(categories.map(({ amount }) => amount))).toBe(scaled(total, 3));
      }),
      seeded,
    );
  });

  it('stays exact at the limits', () => {
    const expenses = Array.from({ length: 9999 }, () => spent('99999999999.999', 'JOD'));
    expect(summarizeLedger(expenses, tripIn('JOD')).total).toBe('999899999999990.001');
  });
});

it('groups expenses by day, newest first, with each day’s sum', () => {
  const [early, nextDay, late] = ['01', '02', '01'].map((day) => anExpense({ date: `2027-05-${day}` }));
  const deleted = anExpense({ date: '2027-05-03', deleted: true });
  expect(ledgerDays([early, nextDay, late, deleted], tripIn('EUR'))).toEqual([
    { date: '2027-05-02', total: '10', expenses: [nextDay] },
    { date: '2027-05-01', total: '20', expenses: [late, early] },
  ]);
});

describe('changing a trip’s currency', () => {
  const expenses = [spent('10000', 'KRW'), spent('10', 'USD', '1350', 'KRW')];
  const inEuros = changeTripCurrency(tripIn('KRW'), 'EUR', '0.0007');

  it('converts expenses, payments and what was still queued offline', () => {
    expect(summarizeLedger(expenses, tripIn('KRW')).total).toBe('23500');
    expect(summarizeLedger(expenses, inEuros).total).toBe('16.45');
    expect(summarizeLedger(expenses, tripIn('EUR', { KRW: '0.001' })).total).toBe('23.5');
    expect(summarizeLedger([...expenses, spent('1000', 'KRW')], inEuros).total).toBe('17.15');
    expect(convertedAmount(aPayment({ amount: '5000', currency: 'KRW' }), inEuros)).toBe('3.5');
  });

  it('rewrites every former rate, and uses none for an expense already in the new currency', () => {
    const inDollars = changeTripCurrency(inEuros, 'USD', '1.1');
    expect(inDollars.formerRates).toEqual({ KRW: '0.00077', EUR: '1.1' });
    expect(expenses.map((expense) => convertedAmount(expense, inDollars))).toEqual(['7.7', '10']);
  });

  it('gives the first total again on changing back', () => {
    const back = changeTripCurrency(inEuros, 'KRW', '1500');
    expect(back.formerRates).toEqual({ EUR: '1500' });
    expect(summarizeLedger(expenses, back).total).toBe('23500');
  });

  it('keeps the rates when the currency stays', () => {
    expect(changeTripCurrency(inEuros, 'EUR', null)).toEqual(inEuros);
  });

  it('needs a rate when none was given, or the one given passes the limit', () => {
    expect(convertedAmount(expenses[0], changeTripCurrency(inEuros, 'GBP', null))).toBeNull();
    expect(convertedAmount(expenses[0], tripIn('IRR', { KRW: '10000000' }))).toBeNull();
  });
});

it('offers the last rate for the same two currencies, and the last currency first', () => {
  const expenses = [
    { ...spent('1', 'JPY', '9', 'KRW'), updatedAt: 1e12, fieldTimes: { title: 1e12 } },
    spent('1', 'JPY', '9.1', 'KRW'),
    spent('1', 'JPY', '0.006', 'EUR'),
    spent('1', 'KRW'),
    { ...spent('1', 'JPY', '91', 'KRW'), deleted: true },
  ];
  expect(['JPY', 'USD', 'KRW'].map((from) => lastRate(expenses, from, 'KRW'))).toEqual(['9.1', null, '1']);
  expect(usedCurrencies(expenses)).toEqual(['KRW', 'JPY']);
});
