import { DAY_MS, MINUTE_MS } from '@wayhuddle/domain';
import { UNDO_MS } from '../../app/sync/engine';
import { seed, stored } from '../support/seed';
import { type Phone, twoPhones } from './phone';

const ledger = (phone: Phone) =>
  phone
    .records('expenses')
    .filter(({ deleted }) => !deleted)
    .map(({ title, amount }) => `${title} ${amount}`)
    .sort();

test('what is added, changed and deleted offline survives a restart and reaches every device', async () => {
  const { mina, jonas } = await twoPhones();
  mina.setOnline(false);
  const [taxi, tea] = [mina.make.expense('Taxi', '12'), mina.make.expense('Tea', '3')];
  await mina.engine.submit([taxi, tea, mina.make.expense('Ferry', '20')]);
  await mina.engine.submit([mina.make.edit('expenses', taxi.recordId, moneyOf('14'))]);
  await mina.engine.hold(mina.make.edit('expenses', tea.recordId, { deleted: true }));
  await mina.restart();
  expect(ledger(mina)).toEqual(['Ferry 20', 'Taxi 14']);
  expect(mina.waiting()).toHaveLength(5);

  mina.setOnline(true);
  await mina.allSent();
  await jonas.until(() => jonas.records('expenses').some(({ deleted }) => deleted));
  expect(ledger(jonas)).toEqual(['Ferry 20', 'Taxi 14']);
  await mina.allConfirmed();
  expect(mina.records('expenses')).toEqual(jonas.records('expenses'));
});

const moneyOf = (amount: string) => ({
  amount,
  currency: 'KRW',
  rateToTrip: '1',
  rateCurrency: 'KRW',
  exactAmounts: null,
});

async function withPassport(options?: { minaSkew: number }) {
  const group = await twoPhones(options);
  const [{ id }] = await seed.checklist(group.trip, [{ text: 'Passport' }]);
  await Promise.all([group.mina.has(1, 'checklist'), group.jonas.has(1, 'checklist')]);
  return {
    ...group,
    ref: { collection: 'checklist' as const, tripId: group.trip.id, recordId: id },
    change: (phone: Phone, changes: Record<string, unknown>) =>
      phone.engine.submit([phone.make.edit('checklist', id, changes)]),
    onServer: async () => (await stored.records(group.trip, 'checklist')).find((item) => item.id === id),
  };
}

test('an item ticked offline and renamed by another is ticked and renamed', async () => {
  const { mina, jonas, change } = await withPassport();
  mina.setOnline(false);
  await change(mina, { checked: true });
  await change(jonas, { text: 'Passports' });
  await jonas.allSent();
  mina.setOnline(true);
  for (const phone of [mina, jonas]) {
    await phone.until(() => phone.records('checklist')[0].rev === 3);
    expect(phone.records('checklist')).toMatchObject([{ text: 'Passports', checked: true }]);
  }
});

test('a stop that is deleted while another edits it offline stays deleted', async () => {
  const { trip, mina, jonas } = await twoPhones();
  const [{ id }] = await seed.stops(trip, [{ title: 'Market' }]);
  await Promise.all([mina.has(1, 'stops'), jonas.has(1, 'stops')]);
  jonas.setOnline(false);
  await mina.engine.submit([mina.make.edit('stops', id, { deleted: true })]);
  await mina.allSent();
  await jonas.engine.submit([jonas.make.edit('stops', id, { title: 'Fish market' })]);
  jonas.setOnline(true);
  await jonas.allSent();
  expect(jonas.records('stops')).toMatchObject([{ deleted: true, deletedBy: mina.id }]);
  expect(await stored.records(trip, 'stops')).toMatchObject([{ deleted: true, title: 'Fish market' }]);
});

test('an edit whose answer is lost is applied once', async () => {
  const { mina, jonas, change, onServer } = await withPassport();
  mina.link.dropReplies();
  await change(mina, { checked: true });
  await jonas.until(() => jonas.records('checklist')[0].checked);
  await mina.restart();
  mina.link.restore();
  await mina.allSent();
  expect(await onServer()).toMatchObject({ checked: true, rev: 2 });
});

