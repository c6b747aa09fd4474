import type { z } from 'zod';
import { currencies } from '../tables/currencies';
import { toAsciiDigits } from '../text';
import { allowedDecimals, currencyCodes, currencyName, isCurrency } from './currency';
import { numberStyle } from './numberStyle';
import { amountSchema, RATE_DECIMALS, rateSchema } from './schemas';

export type Reading = { ok: true; value: string } | { ok: false; reason: string };

interface Wanted {
  noun: string;
  schema: z.ZodType<string>;
  decimals: number;
  /** Null lets the sign of any currency pass. */
  currency: string | null;
}

const LONGEST_TEXT = 64;
const NOT_A_NUMBER = 'Use only digits and a decimal mark';
/** Words that follow a price where a sign would elsewhere, and that serve many currencies. */
const PRICE_WORDS = ['元', '圓', '块', 'ریال', 'rs', 'fr'];
/** In everyday use, though CLDR does not list them. */
const FURTHER_SIGNS: Partial<Record<string, string[]>> = {
  AED: ['\u20c3'],
  BYN: ['р', 'руб'],
  JPY: ['円'],
  KRW: ['원'],
  MXN: ['mex$'],
  RUB: ['р', 'руб'],
  SAR: ['\u20c1'],
  THB: ['บาท'],
  TRY: ['tl'],
  UAH: ['грн'],
  VND: ['đ'],
};
/** In threes, or the Indian way, with one kind of mark throughout. */
const WELL_GROUPED = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(\2\d{3})*|[1-9]\d?([., ])(\d{2}\4)+\d{3})$/;

const SYMBOL = /(?!¢)\p{Sc}/u;

const refuse = (reason: string): Reading => ({ ok: false, reason });

/** With ASCII digits, and a space for each mark that can only be grouping. */
const tidy = (text: string) =>
  toAsciiDigits(text.replace(/['’‘ʼ´`٬]/g, ' ').normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[、،⹁]/g, ',')
    .replace(/。/g, '.')
    .replace(/[‐-―−ー]/g, '-')
    .replace(/(\d)[.,]-+(?!\d)/, '$1') // "12,-" is a round price.
    .replace(/\s+/g, ' ')
    .trim();

/** Its code, its unit, one of its signs, or its symbol with the start of its code: "$", "C$", "$CAD". */
function namesCurrency(word: string, code: string): boolean {
  const unit = currencyName(code).toLowerCase().split(' ').pop();
  const signs = [...(currencies[code]?.signs ?? []), ...(FURTHER_SIGNS[code] ?? [])];
  if ([code.toLowerCase(), unit, `${unit}s`, ...signs].includes(word)) return true;
  const symbol = SYMBOL.exec(word)?.[0];
  if (!symbol || !signs.some((sign) => sign.includes(symbol))) return false;
  return code.startsWith(word.replace(symbol, '').toUpperCase());
}

/** What is wrong with the text beside the number. Only known signs pass, or "5만" would be read as 5. */
function faultBeside(text: string, currency: string | null): string | null {
  const word = text.replace(/[.+ ]/g, '').toLowerCase();
  const code = word.replace(SYMBOL, '').toUpperCase();
  if (currency && code !== currency && isCurrency(code))
    return `Choose ${code} as the currency, or remove it`;
  if (word === '' || PRICE_WORDS.includes(word) || (currency && namesCurrency(word, currency))) return null;
  if (!currencyCodes.some((each) => namesCurrency(word, each))) return NOT_A_NUMBER;
  return currency && `“${text.trim()}” is not ${currency}. Choose its currency, or remove it`;
}

/** Tells the decimal mark from grouping in a run of digits and marks. */
function readMarks(number: string, { decimals, currency }: Wanted, locale: string): Reading {
  // Where the Arabic decimal mark is at home, a Latin keypad's is the point.
  const localMark = numberStyle(locale).decimalMark === ',' ? ',' : '.';
  const [, head = number, mark = '', tail = ''] = /^(.*)([.,٫])(\d*)$/.exec(number) ?? [];
  const looksGrouped = mark !== localMark && /^[1-9]\d{0,2}[.,]\d{3}$/.test(number);
  if (looksGrouped && decimals >= 3) {
    return refuse(`${head}${tail} or ${head}${localMark}${tail}? Type the one you mean`);
  }

  const [whole, fraction] = looksGrouped || head.includes(mark) ? [number, ''] : [head, tail];
  if (!WELL_GROUPED.test(whole)) return refuse('Use one decimal mark, and group digits in threes');
  if (fraction.length > decimals) return refuse(`${currency ?? 'A rate'} takes at most ${decimals} decimals`);
  return { ok: true, value: `${whole.replace(/\D/g, '') || '0'}.${fraction || '0'}` };
}

function readNumber(text: string, wanted: Wanted, locale: string): Reading {
  if (text.trim().length > LONGEST_TEXT) return refuse(`That is too long for ${wanted.noun}`);
  // Normalizing would turn "10²" into 102.
  if (/\p{No}/u.test(text)) return refuse(NOT_A_NUMBER);

  // The point in "Rs.500" belongs to the sign, and the one in "$.50" to the number.
  const [, before = '', number, after = ''] =
    /^(\D*[\p{L}\p{M}/]\. ?|\D*?)([.,٫]?\d(?:.*\d)?[.,٫]?)(\D*)$/u.exec(tidy(text)) ?? [];
  if (!number) return refuse(text.trim() ? `Enter ${wanted.noun} in digits` : `Enter ${wanted.noun}`);
  if (`${before}${after}`.includes('-')) return refuse(`Enter ${wanted.noun} above zero`);
  if (/^ ?([km] ?\p{Sc}?|b)$/iu.test(after)) return refuse('Write the number out in full');
  if (/[^\d., ٫]/.test(number) || /^[. ]+$/.test(before)) return refuse(NOT_A_NUMBER);
  const fault = faultBeside(before, wanted.currency) ?? faultBeside(after, wanted.currency);
  if (fault) return refuse(fault);

  const reading = readMarks(number, wanted, locale);
  if (!reading.ok) return reading;
  const { data, error } = wanted.schema.safeParse(reading.value);
  return error ? refuse(error.issues[0]?.message ?? NOT_A_NUMBER) : { ok: true, value: data };
}

/** An amount as people type it, as a canonical decimal string. */
export const readAmount = (text: string, currency: string, locale: string): Reading =>
  readNumber(
    text,
    { noun: 'an amount', schema: amountSchema, decimals: allowedDecimals(currency), currency },
    locale,
  );

export const readRate = (text: string, locale: string): Reading =>
  readNumber(text, { noun: 'a rate', schema: rateSchema, decimals: RATE_DECIMALS, currency: null }, locale);
