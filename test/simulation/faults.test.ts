import {
  addDays,
  type AnyRecord,
  localDay,
  maxLength,
  mergeEdit,
  MINUTE_MS,
  retraction,
} from '@wayhuddle/domain';
import type { Change } from '../../app/sync/engine';
import { chatScope, tripsScope } from '../../app/sync/ports';
import { changesBy } from './changes';
import { checkConverged } from './checks';
import { after } from './network';
import { denial } from './server';
import { createWorld, HOME } from './world';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

/** Mina's phone, up to date with a trip whose records were written over the past days. */
async function minaWith({ messages = 0, expenses = 0 }) {
  const world = createWorld(1, ['jonas', 'mina']);
  const { server, dice } = world;
  const [, device] = world.devices;
  const make = changesBy('mina', HOME, dice.id);
  world.addHistory(messages, () => 'Shall we meet at the station at nine?');
  for (let index = 0; index < expenses; index += 1) {
    const at = Date.now() - (index + 1) * 10 * MINUTE_MS;
    const edit = { ...make.expense('Taxi', '12'), changes: {}, at, seen: 0 };
    server.put(edit, { ...mergeEdit(undefined, edit, { authorId: 'mina', now: at })!, rev: 1 }, at);
  }

  async function restart({ isOnline = true } = {}) {
    device.kill();
    device.network.set(isOnline ? 'open' : 'cut');
    device.claimOnline(isOnline);
    void device.launch().then(() => device.look(HOME));
    await settle();
  }
  async function save(...changes: Change[]) {
    const [outcome] = await Promise.allSettled([device.run!.engine.submit(changes), settle()]);
    return outcome.status;
  }
  async function readWholeChat() {
    await Promise.all([device.run!.engine.showMessages(HOME, () => false), settle()]);
  }
  async function expectConverged() {
    await readWholeChat();
    checkConverged(world, device);
  }
  async function readsDuring(action: () => Promise<unknown>) {
    server.reads = 0;
    await action();
    return server.reads;
  }
  const texts = () => device.run!.records('messages', HOME).map(({ text }) => text);

  await restart();
  const { storage } = device;
  return { server, device, storage, make, restart, save, readWholeChat, expectConverged, readsDuring, texts };
}

describe('full storage', () => {
  test('gives up the oldest messages for the outbox, and does not keep fetching them again', async () => {
    const mina = await minaWith({ messages: 3000, expenses: 100 });
    const chunks = mina.storage.keysWith('/messages/chunk/');
    mina.storage.capacity = mina.storage.size;
    await mina.restart({ isOnline: false });
    const queued = Array.from({ length: 60 }, (_, index) => `${index}`.padEnd(maxLength.message, '.'));
    for (const text of queued) expect(await mina.save(mina.make.message(text))).toBe('fulfilled');

    const kept = mina.storage.keysWith('/messages/chunk/');
    expect(kept.length).toBeLessThan(chunks.length - 4);
    expect(kept).toEqual(chunks.slice(-kept.length));
    await mina.restart({ isOnline: false });
    expect(mina.texts().slice(-60)).toEqual(queued);
    expect(mina.device.run!.records('expenses', HOME)).toHaveLength(100);

    // The first launch sends the outbox, and the second fills the room that this leaves.
    await mina.restart();
    await mina.restart();
    for (let launch = 0; launch < 3; launch += 1) {
      expect(await mina.readsDuring(mina.restart)).toBeLessThan(400);
      expect(await mina.readsDuring(() => mina.save(mina.make.message(queued[0])))).toBe(0);
    }
    await mina.expectConverged();
  });

  test('with nothing left to give up refuses a save whole, and loses nothing that was saved', async () => {
    const mina = await minaWith({ messages: 10 });
    await mina.restart({ isOnline: false });
    await mina.save(mina.make.message('Saved'));
    mina.storage.capacity = mina.storage.size + 600;
    expect(await mina.save(mina.make.message('No'), mina.make.message('room'))).toBe('rejected');
    expect(mina.texts().slice(10)).toEqual(['Saved']);
    await mina.restart();
    await mina.expectConverged();
    expect(mina.texts().slice(10)).toEqual(['Saved']);
  });

  test('keeps a sent change in the outbox while its record cannot be stored, and applies it once', async () => {
    const mina = await minaWith({});
    await mina.restart({ isOnline: false });
    await mina.save(mina.make.expense('Ferry', '20'));
    mina.storage.capacity = mina.storage.size;
    await mina.restart();
    await mina.expectConverged();
    await mina.restart({ isOnline: false });
    expect(mina.device.run!.records('expenses', HOME)).toMatchObject([{ title: 'Ferry' }]);

    mina.storage.capacity = Infinity;
    await mina.restart();
    expect(mina.storage.keysWith('/outbox/')).toEqual([]);
    expect(mina.server.applied).toHaveLength(1);
  });
});

