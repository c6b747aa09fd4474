import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';

// Calendar arithmetic runs in UTC only because UTC has no clock changes; no day is converted through it.
export const addDays = (day: string, count: number): string =>
  dayjs.utc(day).add(count, 'day').format(DAY_FORMAT);

export const daysBetween = (from: string, to: string): number => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export function tripDays(startDate: string, endDate: string): string[] {
  return Array.from({ length: daysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The calendar day on this device at an instant. It runs for every chat row, where dayjs is too slow. */
export function localDay(instant: number): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}
