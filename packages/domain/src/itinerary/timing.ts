import { DAY_MS, MINUTE_MS } from '../limits';
import type { Stop } from '../records/shared';
import { instantOf, readingOf, type Zone, zoneNamed } from './zones';

interface Span {
  start: number;
  end: number | null;
}

/** A stop's start and end: instants in a zone, or the wall clock's own readings without one. */
export function spanIn({ date, startTime, endTime, endsNextDay }: Stop, zone: Zone | null): Span {
  const place = (reading: number) => (zone ? instantOf(reading, zone) : reading);
  return {
    start: place(readingOf(date, startTime)),
    end: endTime === null ? null : place(readingOf(date, endTime) + (endsNextDay ? DAY_MS : 0)),
  };
}

/** A stop with no zone that this device knows floats: its span reads the same wherever it is read. */
export function spanOf(stop: Stop): Span & { floats: boolean } {
  const zone = zoneNamed(stop.timeZone);
  return { ...spanIn(stop, zone), floats: zone === null };
}

/** Two stops on one clock, a stop with no place taking the other's. Null when their clocks cannot be compared. */
function spansOf(first: Stop, second: Stop): [Span, Span] | null {
  const [firstName, secondName] = [first.timeZone ?? second.timeZone, second.timeZone ?? first.timeZone];
  const [firstZone, secondZone] = [zoneNamed(firstName), zoneNamed(secondName)];
  if (firstName !== secondName && !(firstZone && secondZone)) return null;
  return [spanIn(first, firstZone), spanIn(second, secondZone)];
}

/** The time there is to travel in: from the end of one stop, or its start if it has none, to the start of the next. */
export function minutesBetween(from: Stop, to: Stop): number | null {
  const spans = spansOf(from, to);
  return spans && (spans[1].start - (spans[0].end ?? spans[0].start)) / MINUTE_MS;
}

/** How long a later stop runs while an earlier one has not ended. */
export function minutesOfOverlap(earlier: Stop, later: Stop): number {
  const [first, second] = (earlier.endTime !== null && spansOf(earlier, later)) || [];
  if (!first?.end || !second || (second.end ?? second.start) < first.start) return 0;
  const shared = Math.min(first.end, second.end ?? first.end) - Math.max(first.start, second.start);
  return Math.max(0, shared / MINUTE_MS);
}
