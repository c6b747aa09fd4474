import { retraction } from '@wayhuddle/domain';
import { holdForMenu, message, messages, pickFromMenu, say, searchChat, seedGroup } from './steps/chat';
import { expect, expectAccessible, mailsTo, seed, stored, test } from './support';

test.describe('a message', { tag: '@chat' }, () => {
  test('is reacted to, pinned and quoted, and deleting it empties all of that', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const [original] = await seed.messages(trip, [{ text: 'Door code 4821' }]);
    const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
    await Promise.all([mina.openTrip(trip), jonas.openTrip(trip)]);
    const checkbox = (phone, name) => phone.page.getByRole('checkbox', { name });

    await holdForMenu(jonas, jonas.text('Door code 4821'));
    await expectAccessible(jonas.page);
    await checkbox(jonas, 'React with 👍').tap();
    await checkbox(mina, '👍 1 reaction').tap();
    await checkbox(jonas, '👍 2 reactions').tap();
    await expect(checkbox(jonas, '👍 1 reaction')).not.toBeChecked();
    await pickFromMenu(jonas, 'Door code 4821', 'See who reacted');
    await expect(jonas.page.getByRole('group', { name: '👍' })).toHaveText(/1.*Mina$/);
    await jonas.button('Dismiss').tap();

    await pickFromMenu(jonas, 'Door code 4821', 'Pin');
    await expect(mina.button('Pinned messages')).toHaveText('Door code 4821');
    await mina.goOffline();
    await mina.restart();
    await mina.openTrip(trip);
    await mina.button('Pinned messages').tap();
    await mina.page.getByTestId('found-message').filter({ hasText: 'Door code 4821' }).tap();

    await pickFromMenu(jonas, 'Door code 4821', 'Reply');
    await expect(jonas.field('Message')).toBeFocused();
    await say(jonas, 'Thanks');
    await expect(message(jonas, 'Thanks')).toContainText('Door code 4821');
    await expect(jonas.button('Cancel reply')).toBeHidden();

    await pickFromMenu(mina, 'Door code 4821', 'Delete');
    await mina.button('Delete').tap();
    await expect(mina.text('You deleted a message')).toBeVisible();
    await holdForMenu(jonas, jonas.page.getByRole('group', { name: 'Message from Mina' }));
    await mina.goOnline();
    await expect(jonas.text('Mina deleted a message')).toBeVisible();
    await expect(jonas.page.getByRole('dialog')).toBeHidden();
    await jonas.text('Thanks').tap();
    await jonas.button('Dismiss').tap();
    for (const phone of [mina, jonas]) {
      await expect(message(phone, 'Thanks')).toContainText('Deleted message');
      await expect(phone.text(/4821/)).toHaveCount(0);
    }
    expect(await stored.records(trip, 'messages')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: original.id, text: '', retracted: true }),
        expect.objectContaining({ text: 'Thanks', replyToId: original.id }),
      ]),
    );
  });

  test('opens web links, and shows and copies all other text as it was typed', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const markup = '<b>bold</b> javascript:alert(1) ftp://files.wayhuddle.test';
    await seed.messages(trip, [
      { text: markup },
      { text: 'Menu (https://ramen.wayhuddle.test/menu?day=2).' },
    ]);
    const mina = await person(users[0]);
    await mina.context.route('https://ramen.wayhuddle.test/**', (route) => route.fulfill({ body: 'Ramen' }));
    await mina.openTrip(trip);
    await expect(message(mina, markup)).toBeVisible();

    const opening = mina.context.waitForEvent('page');
    await messages(mina).getByRole('link').tap();
    await expect(await opening).toHaveURL('https://ramen.wayhuddle.test/menu?day=2');
    await expect(mina.page.getByRole('dialog')).toBeHidden();

    await pickFromMenu(mina, markup, 'Copy');
    await expect(mina.text('Copied')).toBeVisible();
    expect(await mina.page.evaluate(() => navigator.clipboard.readText())).toBe(markup);
  });

  test('is reported to the operator, and a blocked sender’s words show nowhere', async ({ person }) => {
    const { users, trip } = await seedGroup('Priya');
    const [, jonas, priya] = users;
    const [rude] = await seed.messages(trip, [{ text: 'You are all slowpokes', senderId: jonas.id }]);
    await seed.messages(trip, [{ text: 'Be nice', senderId: priya.id, replyToId: rude.id }]);
    await seed.marks(trip, [{ messageId: rude.id, userId: priya.id, pinned: true }]);
    const mina = await person(users[0]);
    await mina.openTrip(trip);
    const bubble = mina.page.getByRole('group', { name: 'Message from Jonas' });

    await bubble.tap();
    await expect(mina.text('Pinned by Priya')).toBeVisible();
    await expect(mina.button('Delete')).toBeHidden();
    await mina.button('Report').tap();
    await mina.field('What is wrong? (optional)').fill(`Rude in ${trip.id}`);
    await mina.goOffline();
    await mina.button('Send report').tap();
    await expect(mina.page.getByRole('alert')).toContainText('Needs connection');
    await expectAccessible(mina.page);
    await mina.goOnline();
    await mina.button('Send report').tap();
    await expect(mina.text('Report sent. Thank you.')).toBeVisible();
    const mails = await mailsTo('reports@wayhuddle.test');
    expect(mails.find(({ text }) => text.includes(`Rude in ${trip.id}`)).text).toContain(rude.text);

    await test.step('a note outlives the message that it is about', async () => {
      const [worse] = await seed.messages(trip, [{ text: 'And worse', senderId: jonas.id }]);
      await pickFromMenu(mina, 'And worse', 'Report');
      await mina.field('What is wrong? (optional)').fill('He did it again');
      await seed.messages(trip, [{ ...worse, ...retraction, rev: 2 }]);
      await expect(mina.text('Jonas deleted a message')).toBeVisible();
      await expect(mina.field('What is wrong? (optional)')).toHaveValue('He did it again');
      await mina.button('Dismiss').tap();
    });

    await bubble.tap();
    await mina.button('Block Jonas').tap();
    await mina.button('Block').tap();
    await expect(messages(mina)).toHaveText([/Message from someone you blocked.*Be nice/]);
    await expect(mina.text(/slowpokes/)).toHaveCount(0);
    await searchChat(mina, 'slowpokes');
    await expect(mina.text('No matches')).toBeVisible();
  });
});
