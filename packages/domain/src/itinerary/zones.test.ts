import { instantOf, readingOf, zoneNamed } from './zones';

const utcOf = (zone: string, day: string, time: string) =>
  new Date(instantOf(readingOf(day, time), zoneNamed(zone)!)).toISOString().slice(0, 16);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Asia/Seoul', '2027-05-01', '14:30', '2027-05-01T05:30'],
  ['Asia/Kathmandu', '2027-05-01', '00:00', '2027-04-30T18:15'],
  ['Pacific/Honolulu', '2027-12-31', '23:00', '2028-01-01T09:00'],
  ['Pacific/Kiritimati', '2027-05-01', '09:00', '2027-04-30T19:00'],
  ['Europe/London', '2027-01-10', '00:30', '2027-01-10T00:30'],
  ['Europe/Berlin', '2027-03-28', '01:59', '2027-03-28T00:59'],
  ['Europe/Berlin', '2027-03-28', '03:00', '2027-03-28T01:00'],
  ['Europe/Berlin', '2027-10-31', '03:00', '2027-10-31T02:00'],
  ['Australia/Lord_Howe', '2027-10-03', '09:00', '2027-10-02T22:00'],
])('in %s, %s at %s is %s UTC', (zone, day, time, utc) => {
  expect(utcOf(zone, day, time)).toBe(utc);
});

test('a time that the clocks skip moves forward, and one that they repeat means the first', () => {
  expect(utcOf('Europe/Berlin', '2027-03-28', '02:30')).toBe(utcOf('Europe/Berlin', '2027-03-28', '03:30'));
  expect(utcOf('Europe/Berlin', '2027-10-31', '02:30')).toBe('2027-10-31T00:30');
  expect(utcOf('America/New_York', '2027-11-07', '01:30')).toBe('2027-11-07T05:30');
});

test('a name that the device does not know is no zone', () => {
  expect(zoneNamed('Mars/Olympus_Mons')).toBeNull();
  expect(zoneNamed('constructor')).toBeNull();
});

test('an old phone finds a renamed zone under its former name', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locale, options);
  });
  expect(utcOf('Europe/Kyiv', '2027-01-10', '12:00')).toBe('2027-01-10T10:00');
});
