import Big from 'big.js';
import { minorDigits } from './currency';

/** Every amount stays under this, before and after conversion, so its minor units fit a `number` exactly. */
export const AMOUNT_LIMIT = new Big('100000000000');

/** The one spelling of a plain decimal: "007.40" is "7.4". */
export const canonical = (decimal: string): string => new Big(decimal).toFixed();

export const decimalsOf = (decimal: string): number =>
  decimal.includes('.') ? decimal.length - decimal.indexOf('.') - 1 : 0;

export const sumOf = (values: readonly string[]): Big =>
  values.reduce((sum, value) => sum.plus(value), new Big(0));

/** A plain decimal cut to `decimals` places, as a count of the last of them. */
export function toUnits(decimal: string, decimals: number): bigint {
  const digits = decimal.replace('.', '');
  const missing = decimals - decimalsOf(decimal);
  return BigInt(missing < 0 ? digits.slice(0, missing) : digits + '0'.repeat(missing));
}

export const fromUnits = (units: number | bigint, decimals: number): string =>
  canonical(`${units}e-${decimals}`);

export const fromMinorUnits = (units: number | bigint, currency: string): string =>
  fromUnits(units, minorDigits(currency));
