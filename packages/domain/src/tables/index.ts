import { countryNames } from './countryNames';
import { regionCurrencies } from './regionCurrencies';

/** The short English name for an ISO 3166-1 alpha-3 code. */
export const countryName = (code: string): string => countryNames[code] ?? code;

/** The currency of an alpha-2 region, or US dollars when the region is unknown. */
export const regionCurrency = (region: string | null | undefined): string =>
  regionCurrencies[region?.toUpperCase() ?? ''] ?? 'USD';
