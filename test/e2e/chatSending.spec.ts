import {
  expectInOrder,
  expectSent,
  message,
  messages,
  pickFromMenu,
  say,
  seedGroup,
  unreadBadge,
} from './steps/chat';
import { dialogButton, fromTripMenu } from './steps/trips';
import { expect, expectAccessible, seed, stored, test } from './support';

const storedTexts = async (trip) =>
  (await stored.records(trip, 'messages'))
    .sort((a, b) => a.sentAt - b.sentAt || a.sequence - b.sequence)
    .map(({ text }) => text);

test.describe('sending', { tag: '@chat' }, () => {
  test('messages queued offline survive a kill and arrive once, in order', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
    await Promise.all([mina.openTrip(trip), jonas.openTrip(trip)]);
    await expect(mina.text('Say hello to your group')).toBeVisible();
    await say(mina, 'hi');
    await expectSent(mina, 'hi');
    await expect(message(jonas, 'hi')).toContainText(/Mina.*\d:\d\d/);

    await jonas.goOffline();
    for (const text of ['one', 'oops', 'two', 'three']) await say(jonas, text);
    await expect(jonas.text('Offline · 4 messages will send when you reconnect')).toBeVisible();
    await pickFromMenu(jonas, 'oops', 'Delete');
    await jonas.button('Delete').tap();
    await expect(jonas.text('sending')).toHaveCount(3);
    await jonas.restart();
    await jonas.openTrip(trip);
    await expect(jonas.text('sending')).toHaveCount(3);

    await say(mina, 'anyone there?');
    await expectSent(mina, 'anyone there?');
    await Promise.all([mina.button('Back').tap(), jonas.button('Back').tap()]);
    await jonas.goOnline();
    await expect(unreadBadge(mina)).toHaveText('3');
    await expect(unreadBadge(jonas)).toHaveText('1');
    expect(await storedTexts(trip)).toEqual(['hi', 'anyone there?', 'one', '', 'two', 'three']);
    for (const phone of [mina, jonas]) {
      await phone.openTrip(trip);
      await expectInOrder(phone, ['hi', 'anyone there?', 'one', 'two', 'three']);
      await expect(messages(phone)).toHaveCount(5);
    }

    await test.step('someone removed meanwhile is told that theirs were not sent', async () => {
      await jonas.goOffline();
      await say(jonas, 'too late');
      await fromTripMenu(mina, 'Members');
      await mina.button(/Jonas/).tap();
      await mina.button('Remove').tap();
      await dialogButton(mina, 'Remove').tap();
      await expect.poll(() => stored.tripsOf(jonas)).toEqual([]);
      await jonas.goOnline();
      await expect(jonas.text(/1 change of yours could not be sent/)).toBeVisible();
      await expect(jonas.text('No trips yet')).toBeVisible();
      expect(await storedTexts(trip)).not.toContain('too late');
    });
  });

  test('a request that is never answered holds up nothing else', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const mina = await person(users[0]);
    await mina.openTrip(trip);
    await expect(mina.text('Say hello to your group')).toBeVisible();

    let commits = 0;
    await mina.page.route(/documents:commit/, (route) => commits++ > 0 && route.continue());
    await say(mina, 'where?');
    await expect.poll(() => commits).toBeGreaterThan(0);
    await seed.messages(trip, [{ senderId: users[1].id, text: 'gate 4' }]);
    await expect(message(mina, 'gate 4')).toBeVisible();
    await expectSent(mina, 'where?');
    expect((await storedTexts(trip)).sort()).toEqual(['gate 4', 'where?']);
  });

  test('what arrives above a screenful of queued messages stays unread until it is seen', async ({
    person,
  }) => {
    const { users, trip } = await seedGroup();
    const from = ({ id: senderId, displayName }, length: number) =>
      Array.from({ length }, (_, index) => ({ senderId, text: `${displayName} ${index}` }));
    await seed.messages(trip, from(users[0], 20));
    const mina = await person(users[0]);
    await mina.openTrip(trip);
    await expect(message(mina, 'Mina 19')).toBeInViewport();

    await mina.goOffline();
    for (let index = 0; index < 14; index++) await say(mina, `queued ${index}`);
    await seed.messages(trip, from(users[1], 40));
    await mina.goOnline();
    await expect(message(mina, 'Jonas 0')).toBeInViewport();
    await expect(mina.button(/^\d+ new messages$/)).toBeVisible();
  });

  test('on Wi-Fi that passes nothing, messages fail, and then go by themselves', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const otherTrip = await seed.trip(users, { name: 'Dolomites' });
    const mina = await person(users[0]);
    await mina.openTrip(trip);
    await expect(mina.text('Say hello to your group')).toBeVisible();

    await test.step('a message whose acknowledgement is lost is one message', async () => {
      mina.network.dropReplies();
      await say(mina, 'landed');
      await expect.poll(() => storedTexts(trip)).toEqual(['landed']);
      await expect(message(mina, 'landed')).toContainText('sending');
      mina.network.restore();
      await expectSent(mina, 'landed');
    });

    mina.network.stall();
    for (const text of ['first', 'second', 'third']) await say(mina, text);
    await expect(mina.text('sending')).toHaveCount(3);

    // Retry and Delete each start a trip's queue afresh, so each needs a trip of its own.
    await mina.button('Back').tap();
    await mina.openTrip(otherTrip);
    await say(mina, 'elsewhere');
    await expect(message(mina, 'elsewhere')).toContainText('failed');
    await message(mina, 'elsewhere').getByRole('button', { name: 'Retry' }).tap();
    await expect(message(mina, 'elsewhere')).toContainText('sending');
    await mina.button('Back').tap();
    await mina.openTrip(trip);

    await expect(mina.text('failed')).toHaveCount(3);
    await expect(message(mina, 'third').getByRole('button', { name: 'Retry' })).toBeInViewport();
    await expectAccessible(mina.page);
    await message(mina, 'second').getByRole('button', { name: 'Delete' }).tap();
    await dialogButton(mina, 'Delete').tap();
    await expect(messages(mina)).toHaveCount(3);

    mina.network.restore();
    await expectSent(mina, 'third');
    await expectInOrder(mina, ['landed', 'first', 'third']);
    // A stalled request can still land, so the deletion may follow the message or take its place.
    await expect.poll(() => storedTexts(trip)).toEqual(['landed', 'first', '', 'third']);
    await expect(mina.text('second')).toBeHidden();
    await expect.poll(() => storedTexts(otherTrip)).toEqual(['elsewhere']);
  });

  test('the composer keeps what was typed', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const otherTrip = await seed.trip(users, { name: 'Dolomites' });
    const mina = await person(users[0]);
    const composer = mina.field('Message');
    await mina.openTrip(trip);

    await test.step('through a composition, and a message that arrives during it', async () => {
      const ime = await mina.context.newCDPSession(mina.page);
      await composer.tap();
      await ime.send('Input.imeSetComposition', { text: 'らーめん', selectionStart: 4, selectionEnd: 4 });
      await seed.messages(trip, [{ text: 'Hungry?', senderId: users[1].id }]);
      await expect(message(mina, 'Hungry?')).toBeVisible();
      await ime.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        windowsVirtualKeyCode: 229,
      });
      await ime.send('Input.insertText', { text: 'ラーメン' });
      await ime.detach();
      await expect(composer).toHaveValue('ラーメン');
      await expect(messages(mina)).toHaveCount(1);
      await composer.press('Enter');
      await expectSent(mina, 'ラーメン');
    });

    await test.step('past 2,000 characters', async () => {
      await composer.fill(' \n ');
      await expect(mina.button('Send')).toBeDisabled();
      expect((await composer.boundingBox()).height).toBeGreaterThan(60);
      await composer.fill('가'.repeat(2001));
      await composer.press('Enter');
      await expect(mina.page.getByRole('alert')).toContainText('at most 2,000 characters');
      await expect(composer).toHaveValue('가'.repeat(2001));
      await composer.press('Backspace');
      await mina.button('Send').dblclick();
      await expectSent(mina, '가'.repeat(2000));
      expect((await composer.boundingBox()).height).toBe(44);
    });

    await test.step('for each trip, over a restart', async () => {
      await say(mina, 'Lunch?');
      await pickFromMenu(mina, 'Lunch?', 'Reply');
      await composer.fill('half a thought');
      await mina.restart();
      await mina.openTrip(otherTrip);
      await expect(composer).toHaveValue('');
      await expect(mina.button('Cancel reply')).toBeHidden();
      await mina.button('Back').tap();
      await mina.openTrip(trip);
      await expect(composer).toHaveValue('half a thought');
      await expect(mina.button(/^Replying to Mina/)).toContainText('Lunch?');
      await expectSent(mina, 'Lunch?');
    });

    await test.step('when the device has no room for it', async () => {
      await mina.page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new DOMException('Full', 'QuotaExceededError');
        };
      });
      await mina.button('Send').tap();
      await expect(mina.page.getByRole('alert')).toContainText('out of storage');
      await expect(composer).toHaveValue('half a thought');
      expect(await storedTexts(trip)).toHaveLength(4);
    });
  });
});
