import { DAY_MS, MINUTE_MS } from '../limits';

// A "reading" is what a wall clock shows, counted in milliseconds as if that clock were in UTC.

export const readingOf = (day: string, time: string): number => Date.parse(`${day}T${time}:00Z`);

export function dayAndTimeOf(reading: number): { day: string; time: string } {
  const text = new Date(reading).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

/** How far a zone's clocks are ahead of UTC at an instant, in milliseconds. */
export type Zone = (instant: number) => number;

export const deviceZone: Zone = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

/** A phone knows only the names in its own system's zone table, which can be years old. */
const formerNames = new Map([
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

// Plain numeric fields are what Hermes formats alike on both platforms; its Intl predates `longOffset`.
function clockIn(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    const formerName = formerNames.get(timeZone);
    return formerName ? clockIn(formerName) : null;
  }
}

function zoneOf(clock: Intl.DateTimeFormat): Zone {
  const measure: Zone = (instant) => {
    const fields = clock.format(instant).match(/\d+/g)?.map(Number) ?? [];
    const [month = 1, day, year = 0, hour = 0, minute] = fields;
    // Some engines call the first hour of a day 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - (instant - (instant % MINUTE_MS));
  };

  // Formatting is slow on a phone, so it is done once a day, and more only on the day of a clock change.
  const byDay = new Map<number, number>();
  const atStartOf = (day: number) => {
    const offset = byDay.get(day) ?? measure(day * DAY_MS);
    byDay.set(day, offset);
    return offset;
  };
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : measure(instant);
  };
}

const zones = new Map<string, Zone | null>();

/** Null without a name, and for a name that this device does not know. */
export function zoneNamed(name: string | null): Zone | null {
  if (name === null) return null;
  if (!zones.has(name)) {
    const clock = clockIn(name);
    zones.set(name, clock && zoneOf(clock));
  }
  return zones.get(name) ?? null;
}

/** As in calendars, a time that occurs twice means the first, and one that a clock change skips moves forward. */
export function instantOf(reading: number, zone: Zone): number {
  const [before, after] = [zone(reading - DAY_MS), zone(reading + DAY_MS)];
  const holds = (offset: number) => zone(reading - offset) === offset;
  return reading - (holds(before) || !holds(after) ? before : after);
}
