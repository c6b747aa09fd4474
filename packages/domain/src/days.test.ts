import { addDays, daysBetween, localDay, tripDays } from './days';
import { tripDetailsSchema } from './records/owned';

test('a trip’s days include both ends, across a clock change and a leap day', () => {
  expect(tripDays('2027-03-26', '2027-03-29')).toEqual([
    '2027-03-26',
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
  expect(tripDays('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(tripDays('2027-05-01', '2027-05-01')).toEqual(['2027-05-01']);
  expect(tripDays('2027-05-03', '2027-05-01')).toEqual([]);
});

test('days add and subtract across a year’s end', () => {
  expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
  expect(daysBetween('2028-01-02', '2027-12-30')).toBe(-3);
});

test('the local day runs from midnight to midnight on the device', () => {
  expect(localDay(new Date(2027, 4, 1, 0, 0).getTime())).toBe('2027-05-01');
  expect(localDay(new Date(2027, 4, 1, 23, 59).getTime())).toBe('2027-05-01');
});

test.each([
  ['2027-03-31', undefined],
  ['2027-04-01', 'A trip can last at most 90 days'],
  ['2026-12-31', 'The end date cannot be before the start date'],
  ['2027-02-30', 'Choose a date'],
])('a trip from 2027-01-01 to %s', (endDate, error) => {
  const result = tripDetailsSchema.safeParse({
    name: 'Winter',
    startDate: '2027-01-01',
    endDate,
    currency: 'EUR',
  });
  expect(result.error?.issues[0].message).toBe(error);
});
