import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();

export const deviceLocale = {
  /** Language and region, so that numbers and clocks follow the region even when the language is foreign to it. */
  tag:
    locale.languageCode && locale.regionCode
      ? `${locale.languageCode}-${locale.regionCode}`
      : locale.languageTag,
  language: locale.languageCode,
  region: locale.regionCode,
  currency: locale.currencyCode,
  /** A browser tells of no such setting, so there it is the language's habit. */
  uses24HourClock:
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
};
