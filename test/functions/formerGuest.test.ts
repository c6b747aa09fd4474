import { FORMER_MEMBER_NAME } from '@wayhuddle/domain';
import { seed, stored } from '../support/seed';
import { call, newGroup } from './server';

test('deleting an account also erases the name that its owner had as a guest', async () => {
  const { member, trip, tripId } = await newGroup();
  const [theirs, other] = await seed.guests(trip, [
    { name: 'Jonas Weber', claimedBy: member.id },
    { name: 'Hana' },
  ]);
  await call(member, 'deleteAccount');

  const now = ({ id }) => stored.document(`trips/${tripId}/guests/${id}`);
  expect(await now(theirs)).toMatchObject({ ...theirs, name: FORMER_MEMBER_NAME, rev: 2 });
  expect(await now(other)).toMatchObject(other);
});
