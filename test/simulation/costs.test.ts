import { addDays, localDay, maxLength } from '@wayhuddle/domain';
import { chatScope, tripsScope } from '../../app/sync/ports';
import { minaWith, settle } from './onePhone';
import { HOME } from './world';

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
