import { compareText, daysBetween, type Trip } from '@wayhuddle/domain';

type Dated = Pick<Trip, 'id' | 'startDate' | 'endDate'>;

/** A trip in progress started earliest, so it leads the upcoming ones. Past trips go newest first. */
export function tripSections<T extends Dated>(
  trips: readonly T[],
  today: string,
): { upcoming: T[]; past: T[] } {
  const byStart = [...trips].sort((a, b) => compareText(a.startDate, b.startDate) || compareText(a.id, b.id));
  return {
    upcoming: byStart.filter(({ endDate }) => endDate >= today),
    past: byStart.filter(({ endDate }) => endDate < today).reverse(),
  };
}

/** Where today falls for a trip that is not over: in words, and as a place on the route line. */
export function tripTiming(
  { startDate, endDate }: Dated,
  today: string,
): { label: string; progress: number } {
  const daysToGo = daysBetween(today, startDate);
  if (daysToGo > 0) return { label: daysToGo === 1 ? 'Tomorrow' : `In ${daysToGo} days`, progress: 0 };
  const day = 1 - daysToGo;
  const length = daysBetween(startDate, endDate) + 1;
  return { label: `Day ${day} of ${length}`, progress: day / length };
}
