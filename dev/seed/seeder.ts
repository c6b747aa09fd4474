import {
  addDays,
  DAY_MS,
  type Invite,
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFE_MS,
  localDay,
  type Profile,
  profileSchema,
  recordKinds,
  type RecordOf,
  type Trip,
  type TripCollection,
  tripSchema,
} from '@wayhuddle/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Admin } from './admin';
import { defaults, newEmail, newId, randomText, unedited } from './defaults';
import { toTopLevelDocument, toTripDocument } from './documents';

const BATCH_SIZE = 500;

/** Without `syncedAt`, a record takes the server's time, as a real write does. */
export type Draft<C extends TripCollection> = Partial<RecordOf<C>> & { syncedAt?: number };

/** Writes valid records straight to the emulators, filling in whatever is not given. */
export function createSeeder({ auth, db }: Admin) {
  const recordsOf =
    <C extends TripCollection>(collection: C) =>
    async (trip: Trip, drafts: Draft<C>[]): Promise<RecordOf<C>[]> => {
      const start = Date.now() - drafts.length;
      const records = drafts.map((draft, index) => {
        const fields = { ...defaults[collection]({ trip, time: start + index, index }, draft), ...draft };
        return recordKinds[collection].schema.parse(fields) as RecordOf<C>;
      });
      for (let first = 0; first < records.length; first += BATCH_SIZE) {
        const batch = db.batch();
        records.slice(first, first + BATCH_SIZE).forEach((record, index) => {
          const syncedAt = drafts[first + index]?.syncedAt ?? FieldValue.serverTimestamp();
          batch.set(
            db.doc(`trips/${trip.id}/${collection}/${record.id}`),
            toTripDocument({ ...record, syncedAt }),
          );
        });
        await batch.commit();
      }
      return records;
    };
  const members = recordsOf('members');

  async function user(displayName: string | null, fields: Partial<Profile> = {}): Promise<Profile> {
    const createdAt = Date.now() - DAY_MS;
    const profile = profileSchema.parse({
      id: newId(),
      ...unedited(createdAt),
      email: newEmail(),
      displayName,
      homeCurrency: displayName === null ? null : 'USD',
      blocked: {},
      createdAt,
      ...fields,
    });
    await auth.createUser({ uid: profile.id });
    await db.doc(`users/${profile.id}`).set(toTopLevelDocument(profile));
    return profile;
  }

  /** The first person owns it. */
  async function trip(
    people: Pick<Profile, 'id' | 'displayName'>[],
    fields: Partial<Trip> = {},
  ): Promise<Trip> {
    const { startDate = localDay(Date.now()), createdAt = Date.now() - DAY_MS } = fields;
    const record = tripSchema.parse({
      id: newId(),
      ...unedited(createdAt),
      name: 'Korea in spring',
      startDate,
      endDate: addDays(startDate, 4),
      currency: 'KRW',
      formerRates: {},
      ownerId: people[0]?.id,
      memberIds: people.map(({ id }) => id),
      people: Object.fromEntries(people.map(({ id, displayName }) => [id, displayName])),
      deleted: false,
      createdAt,
      ...fields,
    });
    await members(
      record,
      record.memberIds.map((id) => ({ id })),
    );
    await db.doc(`trips/${record.id}`).set(toTopLevelDocument(record));
    return record;
  }

  async function invite({ id: tripId, ownerId }: Trip, fields: Partial<Invite> = {}): Promise<Invite> {
    const { code, ...record } = {
      code: randomText(INVITE_ALPHABET, INVITE_CODE_LENGTH),
      tripId,
      createdBy: ownerId,
      expiresAt: Date.now() + INVITE_LIFE_MS,
      revoked: false,
      ...fields,
    };
    const createdAt = record.expiresAt - INVITE_LIFE_MS;
    await db.doc(`invites/${code}`).set(toTopLevelDocument({ ...record, createdAt }));
    return { code, ...record };
  }

  return {
    user,
    trip,
    invite,
    members,
    messages: recordsOf('messages'),
    marks: recordsOf('marks'),
    stops: recordsOf('stops'),
    legs: recordsOf('legs'),
    expenses: recordsOf('expenses'),
    payments: recordsOf('payments'),
    guests: recordsOf('guests'),
    checklist: recordsOf('checklist'),
  };
}
export type Seeder = ReturnType<typeof createSeeder>;
