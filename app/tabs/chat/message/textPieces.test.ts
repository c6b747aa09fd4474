import { textPieces } from './textPieces';

test.each([
  ['See https://example.com/a?b=1, then go.', ['https://example.com/a?b=1']],
  ['(http://example.com/wiki/Busan_(city))', ['http://example.com/wiki/Busan_(city)']],
  ['Https://example.com/Menu', ['https://example.com/Menu']],
  ['www.example.com and example.org/감천', ['https://www.example.com', 'https://example.org/감천']],
  [
    '「https://example.com/a」かhttps://example.com/b。どう？',
    ['https://example.com/a', 'https://example.com/b'],
  ],
  [
    '🍜 https://example.com에서 예약 https://example.com/a👍',
    ['https://example.com', 'https://example.com/a'],
  ],
  ['javascript:alert(1) file:///trip.txt ftp://example.com intent://scan', []],
  ['mina@example.com or mailto:mina@example.com', []],
  ['It costs 12.50. <b>Really</b>', []],
])('%j links to %j and keeps every character', (text, urls) => {
  const pieces = textPieces(text);
  expect(pieces.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
});
