import { DAY_MS, maxCount, memberSchema, tripSchema } from '@wayhuddle/domain';
import { newId, seed, stored } from '../support/seed';
import { call, leftAfterPurge, newGroup, outcomeOf, times } from './server';

const details = { name: ' Jeju ', startDate: '2027-01-01', endDate: '2027-03-31', currency: 'KRW' };

const create = (user, fields = {}) =>
  call(user, 'createTrip', { tripId: newId(), authorId: user.id, details, at: Date.now(), ...fields });

describe('createTrip', () => {
  test('makes the trip and its owner’s membership', async () => {
    const mina = await seed.user('Mina');
    const { trip, serverTime } = await create(mina, { at: Date.now() + DAY_MS });
    expect(trip).toMatchObject({ name: 'Jeju', ownerId: mina.id, people: { [mina.id]: 'Mina' }, rev: 1 });
    expect(trip.updatedAt).toBeLessThanOrEqual(serverTime);
    expect(tripSchema.parse(await stored.trip(trip))).toEqual(trip);

    const [membership] = await stored.records(trip, 'members');
    expect(memberSchema.parse(membership)).toMatchObject({
      id: mina.id,
      role: 'owner',
      lastReadAt: membership.joinedAt,
    });
  });

  test('gives an owner whose name has not arrived a stand-in', async () => {
    const unnamed = await seed.user(null);
    expect((await create(unnamed)).trip.people).toEqual({ [unnamed.id]: 'New member' });
  });

  test('repeated, it gives a member the trip as it is, and a stranger nothing', async () => {
    const { member, stranger, trip, tripId } = await newGroup();
    expect((await create(member, { tripId })).trip).toEqual(trip);
    expect(await outcomeOf(create(stranger, { tripId }))).toBe('not-member');
    expect(await stored.trip(trip)).toEqual(trip);
  });

  test('leaves another account’s trip in its queue', async () => {
    const mina = await seed.user('Mina');
    expect(await outcomeOf(create(mina, { authorId: newId() }))).toBe('error: unauthenticated');
    expect(await stored.tripsOf(mina)).toEqual([]);
  });

  test.each([
    [{ endDate: '2027-04-01' }, 'A trip can last at most 90 days'],
    [{ endDate: '2026-12-31' }, 'The end date cannot be before the start date'],
    [{ name: ' ' }, 'Give the trip a name'],
    [{ name: 5 }, 'Part of that is not valid. Check it and try again.'],
    [{ currency: 'ABC' }, 'Choose a currency'],
  ])('refuses %j', async (wrong, message) => {
    const reply = create(await seed.user('Mina'), { details: { ...details, ...wrong } });
    await expect(reply).rejects.toMatchObject({ details: { reason: 'invalid', message } });
  });

  test('a user is in at most 200 trips, created at once or joined', async () => {
    const { stranger, trip } = await newGroup();
    await Promise.all(times(maxCount.trips - 1, () => seed.trip([stranger])));
    const outcomes = await Promise.all(times(2, () => outcomeOf(create(stranger))));
    expect(outcomes.sort()).toEqual(['limit-reached', 'ok']);

    const { code } = await seed.invite(trip);
    expect(await outcomeOf(call(stranger, 'joinTrip', { code }))).toBe('limit-reached');
  });
});

describe('deleteTrip', () => {
  test('is for the owner alone', async () => {
    const { member, stranger, trip, tripId } = await newGroup();
    expect(await outcomeOf(call(member, 'deleteTrip', { tripId }))).toBe('not-owner');
    expect(await outcomeOf(call(stranger, 'deleteTrip', { tripId }))).toBe('not-member');
    expect(await stored.trip(trip)).toEqual(trip);
  });

  test('empties the trip, revokes its invite and purges its records', async () => {
    const { owner, trip, tripId } = await newGroup();
    const { code } = await seed.invite(trip);
    await Promise.all([seed.messages(trip, [{}, {}]), seed.stops(trip, [{}]), seed.expenses(trip, [{}])]);
    await call(owner, 'deleteTrip', { tripId });

    expect(await leftAfterPurge(tripId)).toEqual([]);
    expect(await stored.trip(trip)).toEqual({ id: tripId, deleted: true, memberIds: [], people: {}, rev: 2 });
    expect(await stored.document(`invites/${code}`)).toMatchObject({ revoked: true });
  });

  test('can be repeated, and a replayed createTrip does not undo it', async () => {
    const { owner, tripId } = await newGroup();
    await call(owner, 'deleteTrip', { tripId });
    expect(await outcomeOf(call(owner, 'deleteTrip', { tripId }))).toBe('ok');
    expect(await outcomeOf(create(owner, { tripId }))).toBe('not-member');
    expect(await stored.tripsOf(owner)).toEqual([]);
  });
});
