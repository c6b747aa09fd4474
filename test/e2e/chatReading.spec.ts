import { DAY_MS, HOUR_MS } from '@wayhuddle/domain';
import { message, messages, say, searchChat, seedGroup, unreadBadge } from './steps/chat';
import { expect, expectAccessible, seed, test } from './support';

const list = (phone) => phone.page.getByTestId('messages');

/** "Message 1" and so on, a second apart and long since synced. */
function history(count, senderId, from = Date.now() - 12 * HOUR_MS) {
  return Array.from({ length: count }, (_, index) => {
    const sentAt = from + index * 1000;
    return { senderId, sentAt, syncedAt: sentAt };
  });
}

/** The number of each message on screen, and where it is drawn. */
const placesOnScreen = (phone) =>
  list(phone).evaluate((scroller) => {
    const frame = scroller.getBoundingClientRect();
    return [...scroller.querySelectorAll('[data-testid=message]')]
      .map((row) => ({
        number: Number(/Message (\d+)/.exec(row.innerText)?.[1]),
        bottom: Math.round(row.getBoundingClientRect().bottom),
      }))
      .filter(({ bottom }) => bottom > frame.top && bottom <= frame.bottom)
      .sort((a, b) => a.bottom - b.bottom);
  });

const roughly = ({ number, bottom }) => ({ number, bottom: expect.closeTo(bottom, -1) });

/** Resolves with the top message's place in the last frame before older ones were added. */
const scrollUpUntilHistoryLoads = (phone) =>
  list(phone).evaluate(async (scroller) => {
    let place;
    for (scroller.scrollTop = 0; scroller.scrollTop < 1000; await new Promise(requestAnimationFrame)) {
      [place] = [...scroller.querySelectorAll('[data-testid=message]')]
        .map((row) => ({
          number: Number(/\d+/.exec(row.innerText)),
          bottom: row.getBoundingClientRect().bottom,
        }))
        .sort((a, b) => a.number - b.number);
    }
    return place;
  });

