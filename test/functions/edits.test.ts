import { DAY_MS, sharedKinds } from '@wayhuddle/domain';
import { newId, seed, stored } from '../support/seed';
import { newWriter } from './editing';
import { call, newGroup, outcomeOf, times } from './server';

const REFUSED = expect.any(String);

let owner, member, third, stranger, trip, tripId, mina, jonas;
beforeEach(async () => {
  ({ owner, member, third, stranger, trip, tripId } = await newGroup());
  mina = newWriter(owner, trip);
  jonas = newWriter(member, trip);
});

test.each(Object.keys(sharedKinds))('any member adds to %s, and is told what was stored', async (name) => {
  const own = { payments: { fromId: member.id, amount: '500' }, guests: { name: 'Grandma' } }[name];
  const [{ refusal, record }] = await jonas.send(jonas.add(name, own));
  expect(refusal).toBeNull();
  expect(record).toMatchObject({ rev: 1, createdBy: member.id, updatedBy: member.id, deleted: false });
  expect(await stored.records(trip, name)).toEqual([{ ...record, syncedAt: expect.any(Number) }]);
});

test('a stranger and a removed member are refused the whole batch', async () => {
  await call(owner, 'removeMember', { tripId, userId: member.id });
  for (const writer of [newWriter(stranger, trip), jonas]) {
    expect(await outcomeOf(writer.send(writer.add('stops')))).toBe('not-member');
  }
  expect(await stored.records(trip, 'stops')).toEqual([]);
});

test('another account’s edits are neither applied nor refused', async () => {
  const reply = call(member, 'applyEdits', { ...mina.envelope, edits: [mina.add('stops')] });
  expect(await outcomeOf(reply)).toBe('error: unauthenticated');
  expect(await stored.records(trip, 'stops')).toEqual([]);
});

test('edits to one record in one batch apply in order, as one write', async () => {
  const [taxi, tea] = [mina.add('expenses', { amount: '12' }), mina.add('expenses', { amount: '3' })];
  const money = { amount: '14', currency: 'KRW', rateToTrip: '1', rateCurrency: 'KRW', exactAmounts: null };
  const later = [
    mina.change('expenses', taxi.recordId, money),
    mina.change('expenses', tea.recordId, { deleted: true }),
  ];
  const final = [
    { refusal: null, record: { amount: '14', rev: 1 } },
    { refusal: null, record: { deleted: true, deletedBy: owner.id, rev: 1 } },
  ];
  expect(await mina.send(taxi, tea, ...later)).toMatchObject([...final, ...final]);
});

test.each([
  ['an amount of zero', { amount: '0' }],
  ['an amount as a number', { amount: 12 }],
  ['too many decimals', { amount: '1.234' }],
  ['a rate of zero', { currency: 'USD', rateToTrip: '0' }],
  ['an unknown currency', { currency: 'ABC' }],
  ['an unknown category', { category: 'bribes' }],
  ['an unknown payer', { payerId: 'nobody' }],
  ['a payer named like a built-in', { payerId: 'constructor' }],
  ['an unknown sharer', { shares: { nobody: 1 } }],
  ['a blank title', { title: ' ' }],
  ['an overlong note', { note: 'a'.repeat(1001) }],
  ['a missing field', { date: undefined }],
  ['an unknown field', { premium: true }],
  ['a forged author', { createdBy: 'someone' }],
  ['its own rev', { rev: 99 }],
])('an expense with %s is refused, and the rest of its batch lands', async (_what, wrong) => {
  const verdicts = await mina.send(mina.add('expenses'), mina.add('expenses', wrong), mina.add('expenses'));
  expect(verdicts).toMatchObject([{ refusal: null }, { refusal: REFUSED, record: null }, { refusal: null }]);
  expect(await stored.records(trip, 'expenses')).toHaveLength(2);
});

test.each([
  ['bookkeeping', { updatedBy: 'someone' }],
  ['its times', { fieldTimes: {} }],
  ['an unknown field', { syncedAt: 0 }],
  ['part of a group', { amount: '5' }],
  ['a bad value', { title: '' }],
])('a change of %s is refused, with the record as it stands', async (_what, changes) => {
  const [expense] = await seed.expenses(trip, [{}]);
  const verdicts = await mina.send(mina.change('expenses', expense.id, changes));
  expect(verdicts).toEqual([{ refusal: REFUSED, record: expense }]);
});

test('an edit reaches only shared records that exist', async () => {
  const verdicts = await jonas.send(
    jonas.change('members', member.id, { role: 'owner' }),
    jonas.change('constructor', newId()),
    jonas.change('stops', `../members/${member.id}`),
    jonas.change('stops', ''),
    jonas.change('stops', newId(), { title: 'Ghost' }),
  );
  expect(verdicts).toEqual(times(5, () => ({ refusal: REFUSED, record: null })));
});

test('a record cannot be grown until it no longer fits a document', async () => {
  const distinctFrom = Object.fromEntries(times(3000, () => [newId(), true]));
  const payment = mina.add('payments', { fromId: member.id, amount: '500', distinctFrom });
  expect(await mina.refusals(payment)).toEqual(['That item is too large to save.']);
});

test('text is trimmed, and half an emoji does not stall the batch', async () => {
  await mina.send(mina.add('stops', { title: ' Lunch \ud83c' }));
  expect(await stored.records(trip, 'stops')).toMatchObject([{ title: 'Lunch \ufffd' }]);
});

test('a payer may be a former member, a deleted guest, or a guest from earlier in the batch', async () => {
  await call(third, 'leaveTrip', { tripId });
  const [gone] = await seed.guests(trip, [{ name: 'Uncle', deleted: true }]);
  const [guest, refusedGuest] = [mina.add('guests', { name: 'Grandma' }), mina.add('guests', { name: '' })];
  const payers = [third.id, gone.id, guest.recordId, refusedGuest.recordId];
  const expenses = payers.map((payerId) => mina.add('expenses', { payerId }));
  expect(await mina.refusals(guest, refusedGuest, ...expenses)).toEqual([
    null,
    REFUSED,
    null,
    null,
    null,
    REFUSED,
  ]);
});

test('a guest cannot take a guest’s place, their own included', async () => {
  const [aunt, uncle] = await seed.guests(trip, [{ name: 'Aunt' }, { name: 'Uncle' }]);
  const claims = [uncle, aunt, owner].map(({ id }) => mina.change('guests', aunt.id, { claimedBy: id }));
  expect(await mina.refusals(...claims)).toEqual([REFUSED, REFUSED, null]);
});

test('a tick and a rename both hold, and of two renames the later one, whichever arrives first', async () => {
  const [{ id }] = await seed.checklist(trip, [{ createdAt: Date.now() - DAY_MS }]);
  await jonas.send(jonas.change('checklist', id, { text: 'Passports' }));
  const earlier = { at: Date.now() - DAY_MS / 2 };
  const [{ record }] = await mina.send(
    mina.change('checklist', id, { checked: true, text: 'Visas' }, earlier),
  );
  expect(record).toMatchObject({ text: 'Passports', checked: true, rev: 3 });
});

test('a deleted stop stays deleted under an edit that was made offline', async () => {
  const [{ id }] = await seed.stops(trip, [{}]);
  await mina.send(mina.change('stops', id, { deleted: true }));
  const [{ record }] = await jonas.send(jonas.change('stops', id, { title: 'Palace' }));
  expect(record).toMatchObject({ deleted: true, deletedBy: owner.id });
});
