import { maxLength, type Place, pointSchema } from '@wayhuddle/domain';
import { z } from 'zod';
import { countryCodeAt } from './countryCode';
import { getJson, PROVIDER_DEADLINE_MS } from './http';
import type { Setting } from './settings';
import { timeZoneAt } from './timeZone';
import type { PlaceFinder } from './types';

const RESULT_LIMIT = '12';
const SIGHTS_NEARBY = {
  radius: '1',
  include: 'osm.tourism,osm.amenity,osm.leisure,osm.historic,osm.shop,osm.railway',
};
const ANYTHING_AROUND = { radius: '25' };

// Any property can be absent, and one that a stop could not store counts as absent.
const label = z.string().trim().min(1).max(maxLength.placeName).optional().catch(undefined);

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([pointSchema.shape.lng, pointSchema.shape.lat], z.number()) }),
  properties: z.object({
    name: label,
    type: label,
    housenumber: label,
    street: label,
    city: label,
    county: label,
    state: label,
    country: label,
    countrycode: label,
  }),
});

const replySchema = z
  .object({ features: z.array(featureSchema.nullable().catch(null)) })
  .refine(({ features }) => features.length === 0 || features.some(Boolean));

function toPlace({ geometry, properties }: z.infer<typeof featureSchema>): Place | null {
  const [lng, lat] = geometry.coordinates;
  const { street, housenumber, county, state, country, countrycode } = properties;
  const address = street && housenumber ? `${housenumber} ${street}` : street;
  const name = properties.name ?? address ?? properties.city;
  if (!name) return null;

  const city = properties.city ?? (properties.type === 'city' ? name : null);
  const whereabouts = new Set([address, properties.city ?? county, state, country]);
  return {
    name,
    city,
    detail: [...whereabouts].filter((part) => part && part !== name).join(', '),
    lat,
    lng,
    countryCode: countryCodeAt({ lat, lng, providerCode: countrycode }),
    timeZone: timeZoneAt(lat, lng),
  };
}

const isFirstOfItsLook = (place: Place, index: number, places: Place[]) =>
  places.findIndex(({ name, detail }) => name === place.name && detail === place.detail) === index;

export const photonPlaces = (setting: Setting): PlaceFinder => ({
  attribution: '© OpenStreetMap contributors',

  async find({ query, near, language }) {
    const signal = AbortSignal.timeout(PROVIDER_DEADLINE_MS);
    const position = near && { lat: near.lat.toFixed(6), lon: near.lng.toFixed(6) };

    async function ask(path: string, parameters: Record<string, string>) {
      const search = new URLSearchParams({ ...parameters, ...position, limit: RESULT_LIMIT }).toString();
      const { features } = await getJson({
        provider: 'Photon',
        url: `${setting('PHOTON_URL')}/${path}?${search}`,
        // Unlike the `lang` parameter, this header falls back quietly from a language that the server lacks.
        headers: { 'Accept-Language': language, Authorization: setting('PHOTON_AUTHORIZATION') },
        signal,
        statuses: [200],
        reply: replySchema,
      });
      return features.flatMap((feature) => (feature && toPlace(feature)) ?? []).filter(isFirstOfItsLook);
    }

    if (query) return ask('api', { q: query });
    const sights = await ask('reverse', SIGHTS_NEARBY);
    return sights.length > 0 ? sights : ask('reverse', ANYTHING_AROUND);
  },
});
