import { addDays, localDay } from '@wayhuddle/domain';
import { holdForMenu } from './steps/chat';
import {
  addStop,
  dayPill,
  editStop,
  fillStop,
  saveStop,
  stopRow,
  toggleCompact,
  topHeaderText,
} from './steps/itinerary';
import { fromTripMenu } from './steps/trips';
import { expect, expectAccessible, seed, stored, test, untilTripsAreFetched } from './support';

const tag = '@itinerary';
const today = localDay(Date.now());
const topOf = async (locator) => Math.round((await locator.boundingBox())?.y);
const scrollBy = (phone, top: number) =>
  phone.page.getByTestId('itinerary').evaluate((list, top) => list.scrollBy({ top }), top);
const slidePills = (phone, left: number) =>
  phone.page.getByTestId('day-pills').evaluate((pills, left) => (pills.scrollLeft = left), left);

/** The day's first stop lies right below its header at the top of the list, with no gap and nothing hidden. */
async function expectDayAtTop(phone, day: number) {
  await expect.poll(() => topHeaderText(phone)).toContain(`Day ${day} `);
  const gap = async () => {
    const y = await topOf(phone.page.getByTestId('itinerary'));
    const { height } = await phone.page.getByTestId('stuck-day').boundingBox();
    return Math.abs((await topOf(stopRow(phone, `${day}a`))) - y - height);
  };
  await expect.poll(gap).toBeLessThan(6);
}

/** Sixty days of four stops each, from "1a" to "60d". Today is day 31. */
async function longTrip() {
  const user = await seed.user('Mina');
  const trip = await seed.trip([user], { startDate: addDays(today, -30), endDate: addDays(today, 29) });
  const stops = Array.from({ length: 240 }, (_, index) => {
    const [day, turn] = [Math.floor(index / 4), index % 4];
    const title = `${day + 1}${'abcd'[turn]}`;
    return { title, note: `Note on ${title}`, date: addDays(trip.startDate, day), startTime: `1${turn}:00` };
  });
  await seed.stops(trip, stops);
  return { user, trip };
}

test('it opens on today, and the day pills jump and follow the scroll', { tag }, async ({ person }) => {
  const { user, trip } = await longTrip();
  const mina = await person(user);
  await mina.openTrip(trip, 'Itinerary');
  await expect.poll(() => topHeaderText(mina)).toMatch(/^Korea in springDay 31 · .*Today$/);
  await expect(dayPill(mina, 31)).toBeChecked();
  await expect(dayPill(mina, 31)).toBeInViewport({ ratio: 1 });
  await expectDayAtTop(mina, 31);

  await test.step('a change of width keeps the day', async () => {
    for (const width of [600, 390]) {
      await mina.page.setViewportSize({ width, height: 844 });
      await expect
        .poll(async () => (await stopRow(mina, '31a').boundingBox())?.width)
        .toBeCloseTo(width - 34, -1);
      await expectDayAtTop(mina, 31);
    }
  });

  await dayPill(mina, 33).tap();
  await expectDayAtTop(mina, 33);
  await scrollBy(mina, 450);
  await expect.poll(() => topHeaderText(mina)).toContain('Day 34');
  await expect(dayPill(mina, 34)).toBeChecked();
  expect(await mina.page.getByTestId('stop').count()).toBeLessThan(40);

  const place = await topOf(stopRow(mina, '35a'));
  await editStop(mina, '35a', { title: 'Renamed' });
  await expect.poll(() => topOf(stopRow(mina, 'Renamed'))).toBe(place);

  await mina.button('Add stop').tap();
  await expect(mina.page.getByLabel('Date', { exact: true })).toHaveValue(addDays(today, 4));
  await fillStop(mina, { title: 'Far back', date: addDays(trip.startDate, 4) });
  await saveStop(mina);
  await expect(stopRow(mina, 'Far back')).toBeInViewport();
  await expect(dayPill(mina, 5)).toBeChecked();

  await slidePills(mina, 9999);
  await dayPill(mina, 60).tap();
  await expect(stopRow(mina, '60d')).toBeInViewport();
  await expect(dayPill(mina, 60)).toBeChecked();
  await expect
    .poll(() => topOf(mina.text('Note on 60d')))
    .toBeLessThan((await topOf(mina.button('Add stop'))) - 32);

  await slidePills(mina, 0);
  await dayPill(mina, 2).tap();
  await expectDayAtTop(mina, 2);

  await seed.stops(trip, [{ title: 'Added above', startTime: '23:00' }]);
  await expect(stopRow(mina, 'Added above')).toBeAttached();
  await expectDayAtTop(mina, 2);
});

