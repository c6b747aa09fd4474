import {
  balancesOf,
  convertedAmount,
  FORMER_MEMBER_NAME,
  newestEntryFirst,
  partsOf,
  personBehind,
} from '@wayhuddle/domain';
import { unparse } from 'papaparse';
import type { TripBooks } from '../../../data/books';

/** Without it, Excel reads the file in the computer's own legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Where the decimal mark is a comma, Excel starts a cell after any semicolon or line break, quoted or not. */
const FORMULA_START = /(^|[;\t\r\n])(?= *[=+\-@＝＋－＠])/g;

/** Keeps a spreadsheet from running what someone wrote. papaparse's own guard would turn "-5" into text as well. */
const asText = (written: string) => written.replace(FORMULA_START, "$1'");

/** Some spreadsheets split at these as well as at commas. */
const holdsSeparator = (cell: string) => /[;\t]/.test(cell);

const sums = {
  paid: 'Paid',
  share: 'Share',
  sent: 'Paid back',
  received: 'Received',
  net: 'Balance',
} as const;

/** One row for each expense, oldest first, with each person's share of it; below them, how each balance comes about. */
export function ledgerCsv(books: Omit<TripBooks, 'state'>): string {
  const { trip, expenses, guests } = books;
  const nameOf = (personId: string) =>
    trip.people[personBehind(personId, guests)] ??
    guests.find(({ id }) => id === personId)?.name ??
    FORMER_MEMBER_NAME;
  const balances = balancesOf(books).sort((a, b) => nameOf(a.personId).localeCompare(nameOf(b.personId)));
  const columns = [
    'Date',
    'Title',
    'Category',
    'Paid by',
    'Note',
    'Amount',
    'Currency',
    'Rate',
    'Rate to',
    `Amount in ${trip.currency}`,
  ];

  const rows = expenses
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => newestEntryFirst(b, a))
    .map((expense) => {
      const parts = partsOf(expense, trip, guests);
      return [
        expense.date,
        asText(expense.title),
        expense.category,
        asText(nameOf(expense.payerId)),
        asText(expense.note),
        expense.amount,
        expense.currency,
        expense.rateToTrip,
        expense.rateCurrency,
        convertedAmount(expense, trip) ?? 'Needs a rate',
        ...balances.map(({ personId }) => parts?.[personId] ?? ''),
      ];
    });

  const header = [...columns, ...balances.map(({ personId }) => asText(nameOf(personId)))];
  const footer = Object.entries(sums).map(([sum, label]) => [
    ...columns.map((column) => (column === 'Title' ? label : '')),
    ...balances.map((balance) => balance[sum as keyof typeof sums]),
  ]);
  return (
    BYTE_ORDER_MARK + unparse([header, ...rows, header.map(() => ''), ...footer], { quotes: holdsSeparator })
  );
}
