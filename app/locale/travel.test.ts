import { placeLabel, squeezeLabel, travelLabel } from './travel';

test.each([
  [{ kind: 'timed', mode: 'car', minutes: 130 }, '~2 h 10 min by car'],
  [{ kind: 'timed', mode: 'car', minutes: 60 }, '~1 h by car'],
  [{ kind: 'timed', mode: 'foot', minutes: 9 }, '~9 min on foot'],
  [{ kind: 'transit', mode: 'ferry' }, 'By ferry'],
  [{ kind: 'skippedCountry', countries: ['KOR', 'JPN'] }, 'South Korea to Japan'],
])('%j reads "%s"', (travel, label) => {
  expect(travelLabel(travel)).toBe(label);
});

test('a warning says by how much', () => {
  expect(squeezeLabel({ kind: 'short', minutes: 10 })).toBe('10 min short');
  expect(squeezeLabel({ kind: 'overlap', minutes: 90 })).toBe('Overlaps by 1 h 30 min');
});

test('a place names its city, unless it is the city', () => {
  expect(placeLabel({ placeName: 'Nakasu', placeCity: 'Fukuoka' })).toBe('Nakasu, Fukuoka');
  expect(placeLabel({ placeName: 'Busan', placeCity: 'Busan' })).toBe('Busan');
});
