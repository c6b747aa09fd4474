import { expectSent, message, say, seedGroup } from './steps/chat';
import { checklistProgress, tickBox } from './steps/checklist';
import { expenseRow, logExpense, swipeAndDelete, tripTotal } from './steps/expenses';
import { notBegun, stopRow, toggleCompact, wayTo } from './steps/itinerary';
import { fromTripMenu, generateInvite, joinWith, setUpProfile } from './steps/trips';
import {
  expect,
  near,
  newEmail,
  pauseUndoTime,
  router,
  seed,
  stored,
  test,
  untilTripsAreFetched,
} from './support';

test.describe('acceptance', { tag: '@acceptance' }, () => {
  test('1. a new account has no trips yet', async ({ phone }) => {
    const mina = await phone();
    await mina.signIn(newEmail());
    await setUpProfile(mina, 'Mina');
    await expect(mina.text('No trips yet')).toBeVisible();
    await expect(mina.button(/^(New trip|Join with code)$/)).toHaveCount(2);
  });

  test('2. a trip cannot end before it starts', async ({ person }) => {
    const mina = await person('Mina');
    await mina.button('New trip').tap();
    await mina.field('Trip name').fill('Backwards');
    await mina.page.getByLabel('Start date').fill('2027-05-02');
    await mina.page.getByLabel('End date').fill('2027-05-01');
    await mina.button('Save').tap();
    await expect(mina.text('The end date cannot be before the start date')).toBeVisible();
    await mina.button('Close').tap();
    await mina.button('Discard').tap();
    await expect(mina.text('No trips yet')).toBeVisible();
  });

  test('3. a second person joins with the owner’s code', async ({ person }) => {
    const [mina, jonas] = await Promise.all([person('Mina'), person('Jonas')]);
    const trip = await seed.trip([mina]);
    await mina.openTrip(trip);
    await joinWith(jonas, await generateInvite(mina));
    await expect(jonas.text(trip.name)).toBeVisible();
    await fromTripMenu(jonas, 'Members');
    await expect(jonas.page.getByTestId('member')).toHaveCount(2);
  });

  test('4. a message reaches the other member within 3 s', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
    for (const each of [mina, jonas]) {
      await each.openTrip(trip);
      await expect(each.text('Say hello to your group')).toBeVisible();
      await untilTripsAreFetched(each);
    }
    await say(mina, 'hi');
    await expect(message(jonas, 'hi')).toBeVisible({ timeout: 3000 });
  });

  test('5. a message written offline is "sending", and then sent', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const mina = await person(users[0]);
    await mina.openTrip(trip);
    await mina.goOffline();
    await say(mina, 'No signal here');
    await expect(message(mina, 'No signal here')).toContainText('sending');
    expect(await stored.records(trip, 'messages')).toEqual([]);
    await mina.goOnline();
    await expectSent(mina, 'No signal here');
    expect(await stored.records(trip, 'messages')).toMatchObject([{ text: 'No signal here' }]);
  });

  test('6. two stops in Korea have a travel time', async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    await seed.stops(trip, [near('Jagalchi Market'), near('Gimhae International Airport')]);
    const mina = await person(user);
    await mina.openTrip(trip, 'Itinerary');
    await expect(wayTo(mina, 'Stop 2')).toHaveText(/^~\d+ min by car$/);
  });

  test('7. Korea then Japan shows "—", and the router is not asked', async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    const [busan, ...fukuoka] = [near('Busan Station'), near('Fukuoka Airport'), near('Hakata Station')];
    await seed.stops(trip, [busan, ...fukuoka]);
    const mina = await person(user);
    await mina.openTrip(trip, 'Itinerary');
    await expect(wayTo(mina, 'Stop 2').getByText('—', { exact: true })).toBeVisible();
    // The pair after it has been asked for and answered, so the first has had its turn.
    await expect(wayTo(mina, 'Stop 3')).toContainText('by car');
    expect(await router.requests(fukuoka[0].match)).toHaveLength(1);
    expect(await router.requests(busan.match)).toEqual([]);
  });

  test('8. the trip name in a day header toggles the compact view', async ({ person }) => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user], notBegun);
    await seed.stops(trip, [near('Jagalchi Market'), near('Busan Station')]);
    const mina = await person(user, { locale: 'en-GB' });
    await mina.openTrip(trip, 'Itinerary');
    await expect(wayTo(mina, 'Stop 2')).toContainText('by car');
    await toggleCompact(mina);
    await expect(stopRow(mina, 'Stop 2')).toHaveText('10:00Stop 2');
    await expect(mina.text(/by car/)).toBeHidden();
    await toggleCompact(mina);
    await expect(stopRow(mina, 'Stop 2')).toContainText('Busan Station');
    await expect(mina.text(/by car/)).toBeVisible();
  });

  test('9. 10,000 KRW and 10 USD at 1350 total 23,500 KRW', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const mina = await person(users[0]);
    await mina.openTrip(trip, 'Expenses');
    await logExpense(mina, { title: 'Lunch', amount: '10,000' });
    await logExpense(mina, { title: 'eSIM', amount: '10', currency: 'USD', rate: '1350' });
    await expect(tripTotal(mina)).toHaveText('23,500 KRW');
  });

  test('10. swipe, Delete and Undo leave the total unchanged', async ({ person }) => {
    const { users, trip } = await seedGroup();
    await seed.expenses(trip, [{ title: 'Taxi', amount: '12000' }]);
    const mina = await person(users[0]);
    await mina.openTrip(trip, 'Expenses');
    await pauseUndoTime(mina);
    await swipeAndDelete(expenseRow(mina, 'Taxi'));
    await mina.button('Undo').tap();
    await expect(expenseRow(mina, 'Taxi')).toBeVisible();
    await expect(tripTotal(mina)).toHaveText('12,000 KRW');
  });

  test('11. ticking two of three items shows 2/3 to both members', async ({ person }) => {
    const { users, trip } = await seedGroup();
    await seed.checklist(trip, [{}, {}, {}]);
    const both = await Promise.all(users.map((user) => person(user)));
    for (const each of both) await each.openTrip(trip, 'Checklist');
    await tickBox(both[0], 'Item 1').tap();
    await tickBox(both[0], 'Item 3').tap();
    for (const each of both) await expect(checklistProgress(each)).toHaveText('2/3');
  });

  test('12. only the owner’s menu has Edit trip and Delete trip', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
    for (const each of [mina, jonas]) {
      await each.openTrip(trip);
      await each.button('Trip menu').tap();
    }
    await expect(mina.button(/ trip$/)).toHaveText(['Edit trip', 'Leave trip', 'Delete trip']);
    await expect(jonas.button(/ trip$/)).toHaveText(['Leave trip']);
  });
});
