import { toAsciiDigits } from '../text';

interface NumberStyle {
  decimalMark: string;
  groupMark: string;
  /** Matches each place in a whole number where a group mark goes. */
  groupBreaks: RegExp;
  /** Spanish, for one, writes 1000 but 10.000. */
  shortestGrouped: number;
  /** The locale's digits from 0 to 9, or null when they are ASCII. */
  digits: string[] | null;
}

// Learned from a printed sample, since Hermes on iOS has no `formatToParts`.
function learnStyle(locale: string): NumberStyle {
  const formatter = new Intl.NumberFormat(locale);
  const sample = formatter.format(9876543210.5);
  const plain = toAsciiDigits(sample);
  const inLakhs = /5\D43\D2/.test(plain);
  return {
    decimalMark: /0(\D)5/.exec(plain)?.[1] ?? '.',
    groupMark: /3(\D)2/.exec(plain)?.[1] ?? '',
    groupBreaks: inLakhs ? /\B(?=(?:\d{2})*\d{3}$)/g : /\B(?=(?:\d{3})+$)/g,
    shortestGrouped: toAsciiDigits(formatter.format(1000)).includes('1000') ? 5 : 4,
    digits: plain === sample ? null : (sample.match(/\p{Nd}/gu) ?? []).slice(0, 10).reverse(),
  };
}

const styles = new Map<string, NumberStyle>();

export function numberStyle(locale: string): NumberStyle {
  const style = styles.get(locale) ?? learnStyle(locale);
  styles.set(locale, style);
  return style;
}
