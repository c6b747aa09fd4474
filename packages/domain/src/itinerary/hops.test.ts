import { leg, stop } from '../../../../test/support/stops';
import type { Stop } from '../records/shared';
import { hopBetween, squeezeBetween, travelOf } from './hops';

const [market, village] = [stop('09:00', 'Jagalchi Market'), stop('11:00', 'Gamcheon Culture Village')];

describe('the way between two stops', () => {
  test.each([
    ['Gimhae International Airport', 'Nakasu', 'skippedCountry'],
    ['Victoria Peak', 'Senado Square', 'skippedCountry'],
    ['Castillo San Felipe del Morro', 'Bayfront Park', 'skippedCountry'],
    ['Strasbourg Cathedral', 'Kehl Station', 'skippedCountry'],
    ['National Library of Kosovo', 'Prizren Fortress', 'route'],
    ['British Museum', 'Edinburgh Castle', 'route'],
    ['Nakasu', 'Nakasu', 'samePlace'],
    ['Nakasu', null, 'none'],
    [null, 'Nakasu', 'none'],
  ] as const)('%s then %s is %s', (from, to, kind) => {
    expect(hopBetween(stop('09:00', from), stop('12:00', to)).kind).toBe(kind);
  });

  test('an unknown country is asked about', () => {
    expect(hopBetween(market, stop('12:00', 'Nakasu', { countryCode: null })).kind).toBe('route');
  });

  test('a train is named within a country, and gives way to a border', () => {
    const byTrain = { reachedBy: 'train' } as const;
    expect(hopBetween(market, stop('12:00', 'Seoul Station', byTrain))).toEqual({
      kind: 'transit',
      mode: 'train',
    });
    expect(hopBetween(undefined, stop('12:00', null, byTrain))).toEqual({ kind: 'transit', mode: 'train' });
    expect(hopBetween(market, stop('12:00', 'Nakasu', byTrain))).toEqual({
      kind: 'skippedCountry',
      countries: ['KOR', 'JPN'],
    });
  });

  test('a new time keeps the leg, and a new place does not', () => {
    const route = hopBetween(market, village);
    expect(hopBetween(market, { ...village, startTime: '15:00' })).toEqual(route);
    expect(hopBetween(market, { ...village, lat: 35.2 }).legId).not.toBe(route.legId);
  });
});

test.each([
  [undefined, undefined, true, { kind: 'pending' }],
  [undefined, undefined, false, { kind: 'needsConnection' }],
  [undefined, 'failed', true, { kind: 'unavailable' }],
  [undefined, 'failed', false, { kind: 'needsConnection' }],
  [null, undefined, true, { kind: 'unavailable' }],
  [null, undefined, false, { kind: 'unavailable' }],
  [null, 'retrying', true, { kind: 'pending' }],
  [1490, 'failed', false, { kind: 'timed', minutes: 25 }],
  [0, undefined, true, { kind: 'timed', minutes: 1 }],
] as const)(
  'with %s seconds stored, a request %s and online %s, a chip is %j',
  (seconds, request, isOnline, chip) => {
    const stored = seconds === undefined ? undefined : leg(seconds);
    expect(travelOf(hopBetween(market, village), { stored, request, isOnline })).toMatchObject(chip);
  },
);

describe('warnings', () => {
  const driving = (from: Stop, to: Stop, minutes: number) =>
    squeezeBetween(from, to, { kind: 'timed', mode: 'car', minutes });
  const short = (minutes: number) => ({ kind: 'short', minutes });
  const overlap = (minutes: number) => ({ kind: 'overlap', minutes });

  test('the gap runs from the end of a stop, and one that just suffices gets no warning', () => {
    expect(driving({ ...market, endTime: '10:45' }, village, 25)).toEqual(short(10));
    expect(driving({ ...market, endTime: '10:35' }, village, 25)).toBeNull();
    expect(driving({ ...market, endTime: '11:30' }, village, 25)).toEqual(short(55));
  });

  test('Zion is an hour ahead of Las Vegas', () => {
    expect(driving(stop('09:00', 'Fountains of Bellagio'), stop('12:00', 'Zion National Park'), 160)).toEqual(
      short(40),
    );
    expect(
      driving(stop('09:00', 'Zion National Park'), stop('11:00', 'Fountains of Bellagio'), 160),
    ).toBeNull();
  });

  test('the night when the clocks go forward is an hour shorter', () => {
    const night = { date: '2027-03-28' };
    expect(
      driving(stop('00:30', 'British Museum', night), stop('08:00', 'Edinburgh Castle', night), 420),
    ).toEqual(short(30));
  });

  test('a zone that the phone does not know is compared only with itself', () => {
    const unknown = { timeZone: 'Asia/Newly_Named' };
    expect(driving({ ...market, ...unknown }, { ...village, ...unknown }, 130)).toEqual(short(10));
    expect(driving(market, { ...village, ...unknown }, 1300)).toBeNull();
  });

  test('stops overlap without a travel time too', () => {
    expect(squeezeBetween(stop('09:00-11:30'), village)).toEqual(overlap(30));
    expect(squeezeBetween(stop('09:00-17:00'), stop('12:00-13:00'))).toEqual(overlap(60));
    expect(squeezeBetween(stop('09:00-11:00'), village)).toBeNull();
    expect(squeezeBetween(stop('11:00'), village)).toBeNull();
  });

  test('clocks that only seem to overlap get no warning', () => {
    expect(
      squeezeBetween(stop('09:00-11:30', 'Strasbourg Cathedral'), stop('11:00', 'British Museum')),
    ).toBeNull();
    expect(squeezeBetween(stop('06:00-08:00', 'Waikiki Beach'), stop('17:00', 'Fukuoka Airport'))).toBeNull();
  });

  test('a stop reached by train gets none', () => {
    expect(squeezeBetween(stop('09:00-11:30'), { ...village, reachedBy: 'train' })).toBeNull();
  });
});
