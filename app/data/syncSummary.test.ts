import { syncSummary } from './syncSummary';

const summary = (isOnline, collections, isStalled = false) =>
  syncSummary({
    isOnline,
    waiting: collections.map((collection) => ({
      collection,
      isNewMessage: collection === 'messages',
      isStalled,
    })),
  });

test('says nothing while changes are getting through', () => {
  expect(summary(true, ['messages', 'stops'])).toBeNull();
});

test('counts messages and changes apart, and read markers not at all', () => {
  expect(summary(false, ['messages', 'messages', 'members', 'stops'])).toBe(
    'Offline · 2 messages and 1 change will send when you reconnect',
  );
  expect(summary(true, ['members'], true)).toBeNull();
});

test('tells a network that passes nothing from no network', () => {
  expect(summary(true, ['messages'], true)).toBe('Nothing is getting through · 1 message waiting');
});
