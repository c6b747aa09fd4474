import { FieldValue } from 'firebase-admin/firestore';
import { profileScope, tripsScope } from '../../app/sync/ports';
import { admin, newId, seed, stored } from '../support/seed';
import { openPhone, twoPhones } from './phone';

test('a trip made offline reaches the server with all that was put in it', async () => {
  const [minaUser, jonasUser] = await Promise.all([seed.user('Mina'), seed.user('Jonas')]);
  const tripId = newId();
  const mina = await openPhone(minaUser, tripId);
  mina.setOnline(false);
  await mina.engine.submit([mina.make.trip()]);
  await mina.engine.submit([mina.make.message('Who is in?'), mina.make.expense('Ferry', '20')]);
  await mina.engine.submit([mina.make.edit('trips', tripId, { name: 'Jeju in May' })]);
  await mina.restart();
  expect(mina.records('trips')).toMatchObject([{ name: 'Jeju in May', rev: 0 }]);
  expect(mina.view('stops')).toMatchObject({ state: 'ready', records: [] });

  mina.setOnline(true);
  await mina.allSent();
  const { code } = await seed.invite((await stored.trip({ id: tripId }))!);
  const jonas = await openPhone(jonasUser, tripId);
  await jonas.engine.adopt(tripsScope, (await jonas.remote.call('joinTrip', { code })).trip);
  await jonas.engine.submit([jonas.make.message('Me')]);
  for (const phone of [mina, jonas]) {
    await Promise.all([phone.has(2, 'messages'), phone.has(1, 'expenses'), phone.has(2, 'members')]);
    expect(phone.texts()).toEqual(['Who is in?', 'Me']);
    expect(phone.records('trips')).toMatchObject([{ name: 'Jeju in May', ownerId: mina.id }]);
    expect(phone.notices).toEqual([]);
  }
});

test('a profile changed offline reaches the server', async () => {
  const { mina, jonas } = await twoPhones();
  await mina.has(1, 'users');
  mina.setOnline(false);
  const changes = { homeCurrency: 'EUR', blocked: { [jonas.id]: true } };
  await mina.engine.submit([{ ...profileScope, recordId: mina.id, changes }]);
  expect(mina.records('users')).toMatchObject([changes]);
  mina.setOnline(true);
  await mina.allSent();
  expect(await stored.profile(mina)).toMatchObject({ ...changes, displayName: 'Mina', rev: 2 });
});

test('a change to the trip by someone who does not own it is rolled back', async () => {
  const { trip, jonas } = await twoPhones();
  await jonas.engine.submit([jonas.make.edit('trips', trip.id, { name: 'Mine now' })]);
  await jonas.allSent();
  expect(jonas.notices).toMatchObject([{ type: 'refused', reason: 'Only the trip’s owner can change it' }]);
  expect(jonas.records('trips')).toMatchObject([{ name: trip.name }]);
});

test('changes to one document from two devices at once are merged, not refused', async () => {
  const { trip, users, mina } = await twoPhones();
  const tablet = await openPhone(users[0], trip.id);
  await tablet.has(1, 'trips');
  const days = Array.from({ length: 15 }, (_, index) => `2099-05-${10 + index}`);
  await Promise.all([
    mina.engine.submit(days.map((name) => mina.make.edit('trips', trip.id, { name }))),
    tablet.engine.submit(
      days.map((day) => mina.make.edit('trips', trip.id, { startDate: day, endDate: day })),
    ),
  ]);
  await Promise.all([mina.allSent(), tablet.allSent()]);
  expect([...mina.notices, ...tablet.notices]).toEqual([]);
  expect(await stored.trip(trip)).toMatchObject({ name: days.at(-1), endDate: days.at(-1), rev: 31 });
});

