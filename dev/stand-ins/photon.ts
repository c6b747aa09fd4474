import { feature } from '@rapideditor/country-coder';
import type { Point } from '@wayhuddle/domain';
import type { Express, RequestHandler } from 'express';
import { z } from 'zod';
import { gazetteer, kmBetween, type KnownPlace, placesWithin } from './gazetteer';
import { createStandIn } from './standIn';

const number = z.coerce.number();
const include = z.string().optional();

// Like Photon, these refuse any parameter that they do not know.
const searchQuery = z
  .strictObject({
    q: z.string().min(1),
    lat: number.optional(),
    lon: number.optional(),
    limit: number.default(15),
    include,
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'Give both lat and lon');
const reverseQuery = z.strictObject({
  lat: number,
  lon: number,
  radius: number.default(1),
  limit: number.default(1),
  include,
});

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .toLowerCase();

function toFeature({ name, city, alpha2, lat, lng }: KnownPlace) {
  // Photon files a territory, such as Hong Kong or Puerto Rico, under its parent state.
  const countrycode = feature(alpha2)?.properties.country ?? alpha2;
  const kind = city
    ? { type: 'house', osm_key: 'tourism', osm_value: 'attraction' }
    : { type: 'city', osm_key: 'place', osm_value: 'city' };
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { ...kind, name, city, countrycode, country: countryNames.of(countrycode) },
  };
}

function endpoint<Query extends { limit: number; include?: string }>(
  schema: z.ZodType<Query>,
  find: (query: Query) => KnownPlace[],
): RequestHandler {
  return (request, response) => {
    const { data: query, error } = schema.safeParse(request.query);
    if (error) return response.status(400).json({ message: z.prettifyError(error) });
    const places = find(query).filter((place) => !query.include || place.city);
    return response.json({
      type: 'FeatureCollection',
      features: places.slice(0, query.limit).map(toFeature),
    });
  };
}

export function photonStandIn(): Express {
  const index = gazetteer.map((place) => ({ place, text: ` ${fold(`${place.name} ${place.city ?? ''}`)}` }));

  function search({ q, lat, lon }: z.infer<typeof searchQuery>) {
    const wanted = fold(q);
    if (!wanted) return [];
    const wordStarts = wanted.split(' ').map((word) => ` ${word}`);
    const score = (place: KnownPlace) =>
      Math.log10(place.prominence + 10) +
      (fold(place.name) === wanted ? 1 : 0) -
      (lat === undefined || lon === undefined ? 0 : Math.log10(kmBetween({ lat, lng: lon }, place) + 20));
    return index
      .filter(({ text }) => wordStarts.every((start) => text.includes(start)))
      .map(({ place }) => ({ ...place, score: score(place) }))
      .sort((a, b) => b.score - a.score);
  }

  function nearby({ lat, lon, radius }: z.infer<typeof reverseQuery>) {
    const centre: Point = { lat, lng: lon };
    return placesWithin(radius, centre).sort((a, b) => kmBetween(centre, a) - kmBetween(centre, b));
  }

  return createStandIn()
    .get('/api', endpoint(searchQuery, search))
    .get('/reverse', endpoint(reverseQuery, nearby));
}
