import { randomInt } from 'node:crypto';
import { HOUR_MS, markId, type RecordOf, type Trip, type TripCollection } from '@wayhuddle/domain';
import { type LandmarkName, landmarks } from '../stand-ins/landmarks';

export const randomText = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const newId = (): string => randomText('abcdefghijklmnopqrstuvwxyz0123456789', 20);

export const newEmail = (): string => `${newId()}@wayhuddle.test`;

/** The place fields of a stop at a landmark. */
export function at(placeName: LandmarkName) {
  const { city: placeCity, lat, lng, countryCode, timeZone } = landmarks[placeName];
  return { placeName, placeCity, lat, lng, countryCode, timeZone };
}

export const unedited = (time: number) => ({ rev: 1, updatedAt: time, fieldTimes: {} });

interface Context {
  trip: Trip;
  /** Just past, and later for each record of a batch. */
  time: number;
  index: number;
}

const shared = ({ trip, time }: Context, { createdBy = trip.ownerId, createdAt = time }) => ({
  id: newId(),
  ...unedited(createdAt),
  createdAt,
  createdBy,
  updatedBy: createdBy,
  deletedBy: null,
  deleted: false,
});

/** For each collection, the fields that a seeded record has unless it gives its own. */
export const defaults: {
  [C in TripCollection]: (context: Context, given: Partial<RecordOf<C>>) => Partial<RecordOf<C>>;
} = {
  members: ({ trip, index }, { id }) => ({
    rev: 1,
    role: id === trip.ownerId ? 'owner' : 'member',
    joinedAt: trip.createdAt + index,
    lastReadAt: trip.createdAt + index,
  }),
  messages: ({ trip, time, index }, { sentAt = time }) => ({
    id: newId(),
    rev: 1,
    senderId: trip.ownerId,
    text: `Message ${index + 1}`,
    sentAt,
    writtenAt: Math.floor(sentAt),
    sequence: index + 1,
    replyToId: null,
    poll: null,
    pollClosed: false,
    retracted: false,
  }),
  marks: ({ trip, time }, { messageId = '', userId = trip.ownerId }) => ({
    id: markId(messageId, userId),
    ...unedited(time),
    userId,
    choices: [],
    reactions: [],
    pinned: false,
  }),
  legs: ({ time }) => ({ rev: 1, state: 'ok', mode: 'car', computedAt: time }),
  stops: (context, given) => ({
    ...shared(context, given),
    date: context.trip.startDate,
    startTime: new Date((9 + context.index) * HOUR_MS).toISOString().slice(11, 16),
    endTime: null,
    endsNextDay: false,
    title: `Stop ${context.index + 1}`,
    note: '',
    placeName: null,
    placeCity: null,
    lat: null,
    lng: null,
    countryCode: null,
    timeZone: null,
    reachedBy: null,
    sourceMessageId: null,
  }),
  expenses: (context, given) => ({
    ...shared(context, { createdBy: context.trip.memberIds.find((id) => id === given.payerId), ...given }),
    title: `Expense ${context.index + 1}`,
    amount: '10000',
    currency: context.trip.currency,
    rateToTrip: '1',
    rateCurrency: context.trip.currency,
    category: 'food',
    payerId: context.trip.ownerId,
    date: context.trip.startDate,
    note: '',
    shares: Object.fromEntries(context.trip.memberIds.map((id) => [id, 1])),
    exactAmounts: null,
    sourceMessageId: null,
  }),
  payments: (context, given) => ({
    ...shared(context, given),
    toId: context.trip.ownerId,
    currency: context.trip.currency,
    date: context.trip.startDate,
    distinctFrom: {},
  }),
  guests: (context, given) => ({ ...shared(context, given), claimedBy: null }),
  checklist: (context, given) => ({
    ...shared(context, given),
    section: 'General',
    position: (context.index + 1) * 2 ** 20,
    text: `Item ${context.index + 1}`,
    checked: false,
    assigneeId: null,
    forEveryone: false,
    ticks: {},
    sourceMessageId: null,
  }),
};
