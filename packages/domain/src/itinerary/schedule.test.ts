import { stop } from '../../../../test/support/stops';
import { placesAround, scheduleOf, suggestedStart } from './schedule';

const secondDay = { date: '2027-05-02' };

test('stops go by date and start, and pair up within a day only', () => {
  const [lunch, breakfast, dawn] = [stop('12:00'), stop('08:00'), stop('05:00', null, secondDay)];
  const gone = stop('10:00', null, { deleted: true });
  expect(scheduleOf([dawn, lunch, gone, breakfast])).toEqual([
    { stop: breakfast },
    { stop: lunch, previous: breakfast },
    { stop: dawn },
  ]);
});

test('equal starts keep one order, however the stops arrive and whichever is edited', () => {
  const stops = [
    stop('09:00', null, { id: 'z', createdAt: 1, updatedAt: 99 }),
    stop('09:00', null, { id: 'a', createdAt: 2 }),
    stop('09:00', null, { id: 'b', createdAt: 2 }),
  ];
  for (const arrival of [stops, [...stops].reverse()]) {
    expect(scheduleOf(arrival).map((slot) => slot.stop.id)).toEqual(['z', 'a', 'b']);
  }
});

test('a stop that is still running is noticed past its neighbour, and past midnight', () => {
  const park = stop('09:00-17:00');
  const bus = stop('22:40-05:15', null, { endsNextDay: true });
  const stops = [
    park,
    stop('12:00'),
    stop('14:00'),
    bus,
    stop('05:00', null, secondDay),
    stop('05:15', null, secondDay),
  ];
  expect(scheduleOf(stops).map(({ unfinished }) => unfinished ?? null)).toEqual([
    null,
    null,
    park,
    null,
    bus,
    null,
  ]);
});

test.each([
  [[], '09:00'],
  [['08:00', '11:00'], '12:00'],
  [['11:00-13:45'], '14:45'],
  [['23:30'], '23:30'],
])('after %j a new stop starts at %s', (times, start) => {
  const schedule = scheduleOf([...times.map((each) => stop(each)), stop('20:00', null, secondDay)]);
  expect(suggestedStart(schedule, '2027-05-01')).toBe(start);
});

test('the places around a time come closest first, each once', () => {
  const schedule = scheduleOf([
    stop('09:00', 'Seoul Station'),
    stop('20:00', 'Busan Station'),
    stop('08:00', 'Busan Station', secondDay),
    stop('11:00', null, { ...secondDay, placeName: 'A friend’s flat' }),
    stop('13:00', 'Nakasu', secondDay),
  ]);
  const around = (count: number) =>
    placesAround(schedule, { ...secondDay, startTime: '11:00' }, count).map(({ placeName }) => placeName);
  expect(around(5)).toEqual(['Nakasu', 'Busan Station', 'Seoul Station']);
  expect(around(1)).toEqual(['Nakasu']);
});
