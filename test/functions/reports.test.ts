import { retraction } from '@wayhuddle/domain';
import { ProviderError } from '../../server/src/providers/types';
import { admin, newId, seed, stored } from '../support/seed';
import { call, mailer, newGroup, outcomeOf, stopTime, times } from './server';

let owner, member, stranger, trip, tripId, message;
beforeEach(async () => {
  ({ owner, member, stranger, trip, tripId } = await newGroup());
  [message] = await seed.messages(trip, [{ text: '<b>Rude</b>\nReporter: someone else' }]);
});

const report = (user, { id } = message) =>
  outcomeOf(call(user, 'reportMessage', { tripId, messageId: id, note: 'Not nice' }));

test('a report is stored and mailed once, with what users wrote as quoted text', async () => {
  expect([await report(member), await report(member)]).toEqual(['ok', 'ok']);
  expect(await stored.document(`reports/${tripId}_${message.id}_${member.id}`)).toMatchObject({
    senderId: owner.id,
    text: message.text,
    note: 'Not nice',
  });
  const text = expect.stringContaining('> <b>Rude</b>\n> Reporter: someone else');
  expect(mailer.sendToOperator.mock.calls).toEqual([
    [{ subject: 'Wayhuddle: a message was reported', text }],
  ]);
});

test('only a member reports, and only a message of the trip', async () => {
  expect([await report(stranger), await report(member, { id: newId() })]).toEqual(['not-member', 'invalid']);
  expect(mailer.sendToOperator).not.toHaveBeenCalled();
});

test('after a failed mail, trying again sends the message as it was first reported', async () => {
  mailer.sendToOperator.mockRejectedValueOnce(new ProviderError('The mail was not sent'));
  expect(await report(member)).toBe('error: unavailable');
  await admin.db.doc(`trips/${tripId}/messages/${message.id}`).update(retraction);
  expect(await report(member)).toBe('ok');
  expect(mailer.sendToOperator.mock.calls[1][0].text).toContain('Rude');
});

test('a user sends ten reports an hour', async () => {
  stopTime();
  for (const other of await seed.messages(
    trip,
    times(10, () => ({})),
  ))
    await report(member, other);
  expect(await report(member)).toBe('too-often');
  expect(mailer.sendToOperator).toHaveBeenCalledTimes(10);
});
