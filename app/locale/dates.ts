import { localDay } from '@wayhuddle/domain';
import dayjs from 'dayjs';
import { deviceLocale } from './device';

const formatted = new Map<string, string>();

/** A day in a dayjs pattern. Lists ask for the same few days over and over, and dayjs is slow on a phone. */
export function formatDay(day: string, pattern: string): string {
  const key = `${day} ${pattern}`;
  const label = formatted.get(key) ?? dayjs(day).format(pattern);
  formatted.set(key, label);
  return label;
}

export const today = (): string => localDay(Date.now());

const sameYear = (a: string, b: string) => a.slice(0, 4) === b.slice(0, 4);

/** "Wed, Apr 7", with the year when it is not this one. */
export const dayLabel = (day: string): string =>
  formatDay(day, sameYear(day, today()) ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');

/** "Apr 3 – 11", with the year when asked for or when it is not this one. */
export function dayRangeLabel(start: string, end: string, { withYear = false } = {}): string {
  if (!sameYear(start, end)) return `${formatDay(start, 'MMM D, YYYY')} – ${formatDay(end, 'MMM D, YYYY')}`;
  const year = withYear || !sameYear(start, today()) ? `, ${start.slice(0, 4)}` : '';
  const until =
    start === end ? '' : ` – ${formatDay(end, start.slice(0, 7) === end.slice(0, 7) ? 'D' : 'MMM D')}`;
  return `${formatDay(start, 'MMM D')}${until}${year}`;
}

function hourAndMinute(hour: number, minute: number): string {
  const minutes = String(minute).padStart(2, '0');
  if (deviceLocale.uses24HourClock) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** A wall-clock `HH:mm` as this device shows times. */
export const clockLabel = (time: string): string =>
  hourAndMinute(Number(time.slice(0, 2)), Number(time.slice(3)));

/** The time on this device at an instant. */
export function instantLabel(instant: number): string {
  const date = new Date(instant);
  return hourAndMinute(date.getHours(), date.getMinutes());
}
