import { type AnyRecord, retraction } from '@wayhuddle/domain';
import { chatScope } from '../../app/sync/ports';
import { after } from './network';
import { minaWith, settle } from './onePhone';
import { denial } from './server';
import { HOME } from './world';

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
