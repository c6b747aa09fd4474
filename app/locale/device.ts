import { getCalendars, getLocales } from 'expo-localization';
import { numberTag } from './numberTag';

const [locale] = getLocales();

export const deviceLocale = {
  tag: numberTag(locale),
  language: locale.languageCode,
  region: locale.regionCode,
  currency: locale.currencyCode,
  /** A browser tells of no such setting, so there it is the language's habit. */
  uses24HourClock:
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
};
