import { aMessage } from '../../../../test/support/chat';
import { excerptOf, searchMessages } from './search';

test.each([
  ['cafe', 'At the CAFÉ Onion', 'CAFÉ'],
  ['CAFÉ', 'At the cafe\u0301', 'café'],
  ['da nang', 'Flying to Đà Nẵng', 'Đà'],
  ['strasse', '🎨 Große Straße 4', 'Straße'],
  ['감천', '내일 감천마을 가자', '감천'],
  ['ラーメン', '夜はラーメンにしよう', 'ラーメン'],
  ['(a+b', 'Gate (A+B)', '(A+B'],
])('“%s” finds “%s” and marks “%s”', (search, text, match) => {
  const message = aMessage({ text });
  expect(searchMessages([message, aMessage({ text: 'Something else' })], search)).toEqual([message]);
  expect(excerptOf(message, search).match).toBe(match);
});

test('every word has to be there, in any order, and a poll’s options count', () => {
  const chat = [
    aMessage({ text: 'Ramen for dinner' }),
    aMessage({ text: 'Ramen for lunch' }),
    aMessage({ text: 'Dinner?', poll: { options: ['Pizza', 'Ramen'], multiple: false } }),
  ];
  expect(searchMessages(chat, ' dinner  ramen ')).toEqual([chat[2], chat[0]]);
  expect(searchMessages(chat, '  ')).toEqual([]);
});

test('the excerpt of a long message starts shortly before the match', () => {
  const message = aMessage({ text: `${'🎨'.repeat(100)} zebra\ncrossing` });
  expect(excerptOf(message, 'zebra')).toEqual({
    before: `…${'🎨'.repeat(19)} `,
    match: 'zebra',
    after: ' crossing',
  });
});
