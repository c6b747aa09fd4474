import { addDays } from '@wayhuddle/domain';
import { addStop, deleteStop, editStop, notBegun, wayTo } from './steps/itinerary';
import { createTrip } from './steps/trips';
import { expect, expectAccessible, holdCalls, near, router, seed, stored, test } from './support';

const tag = '@itinerary';
const tall = { viewport: { width: 390, height: 2600 } };
const aTime = /^~[\d hmin]+ by car$/;
const routeOf = (duration: number, snapped = 5) => ({
  code: 'Ok',
  routes: [{ duration }],
  waypoints: [{ distance: 5 }, { distance: snapped }],
});

test('every chip gives a real time, or the reason why there is none', { tag }, async ({ person }) => {
  const pair = (from, to, chip: string | RegExp, requests: number, fields = {}) => ({
    from: near(from),
    to: { ...near(to), title: to, ...fields },
    chip,
    requests,
  });
  const hotel = near('Nakasu');
  const honolulu = pair('Griffith Observatory', 'Waikiki Beach', 'unavailable', 1);
  const zion = pair('Fountains of Bellagio', 'Zion National Park', /^~2 h 40 min by car40 min short$/, 1, {
    startTime: '12:00',
  });
  const days = [
    pair('Victoria Peak', 'Senado Square', /^—Hong Kong to Maca[ou]$/, 0),
    pair('Castillo San Felipe del Morro', 'Bayfront Park', /^—Puerto Rico to U/, 0),
    pair('Strasbourg Cathedral', 'Kehl Station', '—France to Germany', 0),
    pair('National Library of Kosovo', 'Prizren Fortress', aTime, 1),
    pair('British Museum', 'Edinburgh Castle', aTime, 1),
    pair('Seoul Station', 'Busan Station', 'By train', 0, { reachedBy: 'train', startTime: '09:30' }),
    { from: hotel, to: { ...hotel, title: 'Back again' }, chip: 'Same place', requests: 0 },
    honolulu,
    zion,
  ];
  await router.answer(honolulu.to.match, 200, routeOf(9000, 3_800_000));
  await router.answer(zion.to.match, 200, routeOf(9600));
  const users = [await seed.user('Mina'), await seed.user('Jonas')];
  const trip = await seed.trip(users, { startDate: '2037-05-01', endDate: '2037-05-09' });
  await seed.stops(
    trip,
    days.flatMap(({ from, to }, index) => {
      const date = addDays(trip.startDate, index);
      return [
        { date, startTime: '09:00', ...from },
        { date, startTime: '20:00', ...to },
      ];
    }),
  );

  // The second to look costs the router nothing.
  for (const user of users) {
    const member = await person(user, tall);
    await member.openTrip(trip, 'Itinerary');
    for (const { to, chip } of days) await expect(wayTo(member, to.title)).toHaveText(chip);
    if (user === users[0]) await expectAccessible(member.page);
  }
  for (const { to, requests } of days) expect(await router.requests(to.match)).toHaveLength(requests);
});

test(
  'the pairs follow each change, and a late answer never crosses a border',
  { tag },
  async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    const [market, beach] = [near('Jagalchi Market'), near('Haeundae Beach')];
    await seed.stops(trip, [
      { title: 'Market', startTime: '09:00', ...market },
      { title: 'Beach', startTime: '15:00', ...beach },
    ]);
    const mina = await person(user);
    await mina.openTrip(trip, 'Itinerary');
    await expect(wayTo(mina, 'Beach')).toHaveText(aTime);
    const direct = await wayTo(mina, 'Beach').innerText();

    await addStop(mina, { title: 'Lunch', start: '12:00', place: 'Gwangalli Beach' });
    await expect(wayTo(mina, 'Lunch')).toHaveText(aTime);
    await expect(wayTo(mina, 'Beach')).toHaveText(aTime);
    await expect(wayTo(mina, 'Beach')).not.toHaveText(direct);
    await deleteStop(mina, 'Lunch');
    await expect(wayTo(mina, 'Beach')).toHaveText(direct);
    expect(await router.requests(`${market.match};${beach.match}`)).toHaveLength(1);

    const release = await holdCalls(mina, 'travelTime');
    await editStop(mina, 'Beach', { start: '07:00' });
    await expect(wayTo(mina, 'Market').getByRole('progressbar')).toBeVisible();
    await editStop(mina, 'Market', { place: 'Nakasu' });
    const answer = mina.page.waitForResponse('**/travelTime');
    release();
    expect((await (await answer).json()).result.leg.state).toBe('ok');
    await expect(wayTo(mina, 'Market')).toHaveText('—South Korea to Japan');
    expect(await router.requests(`${beach.match};`)).toHaveLength(1);
  },
);

