import { aMessage } from '../../../../test/support/chat';
import { countSentBy, messagesIn, readMarkerAt } from './timeline';

const chat = [
  aMessage({ text: 'a', sentAt: 10 }),
  aMessage({ text: 'b', sentAt: 20 }),
  aMessage({ text: 'c', sentAt: 20 }),
  aMessage({ text: 'd', sentAt: 30 }),
  aMessage({ text: 'queued', sentAt: 5, rev: 0, senderId: 'mina' }),
];
const always = () => true;

test('a queued message comes after every sent one, however early it was written', () => {
  expect([9, 10, 20, 29, Infinity].map((time) => countSentBy(chat, time))).toEqual([0, 1, 3, 3, 4]);
});

describe('a stretch of a chat', () => {
  const stretch = (messages, bounds, isShown = always) => {
    const found = messagesIn(messages, bounds, isShown);
    return { ...found, messages: found.messages.map(({ text }) => text).join(' ') };
  };

  test('says where there is more', () => {
    expect(stretch(chat, { around: 20, before: 2, after: 1 })).toEqual({
      messages: 'b c d',
      lacksOlder: false,
      hasNewer: true,
    });
    expect(stretch(chat, { around: 20, before: 4, after: 2 })).toEqual({
      messages: 'a b c d queued',
      lacksOlder: true,
      hasNewer: false,
    });
  });

  test('stays put when history arrives', () => {
    const bounds = { around: 30, before: 2, after: Infinity };
    expect(stretch(chat, bounds)).toEqual(stretch(chat.slice(2), bounds));
  });

  test('is not used up by hidden messages', () => {
    expect(stretch(chat, { around: 30, before: 2, after: 0 }, ({ sentAt }) => sentAt !== 20).messages).toBe(
      'a d',
    );
  });

  test('looks at no message outside it', () => {
    const long = Array.from({ length: 10_000 }, (_, sentAt) => aMessage({ sentAt }));
    const isShown = jest.fn(always);
    messagesIn(long, { around: 5000, before: 60, after: 60 }, isShown);
    expect(isShown).toHaveBeenCalledTimes(120);
  });
});

describe('the read marker', () => {
  test('passes a batch only with its last message, and never takes a queued message’s time', () => {
    expect(chat.map((seen) => readMarkerAt(chat, seen, always))).toEqual([10, 10, 20, 30, 30]);
  });

  test('does not wait for the rest of a batch that will never show', () => {
    expect(readMarkerAt(chat, chat[1], ({ text }) => text !== 'c')).toBe(20);
  });
});
