import { parse } from 'papaparse';
import { aGuest, anExpense, aPayment, tripIn } from '../../../../test/support/money';
import { ledgerCsv } from './ledgerCsv';

const trip = { ...tripIn('EUR'), people: { ana: 'Ana', ben: 'Ben', cho: '조은' } };
const csvOf = (books) => ledgerCsv({ trip, payments: [], guests: [], ...books });
const rowsOf = (books) => parse(csvOf(books), { header: true, skipEmptyLines: 'greedy' }).data;

test('each person has a column of shares, which ends in their balance', () => {
  const expenses = [
    anExpense({ title: 'Flat', amount: '90', date: '2027-05-02' }),
    anExpense({
      title: 'Tea',
      amount: '7.4',
      currency: 'USD',
      rateToTrip: '0.925',
      rateCurrency: 'EUR',
      shares: { ben: 1 },
    }),
    anExpense({ title: 'Gone', deleted: true }),
    anExpense({ title: 'Fondue', currency: 'CHF', date: '2027-05-03' }),
  ];
  expect(rowsOf({ expenses, payments: [aPayment()] })).toMatchObject([
    { Title: 'Tea', Amount: '7.4', Currency: 'USD', 'Amount in EUR': '6.85', Ana: '', Ben: '6.85' },
    { Title: 'Flat', 'Paid by': 'Ana', Ana: '30', Ben: '30', 조은: '30' },
    { Title: 'Fondue', 'Amount in EUR': 'Needs a rate', Ana: '' },
    { Title: 'Paid', Ana: '96.85', Ben: '0' },
    { Title: 'Share', Ana: '30', Ben: '36.85' },
    { Title: 'Paid back', Ben: '10' },
    { Title: 'Received', Ana: '10' },
    { Title: 'Balance', Ana: '56.85', Ben: '-26.85', 조은: '-30' },
  ]);
});

test.each(['=1+1', '+82 dinner', '-5', '@SUM(A1)', '＝1+1'])(
  '%s stays text as a title, a note and a name',
  (text) => {
    const expenses = [anExpense({ title: text, note: text, payerId: 'gil', shares: { gil: 1 } })];
    const [row] = rowsOf({ expenses, guests: [{ ...aGuest('gil'), name: text }] });
    const guarded = `'${text}`;
    expect(row).toMatchObject({ Title: guarded, Note: guarded, 'Paid by': guarded, [guarded]: '10' });
  },
);

test('Korean, commas, quotes and line breaks survive', () => {
  const expenses = [anExpense({ title: '국밥, "특"', note: 'one\ntwo' })];
  expect(csvOf({ expenses })[0]).toBe('\ufeff');
  expect(rowsOf({ expenses })[0]).toMatchObject({ Title: '국밥, "특"', Note: 'one\ntwo' });
});

test.each([';', '\t'])('a spreadsheet that splits at %j finds no formula', (delimiter) => {
  const expenses = [anExpense({ title: `Taxi${delimiter}=1+1${delimiter}`, note: 'Tip\n=2+2\n' })];
  const csv = csvOf({ expenses });
  expect(csv.split(new RegExp(`[${delimiter}\n]`)).filter((cell) => cell.startsWith('='))).toEqual([]);
  expect(csv).toContain(`,"Taxi${delimiter}`);
});

test('a guest whose place was taken is that member', () => {
  const expenses = [anExpense({ payerId: 'gil', shares: { gil: 1, ben: 1, ana: 1 } })];
  const [row] = rowsOf({ expenses, guests: [{ ...aGuest('gil', 'ben'), name: 'Gil' }] });
  expect(row).toMatchObject({ 'Paid by': 'Ben', Ana: '5', Ben: '5' });
  expect(row).not.toHaveProperty('Gil');
});
