import { allowedDecimals, minorDigits } from './currency';
import { canonical, decimalsOf } from './decimal';
import { numberStyle } from './numberStyle';

function printDecimal(value: string, locale: string, decimals: number, grouped: boolean): string {
  const { decimalMark, groupMark, groupBreaks, shortestGrouped, digits } = numberStyle(locale);
  const [whole = '', fraction = ''] = value.replace('-', '').split('.');
  const text =
    (value.startsWith('-') ? '−' : '') +
    (grouped && whole.length >= shortestGrouped ? whole.replace(groupBreaks, groupMark) : whole) +
    (decimals > 0 ? decimalMark + fraction.padEnd(decimals, '0') : '');
  return digits ? text.replace(/\d/g, (digit) => digits[Number(digit)] ?? digit) : text;
}

function printInDigitsOf(currency: string, amount: string, locale: string, grouped: boolean): string {
  const value = canonical(amount);
  const decimals = value.includes('.') ? allowedDecimals(currency) : minorDigits(currency);
  return printDecimal(value, locale, decimals, grouped);
}

/** "23,500" or "7.40", in the currency's own digits. It never rounds: 0.5 KRW is "0.50". */
export const printAmount = (amount: string, currency: string, locale: string): string =>
  printInDigitsOf(currency, amount, locale, true);

/** For a field, and so not grouped: one Backspace would turn "100,000" into a hundred. */
export const printToEdit = (amount: string, currency: string, locale: string): string =>
  printInDigitsOf(currency, amount, locale, false);

/** "23,500 KRW" */
export const printMoney = (amount: string, currency: string, locale: string): string =>
  `${printAmount(amount, currency, locale)} ${currency}`;

/** "+239,000", "−62,000" or "0" */
export const printSigned = (amount: string, currency: string, locale: string): string =>
  (/^[0.]*[1-9]/.test(amount) ? '+' : '') + printAmount(amount, currency, locale);

/** Never grouped, because "1,350" could be read in two ways. */
export const printRate = (rate: string, locale: string): string =>
  printDecimal(rate, locale, decimalsOf(rate), false);
