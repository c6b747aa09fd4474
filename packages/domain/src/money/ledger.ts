import type { Expense, ExpenseCategory } from '../records/shared';
import { compareText } from '../text';
import { type TripMoney, worthOf } from './convert';
import { allowedDecimals, minorDigits } from './currency';
import { fromUnits } from './decimal';
import { type Exact, exactUnit, roundToUnits } from './exact';
import { groupBy } from '../groupBy';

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

const rounded = (exact: Exact, decimals: number) => fromUnits(roundToUnits(exact, decimals), decimals);

/** Rounding each category by itself could miss the total, so only those nearest the next unit go up. */
function roundTogether(sums: Map<ExpenseCategory, Exact>, total: Exact, digits: number) {
  const unit = exactUnit(digits);
  const floors = [...sums].map(([category, exact]) => ({
    category,
    units: exact / unit,
    rest: exact % unit,
  }));
  const spare = floors.reduce((left, { units }) => left - units, roundToUnits(total, digits));
  floors.sort((a, b) => Number(b.rest - a.rest) || compareText(a.category, b.category));
  for (const floor of floors.slice(0, Number(spare))) floor.units += 1n;
  return floors
    .sort((a, b) => Number(b.units - a.units) || compareText(a.category, b.category))
    .map(({ category, units }) => ({ category, amount: fromUnits(units, digits) }));
}

export function summarizeLedger(expenses: readonly Expense[], trip: TripMoney): LedgerSummary {
  const sums = new Map<ExpenseCategory, Exact>();
  const leftOut: Expense[] = [];
  for (const expense of expenses) {
    if (expense.deleted) continue;
    const worth = worthOf(expense, trip);
    if (worth) sums.set(expense.category, (sums.get(expense.category) ?? 0n) + worth.exact);
    else leftOut.push(expense);
  }
  const total = [...sums.values()].reduce((sum, exact) => sum + exact, 0n);
  return {
    total: rounded(total, minorDigits(trip.currency)),
    preciseTotal: rounded(total, allowedDecimals(trip.currency)),
    categories: roundTogether(sums, total, minorDigits(trip.currency)),
    leftOut,
  };
}

type Dated = Pick<Expense, 'id' | 'date' | 'createdAt'>;

export const newestEntryFirst = (a: Dated, b: Dated): number =>
  (a.date === b.date ? b.createdAt - a.createdAt : compareText(b.date, a.date)) || compareText(a.id, b.id);

/** The expenses under their dates, newest first, with each day's sum. */
export function ledgerDays(expenses: readonly Expense[], trip: TripMoney): LedgerDay[] {
  const live = expenses.filter(({ deleted }) => !deleted);
  return [...groupBy(live, ({ date }) => date)]
    .map(([date, group]) => {
      const exact = group.reduce((sum, expense) => sum + (worthOf(expense, trip)?.exact ?? 0n), 0n);
      return {
        date,
        total: rounded(exact, minorDigits(trip.currency)),
        expenses: group.sort(newestEntryFirst),
      };
    })
    .sort((a, b) => compareText(b.date, a.date));
}
