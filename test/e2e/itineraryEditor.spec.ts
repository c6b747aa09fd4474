import {
  deleteStop,
  editStop,
  fillStop,
  notBegun,
  pickPlace,
  saveStop,
  searchPlaces,
  stopRow,
  wayTo,
} from './steps/itinerary';
import { at, expect, expectAccessible, holdCalls, newId, placeFinder, seed, stored, test } from './support';

const tag = '@itinerary';
const results = (phone) => phone.page.getByTestId('place-result');

test('the editor checks what is typed, and asks before anything is lost', { tag }, async ({ person }) => {
  const user = await seed.user('Mina');
  const trip = await seed.trip([user], notBegun);
  const [, arrival] = await seed.stops(trip, [
    at('Seoul Station'),
    { title: 'Arrive', ...at('Busan Station') },
  ]);
  const mina = await person(user);
  await mina.openTrip(trip, 'Itinerary');

  await mina.button('Add stop').tap();
  await fillStop(mina, { title: '   ' });
  await mina.field('Note (optional)').fill('가'.repeat(1001));
  await mina.text('Ends next day').tap();
  await mina.button('Save').tap();
  await expect(mina.text('Give the stop a title')).toBeVisible();
  await expect(mina.text('Use at most 1,000 characters')).toBeVisible();
  await expect(mina.text(/^Choose an end time/)).toBeVisible();
  await expectAccessible(mina.page);
  await mina.button('Close').tap();
  await mina.button('Discard').tap();

  await editStop(mina, 'Arrive', {});
  await stopRow(mina, 'Arrive').tap();
  await mina.button('Delete stop').tap();
  await mina.button('Cancel').tap();
  await mina.page.evaluate(() => (window.open = (link) => void (document.title = String(link))));
  await mina.button('Open in maps').tap();
  await expect(mina.page).toHaveTitle('geo:35.115100,129.041500?q=35.115100,129.041500(Busan%20Station)');
  await mina.page.getByRole('radio', { name: 'Train' }).tap();
  await saveStop(mina);
  await expect(wayTo(mina, 'Arrive')).toHaveText('By train');

  // Saving it unchanged wrote nothing, and the second save only what had changed.
  const saved = () => stored.document(`trips/${trip.id}/stops/${arrival.id}`);
  await expect.poll(saved).toMatchObject({ reachedBy: 'train', rev: 2 });
  expect(Object.keys((await saved()).fieldTimes)).toEqual(['reachedBy']);
});

test(
  'a deletion wins over an offline edit, but costs nobody the editor they have open',
  { tag },
  async ({ person }) => {
    const users = [await seed.user('Mina'), await seed.user('Jonas')];
    const trip = await seed.trip(users);
    await seed.stops(trip, [{ title: 'Museum' }, { title: 'Dinner' }]);
    const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
    await mina.openTrip(trip, 'Itinerary');
    await jonas.openTrip(trip, 'Itinerary');
    await expect(stopRow(jonas, 'Museum')).toBeVisible();

    await jonas.goOffline();
    await deleteStop(mina, 'Museum');
    await editStop(jonas, 'Museum', { title: 'Gallery' });
    await stopRow(jonas, 'Dinner').tap();
    await fillStop(jonas, { title: 'Late dinner' });
    await deleteStop(mina, 'Dinner');
    await jonas.goOnline();
    await expect(jonas.text('Mina just deleted this. Saving brings it back.')).toBeVisible();
    await saveStop(jonas);
    for (const { page } of [mina, jonas]) await expect(page.getByTestId('stop')).toHaveText([/Late dinner/]);
  },
);

