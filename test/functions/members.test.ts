import { seed, stored } from '../support/seed';
import { call, newGroup, outcomeOf } from './server';

let owner, member, third, stranger, trip, tripId;
beforeEach(async () => {
  ({ owner, member, third, stranger, trip, tripId } = await newGroup());
});

const leave = (user) => outcomeOf(call(user, 'leaveTrip', { tripId }));
const remove = (user, { id }) => outcomeOf(call(user, 'removeMember', { tripId, userId: id }));
const transfer = (user, { id }) => outcomeOf(call(user, 'transferOwnership', { tripId, userId: id }));
const deleteAccount = (user) => outcomeOf(call(user, 'deleteAccount'));

const roles = async () =>
  Object.fromEntries((await stored.records(trip, 'members')).map(({ id, role }) => [id, role]));

test('a member leaves once, and their name stays', async () => {
  expect([await leave(member), await leave(member), await leave(stranger)]).toEqual(['ok', 'ok', 'ok']);
  expect(await stored.trip(trip)).toEqual({ ...trip, memberIds: [owner.id, third.id], rev: 2 });
  expect(await roles()).toEqual({ [owner.id]: 'owner', [third.id]: 'member' });
});

test('the owner can leave only after passing the trip on', async () => {
  expect(await leave(owner)).toBe('owner-must-transfer');
  expect(await remove(owner, owner)).toBe('owner-must-transfer');
  await transfer(owner, member);
  expect(await leave(owner)).toBe('ok');
});

test('only the owner removes members or passes the trip on', async () => {
  expect([await remove(member, third), await transfer(member, member)]).toEqual(['not-owner', 'not-owner']);
  expect([await remove(stranger, third), await transfer(stranger, owner)]).toEqual([
    'not-member',
    'not-member',
  ]);
  expect(await stored.trip(trip)).toEqual(trip);
});

test('removing a member revokes the code that they know, and a repeat spares the next one', async () => {
  const known = await seed.invite(trip);
  await remove(owner, member);
  const next = await seed.invite(trip);
  expect(await remove(owner, member)).toBe('ok');

  expect(await roles()).toEqual({ [owner.id]: 'owner', [third.id]: 'member' });
  expect(await outcomeOf(call(member, 'joinTrip', { code: known.code }))).toBe('revoked-invite');
  expect(await outcomeOf(call(stranger, 'joinTrip', { code: next.code }))).toBe('ok');
});

test('a transfer swaps the roles once, however often it is sent', async () => {
  expect([await transfer(owner, member), await transfer(owner, member)]).toEqual(['ok', 'ok']);
  expect(await stored.trip(trip)).toEqual({ ...trip, ownerId: member.id, rev: 2 });
  expect(await stored.records(trip, 'members')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: owner.id, role: 'member', rev: 2 }),
      expect.objectContaining({ id: member.id, role: 'owner', rev: 2 }),
    ]),
  );
});

test('a transfer to someone who has left does not cost the owner the trip', async () => {
  await leave(member);
  expect(await transfer(owner, member)).toBe('invalid');
});

test.each([
  ['the heir leaves', () => [transfer(owner, member), leave(member)]],
  ['another transfer', () => [transfer(owner, member), transfer(owner, third)]],
  ['the heir deletes their account', () => [transfer(owner, member), deleteAccount(member)]],
  ['leaving and the owner’s deletion', () => [transfer(owner, member), leave(member), deleteAccount(owner)]],
  ['two deletions', () => [transfer(owner, member), deleteAccount(owner), deleteAccount(member)]],
])('exactly one owner is left when a transfer races with: %s', async (_race, start) => {
  expect(await Promise.all(start())).not.toContainEqual(expect.stringContaining('error'));
  const { ownerId, memberIds } = await stored.trip(trip);
  expect(memberIds).toContain(ownerId);
  expect(await roles()).toEqual(
    Object.fromEntries(memberIds.map((id) => [id, id === ownerId ? 'owner' : 'member'])),
  );
});
