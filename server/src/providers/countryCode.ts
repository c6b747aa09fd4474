import { feature, featuresContaining, type RegionFeature } from '@rapideditor/country-coder';

// A reserved code, such as FXX for mainland France, is not a country's or a territory's own.
const hasOwnCode = ({ properties }: RegionFeature) =>
  Boolean(properties.iso1A3) && properties.isoStatus !== 'excRes';

/**
 * The ISO 3166-1 alpha-3 code of a place. The provider's alpha-2 code decides between states, since the
 * bundled borders are coarse. They serve to split a territory off its own state, and to fill a missing code.
 */
export function countryCodeAt(place: { lat: number; lng: number; providerCode?: string }): string | null {
  const { lat, lng, providerCode } = place;
  const mapped = featuresContaining([lng, lat]).find(hasOwnCode)?.properties;
  const stated = providerCode ? feature(providerCode) : null;
  const decidedByProvider = stated && hasOwnCode(stated) && mapped?.country !== stated.properties.iso1A2;
  return (decidedByProvider ? stated.properties : mapped)?.iso1A3 ?? null;
}