describe('damage', () => {
  test.each([
    ['expenses/chunk/', 1, '{"fields":["id"],"rows":[["a"'],
    ['expenses/chunk/', 0, '{"fields":["id","rev"],"rows":[["a"]]}'],
    ['messages/chunk/', 2, ''],
    ['messages/chunk/', -1, 'null'],
    ['trips/chunk/', 0, '\0\0\0'],
    ['expenses/cursor', 0, 'NaN'],
    ['messages/cursor', 0, '{}'],
  ])('to %s number %i is mended by fetching once', async (part, index, text) => {
    const mina = await minaWith({ messages: 1000, expenses: 300 });
    mina.storage.values.set(mina.storage.keysWith(part).at(index)!, text);
    await mina.restart({ isOnline: false });
    await mina.readWholeChat();
    await mina.save(mina.make.message('Still works'));
    await mina.restart();
    await mina.expectConverged();
    expect(await mina.readsDuring(() => mina.restart().then(mina.expectConverged))).toBeLessThan(20);
  });

  test('is not shown as the whole of a collection, and is mended without a restart', async () => {
    const mina = await minaWith({ expenses: 300 });
    mina.storage.values.set(mina.storage.keysWith('expenses/chunk/')[1], '');
    await mina.restart({ isOnline: false });
    expect(mina.device.run!.view('expenses', HOME)?.state).toBe('unfetched');
    mina.device.network.set('open');
    await settle();
    await mina.expectConverged();
  });

  test('to an outbox entry is told once, and the others are sent', async () => {
    const mina = await minaWith({});
    await mina.restart({ isOnline: false });
    await mina.save(...['one', 'two', 'three'].map((text) => mina.make.message(text)));
    mina.storage.values.set(mina.storage.keysWith('/outbox/')[1], '{"key":');
    await mina.restart();
    await mina.restart();
    await mina.expectConverged();
    expect(mina.texts()).toEqual(['one', 'three']);
    expect(mina.device.notices).toEqual([{ type: 'damaged', count: 1 }]);
  });
});

test('a malformed record in a function’s reply is not stored, and blocks nothing', async () => {
  const mina = await minaWith({});
  const applyEdits = mina.server.applyEdits.bind(mina.server);
  jest.spyOn(mina.server, 'applyEdits').mockImplementationOnce(async (...request) => {
    const [{ record }] = (await applyEdits(...request)).verdicts;
    return {
      verdicts: [{ refusal: null, record: { ...record, rev: 99, amount: 12 } as unknown as AnyRecord }],
    };
  });
  await mina.save(mina.make.expense('Taxi', '12'));
  await mina.save(mina.make.expense('Tea', '3'));
  await mina.expectConverged();
  expect(mina.server.applied).toHaveLength(2);
});

test('a message that is retracted while its page of history is on its way stays retracted', async () => {
  const { server, storage, restart, expectConverged, texts } = await minaWith({ messages: 150 });
  const [oldest] = server.records(chatScope(HOME));
  const olderMessages = server.olderMessages.bind(server);
  jest.spyOn(server, 'olderMessages').mockImplementation((userId, tripId, before, count) => {
    const page = olderMessages(userId, tripId, before, count);
    if (before) server.put(chatScope(HOME), { ...oldest, ...retraction, rev: 2 });
    return after(5000).then(() => page) as never;
  });
  storage.values.clear();
  await restart();
  await expectConverged();
  expect(texts()[0]).toBe('');
});

test('a message that is read back or changed keeps its place behind one whose echo has not come', async () => {
  const { server, make, save, texts, device } = await minaWith({});
  const poll = make.message('three', { poll: { options: ['Yes', 'No'], multiple: false } });
  server.watchers.forEach((watchers) => watchers.clear());
  await save(make.message('one'));
  const createMessages = server.createMessages.bind(server);
  jest.spyOn(server, 'createMessages').mockImplementationOnce((...request) => {
    createMessages(...request);
    throw denial;
  });
  await save(make.message('two'));
  await save(poll, make.edit('messages', poll.recordId, { pollClosed: true }));
  expect([texts(), device.run!.status().waiting]).toEqual([['one', 'two', 'three'], []]);
});

