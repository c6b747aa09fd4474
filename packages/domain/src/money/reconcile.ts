import isEqual from 'fast-deep-equal';
import { changesBetween } from '../merge';
import type { Expense } from '../records/shared';
import { sharesToSave } from './split';

/** A `Reconcile` that knows which of an expense's money fields can be mixed with another person's. */
export function reconcileExpense(opened: Expense, edited: Expense, current: Expense): Expense {
  const differs = (field: keyof Expense) => !isEqual(edited[field], opened[field]);
  const hasNewSum = differs('currency') || differs('amount') || differs('exactAmounts');
  const hasNewRate = differs('currency') || differs('rateToTrip') || differs('rateCurrency');
  // One person's amount goes with the other's rate only if both meant the same currency.
  const takesBoth = (hasNewSum || hasNewRate) && edited.currency !== current.currency;
  const { amount, currency, exactAmounts } = hasNewSum || takesBoth ? edited : current;
  const { rateToTrip, rateCurrency } = hasNewRate || takesBoth ? edited : current;

  const changes: Partial<Expense> = changesBetween('expenses', opened, edited);
  const shares = { ...current.shares, ...changes.shares };
  // Mixed with the other's split, the chosen one would be overruled by exact parts, or leave nobody to pay.
  const splitsClash = exactAmounts
    ? changes.shares && !edited.exactAmounts
    : !Object.values(shares).some(Boolean);
  const split = splitsClash
    ? { shares: sharesToSave(edited.shares, [], current.shares), exactAmounts: null }
    : { shares, exactAmounts };
  return { ...current, ...changes, amount, currency, rateToTrip, rateCurrency, ...split };
}
