import { initialOf } from './initialOf';

test.each([
  [' mina', 'M'],
  ['김민아', '김'],
  ['김민아'.normalize('NFD'), '김'],
  ['e\u0301lodie', 'É'],
  ['ßen', 'ß'],
  ['🇰🇷🇯🇵 crew', '🇰🇷'],
  ['👩🏽‍🚀 Priya', '👩🏽‍🚀'],
  ['❤️Theo', '❤️'],
  ['𠮷田', '𠮷'],
  ['', '?'],
])('the initial of "%s" is %s', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});