test(
  'place search leans to the trip, and an older answer never replaces a newer',
  { tag },
  async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    await seed.stops(trip, [at('Nakasu')]);
    const mina = await person(user);
    await mina.openTrip(trip, 'Itinerary');
    await mina.button('Add stop').tap();

    const isForPalace = (request) => request.postData()?.includes('Gyeongbokgung') ?? false;
    const release = await holdCalls(mina, 'placeSearch', 'Gyeongbokgung');
    await Promise.all([mina.page.waitForRequest(isForPalace), searchPlaces(mina, 'Gyeongbokgung')]);
    const lateAnswer = mina.page.waitForEvent('requestfinished', isForPalace);
    await mina.field('Search places').fill('Station');
    await expect(results(mina).first()).toHaveText(/^Hakata StationFukuoka, .*Japan$/);
    release();
    await lateAnswer;
    await expectAccessible(mina.page);
    await expect(mina.text('© OpenStreetMap contributors')).toBeVisible();

    await results(mina).first().tap();
    await expect(mina.field('Title')).toHaveValue('Hakata Station');
    await saveStop(mina);
    await expect
      .poll(() => stored.records(trip, 'stops'))
      .toContainEqual(expect.objectContaining(at('Hakata Station')));

    await stopRow(mina, 'Hakata Station').tap();
    await pickPlace(mina, 'Ohori Park');
    await expect(mina.field('Title')).toHaveValue('Ohori Park');
  },
);

test(
  'without a result, a provider or a signal, a place can be kept as typed',
  { tag },
  async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    await seed.stops(trip, [at('Seoul Station'), { title: 'Sleep', ...at('Nakasu') }]);
    const mina = await person(user);
    await mina.openTrip(trip, 'Itinerary');
    await stopRow(mina, 'Sleep').tap();

    const unknown = newId();
    const cure = await placeFinder.answer(unknown, 500);
    await searchPlaces(mina, unknown);
    await expect(mina.text('Place search is unavailable')).toBeVisible();
    await cure();
    await mina.button('Try again').tap();
    await expect(mina.text(/^No places found/)).toBeVisible();
    await mina.field('Search places').fill('x'.repeat(201));
    await expect(mina.text('Use at most 200 characters')).toBeVisible();

    await mina.goOffline();
    await mina.field('Search places').fill(' 이모네 집 ');
    await expect(mina.text('Needs connection')).toBeVisible();
    await mina.button(/^Keep “이모네 집” as typed/).tap();
    await mina.button('Close').tap();
    await mina.button('Keep editing').tap();
    await saveStop(mina);
    await expect(stopRow(mina, 'Sleep')).toHaveText(/Sleep이모네 집$/);
    await expect(wayTo(mina, 'Sleep')).toBeHidden();

    await stopRow(mina, 'Sleep').tap();
    await searchPlaces(mina, '');
    await mina.button(/^Seoul Station/).tap();
    await saveStop(mina);
    await expect(wayTo(mina, 'Sleep')).toHaveText('Same place');
  },
);

test(
  '"Near me" asks for the location only when tapped, and a refusal leaves typing',
  { tag },
  async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    const mina = await person(user);
    const asked: string[] = [];
    await mina.page.exposeFunction('noteAsked', (name: string) => asked.push(name));
    await mina.page.evaluate(() => {
      const query = navigator.permissions.query.bind(navigator.permissions);
      navigator.permissions.query = (permission) =>
        window.noteAsked(permission.name).then(() => query(permission));
    });
    await mina.openTrip(trip, 'Itinerary');
    await mina.button('Add stop').tap();
    await searchPlaces(mina, 'Nakasu');
    await expect(results(mina).first()).toContainText('Nakasu');
    expect(asked).toEqual([]);

    await mina.button('Clear').tap();
    await mina.button('Near me').tap();
    await expect(mina.text('Location is not allowed. Type a place to search instead.')).toBeVisible();
    expect(asked).toEqual(['geolocation']);
    await mina.field('Search places').fill('Ohori');
    await expect(results(mina).first()).toContainText('Ohori Park');

    const { lat: latitude, lng: longitude } = at('Jagalchi Market');
    await mina.context.setGeolocation({ latitude, longitude });
    await mina.context.grantPermissions(['geolocation']);
    await mina.button('Clear').tap();
    await mina.button('Near me').tap();
    await expect(results(mina).first()).toContainText('Jagalchi Market');
  },
);
