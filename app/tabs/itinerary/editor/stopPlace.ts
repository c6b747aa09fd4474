import { countryName, isLocated, type Place, type Stop } from '@wayhuddle/domain';

export const placeFields = ['placeName', 'placeCity', 'lat', 'lng', 'countryCode', 'timeZone'] as const;

/** These change together, so that a new name never keeps an old position or country. */
export type StopPlace = Pick<Stop, (typeof placeFields)[number]>;

export const noPlace: StopPlace = {
  placeName: null,
  placeCity: null,
  lat: null,
  lng: null,
  countryCode: null,
  timeZone: null,
};

export const fromSearch = ({ name, city, lat, lng, countryCode, timeZone }: Place): StopPlace => ({
  placeName: name,
  placeCity: city,
  lat,
  lng,
  countryCode,
  timeZone,
});

/** "Busan, South Korea". */
export const cityAndCountry = ({ placeCity, countryCode }: StopPlace): string =>
  [...new Set([placeCity, countryCode && countryName(countryCode)])].filter(Boolean).join(', ');

/** A link that the device hands to its own maps app. A place without a position is searched for by name. */
export function mapsLink(place: StopPlace, platform: string): string {
  // Android reads brackets as the bounds of a label, and half of a surrogate pair cannot be encoded.
  const name = encodeURIComponent((place.placeName ?? '').replace(/[()\s\p{Cs}]+/gu, ' ').trim());
  const position = isLocated(place) && `${place.lat.toFixed(6)},${place.lng.toFixed(6)}`;
  if (platform === 'ios') return position ? `maps://?ll=${position}&q=${name}` : `maps://?q=${name}`;
  return position ? `geo:${position}?q=${position}(${name})` : `geo:0,0?q=${name}`;
}
