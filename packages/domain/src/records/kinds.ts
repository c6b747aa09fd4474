import type { z } from 'zod';
import { maxCount } from '../limits';
import { legSchema } from './leg';
import { markSchema, memberSchema, messageSchema, profileSchema, tripSchema } from './owned';
import {
  type bookkeeping,
  checklistItemSchema,
  expenseSchema,
  guestSchema,
  paymentSchema,
  stopSchema,
} from './shared';

export interface MergeRules<Field extends PropertyKey = string> {
  /** Fields that must agree, and so travel and win together, by the name of their time in `fieldTimes`. */
  together?: Record<string, Field[]>;
  /** Parts of such a group that an editor sets one by one. Where they cannot all be mixed, the first is kept longest. */
  editedApart?: Field[][];
  /** Maps in which each key is a field of its own. */
  perKey?: Field[];
}

interface Kind<Schema extends z.ZodObject> extends MergeRules<keyof z.infer<Schema>> {
  schema: Schema;
}

interface SharedKind<Schema extends z.ZodObject> extends Kind<Schema> {
  /** How many a trip may hold, deleted ones aside. */
  limit: number;
  plural: string;
  /** Who the record names; each must be a present or former member. */
  peopleNamed: (record: z.infer<Schema>) => (string | null)[];
  /** Lets them be guests too. */
  admitsGuests?: boolean;
}

const kind = <Schema extends z.ZodObject>(definition: Kind<Schema>) => definition;
const sharedKind = <Schema extends z.ZodObject>(definition: SharedKind<Schema>) => definition;

/** Records that belong to the whole group, which the server writes through `applyEdits`. */
export const sharedKinds = {
  stops: sharedKind({
    schema: stopSchema,
    limit: maxCount.stops,
    plural: 'stops',
    together: {
      when: ['date', 'startTime', 'endTime', 'endsNextDay'],
      place: ['placeName', 'placeCity', 'lat', 'lng', 'countryCode', 'timeZone'],
    },
    editedApart: [['date'], ['startTime'], ['endTime', 'endsNextDay']],
    peopleNamed: () => [],
  }),
  expenses: sharedKind({
    schema: expenseSchema,
    limit: maxCount.expenses,
    plural: 'expenses',
    together: { money: ['amount', 'currency', 'rateToTrip', 'rateCurrency', 'exactAmounts'] },
    perKey: ['shares'],
    peopleNamed: ({ payerId, shares, exactAmounts }) => [
      payerId,
      ...Object.keys({ ...shares, ...exactAmounts }),
    ],
    admitsGuests: true,
  }),
  payments: sharedKind({
    schema: paymentSchema,
    limit: maxCount.payments,
    plural: 'payments',
    together: { money: ['amount', 'currency'], parties: ['fromId', 'toId'] },
    editedApart: [['fromId'], ['toId']],
    perKey: ['distinctFrom'],
    peopleNamed: ({ fromId, toId }) => [fromId, toId],
    admitsGuests: true,
  }),
  guests: sharedKind({
    schema: guestSchema,
    limit: maxCount.guests,
    plural: 'guests',
    peopleNamed: ({ claimedBy }) => [claimedBy],
  }),
  checklist: sharedKind({
    schema: checklistItemSchema,
    limit: maxCount.checklist,
    plural: 'checklist items',
    together: { spot: ['section', 'position'], assignee: ['assigneeId', 'forEveryone'] },
    perKey: ['ticks'],
    peopleNamed: ({ assigneeId, ticks }) => [assigneeId, ...Object.keys(ticks)],
  }),
};

/** Every kind of record, by its Firestore collection. `users` and `trips` are top-level; the rest sit under a trip. */
export const recordKinds = {
  users: kind({ schema: profileSchema, perKey: ['blocked'] }),
  trips: kind({
    schema: tripSchema,
    together: { dates: ['startDate', 'endDate'], money: ['currency', 'formerRates'] },
  }),
  members: kind({ schema: memberSchema }),
  messages: kind({ schema: messageSchema }),
  marks: kind({ schema: markSchema }),
  legs: kind({ schema: legSchema }),
  ...sharedKinds,
};

export type Collection = keyof typeof recordKinds;
export type AccountCollection = 'users' | 'trips';
export type TripCollection = Exclude<Collection, AccountCollection>;
export type SharedCollection = keyof typeof sharedKinds;

export type RecordOf<C extends Collection> = z.infer<(typeof recordKinds)[C]['schema']>;
export type AnyRecord = RecordOf<Collection>;

/** The fields of a shared record that its authors set. */
export type FieldsOf<C extends SharedCollection> = Omit<RecordOf<C>, keyof typeof bookkeeping>;

export const isShared = (collection: string): collection is SharedCollection =>
  Object.hasOwn(sharedKinds, collection);

export const isAccountCollection = (collection: string): collection is AccountCollection =>
  collection === 'users' || collection === 'trips';

export const tripCollections = Object.keys(recordKinds).filter(
  (collection): collection is TripCollection => !isAccountCollection(collection),
);
