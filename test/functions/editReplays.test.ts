import { DAY_MS } from '@wayhuddle/domain';
import { newId, seed, stored } from '../support/seed';
import { newWriter } from './editing';
import { call, newGroup } from './server';

let owner, member, trip, mina, jonas;
beforeEach(async () => {
  ({ owner, member, trip } = await newGroup());
  mina = newWriter(owner, trip);
  jonas = newWriter(member, trip);
});

test('a replay changes nothing and gets the current record, even from a clock that is a day fast', async () => {
  const [{ id }] = await seed.stops(trip, [{}]);
  const rename = mina.change('stops', id, { title: 'Palace' }, { at: Date.now() + DAY_MS });
  await mina.send(rename);
  await jonas.send(jonas.change('stops', id, { title: 'Market' }));
  const before = await stored.records(trip, 'stops');

  expect(await mina.send(rename)).toMatchObject([{ refusal: null, record: { title: 'Market', rev: 3 } }]);
  expect(await stored.records(trip, 'stops')).toEqual(before);
});

test('a refusal whose answer was lost is given again, though the edit would now pass', async () => {
  const payerId = newId();
  const batch = [mina.add('expenses', { payerId }), mina.add('expenses')];
  const [refusal] = await mina.refusals(...batch);
  await seed.guests(trip, [{ id: payerId, name: 'Grandma' }]);

  const grown = [...batch, mina.add('stops')];
  expect(refusal).toBe('That names someone who is not part of this trip.');
  expect(await mina.refusals(...grown)).toEqual([refusal, null, null]);
  expect(await mina.refusals(...grown)).toEqual([refusal, null, null]);
  expect(await stored.records(trip, 'expenses')).toHaveLength(1);
});

test('refusals that were heard are dropped, and a stale request that lands after that changes nothing', async () => {
  const mark = () => stored.document(`trips/${trip.id}/replayMarks/${owner.id}_${mina.envelope.writerId}`);
  const stale = [mina.add('stops', { title: '' }), mina.add('stops')];
  await mina.send(...stale);
  const removal = mina.change('stops', stale[1].recordId, { deleted: true });
  await mina.send(removal);
  const before = [await mark(), await stored.records(trip, 'stops')];
  expect(before[0]).toEqual({ id: expect.any(String), sequence: removal.sequence, refusals: {} });

  await mina.send(...stale);
  expect([await mark(), await stored.records(trip, 'stops')]).toEqual(before);
});

test('a request that overlaps its own retry is applied once', async () => {
  const [{ id }] = await seed.stops(trip, [{}]);
  const rename = mina.change('stops', id, { title: 'Palace' });
  const [first, second] = await Promise.all([mina.send(rename), mina.send(rename)]);
  expect(first).toEqual(second);
  expect(await stored.records(trip, 'stops')).toMatchObject([{ rev: 2 }]);
});

test('one sequence number means different edits in another run, account or trip', async () => {
  const otherTrip = await seed.trip([owner]);
  const senders = [
    [owner, {}],
    [owner, { writerId: newId() }],
    [member, { authorId: member.id }],
    [owner, { tripId: otherTrip.id }],
  ];
  for (const [user, differences] of senders) {
    const edits = [{ ...mina.add('stops'), sequence: 1 }];
    const { verdicts } = await call(user, 'applyEdits', { ...mina.envelope, ...differences, edits });
    expect(verdicts).toMatchObject([{ record: { rev: 1 } }]);
  }
});
