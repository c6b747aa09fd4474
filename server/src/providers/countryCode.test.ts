import { countryCodeAt } from './countryCode';

test.each([
  ['Seoul', 37.5665, 126.978, 'KR', 'KOR'],
  ['Tokyo, in lower case', 35.6812, 139.7671, 'jp', 'JPN'],
  ['Hong Kong', 22.2819, 114.1582, 'CN', 'HKG'],
  ['Macau', 22.1935, 113.5398, 'CN', 'MAC'],
  ['Shenzhen', 22.5431, 114.0579, 'CN', 'CHN'],
  ['San Juan', 18.4655, -66.1057, 'US', 'PRI'],
  ['San Juan, under its own code', 18.4655, -66.1057, 'PR', 'PRI'],
  ['Miami', 25.7617, -80.1918, 'US', 'USA'],
  ['Honolulu', 21.3069, -157.8583, 'US', 'USA'],
  ['Guam', 13.4757, 144.7489, 'US', 'GUM'],
  ['Strasbourg', 48.5734, 7.7521, 'FR', 'FRA'],
  ['Kehl', 48.5725, 7.8156, 'DE', 'DEU'],
  ['Réunion', -20.8789, 55.4481, 'FR', 'REU'],
  ['Corsica', 41.9192, 8.7386, 'FR', 'FRA'],
  ['Gran Canaria', 28.1235, -15.4363, 'ES', 'ESP'],
  ['Pristina', 42.6629, 21.1655, 'XK', 'XKX'],
  ['Prizren', 42.2139, 20.7397, 'XK', 'XKX'],
  ['London', 51.5072, -0.1276, 'GB', 'GBR'],
  ['Edinburgh', 55.9533, -3.1883, 'GB', 'GBR'],
  ['Sark, whose own code is only reserved', 49.4322, -2.36, 'GG', 'GGY'],
  ['a point that the provider puts across the border', 48.5734, 7.7521, 'DE', 'DEU'],
  ['Paris, with no code', 48.8566, 2.3522, undefined, 'FRA'],
  ['Hong Kong, with no code', 22.2819, 114.1582, undefined, 'HKG'],
  ['Seoul, with a code that means nothing', 37.5665, 126.978, 'ZZ', 'KOR'],
  ['Berlin, with a code that is no country', 52.52, 13.405, 'EU', 'DEU'],
  ['the open Atlantic', 30, -40, undefined, null],
])('%s', (_place, lat, lng, providerCode, expected) => {
  expect(countryCodeAt({ lat, lng, providerCode })).toBe(expected);
});
