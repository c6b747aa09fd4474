import { FORMER_MEMBER_NAME, type Guest, type Trip } from '@wayhuddle/domain';
import { useMemo } from 'react';
import { personHues } from '../theme/personHues';
import { useUserId } from './stores';
import { useTrip } from './trips';
import { useView, useViewOf } from './views';

export interface Person {
  id: string;
  name: string;
  hue: string | undefined;
  isMe: boolean;
  standing: 'member' | 'guest' | 'former';
}

export interface People {
  /** Anyone whom a record can name. A guest whose place was taken is that member. */
  get: (id: string) => Person;
  /** In the order they joined. */
  members: Person[];
  /** Members, then guests: all who can pay and owe today. */
  travellers: Person[];
}

const NO_GUESTS: Guest[] = [];

function peopleOf(
  trip: Trip,
  guests: readonly Guest[],
  userId: string,
  myName: string | null | undefined,
): People {
  const hues = {
    ...personHues([...Object.keys(trip.people), ...guests.map(({ id }) => id)]),
    ...personHues(Object.keys(trip.people)),
  };
  const known = new Map<string, Person>();
  const meet = (id: string, name: string, standing: Person['standing']): Person => {
    const isMe = id === userId;
    const person = { id, name: (isMe && myName) || name, hue: hues[id], isMe, standing };
    known.set(id, person);
    return person;
  };
  const get = (id: string) => known.get(id) ?? meet(id, FORMER_MEMBER_NAME, 'former');

  for (const [id, name] of Object.entries(trip.people))
    meet(id, name, trip.memberIds.includes(id) ? 'member' : 'former');
  for (const { id, name, claimedBy, deleted } of guests) {
    if (claimedBy) known.set(id, get(claimedBy));
    else meet(id, name, deleted ? 'former' : 'guest');
  }
  const members = trip.memberIds.map(get);
  const byAge = [...guests].sort((a, b) => a.createdAt - b.createdAt).map(({ id }) => get(id));
  return { get, members, travellers: [...members, ...byAge.filter(({ standing }) => standing === 'guest')] };
}

/** Without guests, for the list of trips, which should not have to read them. */
export function usePeopleOf(trip: Trip, guests: readonly Guest[] = NO_GUESTS): People {
  const userId = useUserId();
  const myName = useViewOf('users', '', ({ records }) => records[0]?.displayName);
  return useMemo(() => peopleOf(trip, guests, userId, myName), [trip, guests, userId, myName]);
}

export function usePeople(tripId: string): People {
  const { records } = useView('guests', tripId);
  return usePeopleOf(useTrip(tripId), records.length > 0 ? records : NO_GUESTS);
}

/** "Mina (you)" */
export const nameInList = ({ name, isMe }: Person): string => (isMe ? `${name} (you)` : name);
