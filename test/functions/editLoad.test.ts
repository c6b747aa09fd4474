import { maxCount } from '@wayhuddle/domain';
import { admin, newId, seed, stored } from '../support/seed';
import { newWriter } from './editing';
import { newGroup, times } from './server';

test('a full trip refuses additions and restorations until a deletion makes room', async () => {
  const { owner, trip } = await newGroup();
  const mina = newWriter(owner, trip);
  const guests = times(maxCount.guests + 1, () => mina.add('guests', { name: 'Guest' }));
  const full = 'A trip can hold at most 50 guests. Delete some to make room.';
  expect(await mina.refusals(...guests)).toEqual([...times(maxCount.guests, () => null), full]);

  const change = (changes) => mina.change('guests', guests[0].recordId, changes);
  expect(await mina.refusals(change({ name: 'Grandma' }), change({ deleted: true }))).toEqual([null, null]);
  expect(await mina.refusals(mina.add('guests', { name: 'Uncle' }), change({ deleted: false }))).toEqual([
    null,
    full,
  ]);
});

test.each(['stops', 'expenses', 'checklist'])(
  'of two who race for the last place in %s, one gets it',
  async (name) => {
    const { owner, member, trip } = await newGroup();
    await admin.db.doc(`trips/${trip.id}/counts/records`).set({ [name]: maxCount[name] - 1 });
    const writers = [owner, member].map((user) => newWriter(user, trip));
    const refusals = await Promise.all(writers.map((writer) => writer.refusals(writer.add(name))));
    expect(refusals.flat().filter(Boolean)).toEqual([expect.stringContaining('at most')]);
    expect(await stored.records(trip, name)).toHaveLength(1);
  },
);

test('a batch holds at most 100 edits', async () => {
  const { owner, trip } = await newGroup();
  const mina = newWriter(owner, trip);
  const edits = times(maxCount.editsPerRequest + 1, () => mina.add('expenses'));
  await expect(mina.send(...edits)).rejects.toMatchObject({ details: { reason: 'invalid' } });
  await mina.send(...edits.slice(0, -1));
  expect(await stored.records(trip, 'expenses')).toHaveLength(maxCount.editsPerRequest);
});

describe('twenty clients editing one trip at once', () => {
  let trip, writers;
  beforeEach(async () => {
    const people = times(20, () => ({ id: newId(), displayName: 'Someone' }));
    trip = await seed.trip(people);
    writers = people.map((person) => newWriter(person, trip));
  });

  test('all add their records, and the count is exact', async () => {
    await Promise.all(
      writers.map(async (writer) => {
        for (const size of [5, 1, 4]) await writer.send(...times(size, () => writer.add('expenses')));
      }),
    );
    expect(await stored.records(trip, 'expenses')).toHaveLength(200);
    expect(await stored.document(`trips/${trip.id}/counts/records`)).toMatchObject({ expenses: 200 });
  });

  test('all tick the same item, and no tick is lost', async () => {
    const [{ id }] = await seed.checklist(trip, [{ forEveryone: true }]);
    const tick = (writer) => writer.change('checklist', id, { ticks: { [writer.envelope.authorId]: true } });
    await Promise.all(writers.map((writer) => writer.send(tick(writer))));
    const ticks = Object.fromEntries(trip.memberIds.map((userId) => [userId, true]));
    expect(await stored.records(trip, 'checklist')).toMatchObject([{ ticks, rev: 21 }]);
  });
});
