import { addDays, type Trip } from '@wayhuddle/domain';

/** Day 1 is the trip's first. */
export const dayOf = (trip: Trip, day: number): string => addDays(trip.startDate, day - 1);

export const timeOn = (trip: Trip, day: number, clock: string): number =>
  new Date(`${dayOf(trip, day)}T${clock}`).getTime();
