import { pickerRows } from './pickerRows';

const options = Object.entries({ ISK: 'Icelandic Króna', JPY: 'Japanese Yen', KRW: 'South Korean Won' }).map(
  ([value, detail]) => ({ value, label: value, detail }),
);
const pinned = { title: 'This trip', values: ['KRW', 'JPY', 'KRW'], restTitle: 'Others' };
const listed = (search) => pickerRows(options, pinned, search).map((row) => row.value ?? row);

test('pinned options come first, in their own order, and only once', () => {
  expect(listed(' ')).toEqual(['This trip', 'KRW', 'JPY', 'Others', 'ISK']);
});

test.each([
  [' KRONA ', ['ISK']],
  ['won south', ['KRW']],
  ['kr', ['KRW', 'ISK']],
  ['(', []],
])('searching for "%s" finds %j', (search, values) => {
  expect(listed(search)).toEqual(values);
});
