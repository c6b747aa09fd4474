import Big from 'big.js';
import type { Expense, ExpenseCategory } from '../records/shared';
import { compareText } from '../text';
import { type TripMoney, worthOf } from './convert';
import { allowedDecimals, minorDigits } from './currency';
import { fromMinorUnits, roundToMinor, sumOf, toUnits, ZERO } from './decimal';
import { groupBy } from './groupBy';

export interface LedgerSummary {
  /** The exact sum, rounded once to the currency's own digits. This is the one to show. */
  total: string;
  /** The exact sum, rounded once to the decimals that an amount may have. */
  preciseTotal: string;
  /** Those that have an expense, largest first. They add up to `total`. */
  categories: { category: ExpenseCategory; amount: string }[];
  /** The expenses that need a rate. */
  leftOut: Expense[];
}

export interface LedgerDay {
  date: string;
  total: string;
  expenses: Expense[];
}

const exactSum = (expenses: readonly Expense[], trip: TripMoney) =>
  sumOf(expenses.map((expense) => worthOf(expense, trip)?.exact ?? ZERO));

export function summarizeLedger(expenses: readonly Expense[], trip: TripMoney): LedgerSummary {
  const digits = minorDigits(trip.currency);
  const live = expenses.filter(({ deleted }) => !deleted);
  const sums = [...groupBy(live, ({ category }) => category)].map(([category, group]) => {
    const exact = exactSum(group, trip);
    const floor = exact.round(digits, Big.roundDown);
    return { category, exact, floor, rest: exact.minus(floor) };
  });
  const exactTotal = sumOf(sums.map(({ exact }) => exact));
  const total = roundToMinor(exactTotal, trip.currency);

  // Rounding each category by itself could miss the total, so only those nearest the next unit go up.
  const spare = toUnits(total.minus(sumOf(sums.map(({ floor }) => floor))), digits);
  const categories = sums
    .sort((a, b) => b.rest.cmp(a.rest) || compareText(a.category, b.category))
    .map(({ category, floor }, rank) => ({
      category,
      amount: floor.plus(fromMinorUnits(rank < spare ? 1 : 0, trip.currency)).toFixed(),
    }))
    .sort((a, b) => new Big(b.amount).cmp(a.amount) || compareText(a.category, b.category));

  return {
    total: total.toFixed(),
    preciseTotal: exactTotal.round(allowedDecimals(trip.currency), Big.roundHalfUp).toFixed(),
    categories,
    leftOut: live.filter((expense) => !worthOf(expense, trip)),
  };
}

type Dated = Pick<Expense, 'id' | 'date' | 'createdAt'>;

export const newestEntryFirst = (a: Dated, b: Dated): number =>
  (a.date === b.date ? b.createdAt - a.createdAt : compareText(b.date, a.date)) || compareText(a.id, b.id);

/** The expenses under their dates, newest first, with each day's sum. */
export const ledgerDays = (expenses: readonly Expense[], trip: TripMoney): LedgerDay[] =>
  [
    ...groupBy(
      expenses.filter(({ deleted }) => !deleted),
      ({ date }) => date,
    ),
  ]
    .sort(([a], [b]) => compareText(b, a))
    .map(([date, group]) => ({
      date,
      total: roundToMinor(exactSum(group, trip), trip.currency).toFixed(),
      expenses: group.sort(newestEntryFirst),
    }));
