import { legId, legSchema, MINUTE_MS } from '@wayhuddle/domain';
import { ProviderError } from '../../server/src/providers/types';
import { keyFor } from '../../server/src/store/rateLimits';
import { admin, stored } from '../support/seed';
import { call, leftAfterPurge, newGroup, outcomeOf, router, skipTime, stopTime } from './server';

const seoul = { stopId: 'seoul', lat: 37.5665, lng: 126.978, countryCode: 'KOR' };
const busan = { stopId: 'busan', lat: 35.1796, lng: 129.0756, countryCode: 'KOR' };
const fukuoka = { stopId: 'fukuoka', lat: 33.5902, lng: 130.4017, countryCode: 'JPN' };
const drive = { durationSec: 15_000, mode: 'car' };

let owner, member, third, stranger, trip, tripId;
beforeEach(async () => {
  ({ owner, member, third, stranger, trip, tripId } = await newGroup());
  router.route.mockResolvedValue(drive);
});

const ask = async (user, fields = {}) =>
  (await call(user, 'travelTime', { tripId, from: seoul, to: busan, afresh: false, ...fields })).leg;

test('a leg is routed once for the whole group, though they ask at the same moment and again later', async () => {
  const [leg, ...others] = await Promise.all([owner, member, third].map((user) => ask(user)));
  expect(legSchema.parse(leg)).toMatchObject({ id: legId(seoul, busan), state: 'ok', ...drive, rev: 1 });
  expect([...others, await ask(member), await ask(third, { afresh: true })]).toEqual([leg, leg, leg, leg]);
  expect(await stored.records(trip, 'legs')).toEqual([{ ...leg, syncedAt: expect.any(Number) }]);
  expect(router.route).toHaveBeenCalledTimes(1);
});

test('no router hears of a pair across a border or at one place, or from a stranger', async () => {
  expect(await ask(member, { to: fukuoka, afresh: true })).toBeNull();
  expect(await ask(member, { to: { ...seoul, stopId: 'again' } })).toBeNull();
  expect(await outcomeOf(ask(stranger))).toBe('not-member');
  expect(router.route).not.toHaveBeenCalled();
});

test('a pair with an unknown country is routed', async () => {
  expect(await ask(member, { to: { ...busan, countryCode: null } })).toMatchObject(drive);
});

test('"no route" is stored, and asked again only on request', async () => {
  router.route.mockResolvedValueOnce(null);
  const noRoute = { state: 'unavailable', durationSec: null, mode: null, rev: 1 };
  expect([await ask(owner), await ask(member)]).toMatchObject([noRoute, noRoute]);
  expect(await ask(member, { afresh: true })).toMatchObject({ state: 'ok', ...drive, rev: 2 });
});

test('a failure of the router is no refusal, is not stored, and blocks no later try', async () => {
  router.route.mockRejectedValue(new ProviderError('OSRM timed out'));
  const outcomes = await Promise.all([owner, member].map((user) => outcomeOf(ask(user))));
  expect(outcomes).toEqual(['error: unavailable', 'error: unavailable']);
  expect(await stored.records(trip, 'legs')).toEqual([]);

  router.route.mockResolvedValue(drive);
  expect(await ask(member)).toMatchObject(drive);
});

test('the claim of a call that died is taken over', async () => {
  await admin.db.doc(`trips/${tripId}/legClaims/${legId(seoul, busan)}`).set({ until: Date.now() });
  expect(await ask(member)).toMatchObject(drive);
});

test('an answer that comes after the trip was purged is not stored', async () => {
  router.route.mockImplementation(async () => {
    await call(owner, 'deleteTrip', { tripId });
    await leftAfterPurge(tripId);
    return drive;
  });
  expect(await outcomeOf(ask(member))).toBe('error: unavailable');
  expect(await stored.records(trip, 'legs')).toEqual([]);
});

test('a user gets 600 routes a minute', async () => {
  stopTime();
  const minute = Math.floor(Date.now() / MINUTE_MS);
  await admin.db.doc(`rateLimits/routes_${keyFor(member.id)}_${minute}`).set({ uses: 599 });
  const back = { from: busan, to: seoul };
  expect([await outcomeOf(ask(member)), await outcomeOf(ask(member, back))]).toEqual(['ok', 'too-often']);
  skipTime(MINUTE_MS);
  expect(await outcomeOf(ask(member, back))).toBe('ok');
});
