import type { Stop } from '@wayhuddle/domain';
import ICAL from 'ical.js';
import { stop, trip } from '../../../../test/support/stops';
import { calendarFile } from './calendarFile';

const eventsIn = (stops: Stop[], name = trip.name) =>
  new ICAL.Component(ICAL.parse(calendarFile({ ...trip, name }, stops)))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

const overnight = { endsNextDay: true };

test.each([
  ['in Seoul', stop('14:30-16:00', 'N Seoul Tower'), '2027-05-01T05:30:00Z', '2027-05-01T07:00:00Z'],
  ['with no end', stop('08:00', 'N Seoul Tower'), '2027-04-30T23:00:00Z', '2027-04-30T23:00:00Z'],
  [
    'overnight',
    stop('22:40-05:15', 'Busan Station', overnight),
    '2027-05-01T13:40:00Z',
    '2027-05-01T20:15:00Z',
  ],
  [
    'over a clock change',
    stop('22:00-06:00', 'Kehl Station', { ...overnight, date: '2027-03-27' }),
    '2027-03-27T21:00:00Z',
    '2027-03-28T04:00:00Z',
  ],
  ['with no place', stop('22:40-05:15', null, overnight), '2027-05-01T22:40:00', '2027-05-02T05:15:00'],
  [
    'in a zone unknown to the phone',
    stop('14:30-16:00', 'Nakasu', { timeZone: 'Asia/Newly_Named' }),
    '2027-05-01T14:30:00',
    '2027-05-01T16:00:00',
  ],
])('a stop %s reads back with its times', (_, planned, start, end) => {
  const [event] = eventsIn([planned]);
  expect([event.startDate.toString(), event.endDate.toString()]).toEqual([start, end]);
});

test('commas, line breaks and Korean text read back as they were written', () => {
  const title = '광장시장; 빈대떡, 마약김밥 \\ 🍜';
  const note = `${'동문에서 만나요, 현금을 가져오세요. '.repeat(8)}\nEND:VEVENT\nBEGIN:VEVENT`;
  const planned = stop('12:00', 'Gwangjang Market', { title, note, placeName: '"순희네": 1, 2호' });
  const events = eventsIn([planned], 'Korea\r\nBEGIN:VEVENT\r\nEND:VEVENT');
  expect(events.map(({ summary, description, location }) => [summary, description, location])).toEqual([
    [title, note, '"순희네": 1, 2호, Seoul'],
  ]);
  expect(events[0].component.getFirstPropertyValue('geo')).toEqual([planned.lat, planned.lng]);
});

test('a changed stop is a later version of the same event', () => {
  const [lunch, dinner] = [stop('12:00'), stop('19:00')];
  const [before, other] = eventsIn([lunch, dinner]);
  const [after] = eventsIn([
    { ...lunch, title: 'Brunch', date: '2027-05-02', updatedAt: lunch.updatedAt + 1 },
  ]);
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect(other.uid).not.toBe(before.uid);
});
