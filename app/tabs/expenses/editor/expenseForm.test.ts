import { changesBetween } from '@wayhuddle/domain';
import fc from 'fast-check';
import { anExpense, anyDecimal, seeded, tripIn } from '../../../../test/support/money';
import { expenseFormSchema, startingForm } from './expenseForm';

const formOf = (start, setting = {}) =>
  startingForm(
    { payerId: 'ana', date: '2027-05-01', ...start },
    { trip: tripIn('EUR'), expenses: [], locale: 'en-US', ...setting },
  );

const errorsOf = (typed) =>
  Object.fromEntries(
    expenseFormSchema('en-US')
      .safeParse({ ...formOf({}), ...typed })
      .error.issues.map(({ path, message }) => [path.join('.'), message]),
  );

test('opening an expense and saving it changes nothing, in any locale and after a change of currency', () => {
  const anyMoney = fc.record({
    amount: anyDecimal(6, 2),
    currency: fc.constantFrom('USD', 'JPY', 'JOD'),
    rateToTrip: anyDecimal(4, 10),
    rateCurrency: fc.constantFrom('EUR', 'KRW'),
  });
  const anyLocale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'hi-IN', 'ar-EG', 'ko-KR');
  fc.assert(
    fc.property(anyMoney.map(anExpense), anyLocale, (expense, locale) => {
      const typed = formOf(expense, { locale, trip: tripIn('EUR', { KRW: '0.0007' }) });
      expect(changesBetween('expenses', expense, expenseFormSchema(locale).parse(typed))).toEqual({});
    }),
    seeded,
  );
});

test.each(['en-US', 'de-DE'])('deleting a zero too many leaves a tenth of the amount (%s)', (locale) => {
  const typed = formOf(anExpense({ amount: '100000', currency: 'KRW', rateCurrency: 'EUR' }), { locale });
  const corrected = { ...typed, amount: typed.amount.slice(0, -1) };
  expect(expenseFormSchema(locale).parse(corrected).amount).toBe('10000');
});

test('a rate to a former currency is never offered for a new expense', () => {
  const expenses = [anExpense({ currency: 'USD', rateToTrip: '1350', rateCurrency: 'KRW' })];
  expect(formOf({}, { expenses })).toMatchObject({ currency: 'USD', rateCurrency: 'EUR', rateToTrip: '' });
});

test('an expense made from a message keeps its link to it', () => {
  const typed = { ...formOf({ title: 'Taxi', sourceMessageId: 'message-1' }), amount: '5' };
  expect(expenseFormSchema('en-US').parse(typed)).toMatchObject({
    title: 'Taxi',
    sourceMessageId: 'message-1',
  });
});

test('every wrong field gets its error at once', () => {
  expect(errorsOf({ title: ' ', date: '', currency: 'USD', rateToTrip: '', note: 'x'.repeat(1001) })).toEqual(
    {
      amount: 'Enter an amount',
      rateToTrip: 'Enter a rate',
      title: 'Give the expense a title',
      date: 'Choose a date',
      note: 'Use at most 1,000 characters',
    },
  );
});

test('the limit holds after conversion too', () => {
  expect(errorsOf({ title: 'Yacht', amount: '50,000,000,000', currency: 'GBP', rateToTrip: '2' })).toEqual({
    amount: 'The converted amount must be under 100,000,000,000 EUR',
  });
});
