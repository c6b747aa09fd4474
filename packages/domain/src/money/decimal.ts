import Big from 'big.js';
import { minorDigits } from './currency';

export const ZERO = new Big(0);

/** Every amount stays under this, before and after conversion, so its minor units fit a `number` exactly. */
export const AMOUNT_LIMIT = new Big('100000000000');

/** The one spelling of a plain decimal: "007.40" is "7.4". */
export const canonical = (decimal: string): string => new Big(decimal).toFixed();

export const decimalsOf = (decimal: string): number => decimal.split('.')[1]?.length ?? 0;

export const sumOf = (values: readonly (Big | string)[]): Big =>
  values.reduce<Big>((sum, value) => sum.plus(value), ZERO);

export const roundToMinor = (exact: Big, currency: string): Big =>
  exact.round(minorDigits(currency), Big.roundHalfUp);

/** The value as a whole number of its last decimal place, rounded half up. */
export const toUnits = (exact: Big, decimals: number): number =>
  Number(exact.toFixed(decimals, Big.roundHalfUp).replace('.', ''));

export const fromMinorUnits = (units: number | bigint, currency: string): string =>
  canonical(`${units}e-${minorDigits(currency)}`);
