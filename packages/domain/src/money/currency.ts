import { currencies } from '../tables/currencies';

export const currencyCodes: readonly string[] = Object.keys(currencies);

export const isCurrency = (code: string): boolean => Object.hasOwn(currencies, code);

export const currencyName = (code: string): string => currencies[code]?.name ?? code;

/** The decimals of the currency's minor unit by ISO 4217, which `Intl` does not follow. */
export const minorDigits = (code: string): number => currencies[code]?.digits ?? 2;

/** The decimals that an amount may have, also where the currency has no minor unit. */
export const allowedDecimals = (code: string): number => Math.max(2, minorDigits(code));
