import type { Trip } from '../records/owned';
import type { Guest } from '../records/shared';

export type GuestPlace = Pick<Guest, 'id' | 'claimedBy' | 'deleted'>;

export interface Claims {
  personOf: (id: string) => string;
  /** Equal for equal claims, so that a cache can tell when they have changed. */
  key: string;
}

export function claimsOf(guests: readonly GuestPlace[]): Claims {
  const taken = guests.flatMap(({ id, claimedBy }) => (claimedBy ? [[id, claimedBy] as const] : []));
  const members = new Map(taken);
  return { personOf: (id) => members.get(id) ?? id, key: taken.sort().join() };
}

/** Who an id stands for: the member who took that guest's place, or else the id itself. */
export const personBehind = (id: string, guests: readonly GuestPlace[]): string =>
  claimsOf(guests).personOf(id);

/** Who "everyone" is now: the members, and the guests whose place nobody has taken. */
export const everyoneIn = (trip: Pick<Trip, 'memberIds'>, guests: readonly GuestPlace[]): string[] => [
  ...trip.memberIds,
  ...guests.filter(({ deleted, claimedBy }) => !deleted && !claimedBy).map(({ id }) => id),
];
