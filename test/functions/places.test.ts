import { MINUTE_MS } from '@wayhuddle/domain';
import { seed } from '../support/seed';
import { call, outcomeOf, places, skipTime, stopTime } from './server';

const search = (user, question = { query: 'Seoul' }) => outcomeOf(call(user, 'placeSearch', question));

test.each([
  ['nothing', {}],
  ['a blank', { query: ' ' }],
  ['201 characters', { query: 'a'.repeat(201) }],
  ['a point off the globe', { near: { lat: 91, lng: 0 } }],
  ['a header in its language', { query: 'Seoul', language: 'en\r\nX-Evil: 1' }],
])('a search for %s reaches no provider', async (_what, question) => {
  expect(await search(await seed.user('Mina'), question)).toBe('invalid');
  expect(places.find).not.toHaveBeenCalled();
});

test('a user gets 120 searches a minute', async () => {
  const [mina, jonas] = await Promise.all([seed.user('Mina'), seed.user('Jonas')]);
  stopTime();
  for (let searches = 0; searches < 120; searches += 1) expect(await search(mina)).toBe('ok');
  expect([await search(mina), await search(jonas)]).toEqual(['too-often', 'ok']);
  skipTime(MINUTE_MS);
  expect(await search(mina)).toBe('ok');
});
