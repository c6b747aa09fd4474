import { reply, serverAnswering } from '../../../test/providers/loopbackServer';
import { createProviders } from './createProviders';
import { ProviderError } from './types';

const cityHall = { lat: 37.5665, lng: 126.978 };
const nextBlock = { lat: 37.57, lng: 126.982 };
const busan = { lat: 35.1796, lng: 129.0756 };

const ok = (duration, movedMetres = [12, 30]) =>
  reply({ code: 'Ok', routes: [{ duration }], waypoints: movedMetres.map((distance) => ({ distance })) });

const routerWith = (settings) => createProviders((name) => settings[name]).router;

const routeGiven = async (answer, to = busan) =>
  routerWith({ OSRM_CAR_URL: (await serverAnswering(answer)).url }).route(cityHall, to);

test('asks with longitude first, no exponent, no doubled slash and a radius, and rounds the seconds', async () => {
  const { url, requests } = await serverAnswering(ok(394.6));
  const router = routerWith({ OSRM_CAR_URL: `${url}/car/`, OSRM_AUTHORIZATION: 'Bearer key' });
  expect(await router.route({ lat: 51.4779, lng: 1e-7 }, busan)).toEqual({ durationSec: 395, mode: 'car' });
  expect(requests).toEqual([
    {
      path: '/car/route/v1/driving/0.000000,51.477900;129.075600,35.179600',
      query: { overview: 'false', radiuses: '5000;5000' },
      headers: expect.objectContaining({ authorization: 'Bearer key' }),
    },
  ]);
});

test('an airport whose centre lies three kilometres from a road has a route', async () => {
  expect(await routeGiven(ok(15_000, [10, 3000]))).toMatchObject({ durationSec: 15_000 });
});

test.each([
  ['NoRoute', reply({ code: 'NoRoute' }, 400), busan],
  ['NoSegment', reply({ code: 'NoSegment' }, 400), busan],
  ['an Ok that ends on a far coast', ok(9000, [15, 3_700_000]), busan],
  ['an Ok between neighbours who are both far from any road', ok(0, [2000, 2300]), nextBlock],
])('%s means no route', async (_what, answer, to) => {
  expect(await routeGiven(answer, to)).toBeNull();
});

test.each([
  ['an invalid query', reply({ code: 'InvalidQuery' }, 400)],
  ['429', reply('', 429)],
  ['500', reply({ code: 'NoRoute' }, 500)],
  ['HTML', reply('<h1>Welcome</h1>')],
  ['no duration', ok(undefined)],
  ['no waypoints', ok(60, [])],
  ['no routes', reply({ code: 'Ok', routes: [] })],
  ['a cut connection', (response) => response.destroy()],
  ['silence', () => undefined],
  ['a body that never ends', (response) => response.write('{')],
])('%s is the provider’s failure', async (_what, answer) => {
  await expect(routeGiven(answer)).rejects.toThrow(ProviderError);
});

test.each([
  ['a short hop is walked', nextBlock, ok(420), { durationSec: 420, mode: 'foot' }, [1, 0]],
  ['a long way is driven', busan, ok(420), { durationSec: 90, mode: 'car' }, [0, 1]],
  [
    'a short hop that takes an hour on foot is driven',
    nextBlock,
    ok(3600),
    { durationSec: 90, mode: 'car' },
    [1, 1],
  ],
])('with a walking router, %s', async (_what, to, walk, route, requestCounts) => {
  const [foot, car] = [await serverAnswering(walk), await serverAnswering(ok(90))];
  expect(await routerWith({ OSRM_FOOT_URL: foot.url, OSRM_CAR_URL: car.url }).route(cityHall, to)).toEqual(
    route,
  );
  expect([foot.requests.length, car.requests.length]).toEqual(requestCounts);
});

test('without a walking router, a short hop is driven', async () => {
  expect(await routeGiven(ok(90), nextBlock)).toEqual({ durationSec: 90, mode: 'car' });
});
