import { asOneLine, finishedLines, readItemLines } from './lines';

test.each([
  ['- Socks\n\n* Hat\r\n  • Map  \n', ['Socks', 'Hat', 'Map']],
  ['1. Socks\n2) Hat\n(3) [ ] Map\n4.', ['Socks', 'Hat', 'Map']],
  ['- [ ] Socks\n- [x] Hat\n☑️ Map\n---', ['Socks', 'Hat', 'Map']],
  ['\uf0b7\tSocks\u2028\t◦\tHat\r-Map\n\u200b', ['Socks', 'Hat', 'Map']],
  ['・パスポート\n①充電器\n１．傘\n2.여권', ['パスポート', '充電器', '傘', '여권']],
  [' \n•\n', []],
])('reads the list %j', (text, items) => {
  expect(readItemLines(text)).toEqual(items);
});

test('keeps what only looks like a bullet or a numbering', () => {
  const items = [
    '-10° sleeping bag',
    '1.5 l bottle',
    '3.5mm cable',
    '2 towels',
    '+82 SIM',
    '1. Hilfe',
    '🧦 Socks',
  ];
  expect(readItemLines(items.join('\n'))).toEqual(items);
});

test.each([
  ['a letter', 'Sock', 'Socks', null],
  ['a confirmed composition', 'かさ', '傘', null],
  ['Enter at the end', 'Socks', 'Socks\n', 'Socks'],
  ['Enter in the middle', 'Sun hat', 'Sun\n hat', 'Sun hat'],
  ['a pasted list', '', 'Socks\nHat', 'Socks\nHat'],
  ['a correction to lines that were kept', 'Sockss\nHat', 'Socks\nHat', null],
])('what %s finishes', (_name, before, after, finished) => {
  expect(finishedLines(before, after)).toBe(finished);
});

test('joins the lines of a message', () => {
  expect(asOneLine('Bring cash \r\n\n for the ferry')).toBe('Bring cash for the ferry');
});
