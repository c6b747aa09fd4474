import { addDays, Refusal } from '@wayhuddle/domain';
import { at } from '../../dev/seed/defaults';
import { type LegRequest, legWorld } from '../../test/support/legWorld';
import { stop, trip } from '../../test/support/stops';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const answer = (request: LegRequest) => request.answer(600);
const fail = (request: LegRequest) => request.fail();
const pairOf = ({ route }: LegRequest) => `${route.from.stopId}>${route.to.stopId}`;
const kindsIn = (world: ReturnType<typeof legWorld>) => [
  ...new Set(world.chips().map(({ travel }) => travel.kind)),
];

/** A trip with one pair a day, from "a1" to "b1" on the first. */
function tripOf(dayCount: number, dayInSight = 1) {
  const stops = Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(trip.startDate, index);
    return [
      stop('09:00', 'Jagalchi Market', { id: `a${index + 1}`, date }),
      stop('12:00', 'Haeundae Beach', { id: `b${index + 1}`, date }),
    ];
  });
  const world = legWorld(stops.flat());
  world.scheduler.lookAt(addDays(trip.startDate, dayInSight - 1));
  world.scheduler.wake();
  return world;
}

test('the days in sight go first, three at a time, and the rest follow once each', async () => {
  const world = tripOf(30, 10);
  expect(world.requests.map(pairOf)).toEqual(['a10>b10', 'a11>b11', 'a12>b12']);

  world.scheduler.lookAt(addDays(trip.startDate, 24));
  await world.run(1, answer);
  expect(world.open().map(pairOf)).toEqual(['a25>b25', 'a26>b26', 'a27>b27']);

  await world.run(20, answer);
  expect(kindsIn(world)).toEqual(['timed']);
  expect(world.requests).toHaveLength(30);
});

test('when a stop is inserted, retimed or deleted, only new pairs are asked for', async () => {
  const world = tripOf(1);
  const [a, b] = world.stops();
  const x = stop('10:00', 'Busan Station', { id: 'x' });
  const askedAfter = async (...stops) => {
    await world.run(1, answer);
    world.setStops(stops);
    return world.open().map(pairOf);
  };
  expect(await askedAfter(a, b, x)).toEqual(['a1>x', 'x>b1']);
  expect(await askedAfter(a, b, { ...x, startTime: '11:00' })).toEqual([]);
  expect(await askedAfter(a, b, { ...x, startTime: '13:00' })).toEqual(['b1>x']);
  expect(await askedAfter(a, b, { ...x, deleted: true })).toEqual([]);
});

test('a late answer never shows once the place has moved to Japan', async () => {
  const world = tripOf(1);
  const [a, b] = world.stops();
  world.setStops([a, { ...b, ...at('Nakasu') }]);
  await world.run(10, answer);
  world.scheduler.retry(world.requests[0].route.legId);
  expect(kindsIn(world)).toEqual(['skippedCountry']);
  expect(world.requests).toHaveLength(1);
});

test('nothing is asked offline, and what was missed is filled in on reconnecting', async () => {
  const world = tripOf(6);
  world.setOnline(false);
  await world.run(300, fail);
  expect(world.requests).toHaveLength(3);
  expect(kindsIn(world)).toEqual(['needsConnection']);

  world.setOnline(true);
  await world.run(2, answer);
  expect(kindsIn(world)).toEqual(['timed']);
});

test('"no route" is asked about again only by hand, and a double tap asks once', async () => {
  const world = tripOf(1);
  await world.run(600, (request) => request.answer(null));
  expect(kindsIn(world)).toEqual(['unavailable']);

  const { legId } = world.requests[0].route;
  world.scheduler.retry(legId);
  world.scheduler.retry(legId);
  expect(kindsIn(world)).toEqual(['pending']);
  expect(world.requests.map(({ afresh }) => afresh)).toEqual([false, true]);
});

test.each([
  ['hangs', () => undefined],
  ['fails', fail],
])(
  'a router that %s shows within ten seconds, is left in peace, and is used again when it is back',
  async (_, reply) => {
    const world = tripOf(90);
    await world.run(10, reply);
    expect(kindsIn(world)).toEqual(['unavailable']);

    await world.run(590, reply);
    expect(world.requests.length).toBeLessThanOrEqual(15);

    await world.run(160, answer);
    expect(kindsIn(world)).toEqual(['timed']);
    expect(world.requests.length).toBeLessThanOrEqual(15 + 90);
  },
);

test('pairs that always fail do not hold up the others', async () => {
  const world = tripOf(20);
  const isBad = (request: LegRequest) => /^a[1-5]>/.test(pairOf(request));
  await world.run(120, (request) => (isBad(request) ? fail(request) : answer(request)));
  expect(world.chips().filter(({ travel }) => travel.kind === 'timed')).toHaveLength(15);
  expect(world.requests.filter(isBad).length).toBeLessThanOrEqual(25);
});

test('an outage whose pairs are gone is not held against a later pair', async () => {
  const world = tripOf(3);
  const stops = world.stops();
  await world.run(1, fail);
  world.setStops([]);
  await world.run(60, fail);
  world.setStops(stops);
  expect(kindsIn(world)).toEqual(['pending']);
});

test('the wait that the server asks for is kept', async () => {
  const world = tripOf(9);
  await world.run(39, (request) => request.fail(new Refusal('too-often', 'Too many', 40)));
  expect(world.requests).toHaveLength(3);
  await world.run(6, answer);
  expect(kindsIn(world)).toEqual(['timed']);
});

test('once stopped, it asks for nothing and leaves no timer', async () => {
  const world = tripOf(9);
  await world.run(1, fail);
  const asked = world.requests.length;
  world.scheduler.stop();
  await world.run(1, fail);
  expect(jest.getTimerCount()).toBe(0);
  expect(world.requests).toHaveLength(asked);
});
