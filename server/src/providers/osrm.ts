import type { Point } from '@wayhuddle/domain';
import { z } from 'zod';
import { getJson, PROVIDER_DEADLINE_MS } from './http';
import type { Setting } from './settings';
import type { Route, Router } from './types';

/** How far from a road a place may lie. The centre of an airport or a park can be a few kilometres off. */
const SNAP_RADIUS_M = 5000;
const HARMLESS_SNAP_M = 1000;
const SHORT_HOP_M = 1200;
const LONGEST_WALK_SEC = 30 * 60;
const EARTH_RADIUS_M = 6_371_000;

const waypointSchema = z.object({ distance: z.number() });
const replySchema = z.discriminatedUnion('code', [
  z.object({ code: z.enum(['NoRoute', 'NoSegment']) }),
  z.object({
    code: z.literal('Ok'),
    routes: z.tuple([z.object({ duration: z.number().min(0).max(Number.MAX_SAFE_INTEGER) })], z.unknown()),
    waypoints: z.tuple([waypointSchema, waypointSchema]),
  }),
]);

function metresBetween(from: Point, to: Point): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const arc = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(arc)));
}

const coordinates = ({ lat, lng }: Point) => `${lng.toFixed(6)},${lat.toFixed(6)}`;

export const osrmRouter = (setting: Setting): Router => ({
  async route(from, to) {
    const signal = AbortSignal.timeout(PROVIDER_DEADLINE_MS);
    const directMetres = metresBetween(from, to);

    // A server has one mode, whatever profile the path names.
    async function ask(server: string, mode: Route['mode']): Promise<Route | null> {
      const options = `overview=false&radiuses=${SNAP_RADIUS_M};${SNAP_RADIUS_M}`;
      const reply = await getJson({
        provider: 'OSRM',
        url: `${server}/route/v1/driving/${coordinates(from)};${coordinates(to)}?${options}`,
        headers: { Authorization: setting('OSRM_AUTHORIZATION') },
        signal,
        statuses: [200, 400],
        reply: replySchema,
      });
      if (reply.code !== 'Ok') return null;

      // OSRM moves each end to the nearest road. Moved too far, it has timed some other journey.
      const [{ distance: startMoved }, { distance: endMoved }] = reply.waypoints;
      if (Math.max(startMoved, endMoved) > SNAP_RADIUS_M) return null;
      if (startMoved + endMoved > Math.max(directMetres, HARMLESS_SNAP_M)) return null;
      return { durationSec: Math.round(reply.routes[0].duration), mode };
    }

    const footServer = directMetres <= SHORT_HOP_M ? setting('OSRM_FOOT_URL') : undefined;
    const walk = footServer ? await ask(footServer, 'foot') : null;
    return walk && walk.durationSec <= LONGEST_WALK_SEC ? walk : ask(setting('OSRM_CAR_URL'), 'car');
  },
});