describe('losing a trip', () => {
  test.each(['message', 'item'] as const)(
    'is told once, to someone removed with a %s queued',
    async (kind) => {
      const { trip, mina, jonas } = await twoPhones();
      jonas.setOnline(false);
      await jonas.engine.submit([jonas.make[kind]('one'), jonas.make[kind]('two')]);
      await mina.remote.call('removeMember', { tripId: trip.id, userId: jonas.id });
      await mina.has(1, 'members');
      jonas.setOnline(true);
      await jonas.has(0, 'members');

      expect(jonas.notices).toMatchObject([
        { type: 'trip-lost', trip: { id: trip.id }, entries: { length: 2 } },
      ]);
      expect([...jonas.records('trips'), ...jonas.waiting()]).toEqual([]);
      expect([...jonas.storage.values].join()).not.toContain(trip.id);
      expect(await stored.records(trip, kind === 'item' ? 'checklist' : 'messages')).toEqual([]);
    },
  );

  test('is told to someone who is looking at it when it is deleted', async () => {
    const { trip, mina, jonas } = await twoPhones();
    await mina.remote.call('deleteTrip', { tripId: trip.id });
    await jonas.has(0, 'members');
    expect(jonas.notices).toMatchObject([{ type: 'trip-lost', trip: { name: trip.name }, entries: [] }]);
    expect([...jonas.storage.values].join()).not.toContain(trip.id);
  });

  test('is undone by joining again', async () => {
    const { trip, mina, jonas } = await twoPhones();
    await mina.engine.submit([mina.make.message('Before'), mina.make.item('Passport')]);
    await Promise.all([jonas.has(1, 'messages'), jonas.has(1, 'checklist')]);
    await jonas.remote.call('leaveTrip', { tripId: trip.id });
    await jonas.engine.forgetTrip(trip.id);
    const { code } = await seed.invite(trip);
    await jonas.engine.adopt(tripsScope, (await jonas.remote.call('joinTrip', { code })).trip);
    for (const collection of ['messages', 'checklist'] as const) {
      await jonas.engine.show({ collection, tripId: trip.id });
      await jonas.has(1, collection);
    }
    expect(jonas.texts()).toEqual(['Before']);
  });
});

test('a second account on one device neither sees nor sends anything of the first', async () => {
  const { trip, users, mina: shared } = await twoPhones();
  const [mina, jonas] = users;
  await seed.trip([mina], { name: 'Mina alone' });
  await shared.has(2, 'trips');

  await shared.signIn(jonas);
  await shared.engine.submit([shared.make.message('By Mina'), shared.make.expense('By Mina', '5')]);
  expect(await shared.engine.flush()).toBe(false);
  expect(shared.notices).toEqual([]);

  await shared.restart(jonas);
  expect(shared.waiting()).toEqual([]);
  await shared.engine.submit([shared.make.message('By Jonas', { senderId: jonas.id })]);
  await Promise.all([shared.has(1, 'messages'), shared.has(1, 'users')]);
  const shown = (['users', 'trips', 'messages', 'expenses'] as const).map(shared.records);
  expect(shown).toMatchObject([[{ id: jonas.id }], [{ id: trip.id }], [{ text: 'By Jonas' }], []]);
  expect(await stored.records(trip, 'messages')).toHaveLength(1);
  expect(await stored.records(trip, 'expenses')).toEqual([]);

  shared.engine.stop();
  await shared.signIn(mina);
  await shared.restart(mina);
  await Promise.all([shared.has(2, 'messages'), shared.has(1, 'expenses')]);
  expect(shared.records('messages')[1]).toMatchObject({ text: 'By Mina', senderId: mina.id });
  expect(await stored.records(trip, 'expenses')).toMatchObject([{ createdBy: mina.id }]);
});

test('a malformed record is reported and left out, and the rest arrive', async () => {
  const { trip, mina } = await twoPhones();
  const now = FieldValue.serverTimestamp();
  await admin.db.doc(`trips/${trip.id}/expenses/broken`).set({ title: 7, rev: 1, syncedAt: now });
  await admin.db.doc(`trips/${trip.id}/messages/broken`).set({ text: null, sentAt: now, syncedAt: now });
  await Promise.all([seed.expenses(trip, [{ title: 'Taxi' }]), seed.messages(trip, [{ text: 'hi' }])]);
  await Promise.all([mina.has(1, 'expenses'), mina.has(1, 'messages')]);
  expect([mina.records('expenses'), mina.texts()]).toMatchObject([[{ title: 'Taxi' }], ['hi']]);
  const reports = mina.reported.map(({ message }) => message).join();
  expect(reports).toMatch(/Malformed \w+ in expenses/);
  expect(reports).toMatch(/Malformed \w+ in messages/);
});
