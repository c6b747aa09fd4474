import {
  checkMoney,
  type Expense,
  expenseSchema,
  type FieldsOf,
  lastRate,
  needsRate,
  printRate,
  printToEdit,
  readAmount,
  type Reading,
  readRate,
  type TripMoney,
  usedCurrencies,
} from '@wayhuddle/domain';
import { z } from 'zod';

const stored = z.object(expenseSchema.shape);

/** The number that was read, or else an error at its field. */
export function valueOf(reading: Reading, field: string, context: z.RefinementCtx): string {
  if (reading.ok) return reading.value;
  context.addIssue({ code: 'custom', path: [field], message: reading.reason, continue: false });
  return z.NEVER;
}

/** Turns what was typed into an expense's fields. The halves are checked apart, so that all errors show at once. */
export const expenseFormSchema = (locale: string) =>
  z.intersection(
    stored.pick({
      title: true,
      category: true,
      payerId: true,
      date: true,
      note: true,
      sourceMessageId: true,
    }),
    stored
      .pick({ currency: true, rateCurrency: true, exactAmounts: true })
      .extend({
        amount: z.string(),
        rateToTrip: z.string(),
        /** Null stands for everyone, whoever that is at the moment of saving. */
        shares: stored.shape.shares.nullable(),
      })
      .transform((typed, context) => ({
        ...typed,
        amount: valueOf(readAmount(typed.amount, typed.currency, locale), 'amount', context),
        rateToTrip: valueOf(readRate(typed.rateToTrip, locale), 'rateToTrip', context),
      }))
      .superRefine(checkMoney),
  );

export type TypedExpense = z.input<ReturnType<typeof expenseFormSchema>>;

interface Setting {
  trip: TripMoney;
  expenses: readonly Expense[];
  locale: string;
}

/** A currency with the rate that the trip last used for it, if any. */
export function pricedIn(currency: string, { trip, expenses, locale }: Setting) {
  const rate = lastRate(expenses, currency, trip.currency);
  return { currency, rateCurrency: trip.currency, rateToTrip: rate ? printRate(rate, locale) : '' };
}

function startingRate(start: Partial<FieldsOf<'expenses'>>, setting: Setting) {
  const { trip, expenses, locale } = setting;
  const { amount, rateToTrip, rateCurrency, currency = usedCurrencies(expenses)[0] ?? trip.currency } = start;
  // A rate to a former currency stays as it is, for as long as the trip can carry it on from there.
  return amount &&
    rateToTrip &&
    rateCurrency &&
    !needsRate({ amount, currency, rateToTrip, rateCurrency }, trip)
    ? { currency, rateCurrency, rateToTrip: printRate(rateToTrip, locale) }
    : pricedIn(currency, setting);
}

export function startingForm(
  start: Partial<FieldsOf<'expenses'>> & Pick<Expense, 'payerId' | 'date'>,
  setting: Setting,
): TypedExpense {
  const rate = startingRate(start, setting);
  return {
    ...rate,
    amount: start.amount ? printToEdit(start.amount, rate.currency, setting.locale) : '',
    title: start.title ?? '',
    category: start.category ?? 'other',
    payerId: start.payerId,
    date: start.date,
    note: start.note ?? '',
    shares: start.shares ?? null,
    exactAmounts: start.exactAmounts ?? null,
    sourceMessageId: start.sourceMessageId ?? null,
  };
}
