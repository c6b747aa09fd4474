import { readFile } from 'node:fs/promises';
import { addDays } from '@wayhuddle/domain';
import ICAL from 'ical.js';
import { zoneAtHour } from '../support/zones';
import { editStop, saveStop, stopRow, wayTo } from './steps/itinerary';
import { fromTripMenu } from './steps/trips';
import { at, expect, expectAccessible, near, router, seed, test } from './support';

const tag = ['@itinerary', '@plan'];

async function airportIn25Minutes() {
  const airport = near('Gimhae International Airport');
  const waypoints = [{ distance: 5 }, { distance: 5 }];
  await router.answer(airport.match, 200, { code: 'Ok', routes: [{ duration: 1500 }], waypoints });
  return airport;
}

test(
  'Now / Next goes by the clock at the place, and gives no time to leave across a border',
  { tag },
  async ({ person }) => {
    // A zone in which it is just past noon, and a phone that is twelve hours away from it.
    const now = new Date();
    const here = { date: now.toISOString().slice(0, 10), timeZone: zoneAtHour(12, now) };

    const user = await seed.user('Mina');
    const trip = await seed.trip([user], {
      startDate: addDays(here.date, -1),
      endDate: addDays(here.date, 1),
    });
    await seed.stops(trip, [
      {
        title: 'Painted lanes',
        startTime: '11:00',
        endTime: '13:45',
        ...at('Gamcheon Culture Village'),
        ...here,
      },
      { title: 'Check in', startTime: '15:00', ...(await airportIn25Minutes()), ...here },
      { title: 'Ramen', startTime: '19:00', ...at('Nakasu'), ...here },
    ]);
    const timezoneId = zoneAtHour(0, now);
    const mina = await person(user, { locale: 'en-GB', timezoneId, viewport: { width: 390, height: 1200 } });
    const outlook = mina.page.getByTestId('now-next').filter({ visible: true });
    const plan = /^Now: Painted lanesuntil 13:45Next: Check in15:00Leave by 14:35 · ~25 min by car$/;
    await expect(outlook).toHaveText(plan);
    await expectAccessible(mina.page);

    await mina.openTrip(trip, 'Itinerary');
    await expect(outlook).toHaveText(plan);
    await editStop(mina, 'Check in', { start: '08:00' });
    await expect(outlook).toHaveText(/^Now: Painted lanesuntil 13:45Next: Ramen19:00$/);

    await stopRow(mina, 'Painted lanes').tap();
    await mina.text('Ends next day').tap();
    await saveStop(mina);
    await expect(outlook).toContainText('until 13:45 tomorrow');
  },
);

test('the itinerary is shared as text and as a calendar file, offline too', { tag }, async ({ person }) => {
  const user = await seed.user('Mina');
  const trip = await seed.trip([user], { startDate: '2037-05-01', endDate: '2037-05-03' });
  await seed.stops(trip, [
    { title: '자갈치, 아침', endTime: '10:30', note: 'Bring cash\nGate 2', ...at('Jagalchi Market') },
    { title: 'Check in', startTime: '14:30', ...(await airportIn25Minutes()) },
    { title: 'Ramen', startTime: '19:00', ...at('Nakasu') },
    { title: 'Night bus', date: '2037-05-03', startTime: '22:40', endTime: '05:15', endsNextDay: true },
  ]);
  const mina = await person(user, { locale: 'en-GB', timezoneId: 'America/Los_Angeles' });
  await mina.openTrip(trip, 'Itinerary');
  await expect(wayTo(mina, 'Check in')).toHaveText('~25 min by car');
  await mina.goOffline();

  await fromTripMenu(mina, 'Share as text');
  await expect(mina.text('Copied')).toBeVisible();
  expect((await mina.page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'Korea in spring',
    'May 1 – 3, 2037',
    '',
    'Day 1 · Fri, May 1, 2037',
    '09:00 – 10:30  자갈치, 아침',
    '    Jagalchi Market, Busan',
    '    Bring cash',
    '    Gate 2',
    '  ↓ ~25 min by car',
    '14:30  Check in',
    '    Gimhae International Airport, Busan',
    '  ↓ South Korea to Japan',
    '19:00  Ramen',
    '    Nakasu, Fukuoka',
    '',
    'Day 3 · Sun, May 3, 2037',
    '22:40 – 05:15 +1  Night bus',
  ]);

  const [file] = await Promise.all([
    mina.page.waitForEvent('download'),
    fromTripMenu(mina, 'Share as calendar file'),
  ]);
  expect(file.suggestedFilename()).toBe('Korea-in-spring.ics');
  const events = new ICAL.Component(
    ICAL.parse(await readFile(await file.path(), 'utf8')),
  ).getAllSubcomponents('vevent');
  expect(
    events.map((event) => new ICAL.Event(event)).map(({ startDate, summary }) => `${startDate} ${summary}`),
  ).toEqual([
    '2037-05-01T00:00:00Z 자갈치, 아침',
    '2037-05-01T05:30:00Z Check in',
    '2037-05-01T10:00:00Z Ramen',
    '2037-05-03T22:40:00 Night bus',
  ]);
});
