import { stop, trip } from '../../../../test/support/stops';
import type { Stop } from '../records/shared';
import { clockAt, nowAndNext, timeToLeave } from './nowNext';
import { scheduleOf } from './schedule';

function titlesAt(moment: string, stops: Stop[], dates = trip) {
  const { current, next } = nowAndNext(dates, scheduleOf(stops), Date.parse(moment));
  return [current?.title ?? null, next?.stop.title ?? null];
}

const plan = [
  stop('09:00', 'Nakasu', { title: 'Left behind', date: '2027-04-30' }),
  stop('09:00-10:30', 'Jagalchi Market', { title: 'Market' }),
  stop('11:00', 'Haeundae Beach', { title: 'Beach' }),
  stop('22:40-05:15', 'Busan Station', { title: 'Bus', endsNextDay: true }),
  stop('10:00', 'N Seoul Tower', { title: 'Tower', date: '2027-05-02' }),
];

test.each([
  ['2027-04-29T12:00+09:00', null, null],
  ['2027-05-01T00:10+09:00', null, 'Market'],
  ['2027-05-01T09:00+09:00', 'Market', 'Beach'],
  ['2027-05-01T10:30+09:00', null, 'Beach'],
  ['2027-05-01T18:00+09:00', 'Beach', 'Bus'],
  ['2027-05-02T03:00+09:00', 'Bus', 'Tower'],
  ['2027-05-02T06:00+09:00', null, 'Tower'],
  ['2027-05-02T12:59+09:00', 'Tower', null],
  ['2027-05-02T13:00+09:00', null, null],
])('at %s, now is %s and next is %s', (moment, current, next) => {
  expect(titlesAt(moment, plan)).toEqual([current, next]);
});

test('a stop with no place goes by the clock of the device', () => {
  const stops = [stop('09:00-10:00', null, { title: 'Call home' })];
  expect(titlesAt('2027-05-01T08:59', stops)).toEqual([null, 'Call home']);
  expect(titlesAt('2027-05-01T09:30', stops)).toEqual(['Call home', null]);
});

test('across the date line, the stop that is listed first can be the later one', () => {
  const stops = [stop('08:00', 'Waikiki Beach'), stop('17:00-19:00', 'Fukuoka Airport')];
  expect(titlesAt('2027-05-01T18:00+09:00', stops)).toEqual(['Fukuoka Airport', 'Waikiki Beach']);
});

test('the next stop may be weeks away', () => {
  const stops = [stop('09:00', 'Nakasu', { date: '2027-05-20' })];
  expect(titlesAt('2027-05-02T12:00Z', stops, { ...trip, endDate: '2027-05-31' })).toEqual([null, 'Nakasu']);
});

test('the time to leave is read on the clock of the place being left', () => {
  const [vegas, zion] = [stop('07:00', 'Fountains of Bellagio'), stop('12:00', 'Zion National Park')];
  expect(clockAt(vegas, timeToLeave(vegas, zion, 160)!).time).toBe('08:20');
  expect(timeToLeave(vegas, { ...zion, timeZone: 'America/Newly_Named' }, 160)).toBeNull();
});
