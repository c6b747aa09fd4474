import { Refusal } from '@wayhuddle/domain';
import { TimeoutError } from 'p-timeout';
import { Unreachable } from '../services/Unreachable';
import { describeError } from './errors';
import { provideServices } from './runtime';

test.each([
  ['a refusal', new Refusal('not-owner', 'Only the owner can.'), /^Only the owner can\.$/, false],
  ['an outage', new Unreachable(new Error('internal')), /^Needs connection/, false],
  ['a time-out', new TimeoutError(), /^Needs connection/, false],
  ['a bug', new TypeError('undefined is not a function'), /^Something went wrong/, true],
])('%s has its own words, and only a bug is reported', (_kind, error, words, isReported) => {
  const reportError = jest.fn();
  provideServices({ reportError });
  expect(describeError(error)).toMatch(words);
  expect(reportError.mock.calls).toEqual(isReported ? [[error]] : []);
});
