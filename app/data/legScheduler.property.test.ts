import type { Point, Stop } from '@wayhuddle/domain';
import fc from 'fast-check';
import { at } from '../../dev/seed/defaults';
import { type LegRequest, legWorld } from '../../test/support/legWorld';
import { stop } from '../../test/support/stops';

const SEED = 20270501;

const places = [
  ...(
    ['Jagalchi Market', 'Haeundae Beach', 'Busan Station', 'Seoul Station', 'Nakasu', 'Ohori Park'] as const
  ).map(at),
  { ...at('Gwangalli Beach'), countryCode: null },
  // On a border, one position can be given to either country, and its legs then share their ids.
  { ...at('Busan Station'), countryCode: 'JPN' },
  { placeName: 'As typed', placeCity: null, lat: null, lng: null, countryCode: null, timeZone: null },
];

/** Different for each pair of positions and each direction, so a chip shows whose answer it is. */
function minutesFor(from: Partial<Point>, to: Partial<Point>) {
  const numberOf = ({ lat }: Partial<Point>) => places.findIndex((place) => place.lat === lat) + 1;
  return numberOf(from) * 10 + numberOf(to);
}

const place = fc.constantFrom(...places);
const when = fc.record({
  date: fc.constantFrom('2027-05-01', '2027-05-02'),
  startTime: fc.constantFrom('08:00', '09:00', '12:00', '15:00', '19:00'),
});
const which = fc.nat();
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('add'), place, when }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('edit'), which, fields: fc.oneof(place, when) }) },
  fc.record({
    type: fc.constant('edit'),
    which,
    fields: fc.constantFrom(
      { deleted: true },
      { deleted: false },
      { reachedBy: 'train' },
      { reachedBy: null },
    ),
  }),
  { weight: 3, arbitrary: fc.record({ type: fc.constant('answer'), which }) },
  fc.record({ type: fc.constantFrom('fail', 'tap'), which }),
  fc.record({ type: fc.constant('connection'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('wait'), seconds: fc.integer({ min: 1, max: 20 }) }),
);

const pick = <Item>(items: Item[], index: number): Item | undefined => items[index % items.length];
const answer = (request?: LegRequest) =>
  request?.answer(minutesFor(request.route.from, request.route.to) * 60);
const crossesBorder = (a: Stop, b: Stop) =>
  Boolean(a.countryCode && b.countryCode && a.countryCode !== b.countryCode);

const actions = {
  add: (world, { place, when }) =>
    world.setStops([...world.stops(), stop('', null, { id: `s${world.stops().length}`, ...place, ...when })]),
  edit(world, { which, fields }) {
    const edited = pick(world.stops(), which);
    world.setStops(world.stops().map((each) => (each === edited ? { ...each, ...fields } : each)));
  },
  answer: (world, { which }) => answer(pick(world.open(), which)),
  fail: (world, { which }) => pick<LegRequest>(world.open(), which)?.fail(),
  // Any leg that was ever asked for: a tap can land just as its chip is replaced.
  tap: (world, { which }) =>
    world.scheduler.retry(pick<LegRequest>(world.requests, which)?.route.legId ?? ''),
  connection: (world, { isOnline }) => world.setOnline(isOnline),
  wait: (_world, { seconds }) => jest.advanceTimersByTimeAsync(seconds * 1000),
};

function checkChips(world: ReturnType<typeof legWorld>) {
  for (const { previous, stop, travel } of world.chips()) {
    expect(travel.kind === 'skippedCountry').toBe(crossesBorder(previous, stop));
    if (travel.kind !== 'timed') continue;
    expect([travel.minutes, stop.reachedBy]).toEqual([minutesFor(previous, stop), null]);
  }
}

function checkRequest({ route, stops }: LegRequest) {
  const [from, to] = [route.from, route.to].map(({ stopId, ...end }) => {
    const asked = stops.find(({ id }) => id === stopId)!;
    expect(asked).toMatchObject({ ...end, deleted: false });
    return asked;
  });
  expect(crossesBorder(from, to)).toBe(false);
  expect(to).toMatchObject({ date: from.date, reachedBy: null });
  expect(to.lat).not.toBe(from.lat);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('whatever happens, no request crosses a border and no chip belongs to other places', async () => {
  const seen = { requests: 0, borders: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      const world = legWorld([]);
      for (const each of steps) {
        await actions[each.type](world, each);
        await jest.advanceTimersByTimeAsync(0);
        checkChips(world);
      }

      world.setOnline(true);
      while (world.open().length > 0) await world.run(1, answer);
      world.scheduler.stop();
      checkChips(world);
      world.requests.forEach(checkRequest);
      const kinds = world.chips().map(({ travel }) => travel.kind);
      expect(kinds.filter((kind) => ['pending', 'unavailable', 'needsConnection'].includes(kind))).toEqual(
        [],
      );

      seen.requests += world.requests.length;
      seen.borders += kinds.filter((kind) => kind === 'skippedCountry').length;
    }),
    { seed: SEED, numRuns: 300 },
  );
  expect(Math.min(seen.requests, seen.borders)).toBeGreaterThan(300);
});
