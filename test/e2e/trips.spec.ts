import { addDays, localDay } from '@wayhuddle/domain';
import { chooseCurrency, dialogButton, fromTripMenu } from './steps/trips';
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

test(
  'in a new time zone the app starts afresh, but never under an open editor',
  { tag },
  async ({ person }) => {
    const mina = await person('Mina');
    const comeBack = () => mina.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await mina.button('New trip').tap();
    await mina.field('Trip name').fill('Typed in the air');
    const devTools = await mina.context.newCDPSession(mina.page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Chatham' });
    await comeBack();
    await mina.button('Save').tap();
    await expect(mina.tab('Chat')).toBeVisible();

    await Promise.all([mina.page.waitForEvent('load'), comeBack()]);
    await expect(mina.text('Typed in the air')).toBeVisible();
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

test('Edit trip builds on what the owner’s other device changed meanwhile', { tag }, async ({ person }) => {
  const user = await seed.user('Mina');
  const trip = await seed.trip([user]);
  await seed.expenses(trip, [{ amount: '10000' }]);
  const mina = await person(user);
  await mina.openTrip(trip);
  await fromTripMenu(mina, 'Edit trip');
  await chooseCurrency(mina, 'Trip currency', 'USD');
  await mina.field('Exchange rate').fill('0.00075');

  const elsewhere = { name: 'Renamed', currency: 'EUR', formerRates: { KRW: '0.0007' }, rev: trip.rev + 1 };
  await admin.db.doc(`trips/${trip.id}`).update(elsewhere);
  await expect(mina.text('1 EUR =')).toBeVisible();
  await expect(mina.field('Exchange rate')).toHaveValue('');
  await mina.field('Exchange rate').fill('1.1');
  await mina.button('Save').tap();
  await expect
    .poll(() => stored.trip(trip))
    .toMatchObject({ name: 'Renamed', currency: 'USD', formerRates: { EUR: '1.1', KRW: '0.00077' } });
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
  const second = await seed.trip([await seed.user('Theo'), jonas], { name: 'Lisbon' });
  await Promise.all([mina.openTrip(trip), jonas.openTrip(trip, 'Expenses')]);
  await fromTripMenu(mina, 'Delete trip');
  await expect(mina.text(/erased for all 2 members/)).toBeVisible();
  await dialogButton(mina, 'Delete trip').tap();

  await expect(jonas.text(`You are no longer in “${trip.name}”`)).toBeVisible();
  await jonas.button('OK').tap();

  await jonas.openTrip(second);
  await admin.db.doc(`trips/${second.id}`).update({ memberIds: [second.ownerId], rev: second.rev + 1 });
  await expect(jonas.text('You are no longer in “Lisbon”')).toBeVisible();
  await jonas.button('OK').tap();
  for (const each of [mina, jonas]) await expect(each.text('No trips yet')).toBeVisible();
});
