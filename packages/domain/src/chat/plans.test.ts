import { aMessage } from '../../../../test/support/chat';
import { draftFromMessage } from './plans';

test.each([
  ['Airport taxi', 'Airport taxi', false],
  ['Airport taxi \nI paid in cash', 'Airport taxi', true],
  [`${'word '.repeat(20)}end`, `${'word '.repeat(11)}word…`, true],
  ['🎨'.repeat(40), `${'🎨'.repeat(29)}…`, true],
])('%j is titled %j, and loses nothing', (text, title, hasNote) => {
  expect(draftFromMessage('expenses', aMessage({ id: 'm1', text }))).toEqual({
    sourceMessageId: 'm1',
    title,
    note: hasNote ? text : '',
  });
});

test('a poll’s option is the title, and its question the note', () => {
  expect(draftFromMessage('stops', aMessage({ text: 'Dinner?' }), 'Ramen')).toMatchObject({
    title: 'Ramen',
    note: 'Dinner?',
  });
});

test('a checklist item has no note, so it takes the whole text on one line', () => {
  expect(draftFromMessage('checklist', aMessage({ id: 'm1', text: 'Adapter\ntype A' }))).toEqual({
    sourceMessageId: 'm1',
    text: 'Adapter type A',
  });
});
