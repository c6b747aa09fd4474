import type { Expense } from '../records/shared';
import { compareText } from '../text';

const pricedAt = (expense: Expense) => expense.fieldTimes.money ?? expense.createdAt;

const lastPricedFirst = (expenses: readonly Expense[]) =>
  expenses
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => pricedAt(b) - pricedAt(a) || compareText(a.id, b.id));

/** The rate last entered from one currency to another, or null when the trip has none. */
export function lastRate(expenses: readonly Expense[], from: string, to: string): string | null {
  if (from === to) return '1';
  const between = expenses.filter(({ currency, rateCurrency }) => currency === from && rateCurrency === to);
  return lastPricedFirst(between)[0]?.rateToTrip ?? null;
}

/** The currencies that the expenses use, the last used first. */
export const usedCurrencies = (expenses: readonly Expense[]): string[] => [
  ...new Set(lastPricedFirst(expenses).map(({ currency }) => currency)),
];