test.describe('reading', { tag: '@chat' }, () => {
  test('only what was on screen counts as read, on every device', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const [{ id: minaId }, { id: senderId }] = users;
    await seed.messages(trip, [{ text: 'Before Mina joined', senderId, sentAt: Date.now() - 2 * DAY_MS }]);
    const seeded = await seed.messages(trip, history(155, senderId));
    await seed.members(trip, [{ id: minaId, lastReadAt: seeded[49].sentAt }]);
    const [phone, tablet] = [await person(users[0]), await person(users[0])];
    await expect(unreadBadge(phone)).toHaveText('99+');

    await phone.openTrip(trip);
    await expect(phone.text('New messages')).toBeInViewport();
    await expect(message(phone, 'Message 51')).toBeInViewport();
    await expect(unreadBadge(tablet)).toHaveText(/^9\d$/);
    const unread = Number(await unreadBadge(tablet).textContent());
    const lowestWhole = (await placesOnScreen(phone)).at(-1).number;
    expect([lowestWhole, lowestWhole + 1]).toContain(155 - unread);
    await expect(phone.button(`${unread} new messages`)).toBeVisible();
    await expectAccessible(phone.page);

    await phone.button('Go to the newest message').tap();
    await expect(message(phone, 'Message 155')).toBeInViewport();
    await expect(unreadBadge(tablet)).toBeHidden();

    await test.step('behind another tab, nothing is read', async () => {
      await phone.tab('Checklist').tap();
      await seed.messages(trip, [
        { text: 'Ping', senderId },
        { text: 'Mine', senderId: minaId },
        { text: 'Pong', senderId },
      ]);
      await expect(unreadBadge(tablet)).toHaveText('2');
      await expect(phone.tab('Chat')).toContainText('2');
      await phone.tab('Chat').tap();
      await expect(phone.text('New messages')).toBeInViewport();
      await expect(unreadBadge(tablet)).toBeHidden();
    });

    await test.step('nor behind the search', async () => {
      const found = await searchChat(phone, 'psst');
      await seed.messages(trip, [{ text: 'Psst', senderId }]);
      await expect(found).toHaveCount(1);
      await expectAccessible(phone.page);
      await expect(phone.text('New messages').locator('../..')).toContainText('Psst');
      await expect(unreadBadge(tablet)).toHaveText('1');
      await phone.button('Dismiss').tap();
      await expect(unreadBadge(tablet)).toBeHidden();
    });

    await test.step('a flood stops with its first message still in view', async () => {
      await seed.messages(
        trip,
        Array.from({ length: 40 }, (_, index) => ({ text: `Flood ${index + 1}`, senderId })),
      );
      await expect(phone.button(/^[23]\d new messages$/)).toBeVisible();
      await expect(message(phone, 'Flood 1')).toBeInViewport();
      await expect(phone.text('New messages')).toBeInViewport();
      await say(phone, 'Slow down');
      await expect(message(phone, 'Slow down')).toBeInViewport();
    });
  });

  test('history loads, messages arrive and an editor opens, and the reader keeps their place', async ({
    person,
  }) => {
    const { users, trip } = await seedGroup();
    const texts = (draft, index) => ({
      ...draft,
      text: `Message ${index + 1}${'\nand more'.repeat(index % 3)}`,
    });
    await seed.messages(trip, history(300, users[0].id).map(texts));
    const mina = await person(users[0]);
    await mina.openTrip(trip);
    await expect(mina.text(/^Message 300/)).toBeInViewport();

    const oldest = await scrollUpUntilHistoryLoads(mina);
    await expect(mina.text(new RegExp(`^Message ${oldest.number - 2}`))).toBeAttached();
    await expect.poll(() => placesOnScreen(mina)).toContainEqual(roughly(oldest));

    await seed.messages(trip, [{ text: 'Where are you?', senderId: users[1].id }]);
    await expect(mina.button('1 new message')).toBeVisible();
    expect(await placesOnScreen(mina)).toContainEqual(roughly(oldest));

    await mina.button('Start a poll').tap();
    await mina.button('Close').tap();
    await expect(mina.button('1 new message')).toBeVisible();
    expect(await placesOnScreen(mina)).toContainEqual(roughly(oldest));
    expect(await messages(mina).count()).toBeLessThanOrEqual(80);

    await mina.button('1 new message').tap();
    await expect(message(mina, 'Where are you?')).toBeInViewport();
    await expect(mina.button('Go to the newest message')).toBeHidden();
  });

  test('a chat that just fills the screen shows whole, by day and by sender', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const sentAt = Date.parse('2020-04-07T09:10+09:00');
    await seed.messages(trip, [
      ...history(8, users[1].id, sentAt - DAY_MS),
      {
        text: 'From the subway',
        senderId: users[1].id,
        sentAt,
        writtenAt: Date.parse('2020-04-07T09:00+09:00'),
      },
    ]);
    const mina = await person(users[0], { timezoneId: 'Asia/Seoul', locale: 'en-GB' });
    await mina.openTrip(trip);
    await expect(mina.text('Mon, Apr 6, 2020')).toBeInViewport();
    await expect(mina.text('Tue, Apr 7, 2020')).toBeInViewport();
    await expect(mina.text('written 09:00 · sent 09:10')).toBeInViewport();
    await expect(mina.text('Jonas')).toHaveCount(2);
    await expect(mina.text('New messages'), 'all of it is from before she joined').toBeHidden();
  });

  test('a long chat shows its end first, and search reaches its beginning', async ({ person }) => {
    const { users, trip } = await seedGroup();
    const [oldest, ...rest] = history(1000, users[1].id, Date.now() - 30 * DAY_MS);
    const seeded = await seed.messages(trip, [{ ...oldest, text: 'Meet at the CAFÉ Onion' }, ...rest]);
    await seed.marks(trip, [{ messageId: seeded[449].id, userId: users[1].id, pinned: true }]);
    await seed.messages(trip, [{ text: 'As I said', replyToId: seeded[699].id }]);
    const mina = await person(users[0]);
    await mina.openTrip(trip);
    await expect(message(mina, 'Message 1000')).toBeInViewport();

    const found = await searchChat(mina, 'onion cafe');
    await expect(found).toHaveText([/Jonas.*Meet at the CAFÉ Onion/]);
    await found.tap();
    await expect(message(mina, 'Meet at the CAFÉ Onion')).toBeInViewport();
    await expect(message(mina, 'Message 2')).toBeInViewport();

    await mina.goOffline();
    // As a device does when it runs out of room.
    await mina.page.evaluate(() => {
      const chunks = Object.keys(localStorage).filter((key) => key.includes('/messages/chunk/'));
      for (const key of chunks.sort().slice(0, 2)) localStorage.removeItem(key);
    });
    await mina.restart();
    await mina.openTrip(trip);
    await expect(message(mina, 'As I said')).toContainText('Message 700');
    await expect(mina.button('Pinned messages')).toHaveText('Message 450');
    await mina.button('Pinned messages').tap();
    await found.tap();
    await expect(message(mina, 'Message 450')).toBeInViewport();
    await (await searchChat(mina, 'message 500')).tap();
    await expect(message(mina, 'Message 500')).toBeInViewport();
    await list(mina).hover();
    await expect
      .poll(async () => {
        await mina.page.mouse.wheel(0, 2000);
        return (await placesOnScreen(mina)).at(-1)?.number;
      })
      .toBeGreaterThan(560);
    await say(mina, 'Found it');
    await expect(message(mina, 'Found it')).toBeInViewport();
    await expect(message(mina, 'Message 1000')).toBeInViewport();

    await searchChat(mina, 'onion');
    await expect(mina.text('No matches so far')).toBeVisible();
    await expect(mina.text(/^Older messages are not on this device yet/)).toBeVisible();
    await mina.goOnline();
    await expect(found).toHaveCount(1);
    await expect(mina.text(/^Older messages/)).toBeHidden();
  });
});
