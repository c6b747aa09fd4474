import { type Mark, type Poll, reactionEmoji } from '../records/owned';

export type Reaction = (typeof reactionEmoji)[number];

/** A poll's option or an emoji, and who chose it. */
export interface Tally<Label = string> {
  label: Label;
  userIds: string[];
}

const whoChose = (marks: readonly Mark[], chose: (mark: Mark) => boolean) =>
  marks.filter(chose).map(({ userId }) => userId);

export const tallyVotes = ({ options }: Poll, marks: readonly Mark[]): Tally[] =>
  options.map((label, option) => ({
    label,
    userIds: whoChose(marks, ({ choices }) => choices.includes(option)),
  }));

export const tallyReactions = (marks: readonly Mark[]): Tally<Reaction>[] =>
  reactionEmoji
    .map((label) => ({ label, userIds: whoChose(marks, ({ reactions }) => reactions.includes(label)) }))
    .filter(({ userIds }) => userIds.length > 0);

/** Several in a tie, and none before the first vote. */
export function leadingOptions(votes: readonly Tally[]): string[] {
  const most = Math.max(1, ...votes.map(({ userIds }) => userIds.length));
  return votes.filter(({ userIds }) => userIds.length === most).map(({ label }) => label);
}

export const toggled = <Value>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** A tap on a chosen option takes that vote back. */
export const choicesAfterTap = ({ multiple }: Poll, choices: readonly number[], option: number): number[] =>
  toggled(choices, option).filter((choice) => multiple || choice === option);
