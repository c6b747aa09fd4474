import fc from 'fast-check';
import { DAY_MS } from './limits';
import { changesBetween, type Fields, keepsGroupsWhole, mergeEdit } from './merge';
import type { AnyRecord, Collection } from './records/kinds';

const NOW = 1_800_000_000_000;
const CREATED = NOW - 10_000;

interface Draft {
  changes?: Fields;
  initial?: Fields;
  at?: number;
  seen?: number;
  by?: string;
}

function merge(collection: Collection, start: object | undefined, ...drafts: Draft[]) {
  return drafts.reduce(
    (record, { by = 'mina', ...draft }) =>
      mergeEdit(
        record,
        { collection, recordId: 'one', changes: {}, at: CREATED, seen: CREATED, ...draft },
        { authorId: by, now: NOW },
      ),
    start as AnyRecord | undefined,
  );
}

const passport = {
  text: 'Passport',
  checked: false,
  section: 'Papers',
  position: 1,
  ticks: {},
  deleted: false,
};
const item = Object.freeze(merge('checklist', undefined, { initial: passport }));
const edited = (...drafts: Draft[]) => merge('checklist', item, ...drafts);
const ago = (ms: number, changes: Fields, by?: string): Draft => ({ at: NOW - ms, changes, by });

describe('creating', () => {
  test('fills in the bookkeeping, whatever the edit claims', () => {
    const initial = { ...passport, id: 'other', rev: 9, createdBy: 'jonas', createdAt: 1 };
    expect(merge('checklist', undefined, { initial, at: NOW + DAY_MS })).toEqual({
      ...passport,
      ...{ id: 'one', rev: 0, createdAt: NOW, updatedAt: NOW, fieldTimes: {} },
      ...{ createdBy: 'mina', updatedBy: 'mina', deletedBy: null },
    });
  });

  test('twice leaves the record as it has become', () => {
    const renamed = edited(ago(1, { text: 'Visa' }));
    expect(merge('checklist', renamed, { initial: passport, at: NOW })).toBe(renamed);
  });

  test('is not implied by a change to a record that does not exist', () => {
    expect(merge('checklist', undefined, ago(1, { text: 'Visa' }))).toBeUndefined();
  });
});

describe('two edits that did not see each other', () => {
  test.each([
    ['the later one wins a field', { text: 'Early' }, { text: 'Late' }, { text: 'Late' }],
    ['a tick and a rename both hold', { checked: true }, { text: 'Visa' }, { checked: true, text: 'Visa' }],
    [
      'a later edit leaves a deletion alone',
      { deleted: true },
      { text: 'Visa' },
      { deleted: true, deletedBy: 'jonas' },
    ],
    [
      'a group wins whole',
      { section: 'Bag', position: 5 },
      { section: 'Papers', position: 9 },
      { section: 'Papers', position: 9 },
    ],
    [
      'each person keeps their own key',
      { ticks: { jonas: true } },
      { ticks: { mina: true } },
      { ticks: { jonas: true, mina: true } },
    ],
    [
      'a later edit wins by restating the old value',
      { text: 'Visa' },
      { text: 'Passport' },
      { text: 'Passport' },
    ],
  ])('%s, in either order', (_, earlier, later, expected) => {
    const [first, second] = [ago(2000, earlier, 'jonas'), ago(1000, later)];
    expect(edited(first, second)).toMatchObject(expected);
    expect(edited(second, first)).toMatchObject(expected);
  });

  test('on a tie, the one applied later wins', () => {
    expect(edited(ago(5, { text: 'First' }), ago(5, { text: 'Second' }))).toMatchObject({ text: 'Second' });
  });

  test('one that loses, or comes a second time, changes nothing', () => {
    const winner = ago(1000, { text: 'Late', ticks: { mina: true } });
    const record = edited(winner);
    expect(merge('checklist', record, ago(2000, { text: 'Early', ticks: { mina: false } }))).toBe(record);
    expect(merge('checklist', record, winner)).toBe(record);
  });

  test('any number of them give the same fields in any order, however often each arrives', () => {
    const changes = fc.oneof(
      fc.record({ text: fc.string(), checked: fc.boolean(), deleted: fc.boolean() }, { requiredKeys: [] }),
      fc.record({ section: fc.string(), position: fc.nat() }),
      fc.record({ ticks: fc.dictionary(fc.constantFrom('mina', 'jonas'), fc.boolean()) }),
    );
    const histories = fc.array(changes).chain((all) => {
      const drafts = all.map((each, index) => ago(100 - index, each));
      const twice = fc.shuffledSubarray([...drafts, ...drafts], { minLength: 2 * drafts.length });
      return fc.tuple(fc.constant(drafts), twice);
    });
    const agree = fc.property(histories, ([inOrder, jumbled]) => {
      expect(edited(...jumbled)).toEqual(edited(...inOrder));
    });
    fc.assert(agree, { seed: 1, numRuns: 300 });
  });
});