test('after a stop is added from the chat, it opens on that stop', { tag }, async ({ person }) => {
  const { user, trip } = await longTrip();
  await seed.messages(trip, [{ text: 'Night market' }, { text: 'Tea house' }]);
  const mina = await person(user);
  await mina.openTrip(trip);
  await untilTripsAreFetched(mina);
  // The second time, the itinerary is already drawn behind the chat.
  for (const [title, day] of Object.entries({ 'Night market': 51, 'Tea house': 12 })) {
    await mina.tab('Chat').tap();
    await holdForMenu(mina, mina.text(title));
    await mina.button('Add to itinerary').tap();
    await fillStop(mina, { date: addDays(trip.startDate, day - 1) });
    await saveStop(mina);
    await mina.tab('Itinerary').tap();
    await expect(stopRow(mina, title)).toBeInViewport();
    await expect(dayPill(mina, day)).toBeChecked();
  }
});

test('compact view keeps your place, and is remembered for each trip', { tag }, async ({ person }) => {
  const { user, trip } = await longTrip();
  const other = await seed.trip([user], { name: 'Lisbon' });
  await seed.stops(other, [{ note: 'Bring a hat' }]);
  const mina = await person(user, { locale: 'en-GB' });
  await mina.openTrip(trip, 'Itinerary');
  await dayPill(mina, 33).tap();
  await expectDayAtTop(mina, 33);

  await toggleCompact(mina);
  await expect(stopRow(mina, '33a')).toHaveText('10:0033a');
  await expectDayAtTop(mina, 33);
  await expectAccessible(mina.page);

  const nextHeader = mina.page.getByTestId('day').filter({ hasText: 'Day 34' });
  const place = await topOf(nextHeader);
  await nextHeader.getByRole('button').tap();
  await expect(mina.text('Note on 34a')).toBeInViewport();
  await expect.poll(async () => Math.abs((await topOf(nextHeader)) - place)).toBeLessThan(3);

  await toggleCompact(mina);
  await mina.button('Back').tap();
  await mina.openTrip(other, 'Itinerary');
  await expect(mina.text('Bring a hat')).toBeVisible();
  await mina.restart();
  await mina.openTrip(trip);
  await expect(stopRow(mina, '31a')).toHaveText('10:0031a');
  await expectDayAtTop(mina, 31);
});

test('no stop blinks out while the view changes', { tag }, async ({ person }) => {
  const { user, trip } = await longTrip();
  const mina = await person(user, { locale: 'en-GB' });
  await mina.openTrip(trip, 'Itinerary');
  await expectDayAtTop(mina, 31);

  const seen = await mina.page.getByTestId('itinerary').evaluateHandle((list) => {
    const frames = new Set<string>();
    (function look() {
      const { top, bottom } = list.getBoundingClientRect();
      const inSight = [...list.querySelectorAll('[data-testid=stop]')].filter((stop) => {
        const { y } = stop.getBoundingClientRect();
        return y > top && y < bottom;
      });
      frames.add(
        inSight
          .map(({ textContent }) => textContent)
          .sort()
          .join(),
      );
      requestAnimationFrame(look);
    })();
    return frames;
  });
  for (let time = 0; time < 3; time++) {
    // The rows above the window are drawn last.
    await toggleCompact(mina);
    await expect(stopRow(mina, '29d')).toHaveText('13:0029d');
    await toggleCompact(mina);
    await expect(stopRow(mina, '30d')).toContainText('Note on 30d');
    await expectDayAtTop(mina, 31);
  }
  expect(await seen.evaluate((frames) => [...frames])).toHaveLength(2);
});

