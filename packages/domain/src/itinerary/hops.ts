import type { LegEnd } from '../calls';
import type { Point } from '../records/fields';
import type { Leg } from '../records/leg';
import type { Stop } from '../records/shared';
import { legId, legRule } from './legRule';
import { isLocated } from './schedule';
import { minutesBetween, minutesOfOverlap } from './timing';

export interface RouteHop {
  kind: 'route';
  legId: string;
  from: LegEnd;
  to: LegEnd;
}

type SettledHop =
  | { kind: 'none' | 'samePlace' }
  | { kind: 'skippedCountry'; countries: string[] }
  | { kind: 'transit'; mode: NonNullable<Stop['reachedBy']> };

/** The way to a stop, as far as the stops alone tell. Only a `route` is ever asked about. */
type Hop = RouteHop | SettledHop;

/** What a chip says. */
export type Travel =
  | SettledHop
  | { kind: 'pending' | 'needsConnection' }
  | { kind: 'unavailable'; legId: string }
  | { kind: 'timed'; minutes: number; mode: NonNullable<Leg['mode']> };

const endAt = ({ id, lat, lng, countryCode }: Stop & Point): LegEnd => ({
  stopId: id,
  lat,
  lng,
  countryCode,
});

export function hopBetween(previous: Stop | undefined, stop: Stop): Hop {
  const transit = stop.reachedBy && ({ kind: 'transit', mode: stop.reachedBy } as const);
  if (!previous || !isLocated(previous) || !isLocated(stop)) return transit ?? { kind: 'none' };

  const [from, to] = [endAt(previous), endAt(stop)];
  const kind = legRule(from, to);
  if (kind === 'skippedCountry')
    return { kind, countries: [from, to].flatMap((end) => end.countryCode ?? []) };
  return transit ?? (kind === 'route' ? { kind, legId: legId(from, to), from, to } : { kind });
}

/** What a device knows about one leg. */
export interface LegKnowledge {
  stored: Leg | undefined;
  /** `retrying` is a request that someone asked for by hand. */
  request: 'retrying' | 'failed' | undefined;
  isOnline: boolean;
}

export function travelOf(hop: Hop, { stored, request, isOnline }: LegKnowledge): Travel {
  if (hop.kind !== 'route') return hop;
  if (stored?.mode && stored.durationSec !== null) {
    return { kind: 'timed', mode: stored.mode, minutes: Math.max(1, Math.round(stored.durationSec / 60)) };
  }
  if (!isOnline && !stored) return { kind: 'needsConnection' };
  if (request === 'retrying' || !(stored ?? request)) return { kind: 'pending' };
  return { kind: 'unavailable', legId: hop.legId };
}

export interface Squeeze {
  kind: 'short' | 'overlap';
  minutes: number;
}

/** Why a stop cannot be reached on time from an earlier one. A timetable is taken at its word. */
export function squeezeBetween(earlier: Stop, stop: Stop, travel?: Travel): Squeeze | null {
  if (stop.reachedBy) return null;
  const squeeze: Squeeze =
    travel?.kind === 'timed'
      ? { kind: 'short', minutes: travel.minutes - (minutesBetween(earlier, stop) ?? Infinity) }
      : { kind: 'overlap', minutes: minutesOfOverlap(earlier, stop) };
  return squeeze.minutes > 0 ? squeeze : null;
}
