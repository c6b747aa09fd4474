import { FORMER_MEMBER_NAME, retraction } from '@wayhuddle/domain';
import { spreadDisplayName } from '../../server/src/functions/profile';
import { admin, seed, stored } from '../support/seed';
import { call, documentBecomes, leftAfterPurge, newGroup, outcomeOf } from './server';

const profileDoc = (user) => admin.db.doc(`users/${user.id}`);

describe('deleteAccount', () => {
  test('hands an owned trip to the earliest-joined member', async () => {
    const { owner, member, third, trip, tripId } = await newGroup();
    await seed.members(trip, [{ id: member.id, joinedAt: Date.now() }]);
    await call(owner, 'deleteAccount');

    expect(await stored.trip(trip)).toEqual({
      ...trip,
      ownerId: third.id,
      memberIds: [member.id, third.id],
      people: { ...trip.people, [owner.id]: FORMER_MEMBER_NAME },
      rev: 2,
    });
    expect(await stored.document(`trips/${tripId}/members/${third.id}`)).toMatchObject({
      role: 'owner',
      rev: 2,
    });
    expect(await stored.profile(owner)).toBeUndefined();
    await expect(admin.auth.getUser(owner.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('purges a lone owner’s trip with its records', async () => {
    const mina = await seed.user('Mina');
    const trip = await seed.trip([mina]);
    await Promise.all([seed.messages(trip, [{}]), seed.expenses(trip, [{}]), seed.checklist(trip, [{}])]);
    await call(mina, 'deleteAccount');
    expect(await leftAfterPurge(trip.id)).toEqual([]);
    expect(await stored.trip(trip)).toEqual({
      id: trip.id,
      deleted: true,
      memberIds: [],
      people: {},
      rev: 2,
    });
  });

  test('erases name, messages and marks even in a trip that they had left, and keeps their expenses', async () => {
    const { owner, member, trip, tripId } = await newGroup();
    const poll = { options: ['Noodles', 'Barbecue'], multiple: false };
    const [theirs, others] = await seed.messages(trip, [
      { senderId: member.id, poll, syncedAt: 1 },
      { poll },
    ]);
    const vote = { messageId: others.id, choices: [1], reactions: ['👍'], pinned: true, syncedAt: 1 };
    const [theirMark, otherMark] = await seed.marks(
      trip,
      [member, owner].map(({ id }) => ({ ...vote, userId: id })),
    );
    const [expense] = await seed.expenses(trip, [{ payerId: member.id }]);
    await call(member, 'leaveTrip', { tripId });
    await call(member, 'deleteAccount');

    const now = (name, { id }) => stored.document(`trips/${tripId}/${name}/${id}`);
    const erased = [await now('messages', theirs), await now('marks', theirMark)];
    expect(erased).toMatchObject([
      { ...retraction, rev: 2 },
      { choices: [], reactions: [], pinned: false, rev: 2 },
    ]);
    expect(erased.map(({ syncedAt }) => syncedAt)).not.toContain(1);
    expect((await stored.trip(trip)).people[member.id]).toBe(FORMER_MEMBER_NAME);
    expect(await now('messages', others)).toMatchObject(others);
    expect(await now('marks', otherMark)).toMatchObject(otherMark);
    expect(await now('expenses', expense)).toMatchObject(expense);
  });

  test('interrupted, it keeps the account out of new trips and can be run again', async () => {
    const { member, trip, tripId } = await newGroup();
    await seed.messages(trip, [{ senderId: member.id }]);
    await call(member, 'leaveTrip', { tripId });
    await profileDoc(member).update({ closing: true });
    await admin.db.doc(`trips/${tripId}`).update({ [`people.${member.id}`]: FORMER_MEMBER_NAME });

    expect(await outcomeOf(call(member, 'joinTrip', await seed.invite(trip)))).toBe('invalid');
    await call(member, 'deleteAccount');
    expect(await stored.records(trip, 'messages')).toMatchObject([retraction]);
    expect(await outcomeOf(call(member, 'deleteAccount'))).toBe('ok');
  });

  test('leaves a token that has not expired with nothing to do', async () => {
    const { member, trip } = await newGroup();
    await call(member, 'deleteAccount');
    expect(await outcomeOf(call(member, 'joinTrip', await seed.invite(trip)))).toBe('error: unauthenticated');
    expect(await outcomeOf(call(member, 'placeSearch', { query: 'Seoul' }))).toBe('error: unauthenticated');
  });
});

describe('a change of name', () => {
  test('reaches every trip, and leaves the owner’s edit times alone', async () => {
    const { member, trip } = await newGroup();
    const trips = [trip, await seed.trip([member])];
    await profileDoc(member).update({ displayName: '요나스' });
    for (const before of trips) {
      await documentBecomes(`trips/${before.id}`, ({ rev }) => rev > 1);
      const people = { ...before.people, [member.id]: '요나스' };
      expect(await stored.trip(before)).toEqual({ ...before, people, rev: 2 });
    }
  });

  test('records, the first time, that the terms were accepted', async () => {
    const user = await seed.user(null);
    await profileDoc(user).update({ displayName: 'Mina', rev: 2 });
    const { termsAcceptedAt } = await documentBecomes(`users/${user.id}`, ({ rev }) => rev === 3);
    expect(termsAcceptedAt).toBeGreaterThan(user.createdAt);
  });

  test('delivered late, it brings back neither an older name nor a deleted one', async () => {
    const { owner, member, third, trip } = await newGroup();
    const [before, after] = await admin.db.getAll(profileDoc(owner), profileDoc(third));
    const deliver = () => spreadDisplayName().run({ params: { userId: member.id }, data: { before, after } });

    await deliver();
    expect(await stored.trip(trip)).toEqual(trip);
    await call(member, 'deleteAccount');
    await deliver();
    expect((await stored.trip(trip)).people[member.id]).toBe(FORMER_MEMBER_NAME);
  });
});
