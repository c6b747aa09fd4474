import type { Locale } from 'expo-localization';

/**
 * The locale that amounts are printed and read in. An iPhone's decimal pad has only the mark of the phone's own number
 * format, while `Intl` falls back on the language's where the language is foreign to the region.
 */
export function numberTag({ languageCode, regionCode, languageTag, decimalSeparator }: Locale): string {
  const tag = languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
  const printsComma = (1.5).toLocaleString(tag).includes(',');
  if (decimalSeparator === ',' && !printsComma) return 'de';
  return decimalSeparator === '.' && printsComma ? 'en' : tag;
}
