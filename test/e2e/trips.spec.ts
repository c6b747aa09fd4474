import { addDays, localDay } from '@wayhuddle/domain';
import { dialogButton, fromTripMenu } from './steps/trips';
import { admin, expect, seed, stored, test } from './support';

const tag = '@trips';
const day = (offset: number) => addDays(localDay(Date.now()), offset);

test(
  'Trips leads with the trip in progress, opens offline, and remembers the tab',
  { tag },
  async ({ person }) => {
    const mina = await person('Mina', { viewport: { width: 390, height: 1100 } });
    for (const [name, start] of Object.entries({ Older: -200, Later: 100, Current: -1, Recent: -50 })) {
      await seed.trip([mina], { name: `${name} trip`, startDate: day(start) });
    }
    await expect(mina.text(/^(Older|Later|Current|Recent) trip$/)).toHaveCount(4);
    await mina.openTrip({ name: 'Later trip' }, 'Checklist');

    await mina.goOffline();
    await mina.restart();
    await expect(
      mina.text(/^(Upcoming|Past|(Older|Later|Current|Recent) trip|Day 2 of 5|In 100 days)$/),
    ).toHaveText([
      'Upcoming',
      'Day 2 of 5',
      'Current trip',
      'Later trip',
      'In 100 days',
      'Past',
      'Recent trip',
      'Older trip',
    ]);
    await mina.openTrip({ name: 'Later trip' });
    await expect(mina.tab('Checklist')).toHaveAttribute('aria-selected', 'true');
  },
);

test(
  'a trip lasts 90 days at most, asks before typing is lost, and is saved once',
  { tag },
  async ({ person }) => {
    const mina = await person('Mina');
    await mina.button('New trip').tap();
    await mina.field('Trip name').fill('Long winter');
    await mina.page.getByLabel('Start date').fill('2027-01-01');
    await mina.page.getByLabel('End date').fill('2027-04-01');
    await mina.button('Save').tap();
    await expect(mina.text('A trip can last at most 90 days')).toBeVisible();

    await mina.button('Close').tap();
    await mina.button('Keep editing').tap();
    await mina.page.getByLabel('End date').fill('2027-03-31');
    await mina.button('Save').dblclick();
    await expect(mina.tab('Chat')).toBeVisible();
    await mina.button('Back').tap();
    await expect(mina.text('Long winter')).toHaveCount(1);
    await expect
      .poll(() => stored.tripsOf(mina))
      .toMatchObject([{ startDate: '2027-01-01', endDate: '2027-03-31' }]);
  },
);

test('moving the start date offers to move the stops', { tag }, async ({ person }) => {
  const user = await seed.user('Mina');
  const trip = await seed.trip([user], { startDate: day(10) });
  await seed.stops(trip, [{ title: 'Palace', date: day(11) }]);
  const mina = await person(user);
  await mina.openTrip(trip, 'Itinerary');
  await expect(mina.text('Palace')).toBeVisible();

  await fromTripMenu(mina, 'Edit trip');
  await mina.page.getByLabel('Start date').fill(day(17));
  await mina.button('Save').tap();
  await expect(mina.text(/now starts 7 days later/)).toBeVisible();
  await mina.button('Move stops').tap();
  await expect.poll(() => stored.trip(trip)).toMatchObject({ startDate: day(17), endDate: day(21) });
  await expect.poll(() => stored.records(trip, 'stops')).toMatchObject([{ date: day(18) }]);
});

test(
  'an offline edit by someone who is no longer the owner is rolled back with the reason',
  { tag },
  async ({ person }) => {
    const [mina, jonas] = await Promise.all([person('Mina'), seed.user('Jonas')]);
    const trip = await seed.trip([mina, jonas]);
    await mina.openTrip(trip);
    await mina.goOffline();
    await fromTripMenu(mina, 'Edit trip');
    await mina.field('Trip name').fill('Renamed');
    await mina.button('Save').tap();
    await expect(mina.text('Renamed')).toBeVisible();

    await admin.db.doc(`trips/${trip.id}`).update({ ownerId: jonas.id, rev: trip.rev + 1 });
    await mina.goOnline();
    await expect(mina.text(/“Renamed” was not saved. Only the trip’s owner/)).toBeVisible();
    await expect(mina.text(trip.name)).toBeVisible();
  },
);

test('a member who is looking at a trip is told when it is deleted', { tag }, async ({ person }) => {
  const [mina, jonas] = await Promise.all([person('Mina'), person('Jonas')]);
  const trip = await seed.trip([mina, jonas]);
  await Promise.all([mina.openTrip(trip), jonas.openTrip(trip, 'Expenses')]);
  await fromTripMenu(mina, 'Delete trip');
  await expect(mina.text(/erased for all 2 members/)).toBeVisible();
  await dialogButton(mina, 'Delete trip').tap();

  await expect(jonas.text(`You are no longer in “${trip.name}”`)).toBeVisible();
  await jonas.button('OK').tap();
  for (const each of [mina, jonas]) await expect(each.text('No trips yet')).toBeVisible();
});
