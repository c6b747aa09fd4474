import { aMark } from '../../../../test/support/chat';
import { choicesAfterTap, leadingOptions, tallyReactions, tallyVotes } from './polls';

const poll = { options: ['Ramen', 'Bibimbap', 'Pizza'], multiple: false };

test.each([
  [false, [], 1, [1]],
  [false, [0], 1, [1]],
  [false, [1], 1, []],
  [true, [0], 2, [0, 2]],
  [true, [0, 2], 0, [2]],
])('several choices %s: %j and a tap on %i give %j', (multiple, before, option, after) => {
  expect(choicesAfterTap({ ...poll, multiple }, before, option)).toEqual(after);
});

test.each([
  [[], []],
  [[[]], []],
  [[[2], [0], [2]], ['Pizza']],
  [[[0, 1]], ['Ramen', 'Bibimbap']],
])('the votes %j are led by %j', (votes, leaders) => {
  const marks = votes.map((choices, index) => aMark(`user${index}`, { choices }));
  expect(leadingOptions(tallyVotes(poll, marks))).toEqual(leaders);
});

test('reactions keep one order, whoever came first', () => {
  const marks = [
    aMark('mina', { reactions: ['🎉', '👍'] }),
    aMark('jonas', { reactions: ['🎉'] }),
    aMark('priya'),
  ];
  expect(tallyReactions(marks)).toEqual([
    { label: '👍', userIds: ['mina'] },
    { label: '🎉', userIds: ['mina', 'jonas'] },
  ]);
});
