import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import type { Stop } from '../records/shared';
import { isWithin, type Slot } from './schedule';
import { minutesBetween, spanIn } from './timing';
import { dayAndTimeOf, deviceZone, zoneNamed } from './zones';

/** How long the last stop of a day counts as going on, when it has no end. */
const OPEN_END_MS = 3 * HOUR_MS;
/** Covers the widest gap between zones together with a stop that ends the next day. */
const REACH_MS = 3 * DAY_MS;

const zoneAt = (stop: Stop) => zoneNamed(stop.timeZone) ?? deviceZone;

/** What the clocks show at a stop's place, or on this device when it has none. */
export const clockAt = (stop: Stop, instant: number): { day: string; time: string } =>
  dayAndTimeOf(instant + zoneAt(stop)(instant));

/** The stop that is going on and the one to come. Neither exists before the trip begins, here or at its first place. */
export function nowAndNext(
  trip: { startDate: string; endDate: string },
  schedule: readonly Slot[],
  now: number,
): { current?: Stop; next?: Slot } {
  const reach = { startDate: dayAndTimeOf(now - REACH_MS).day, endDate: dayAndTimeOf(now + REACH_MS).day };
  const planned = schedule.filter(({ stop }) => stop.date >= reach.startDate && isWithin(trip, stop.date));
  const near = planned
    .filter(({ stop }) => stop.date <= reach.endDate)
    .map((slot) => ({ slot, ...spanIn(slot.stop, zoneAt(slot.stop)) }))
    .sort((a, b) => a.start - b.start);

  const begun = near.filter(({ start }) => start <= now);
  const next = near[begun.length]?.slot ?? planned[near.length];
  const current = begun.findLast(({ slot, start, end }, index) => {
    if (end !== null) return now < end;
    return index === begun.length - 1 && (next?.stop.date === slot.stop.date || now < start + OPEN_END_MS);
  })?.slot.stop;

  const days = [dayAndTimeOf(now + deviceZone(now)).day, next && clockAt(next.stop, now).day];
  return current || days.some((day) => day && day >= trip.startDate) ? { current, next } : {};
}

/** The last instant to set out for a stop. Null when the clocks at the two places cannot be compared. */
export function timeToLeave(previous: Stop, stop: Stop, travelMinutes: number): number | null {
  if (minutesBetween(previous, stop) === null) return null;
  return spanIn(stop, zoneAt(stop)).start - travelMinutes * MINUTE_MS;
}
