import { maxLength } from '@wayhuddle/domain';
import { minaWith, settle } from './onePhone';
import { HOME } from './world';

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