test('an empty day offers to be planned, and everyone sees the new stop', { tag }, async ({ person }) => {
  const users = [await seed.user('Mina'), await seed.user('Jonas')];
  const trip = await seed.trip(users, { startDate: '2037-03-27', endDate: '2037-03-30' });
  const mina = await person(users[0], { timezoneId: 'Europe/Berlin', locale: 'de-DE' });
  const jonas = await person(users[1], { timezoneId: 'Pacific/Honolulu', locale: 'en-GB' });
  await mina.openTrip(trip, 'Itinerary');
  await jonas.openTrip(trip, 'Itinerary');
  await expect(mina.text('Nothing planned')).toHaveCount(4);

  await mina.button(/^Nothing planned.*Mar 29/).tap();
  await fillStop(mina, { title: ' Night bus ', start: '22:40', end: '05:15' });
  await mina.button('Save').tap();
  await expect(mina.text(/^Choose an end after the start/)).toBeVisible();
  await mina.text('Ends next day').tap();
  await expect(mina.text(/^Choose an end/)).toBeHidden();
  await saveStop(mina);
  await expect(stopRow(mina, 'Night bus')).toHaveText('22:4005:15 +1Night bus');
  await expect(stopRow(jonas, 'Night bus')).toHaveText('22:4005:15 +1Night bus');
  await expect(jonas.button(/^Nothing planned.*Mar 29/)).toBeHidden();

  await addStop(jonas, { title: 'Sunrise', date: '2037-03-30', start: '05:00' });
  await expect(mina.text('Overlaps “Night bus”')).toBeVisible();
});

test(
  'a stop that new trip dates leave behind shows its date and stays editable',
  { tag },
  async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], { startDate: '2037-05-01', endDate: '2037-05-05' });
    await seed.stops(trip, [{ title: 'First' }, { title: 'Second', date: '2037-05-04' }]);
    const mina = await person(user, { viewport: { width: 390, height: 1300 } });
    await mina.openTrip(trip, 'Itinerary');
    await expect(stopRow(mina, 'First')).toBeVisible();
    await fromTripMenu(mina, 'Edit trip');
    await mina.page.getByLabel('Start date').fill('2037-05-03');
    await mina.button('Save').tap();
    await mina.button('Keep their dates').tap();

    await expect(stopRow(mina, 'First')).toContainText('Fri, May 1, 2037');
    const header = (text: string) => mina.page.getByTestId('day').filter({ hasText: text });
    const order = [
      header('Day 2'),
      stopRow(mina, 'Second'),
      header('Day 3'),
      header('Outside trip dates'),
      stopRow(mina, 'First'),
    ];
    await expect(async () => {
      const tops = await Promise.all(order.map(topOf));
      for (const [index, top] of tops.slice(1).entries()) expect(top).toBeGreaterThan(tops[index]);
    }).toPass();

    await editStop(mina, 'First', { title: 'Renamed' });
    await expect
      .poll(() => stored.records(trip, 'stops'))
      .toContainEqual(expect.objectContaining({ title: 'Renamed', date: '2037-05-01' }));

    await stopRow(mina, 'Renamed').tap();
    await fillStop(mina, { date: '2037-05-02' });
    await mina.button('Save').tap();
    await expect(mina.text('Choose a day of the trip, May 3 – 7, 2037')).toBeVisible();
    await fillStop(mina, { date: '2037-05-03' });
    await saveStop(mina);
    await expect(stopRow(mina, 'Renamed')).toBeVisible();
    await expect(header('Outside trip dates')).toBeHidden();
  },
);
