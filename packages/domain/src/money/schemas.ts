import Big from 'big.js';
import { z } from 'zod';
import { allowedDecimals, isCurrency } from './currency';
import { AMOUNT_LIMIT, canonical, decimalsOf, sumOf } from './decimal';

export const AMOUNT_DECIMALS = 3;
export const RATE_DECIMALS = 10;
export const FORMER_RATE_DECIMALS = 30;

// Each check aborts, so that the later ones, and `checkMoney`, compute only with real numbers.
const stopWith = (error: string) => ({ error, abort: true });

const positiveDecimal = (noun: string) =>
  z
    .string(`Enter ${noun}`)
    .regex(/^\d{1,64}(\.\d{1,64})?$/, stopWith(`Enter ${noun} as a number above zero`))
    .regex(/[1-9]/, stopWith(`Enter ${noun} above zero`))
    .overwrite(canonical);

const boundedDecimal = (noun: string, decimals: number) =>
  positiveDecimal(noun)
    .refine((value) => AMOUNT_LIMIT.gt(value), stopWith(`Enter ${noun} under 100,000,000,000`))
    .refine((value) => decimalsOf(value) <= decimals, stopWith(`Use at most ${decimals} decimals`));

export const currencySchema = z.string('Choose a currency').refine(isCurrency, stopWith('Choose a currency'));
export const amountSchema = boundedDecimal('an amount', AMOUNT_DECIMALS);
export const rateSchema = boundedDecimal('a rate', RATE_DECIMALS);

/** A product of rates, which needs more digits than one that is typed. */
export const formerRateSchema = positiveDecimal('a rate').regex(
  new RegExp(`^\\d{1,30}(\\.\\d{1,${FORMER_RATE_DECIMALS}})?$`),
  'That rate has too many digits',
);

interface Money {
  amount: string;
  currency: string;
  rateToTrip?: string;
  rateCurrency?: string;
  exactAmounts?: Record<string, string> | null;
}

/** What exact amounts leave of the whole: "0" when they add up, and negative when they pass it. */
export const amountLeft = (amount: string, parts: readonly string[]): string =>
  new Big(amount).minus(sumOf(parts)).toFixed();

/** The rules between the money fields of an expense or a payment. */
export function checkMoney(money: Money, context: z.RefinementCtx): void {
  const { amount, currency, rateToTrip = '1', rateCurrency, exactAmounts } = money;
  const refuse = (path: string[], message: string) => context.addIssue({ code: 'custom', path, message });
  const checkDecimals = (path: string[], value: string) => {
    const decimals = allowedDecimals(currency);
    if (decimalsOf(value) > decimals) refuse(path, `${currency} takes at most ${decimals} decimals`);
  };

  checkDecimals(['amount'], amount);
  if (currency === rateCurrency && rateToTrip !== '1') {
    refuse(['rateToTrip'], `The rate from ${currency} to ${currency} must be 1`);
  } else if (AMOUNT_LIMIT.lte(new Big(amount).times(rateToTrip))) {
    refuse(['amount'], `The converted amount must be under 100,000,000,000 ${rateCurrency}`);
  }

  if (!exactAmounts) return;
  for (const [personId, part] of Object.entries(exactAmounts))
    checkDecimals(['exactAmounts', personId], part);
  const left = amountLeft(amount, Object.values(exactAmounts));
  if (left !== '0') {
    refuse(['exactAmounts'], `The parts add up to ${left.startsWith('-') ? 'more' : 'less'} than the amount`);
  }
}

export function checkParties(
  { fromId, toId }: { fromId: string; toId: string },
  context: z.RefinementCtx,
): void {
  if (fromId === toId)
    context.addIssue({ code: 'custom', path: ['toId'], message: 'Choose two different people' });
}
