import { DAY_MS, HOUR_MS, INVITE_LIFE_MS, maxCount } from '@wayhuddle/domain';
import { admin, newId, seed, stored } from '../support/seed';
import { call, newGroup, outcomeOf, skipTime, times } from './server';

const join = (user, { code }) => call(user, 'joinTrip', { code });
const membershipOf = (trip, user) => stored.document(`trips/${trip.id}/members/${user.id}`);

test('a code makes a member', async () => {
  const { stranger, trip } = await newGroup();
  const reply = await join(stranger, await seed.invite(trip));
  expect(reply.trip).toEqual({
    ...trip,
    memberIds: [...trip.memberIds, stranger.id],
    people: { ...trip.people, [stranger.id]: 'Sam' },
    rev: 2,
  });
  expect(await stored.trip(trip)).toEqual(reply.trip);
  const membership = await membershipOf(trip, stranger);
  expect(membership).toMatchObject({ role: 'member', lastReadAt: membership.joinedAt });
});

test('a member who enters a code again, even a dead one, just opens the trip', async () => {
  const { owner, trip } = await newGroup();
  const membership = await membershipOf(trip, owner);
  expect((await join(owner, await seed.invite(trip))).trip).toEqual(trip);
  expect((await join(owner, await seed.invite(trip, { revoked: true }))).trip).toEqual(trip);
  expect(await membershipOf(trip, owner)).toEqual(membership);
});

test('a rejoin outranks the earlier membership', async () => {
  const { stranger, trip, tripId } = await newGroup();
  const invite = await seed.invite(trip);
  await join(stranger, invite);
  const earlier = await membershipOf(trip, stranger);
  await call(stranger, 'leaveTrip', { tripId });
  await join(stranger, invite);
  expect((await membershipOf(trip, stranger)).rev).toBeGreaterThan(earlier.rev);
});

test('unknown, expired and revoked codes are each refused in their own way', async () => {
  const { stranger, trip } = await newGroup();
  const expired = await seed.invite(trip, { expiresAt: Date.now() });
  expect(await outcomeOf(join(stranger, { code: '22222222' }))).toBe('unknown-invite');
  expect(await outcomeOf(join(stranger, expired))).toBe('expired-invite');
  expect(await outcomeOf(join(stranger, await seed.invite(trip, { revoked: true })))).toBe('revoked-invite');
  expect(await stored.trip(trip)).toEqual(trip);
});

test('a code lasts seven days, whatever expiry its phone wrote', async () => {
  const { stranger, trip } = await newGroup();
  const invite = await seed.invite(trip);
  await admin.db.doc(`invites/${invite.code}`).update({ expiresAt: new Date(Date.now() + 365 * DAY_MS) });
  skipTime(INVITE_LIFE_MS);
  expect(await outcomeOf(join(stranger, invite))).toBe('expired-invite');
});

test('after ten wrong codes, also in parallel, even the right one waits for an hour', async () => {
  const { stranger, trip } = await newGroup();
  const invite = await seed.invite(trip);
  const guess = () => outcomeOf(join(stranger, { code: '22222222' }));
  for (let guesses = 0; guesses < 9; guesses += 1) await guess();
  expect((await Promise.all(times(3, guess))).sort()).toEqual(['too-often', 'too-often', 'unknown-invite']);
  expect(await outcomeOf(join(stranger, invite))).toBe('too-often');
  skipTime(HOUR_MS);
  expect(await outcomeOf(join(stranger, invite))).toBe('ok');
});

test('of two people who race for the last place, one gets it', async () => {
  const trip = await seed.trip(times(maxCount.members - 1, () => ({ id: newId(), displayName: 'Someone' })));
  const invite = await seed.invite(trip);
  const latecomers = await Promise.all([seed.user('Mina'), seed.user('Jonas')]);
  const outcomes = await Promise.all(latecomers.map((user) => outcomeOf(join(user, invite))));
  expect(outcomes.sort()).toEqual(['limit-reached', 'ok']);
  expect(await stored.records(trip, 'members')).toHaveLength(maxCount.members);
});
