import { draftOf, readDraft, shortfallOf } from './splitDraft';

const exact = (typedAmounts) => readDraft({ mode: 'exact', weights: {}, typedAmounts }, 'EUR', 'en-US');

test.each([
  ['equal', { shares: { ana: 1, ben: 0 }, exactAmounts: null }],
  ['shares', { shares: { ana: 2, ben: 1 }, exactAmounts: null }],
  ['exact', { shares: { ana: 1, ben: 1 }, exactAmounts: { ana: '1234.5', ben: '2000' } }],
])('a split in %s mode reads back as itself on a German phone', (mode, split) => {
  const draft = draftOf(split, 'EUR', 'de-DE');
  expect(draft.mode).toBe(mode);
  expect(readDraft(draft, 'EUR', 'de-DE')).toEqual({ split, reasons: {} });
});

test('going back to an equal split keeps who shares, and drops their weights', () => {
  const draft = { mode: 'equal', weights: { ana: 3, ben: 1, cho: 0 }, typedAmounts: { ana: 'oops' } };
  expect(readDraft(draft, 'EUR', 'en-US')).toEqual({
    split: { shares: { ana: 1, ben: 1, cho: 0 }, exactAmounts: null },
    reasons: {},
  });
});

test('a blank or a zero leaves a person out, and anything else unreadable says why', () => {
  const { split, reasons } = exact({ ana: '7,40', ben: ' ', cho: '0,00', dev: '０', eve: '-5' });
  expect(split.exactAmounts).toEqual({ ana: '7.4' });
  expect(reasons).toEqual({ eve: 'Enter an amount above zero' });
});

test.each([
  [{ ana: '0.10', ben: '0.20' }, '0.3', null],
  [{ ana: '4' }, '10', '6.00 EUR left to assign'],
  [{ ana: '10.01' }, '10', '0.01 EUR too much'],
  [{ ana: '4' }, null, null],
  [{}, null, 'Choose at least one person to share it'],
])('parts of %j in %s leave: %s', (parts, amount, shortfall) => {
  expect(shortfallOf(exact(parts).split, amount, 'EUR', 'en-US')).toBe(shortfall);
});
