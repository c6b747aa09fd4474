import { expectSent, message, pickFromMenu, pollOption, seedGroup, startPoll, vote } from './steps/chat';
import { fillStop, saveStop, stopRow } from './steps/itinerary';
import { dialogButton } from './steps/trips';
import { expect, expectAccessible, seed, stored, test } from './support';

test.describe('from talk to plan', { tag: '@plan' }, () => {
  test('three people vote on dinner, one of them offline, and the winner becomes a stop', async ({
    person,
  }) => {
    const { users, trip } = await seedGroup('Priya');
    const everyone = await Promise.all(users.map((user) => person(user)));
    const [mina, jonas, priya] = everyone;
    await Promise.all(everyone.map((phone) => phone.openTrip(trip)));

    await mina.goOffline();
    await startPoll(mina, 'Dinner?', ['Ramen', 'Bibimbap', 'Pizza']);
    await vote(mina, 'Bibimbap');
    await expect(message(mina, 'Dinner?')).toContainText('sending');
    await mina.goOnline();
    await expect(pollOption(priya, 'Bibimbap, 1 vote')).toBeVisible();

    await priya.goOffline();
    await vote(priya, 'Pizza');
    await vote(priya, 'Ramen');
    await expect(pollOption(priya, 'Ramen, 1 vote')).toBeChecked();
    await Promise.all([vote(mina, 'Pizza'), vote(jonas, 'Ramen')]);
    await priya.goOnline();
    for (const phone of everyone) {
      for (const result of ['Ramen, 2 votes', 'Bibimbap, 0 votes', 'Pizza, 1 vote']) {
        await expect(pollOption(phone, result)).toBeVisible();
      }
    }
    await expectAccessible(jonas.page);
    await jonas.button('See votes').tap();
    await expect(jonas.page.getByRole('group', { name: 'Pizza' })).toContainText('Mina');
    await jonas.button('Dismiss').tap();

    await test.step('a vote that arrives after the poll closed is taken back', async () => {
      await priya.goOffline();
      await vote(priya, 'Pizza');
      await pickFromMenu(mina, 'Dinner?', 'Close poll');
      await dialogButton(mina, 'Close poll').tap();
      await expect(jonas.text('Poll closed · 3 voted')).toBeVisible();
      await expect(jonas.page.getByRole('radio')).toHaveCount(0);
      await priya.goOnline();
      await expect(priya.text(/The poll closed before your vote arrived/)).toBeVisible();
      await expect(pollOption(priya, 'Ramen, 2 votes')).toBeVisible();
    });

    await jonas.button('Add to plan').tap();
    await jonas.button('Add to itinerary').tap();
    await expect(jonas.field('Title')).toHaveValue('Ramen');
    await fillStop(jonas, { start: '19:00' });
    await saveStop(jonas);
    for (const phone of everyone) {
      await expect(message(phone, 'Dinner?').getByRole('button', { name: /^Planned/ })).toBeInViewport();
      await phone.tab('Itinerary').tap();
      await expect(stopRow(phone, 'Ramen')).toBeVisible();
    }
  });

  test('a message becomes an expense, and one of a tied poll’s options a checklist item', async ({
    person,
  }) => {
    const { users, trip } = await seedGroup();
    const [taxi] = await seed.messages(trip, [{ text: 'Airport taxi', senderId: users[1].id }]);
    const mina = await person(users[0]);
    await mina.openTrip(trip);

    await pickFromMenu(mina, 'Airport taxi', 'Add as expense');
    await mina.field('Amount').fill('42000');
    await mina.button('Save').tap();
    await message(mina, 'Airport taxi').getByRole('button', { name: 'In expenses' }).tap();
    await expect(mina.field('Title')).toHaveValue('Airport taxi');
    await mina.button('Close').tap();
    await expect.poll(() => stored.records(trip, 'expenses')).toMatchObject([{ sourceMessageId: taxi.id }]);
    expect(await stored.records(trip, 'messages')).toMatchObject([{ rev: 1 }]);

    await startPoll(mina, 'What do we still need?', ['Sun cream', 'Adapter'], { multiple: true });
    await expectSent(mina, 'What do we still need?');
    await vote(mina, 'Sun cream');
    await vote(mina, 'Adapter');
    await expect(mina.text('Choose one or more · 1 voted')).toBeVisible();
    await mina.button('Add to plan').tap();
    await mina.button('Add to checklist').tap();
    await dialogButton(mina, 'Adapter').tap();
    await expect(mina.field('Item')).toHaveValue('Adapter');
    await mina.button('Save').tap();
    await expect(mina.button('On the checklist')).toBeVisible();
  });
});
