import Big from 'big.js';
import type { Trip } from '../records/owned';
import type { Expense } from '../records/shared';
import { minorDigits } from './currency';
import { AMOUNT_LIMIT, fromMinorUnits } from './decimal';
import { type Exact, exactProduct, roundToUnits } from './exact';
import { FORMER_RATE_DECIMALS, formerRateSchema } from './schemas';

export type TripMoney = Pick<Trip, 'currency' | 'formerRates'>;

/** An expense, a payment, or a draft of either. */
export type Priced = Pick<Expense, 'amount' | 'currency'> &
  Partial<Pick<Expense, 'rateToTrip' | 'rateCurrency'>>;

interface Worth {
  exact: Exact;
  minorUnits: number;
}

const EXACT_LIMIT = exactProduct(AMOUNT_LIMIT.toFixed());

function exactWorth(record: Priced, currency: string, formerRate: string | undefined): Exact | null {
  if (record.currency === currency) return exactProduct(record.amount);
  if (record.rateCurrency === currency) return exactProduct(record.amount, record.rateToTrip);
  return formerRate ? exactProduct(record.amount, record.rateToTrip, formerRate) : null;
}

const known = new WeakMap<Priced, { currency: string; formerRate?: string; worth: Worth | null }>();

/** A record's value in the trip's currency. Null when no rate leads there, or the rate takes it past the limit. */
export function worthOf(record: Priced, { currency, formerRates }: TripMoney): Worth | null {
  const formerRate = formerRates[record.rateCurrency ?? record.currency];
  const cached = known.get(record);
  if (cached?.currency === currency && cached.formerRate === formerRate) return cached.worth;

  const exact = exactWorth(record, currency, formerRate);
  const worth =
    exact !== null && exact < EXACT_LIMIT
      ? { exact, minorUnits: Number(roundToUnits(exact, minorDigits(currency))) }
      : null;
  known.set(record, { currency, formerRate, worth });
  return worth;
}

export const needsRate = (record: Priced, trip: TripMoney): boolean => worthOf(record, trip) === null;

/** In the trip's currency, rounded to its minor unit. Null means that it needs a rate. */
export function convertedAmount(record: Priced, trip: TripMoney): string | null {
  const worth = worthOf(record, trip);
  return worth && fromMinorUnits(worth.minorUnits, trip.currency);
}

/**
 * The trip's money fields once it has changed currency, where 1 of the old is `rate` of the new.
 * Without a rate nothing leads to the new currency, so an expense that turns up later needs one.
 */
export function changeTripCurrency(trip: TripMoney, currency: string, rate: string | null): TripMoney {
  if (currency === trip.currency) return { currency, formerRates: trip.formerRates };
  if (rate === null) return { currency, formerRates: {} };
  const rates = Object.entries({ ...trip.formerRates, [trip.currency]: '1' })
    .map(
      ([former, toOld]) =>
        [former, new Big(toOld).times(rate).round(FORMER_RATE_DECIMALS).toFixed()] as const,
    )
    .filter(([former, toNew]) => former !== currency && formerRateSchema.safeParse(toNew).success);
  return { currency, formerRates: Object.fromEntries(rates) };
}
