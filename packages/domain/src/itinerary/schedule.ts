import { HOUR_MS } from '../limits';
import type { Point } from '../records/fields';
import type { Stop } from '../records/shared';
import { compareText } from '../text';
import { spanIn } from './timing';
import { dayAndTimeOf, readingOf } from './zones';

const FIRST_START = '09:00';

/** A stop in its place in the plan. */
export interface Slot {
  stop: Stop;
  /** The stop before it on the same day. The two form a pair. */
  previous: Stop | undefined;
  /** A stop from further back that has not ended yet, such as last night's bus. */
  unfinished: Stop | undefined;
}

const compareStops = (a: Stop, b: Stop) =>
  compareText(a.date, b.date) ||
  compareText(a.startTime, b.startTime) ||
  a.createdAt - b.createdAt ||
  compareText(a.id, b.id);

const readings = new WeakMap<Stop, { start: number; end: number }>();

function readingsOf(stop: Stop) {
  let known = readings.get(stop);
  if (!known) {
    const { start, end } = spanIn(stop, null);
    readings.set(stop, (known = { start, end: end ?? start }));
  }
  return known;
}

/** The stops that are not deleted, by date and start. Equal starts keep the order in which they were added. */
export function scheduleOf(stops: readonly Stop[]): Slot[] {
  const ordered = stops.filter(({ deleted }) => !deleted).sort(compareStops);
  let lastToEnd: Stop | undefined;
  let lastEnd = -Infinity;
  return ordered.map((stop, index) => {
    const { start, end } = readingsOf(stop);
    const previous = ordered[index - 1]?.date === stop.date ? ordered[index - 1] : undefined;
    const unfinished = lastEnd > start && lastToEnd !== previous ? lastToEnd : undefined;
    if (end >= lastEnd) [lastToEnd, lastEnd] = [stop, end];
    return { stop, previous, unfinished };
  });
}

export const isWithin = (
  { startDate, endDate }: { startDate: string; endDate: string },
  day: string,
): boolean => startDate <= day && day <= endDate;

export const isLocated = <Place extends Pick<Stop, 'lat' | 'lng'>>(place: Place): place is Place & Point =>
  place.lat !== null && place.lng !== null;

/** A start for a new stop: an hour after the day's last one, as long as that is still the same day. */
export function suggestedStart(schedule: readonly Slot[], date: string): string {
  const last = schedule.findLast(({ stop }) => stop.date === date)?.stop;
  if (!last) return FIRST_START;
  const { day, time } = dayAndTimeOf(readingsOf(last).end + HOUR_MS);
  return day === date ? time : last.startTime;
}

/** One stop for each of the places where the group will be around a time, the closest in time first. */
export function placesAround(
  schedule: readonly Slot[],
  { date, startTime }: Pick<Stop, 'date' | 'startTime'>,
  count: number,
): (Stop & Point)[] {
  const moment = readingOf(date, startTime);
  const distance = (stop: Stop) => Math.abs(readingsOf(stop).start - moment);
  const located = schedule.map(({ stop }) => stop).filter(isLocated);
  const places: (Stop & Point)[] = [];
  for (const stop of located.sort((a, b) => distance(a) - distance(b))) {
    if (places.length === count) break;
    if (!places.some(({ lat, lng }) => lat === stop.lat && lng === stop.lng)) places.push(stop);
  }
  return places;
}
