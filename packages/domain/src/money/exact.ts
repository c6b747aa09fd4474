import { toUnits } from './decimal';
import { AMOUNT_DECIMALS, FORMER_RATE_DECIMALS, RATE_DECIMALS } from './schemas';

/**
 * An amount times its rates, unrounded, as a count of the last decimal place that such a product can have.
 * A whole ledger is converted and summed within a frame this way, which big.js is several times too slow for.
 */
export type Exact = bigint;

const UNIT_BY_DECIMALS = Array.from({ length: AMOUNT_DECIMALS + 1 }, (_, decimals) =>
  toUnits('1', AMOUNT_DECIMALS + RATE_DECIMALS + FORMER_RATE_DECIMALS - decimals),
);
const NO_RATE = toUnits('1', RATE_DECIMALS);
const NO_FORMER_RATE = toUnits('1', FORMER_RATE_DECIMALS);

export const exactProduct = (amount: string, rate?: string, formerRate?: string): Exact =>
  toUnits(amount, AMOUNT_DECIMALS) *
  (rate ? toUnits(rate, RATE_DECIMALS) : NO_RATE) *
  (formerRate ? toUnits(formerRate, FORMER_RATE_DECIMALS) : NO_FORMER_RATE);

/** 1, 0.01 or 0.001. */
export const exactUnit = (decimals: number): Exact => UNIT_BY_DECIMALS[decimals] as Exact;

/** Half up. */
export const roundToUnits = (exact: Exact, decimals: number): bigint =>
  (exact + (exactUnit(decimals) >> 1n)) / exactUnit(decimals);