describe.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])('with a clock a day %s', (_, minaSkew) => {
  test.each(['Mina', 'Jonas'])('the later of two unseen edits wins when it is by %s', async (later) => {
    const { mina, jonas, change, onServer } = await withPassport({ minaSkew });
    await change(mina, { checked: true });
    await mina.allSent();
    mina.setOnline(false);
    if (later === 'Jonas') await change(mina, { text: 'Mina' });
    await mina.restart();
    await change(jonas, { text: 'Jonas' });
    await jonas.allSent();
    if (later === 'Mina') {
      mina.clock.skew += MINUTE_MS;
      await change(mina, { text: 'Mina' });
    }
    mina.setOnline(true);
    await mina.allSent();
    expect(await onServer()).toMatchObject({ text: later });
  });

  test('an edit beats the version that it saw, before any reply has set the clock', async () => {
    const { mina, jonas, change, onServer } = await withPassport({ minaSkew });
    for (const [author, reader, text] of [
      [jonas, mina, 'First'],
      [mina, jonas, 'Second'],
      [jonas, mina, 'Third'],
    ] as const) {
      await change(author, { text });
      await author.allSent();
      expect(await onServer()).toMatchObject({ text });
      await reader.until(() => reader.records('checklist')[0].text === text);
    }
    expect((await onServer())?.updatedAt).toBeLessThanOrEqual(Date.now());
  });
});

describe('a held deletion', () => {
  test('holds up nothing else, and when undone is never seen by others', async () => {
    const { mina, jonas, ref, onServer } = await withPassport();
    // Its time never runs out, however slow the machine.
    const timers = jest.spyOn(globalThis, 'setTimeout');
    await mina.engine.hold({ ...ref, changes: { deleted: true } });
    clearTimeout(timers.mock.results[timers.mock.calls.findLastIndex(([, ms]) => ms === UNDO_MS)].value);
    timers.mockRestore();
    await mina.engine.submit([mina.make.item('Visa')]);
    await jonas.has(2, 'checklist');
    expect(await mina.engine.undo(ref)).toBe(true);
    expect(await mina.engine.flush()).toBe(true);
    expect(mina.engine.find(ref, ref.recordId)).toMatchObject({ deleted: false });
    expect(await onServer()).toMatchObject({ deleted: false, rev: 1 });
  });

  test.each([
    ['its time runs out', () => undefined],
    ['the app restarts', (phone: Phone) => phone.restart()],
    ['the outbox is flushed', (phone: Phone) => phone.engine.flush()],
  ])('lands, though later edits overtook it, when %s', async (_, release) => {
    const { mina, jonas, ref } = await withPassport();
    await mina.engine.hold({ ...ref, changes: { deleted: true } });
    await mina.engine.submit([mina.make.item('Visa')]);
    await jonas.has(2, 'checklist');
    await release(mina);
    await jonas.until(() => jonas.records('checklist').some(({ deleted }) => deleted));
    expect(await mina.engine.undo(ref)).toBe(false);
  });
});

describe('a refusal', () => {
  test.each([
    ['amount', { amount: '-5' }],
    ['rate', { currency: 'USD', rateToTrip: '0' }],
    ['currency', { currency: 'XYZ' }],
    ['category', { category: 'bribes' }],
    ['payer', { payerId: 'stranger' }],
  ])('of a bad %s rolls back that expense alone, with one notice', async (_, fields) => {
    const { trip, mina } = await twoPhones();
    const bad = mina.make.expense('Bad', '5', fields);
    const note = mina.make.edit('expenses', bad.recordId, { note: 'As typed' });
    await mina.engine.submit([mina.make.expense('Taxi', '12'), bad, note, mina.make.expense('Tea', '3')]);
    await mina.allSent();
    expect(mina.notices).toMatchObject([
      { type: 'refused', reason: expect.stringMatching(/\w/), draft: { title: 'Bad', note: 'As typed' } },
    ]);
    expect(ledger(mina)).toEqual(['Taxi 12', 'Tea 3']);
    expect(await stored.records(trip, 'expenses')).toHaveLength(2);
  });

  test('is still told when its first answer was lost', async () => {
    const { mina, jonas } = await twoPhones();
    mina.link.dropReplies();
    await mina.engine.submit([mina.make.expense('Bad', '-5'), mina.make.expense('Tea', '3')]);
    await jonas.has(1, 'expenses');
    mina.link.restore();
    await mina.allSent();
    expect(mina.notices).toMatchObject([{ type: 'refused', draft: { title: 'Bad' } }]);
    expect(ledger(mina)).toEqual(['Tea 3']);
  });
});
