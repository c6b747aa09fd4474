import type { Leg, Stop, Trip } from '@wayhuddle/domain';
import { at, defaults } from '../../dev/seed/defaults';
import type { LandmarkName } from '../../dev/stand-ins/landmarks';

export const trip = {
  id: 'trip',
  name: 'Korea',
  ownerId: 'mina',
  startDate: '2027-05-01',
  endDate: '2027-05-05',
};

let made = 0;

/** A stop on the trip's first day. `times` is "09:00" or "09:00-10:30". */
export function stop(times: string, place?: LandmarkName | null, fields: Partial<Stop> = {}): Stop {
  const [startTime, endTime = null] = times.split('-');
  const base = defaults.stops({ trip: trip as Trip, time: (made += 1), index: 0 }, fields);
  return { ...base, startTime, endTime, ...(place && { ...at(place), title: place }), ...fields } as Stop;
}

export const leg = (durationSec: number | null, fields: Partial<Leg> = {}): Leg => ({
  id: 'leg',
  rev: 1,
  fromStopId: 'from',
  toStopId: 'to',
  computedAt: 0,
  durationSec,
  ...(durationSec === null ? { state: 'unavailable', mode: null } : { state: 'ok', mode: 'car' }),
  ...fields,
});
