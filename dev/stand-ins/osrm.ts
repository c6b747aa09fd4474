import type { Point } from '@wayhuddle/domain';
import type { Express } from 'express';
import { degreesEast, kmBetween, placesWithin } from './gazetteer';
import { createStandIn } from './standIn';

const ROAD_KM_PER_STRAIGHT_KM = 1.3;
/** Roads are taken to reach this far from any town. */
const ROADS_REACH_KM = 40;
/** A point this far from every town is taken to be open sea. */
const OPEN_SEA_KM = 400;

const hoursFor = {
  foot: (km: number) => km / 4.8,
  // Side streets for the first 2 km, main roads up to 20 km, and then the motorway.
  car: (km: number) =>
    Math.min(km, 2) / 14 + Math.max(Math.min(km, 20) - 2, 0) / 45 + Math.max(km - 20, 0) / 100,
};

function readPoint(text: string): Point | undefined {
  const [, lng, lat] = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/.exec(text) ?? [];
  const point = { lat: Number(lat), lng: Number(lng) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : undefined;
}

function metresToRoad(point: Point): number {
  const kmToTown = placesWithin(OPEN_SEA_KM, point).reduce(
    (nearest, place) => Math.min(nearest, kmBetween(point, place)),
    OPEN_SEA_KM,
  );
  return Math.max((kmToTown - ROADS_REACH_KM) * 1000, 10);
}

function crossesOpenSea(from: Point, to: Point): boolean {
  const steps = Math.ceil(kmBetween(from, to) / (OPEN_SEA_KM / 2));
  return Array.from({ length: steps - 1 }, (_, index) => (index + 1) / steps)
    .map((part) => ({
      lat: from.lat + (to.lat - from.lat) * part,
      lng: from.lng + degreesEast(from, to) * part,
    }))
    .some((point) => placesWithin(OPEN_SEA_KM, point).length === 0);
}

function route(mode: keyof typeof hoursFor, coordinates: string, radiuses: number[]) {
  const [from, to] = coordinates.split(';').map(readPoint);
  if (!from || !to) return { code: 'InvalidQuery', message: 'Expected two lng,lat pairs' };

  const waypoints = [from, to].map((point) => ({
    name: '',
    location: [point.lng, point.lat],
    distance: metresToRoad(point),
  }));
  if (waypoints.some(({ distance }, index) => distance > (radiuses[index] ?? Infinity))) {
    return { code: 'NoSegment', message: 'No road within the radius' };
  }
  if (crossesOpenSea(from, to)) return { code: 'NoRoute', message: 'No road joins these points' };

  const km = kmBetween(from, to) * ROAD_KM_PER_STRAIGHT_KM;
  const leg = { distance: Math.round(km * 1000), duration: Number((hoursFor[mode](km) * 3600).toFixed(1)) };
  return { code: 'Ok', waypoints, routes: [{ ...leg, legs: [leg] }] };
}

/** As with OSRM, one server serves one mode, whatever profile the path names. */
export function osrmStandIn(mode: keyof typeof hoursFor): Express {
  return createStandIn().get('/route/v1/:profile/:coordinates', ({ params, query }, response) => {
    const radiuses = typeof query.radiuses === 'string' ? query.radiuses.split(';').map(parseFloat) : [];
    const answer = route(mode, params.coordinates, radiuses);
    response.status(answer.code === 'Ok' ? 200 : 400).json(answer);
  });
}