test(
  'offline, stored times and borders show, and the rest are filled in later',
  { tag },
  async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    await seed.stops(trip, [
      { title: 'Market', startTime: '09:00', ...near('Jagalchi Market') },
      { title: 'Airport', startTime: '14:00', ...near('Gimhae International Airport') },
      { title: 'Ramen', startTime: '19:00', ...near('Nakasu') },
      { title: 'Swim', date: addDays(trip.startDate, 1), startTime: '07:00', ...near('Haeundae Beach') },
    ]);
    const mina = await person(user);
    await mina.openTrip(trip, 'Itinerary');
    await expect(wayTo(mina, 'Airport')).toHaveText(aTime);

    await mina.goOffline();
    await editStop(mina, 'Swim', { date: trip.startDate });
    await mina.restart();
    await mina.openTrip(trip);
    await expect(wayTo(mina, 'Market')).toHaveText('Needs connection');
    await expect(wayTo(mina, 'Airport')).toHaveText(aTime);
    await expect(wayTo(mina, 'Ramen')).toHaveText('—South Korea to Japan');

    await mina.tab('Chat').tap();
    await mina.goOnline();
    await expect.poll(() => stored.records(trip, 'legs')).toHaveLength(2);
    await mina.tab('Itinerary').tap();
    await expect(wayTo(mina, 'Market')).toHaveText(aTime);
  },
);

test(
  'a trip that cannot reach the server says that its times need a connection',
  { tag },
  async ({ person }) => {
    const mina = await person(await seed.user('Mina'));
    await mina.page.route('**/createTrip', (route) => route.abort());
    await createTrip(mina, 'Busan');
    await mina.tab('Itinerary').tap();
    await addStop(mina, { title: 'Market', start: '09:00', place: 'Jagalchi Market' });
    await addStop(mina, { title: 'Lanes', start: '11:00', place: 'Gamcheon Culture Village' });
    await expect(wayTo(mina, 'Lanes')).toHaveText('Needs connection');

    await mina.page.unroute('**/createTrip');
    await expect(wayTo(mina, 'Lanes')).toHaveText(aTime);
  },
);

test(
  'a failing router gives "unavailable", and the times come once it is well',
  { tag },
  async ({ person }) => {
    const faults = {
      Hang: (match: string) => router.hold(match),
      Invalid: (match: string) => router.answer(match, 400, { code: 'InvalidQuery' }),
      Throttled: (match: string) => router.answer(match, 429),
      Crashed: (match: string) => router.answer(match, 500),
      Portal: (match: string) => router.answer(match, 200, '<html>Sign in</html>'),
      Partial: (match: string) => router.answer(match, 200, { code: 'Ok', routes: [{}] }),
    };
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    const stops = ['Start', ...Object.keys(faults)].map((title, index) => ({
      title,
      ...near(index % 2 ? 'Busan Station' : 'Jagalchi Market'),
    }));
    const cures = await Promise.all(stops.slice(1).map(({ title, match }) => faults[title](`;${match}`)));
    await seed.stops(trip, stops);
    const mina = await person(user, tall);
    await mina.openTrip(trip, 'Itinerary');
    await expect(mina.text('unavailable')).toHaveCount(6);

    await Promise.all(cures.map((cure) => cure()));
    await expect(mina.text(aTime)).toHaveCount(6, { timeout: 60_000 });
    for (const { match } of stops) expect((await router.requests(`;${match}`)).length).toBeLessThanOrEqual(3);
  },
);

test('a tap on "unavailable" asks afresh where no route was found', { tag }, async ({ person }) => {
  const user = await seed.user('Mina');
  const trip = await seed.trip([user], notBegun);
  const beach = near('Haeundae Beach');
  await seed.stops(trip, [near('Jagalchi Market'), { title: 'Beach', ...beach }]);
  const reopenRoad = await router.answer(beach.match, 400, { code: 'NoRoute' });
  const mina = await person(user);
  await mina.openTrip(trip, 'Itinerary');
  await expect(wayTo(mina, 'Beach')).toHaveText('unavailable');

  await reopenRoad();
  await mina.text('unavailable').tap();
  await expect(wayTo(mina, 'Beach')).toHaveText(aTime);
  expect(await router.requests(beach.match)).toHaveLength(2);
});
