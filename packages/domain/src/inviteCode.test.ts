import { readInviteCode } from './inviteCode';

test.each([
  'K7MQ2XWD',
  ' k7mq-2xwd ',
  'k7mq 2xwd',
  'K7MQ–2XWD',
  'Ｋ７ＭＱー２ＸＷＤ',
  '\u200eK7MQ-2XWD\n',
  'Join “WEEKENDS” on Wayhuddle. Tap “Join with code” and enter K7MQ-2XWD',
  'the code is k7mq2xwd, see you thursday',
  '코드는K7MQ-2XWD입니다',
])('finds the code in %j', (text) => {
  expect(readInviteCode(text)).toBe('K7MQ2XWD');
});

test.each(['', 'K7MQ2XW', 'K7MQ2XWDA', 'K7MQ-2XW0', 'KIMQ-2XWD', 'see you thursday'])(
  'finds none in %j',
  (text) => {
    expect(readInviteCode(text)).toBeNull();
  },
);