test('a transaction that has timed out does not write over what was sent after it', async () => {
  const { server, device, make, save } = await minaWith({ messages: 1 });
  const [{ id }] = server.records(chatScope(HOME));
  const read = server.read.bind(server);
  jest
    .spyOn(server, 'read')
    .mockImplementationOnce((...request) => after(30_000).then(() => read(...request)) as never);
  await save(make.mark(id, { pinned: true }), make.mark(id, { pinned: false }));
  expect(device.run!.records('marks', HOME)).toMatchObject([{ pinned: false, rev: 2 }]);
});

test('a server that denies everything for a while costs nobody a trip or a change', async () => {
  const mina = await minaWith({});
  mina.server.deniesEverything = true;
  await mina.restart();
  await mina.save(mina.make.message('Hello?'), mina.make.readUpTo(Date.now()));
  mina.server.deniesEverything = false;
  await settle();
  await mina.expectConverged();
  expect([mina.texts(), mina.device.notices]).toEqual([['Hello?'], []]);
});

test('a write that the rules deny only in passing is not rolled back', async () => {
  const mina = await minaWith({});
  for (const write of ['createMessages', 'write'] as const) {
    jest.spyOn(mina.server, write).mockImplementationOnce(() => {
      throw denial;
    });
  }
  const message = mina.make.message('Welcome, Theo');
  await mina.save(message, mina.make.mark(message.recordId, { pinned: true }));
  await mina.expectConverged();
  expect([mina.texts(), mina.device.notices]).toEqual([['Welcome, Theo'], []]);
});

test('a reply that was long on its way does not set a right clock back', async () => {
  const mina = await minaWith({});
  mina.device.network.set('slow');
  for (let count = 0; count < 20; count += 1) {
    await mina.save(mina.make.item('Passport'));
    expect(mina.device.run!.engine.clock.now()).toBe(Date.now());
  }
});

test('a trip long past is checked for messages at launch, and followed only while open', async () => {
  const { server, device, restart, texts } = await minaWith({ messages: 1 });
  const trip = server.find(tripsScope, HOME)!;
  const day = addDays(localDay(Date.now()), -40);
  const [message] = server.records(chatScope(HOME));
  const post = (text: string) =>
    server.put(chatScope(HOME), { ...message, id: text, text, sentAt: Date.now() });
  server.put(tripsScope, { ...trip, startDate: day, endDate: day, rev: trip.rev + 1 });
  await settle();
  post('Photos');
  await restart();
  post('Reunion');
  await settle();
  expect(texts().slice(1)).toEqual(['Photos']);
  device.run!.engine.setOpenTrip(HOME);
  await settle();
  expect(texts().slice(1)).toEqual(['Photos', 'Reunion']);
});

describe('on a large trip', () => {
  const large = { messages: 10_000, expenses: 1000 };

  test('the largest message or edit writes at most 40 KB, even when it splits a chunk', async () => {
    const { storage, server, make, save } = await minaWith(large);
    const note = '가'.repeat(maxLength.note);
    const changes = server
      .records({ collection: 'expenses', tripId: HOME })
      .slice(0, 100)
      .flatMap(({ id }, index) => [
        make.message('가'.repeat(index % 3 ? maxLength.message : 1 + index * 17)),
        make.edit('expenses', id, { note }),
      ]);
    const chunkCount = storage.keysWith('/chunk/').length;
    for (const change of changes) {
      storage.bytesWritten = 0;
      await save(change);
      expect(storage.bytesWritten).toBeLessThanOrEqual(40_000);
    }
    expect(storage.keysWith('/chunk/').length).toBeGreaterThan(chunkCount + 20);
  });

  test('reopening it unchanged reads only its members and each collection’s last five minutes', async () => {
    const mina = await minaWith(large);
    const [profile, trip, members, lastBatchOfMessages, lastExpense] = [1, 1, 2, 7, 1];
    expect(await mina.readsDuring(mina.restart)).toBe(
      profile + trip + members + lastBatchOfMessages + lastExpense,
    );
    expect(mina.texts().length).toBeLessThan(300);
  });
});
