import { aMessage } from '../../../../test/support/chat';
import { chatRows, wasNeverSeen } from './chatRows';

const said = (senderId, time, fields = {}) =>
  aMessage({ id: time, senderId, sentAt: new Date(`2027-04-${time}`).getTime(), ...fields });
const rowsOf = (messages, surroundings = {}) =>
  chatRows(messages, { undelivered: {}, marks: new Map(), plans: new Map(), ...surroundings });

test('a run ends with its sender, a pause, the unread divider or the day', () => {
  const rows = rowsOf(
    [
      said('mina', '07T09:00'),
      said('mina', '07T09:04'),
      said('mina', '07T09:08'),
      said('jonas', '07T09:09'),
      said('jonas', '07T23:58'),
      said('jonas', '07T23:59'),
      said('jonas', '08T00:00'),
    ],
    { firstUnreadId: '07T23:59' },
  );
  expect(rows.map(({ startsRun, endsRun }) => `${startsRun ? '[' : ''}m${endsRun ? ']' : ''}`).join('')).toBe(
    '[mmm][m][m][m][m]',
  );
  expect(rows.flatMap(({ day }) => day ?? [])).toEqual(['2027-04-07', '2027-04-08']);
});

test('a message queued yesterday stays under today, and only an unconfirmed one shows as waiting', () => {
  const rows = rowsOf([said('mina', '08T09:00'), said('mina', '07T22:00', { rev: 0 })], {
    undelivered: { '08T09:00': 'failed', '07T22:00': 'failed' },
  });
  expect(rows).toMatchObject([
    { day: '2027-04-08', delivery: 'sent' },
    { day: null, delivery: 'failed' },
  ]);
});

test.each([
  ['while it was queued', 0, true, true],
  ['while it was queued, and then written', 1, false, true],
  ['offline, after it was sent', 1, true, false],
  ['after it was sent', 2, false, false],
])('whether a message deleted %s leaves no trace', (_when, rev, hasWriteWaiting, isHidden) => {
  expect(wasNeverSeen(aMessage({ retracted: true, rev }), hasWriteWaiting)).toBe(isHidden);
});