describe('a clock that is a day', () => {
  test('fast cannot claim the future', () => {
    const fast = ago(-DAY_MS, { text: 'Fast' });
    expect(edited(fast)).toMatchObject({ text: 'Fast', updatedAt: NOW });
    expect(edited(fast, ago(0, { text: 'Next' }))).toMatchObject({ text: 'Next' });
    expect(edited({ ...fast, seen: NOW + DAY_MS })).toMatchObject({ updatedAt: NOW });
  });

  test('slow beats the version that it saw, and no other', () => {
    const [other, slow] = [ago(1000, { text: 'Other' }), ago(DAY_MS, { text: 'Slow' })];
    expect(edited(other, { ...slow, seen: other.at })).toMatchObject({ text: 'Slow', updatedAt: NOW - 999 });
    expect(edited(other, slow)).toMatchObject({ text: 'Other' });
  });
});

test('a record names who first deleted it, until it is restored', () => {
  const deletions = [ago(3, { deleted: true }, 'jonas'), ago(2, { deleted: true })];
  expect(edited(...deletions)).toMatchObject({ deletedBy: 'jonas', updatedBy: 'mina' });
  expect(edited(...deletions, ago(1, { deleted: false }))).toMatchObject({ deleted: false, deletedBy: null });
});

describe('a message', () => {
  const poll = { text: 'Dinner?', poll: { options: ['Fish', 'Pork'] }, pollClosed: false, retracted: false };

  test('loses its text when retracted, and never changes again', () => {
    const retracted = merge('messages', poll, ago(DAY_MS, { retracted: true }));
    expect(retracted).toMatchObject({ text: '', poll: null, retracted: true });
    expect(merge('messages', retracted, ago(0, { retracted: false, pollClosed: true }))).toBe(retracted);
  });

  test('can have its poll closed, but not be reopened or reworded', () => {
    const closed = merge('messages', poll, ago(1, { pollClosed: true }));
    expect(closed).toEqual({ ...poll, pollClosed: true });
    expect(merge('messages', closed, ago(0, { pollClosed: false, text: 'Lunch?' }))).toBe(closed);
  });
});

test('a read marker only moves forward', () => {
  const member = { role: 'member', lastReadAt: 100.5 };
  expect(merge('members', member, ago(0, { lastReadAt: 100.25 }))).toBe(member);
  expect(merge('members', member, ago(DAY_MS, { lastReadAt: 100.75, role: 'owner' }))).toEqual({
    role: 'member',
    lastReadAt: 100.75,
  });
});

describe('the changes between two versions', () => {
  const money = {
    amount: '12',
    currency: 'USD',
    rateToTrip: '1350',
    rateCurrency: 'KRW',
    exactAmounts: { mina: '12' },
  };
  const taxi = { ...money, title: 'Taxi', shares: { mina: 1, jonas: 1 } };

  test.each([
    ['are none for an equal copy', JSON.parse(JSON.stringify(taxi)), {}],
    ['leave out untouched fields', { ...taxi, title: 'Cab' }, { title: 'Cab' }],
    ['carry a whole group', { rateToTrip: '1400' }, { ...money, rateToTrip: '1400' }],
    ['carry only the changed keys of a map', { shares: { mina: 1, jonas: 0 } }, { shares: { jonas: 0 } }],
  ])('%s', (_, after, expected) => {
    const changes = changesBetween('expenses', taxi, after);
    expect(changes).toEqual(expected);
    expect(keepsGroupsWhole('expenses', changes)).toBe(true);
  });

  test('may not hold part of a group', () => {
    expect(keepsGroupsWhole('expenses', { amount: '14' })).toBe(false);
  });
});
