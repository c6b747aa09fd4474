import { withoutPersonalData } from './withoutPersonalData';

test.each([
  ['No user mina@example.com found', 'No user [removed] found'],
  ['Code 123456 was rejected', 'Code [removed] was rejected'],
  ['Unexpected token in "meet me\nat 9"', 'Unexpected token in [removed]'],
  ['No document trips/aB3dE5gH7jK9mN1pQ3sT', 'No document trips/[removed]'],
  ['undefined is not a function', 'undefined is not a function'],
])('a crash report of %j says %j', (message, reported) => {
  expect(withoutPersonalData(message)).toBe(reported);
});
