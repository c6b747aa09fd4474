import { HOUR_MS } from '@wayhuddle/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { timeParts } from '../../app/services/firebase/documents';
import type { HistoryCursor } from '../../app/sync/ports';
import { admin, seed, stored } from '../support/seed';
import { openPhone, type Phone, twoPhones } from './phone';

const say = (phone: Phone, ...texts: string[]) =>
  phone.engine.submit(texts.map((text) => phone.make.message(text)));
const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Message ${index + 1}`);

test('queued messages arrive once, in order, after what was read meanwhile', async () => {
  const { mina, jonas } = await twoPhones();
  mina.setOnline(false);
  await say(mina, 'one', 'two');
  await mina.restart();
  await say(mina, 'three');
  await say(jonas, 'Anyone?');
  await jonas.has(1, 'messages');
  expect(mina.texts()).toEqual(['one', 'two', 'three']);
  expect(mina.waiting()).toMatchObject(Array(3).fill({ isStalled: false }));

  mina.setOnline(true);
  for (const phone of [mina, jonas]) {
    await phone.has(4, 'messages');
    expect(phone.texts()).toEqual(['Anyone?', 'one', 'two', 'three']);
  }
});

test('a message whose acknowledgement is lost is one message, shown as sent', async () => {
  const { trip, mina, jonas } = await twoPhones();
  mina.link.dropReplies();
  await say(mina, 'one');
  await jonas.has(1, 'messages');
  await say(mina, 'two');
  mina.link.restore();
  await Promise.all([mina.allSent(), mina.has(2, 'messages')]);
  expect(mina.texts()).toEqual(['one', 'two']);
  expect(mina.notices).toEqual([]);
  expect(await stored.records(trip, 'messages')).toMatchObject([{ rev: 1 }, { rev: 1 }]);
});

test('on a network that passes nothing, messages fail, then go by themselves when it recovers', async () => {
  const { mina, jonas } = await twoPhones();
  mina.link.stall();
  await say(mina, 'one', 'two');
  expect(mina.waiting()).toMatchObject([{ isStalled: false }, { isStalled: false }]);
  await say(jonas, 'Anyone?');
  await mina.until(() => mina.waiting().every(({ isStalled }) => isStalled));

  mina.link.restore();
  for (const phone of [mina, jonas]) {
    await phone.has(3, 'messages');
    expect(phone.texts()).toEqual(['Anyone?', 'one', 'two']);
  }
});

test.each(['cut', 'dropReplies'] as const)('a message deleted after a %s leaves no text', async (fault) => {
  const { trip, mina, jonas } = await twoPhones();
  mina.link[fault]();
  const secret = mina.make.message('The surprise is a cake');
  await mina.engine.submit([secret]);
  if (fault === 'dropReplies') await jonas.has(1, 'messages');
  await mina.engine.supersede(mina.make.retraction(secret));
  mina.setOnline(true);
  await jonas.until(() => jonas.records('messages')[0]?.retracted);
  await mina.allConfirmed();
  expect(await stored.records(trip, 'messages')).toMatchObject([{ text: '', retracted: true }]);
  expect([...mina.storage.values.values(), ...jonas.storage.values.values()].join()).not.toContain('cake');
});

test('a refused message is rolled back alone, and its batch keeps its order', async () => {
  const { mina, jonas } = await twoPhones();
  const tooLong = 'x'.repeat(2001);
  await say(mina, 'one', tooLong, 'two');
  await Promise.all([mina.allSent(), jonas.has(2, 'messages')]);
  expect(mina.notices).toMatchObject([{ type: 'refused', draft: { text: tooLong } }]);
  expect([mina.texts(), jonas.texts()]).toEqual(Array(2).fill(['one', 'two']));
});

test('half an emoji does not block the messages behind it', async () => {
  const { mina, jonas } = await twoPhones();
  await say(mina, `Cut short ${'🎉'[0]}`, 'two');
  await Promise.all([mina.allSent(), jonas.has(2, 'messages')]);
  expect(jonas.texts()).toEqual(['Cut short \uFFFD', 'two']);
});

test('a read marker reaches the reader’s other device exactly, and never moves back', async () => {
  const { trip, users, mina, jonas } = await twoPhones();
  const tablet = await openPhone(users[0], trip.id);
  for (const [index, text] of ['one', 'two'].entries()) {
    await say(jonas, text);
    await Promise.all([mina.has(index + 1, 'messages'), tablet.has(index + 1, 'messages')]);
  }
  const [first, second] = mina.records('messages');
  const markerOn = (phone: Phone) => phone.records('members').find(({ id }) => id === mina.id);

  tablet.setOnline(false);
  await tablet.engine.supersede(tablet.make.readUpTo(first.sentAt));
  await mina.engine.supersede(mina.make.readUpTo(second.sentAt));
  await mina.allSent();
  tablet.setOnline(true);
  await Promise.all([tablet.allSent(), jonas.until(() => markerOn(jonas)?.rev === 2)]);
  for (const phone of [mina, tablet, jonas]) {
    expect(markerOn(phone)).toMatchObject({ lastReadAt: second.sentAt, rev: 2 });
  }
  expect(tablet.notices).toEqual([]);
});

describe('a vote', () => {
  async function withPoll() {
    const group = await twoPhones();
    const poll = group.mina.make.message('Dinner?', { poll: { options: ['Fish', 'Pork'], multiple: false } });
    await group.mina.engine.submit([poll]);
    await group.jonas.has(1, 'messages');
    group.jonas.setOnline(false);
    return { ...group, pollId: poll.recordId };
  }

  test('that is changed offline counts once, beside a reaction from another device', async () => {
    const { trip, users, mina, jonas, pollId } = await withPoll();
    await jonas.engine.submit([jonas.make.mark(pollId, { choices: [0] })]);
    await jonas.engine.submit([jonas.make.mark(pollId, { choices: [1] })]);
    const tablet = await openPhone(users[1], trip.id);
    await tablet.engine.submit([tablet.make.mark(pollId, { reactions: ['👍'] })]);
    await tablet.allSent();
    jonas.setOnline(true);
    await mina.until(() => mina.records('marks')[0]?.rev === 3);
    expect(mina.records('marks')).toMatchObject([{ userId: jonas.id, choices: [1], reactions: ['👍'] }]);
  });

  test('that arrives after the poll closed is rolled back with the reason', async () => {
    const { mina, jonas, pollId } = await withPoll();
    await jonas.engine.submit([jonas.make.mark(pollId, { choices: [0] })]);
    await mina.engine.submit([mina.make.edit('messages', pollId, { pollClosed: true })]);
    await mina.allSent();
    jonas.setOnline(true);
    await jonas.allSent();
    expect(jonas.notices).toMatchObject([{ reason: 'The poll closed before your vote arrived' }]);
    expect(jonas.records('marks')).toEqual([]);
  });
});

describe('history', () => {
  async function pageThrough(phone: Phone, tripId: string, size: number) {
    const ids: string[] = [];
    let before: HistoryCursor | null = null;
    do {
      const page = await phone.remote.olderMessages(tripId, before, size);
      ids.push(...page.records.map(({ id }) => id));
      before = page.next;
    } while (before);
    return ids.sort();
  }

  test('the server’s own timestamps survive the trip through milliseconds', async () => {
    const { trip, mina } = await twoPhones();
    await say(mina, ...numbered(60));
    await mina.has(60, 'messages');
    const { docs } = await admin.db.collection(`trips/${trip.id}/messages`).get();
    for (const document of docs) {
      const { seconds, nanoseconds } = document.get('sentAt');
      const { sentAt } = mina.records('messages').find(({ id }) => id === document.id)!;
      expect(timeParts(sentAt)).toEqual([seconds, nanoseconds]);
    }
    expect(await pageThrough(mina, trip.id, 7)).toEqual(docs.map(({ id }) => id).sort());
  });

  test('a newcomer sees the newest page first, then all of it, across batches that share a microsecond', async () => {
    const user = await seed.user('Mina');
    const trip = await seed.trip([user]);
    const texts = numbered(750);
    const messages = await seed.messages(trip, Array(texts.length).fill({}));
    const start = Math.floor((Date.now() - 20 * HOUR_MS) / 1000);
    const writes = admin.db.batch();
    messages.forEach(({ id }, index) => {
      const batch = Math.floor(index / 19);
      const sentAt = new Timestamp(start + batch * 600, (999_999 - batch * 1237) * 1000);
      writes.update(admin.db.doc(`trips/${trip.id}/messages/${id}`), { sentAt, syncedAt: sentAt });
    });
    await writes.commit();

    const phone = await openPhone(user, trip.id);
    await phone.until(() => phone.texts().length > 0);
    expect(phone.texts().slice(-50)).toEqual(texts.slice(-50));
    expect(phone.view('messages')).toMatchObject({ isWhole: false, records: { length: 100 } });

    await phone.restart();
    await phone.engine.showMessages(trip.id, () => false);
    expect(phone.texts()).toEqual(texts);
    phone.setOnline(false);
    await phone.restart();
    await phone.engine.showMessages(trip.id, () => false);
    expect(phone.view('messages')).toMatchObject({ isWhole: true, records: { length: 750 } });
  });
});
