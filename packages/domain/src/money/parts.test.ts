import fc from 'fast-check';
import { aGuest, anExpense, seeded, tripIn } from '../../../../test/support/money';
import { apportionEvenly } from './apportion';
import { apportion, equalShares, everyoneIn, lateJoiners, partsOf, sharesToSave, splitToEdit } from '.';

const euros = tripIn('EUR');
const parts = (fields, guests = []) => partsOf(anExpense(fields), euros, guests);

describe('apportion', () => {
  it.each([
    [5000, [1, 1, 1], [1667, 1667, 1666]],
    [10000, [1, 1, 1], [3334, 3333, 3333]],
    [100, [1, 2], [33, 67]],
    [1, [0, 1, 1], [0, 1, 0]],
    [-1, [1, 1], [-1, 0]],
    [100, [0.1, 0.2, 0.7], [10, 20, 70]],
  ])('divides %d by %j', (units, weights, expected) => {
    expect(apportion(units, weights)).toEqual(expected);
  });

  it('refuses to divide among nobody', () => {
    expect(() => apportion(5, [0, 0])).toThrow(RangeError);
  });

  it('adds up exactly, with each part within a unit of its due, up to the limits', () => {
    const anySize = fc.oneof(fc.nat(99), fc.bigInt(0n, 10n ** 14n).map(Number));
    const anyWeights = fc.array(anySize, { minLength: 1 }).filter((weights) => weights.some(Boolean));
    const sum = (values) => values.reduce((total, value) => total + BigInt(value), 0n);
    fc.assert(
      fc.property(anySize, anyWeights, fc.nat(), (units, weights, turn) => {
        const result = apportion(units, weights, turn);
        expect(sum(result)).toBe(BigInt(units));
        result.forEach((part, index) => {
          const off = BigInt(part) * sum(weights) - BigInt(units) * BigInt(weights[index]);
          expect(off < 0n ? -off : off).toBeLessThan(sum(weights));
        });
      }),
      seeded,
    );
  });

  it('agrees with its shortcut for equal weights', () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 1, max: 100 }), fc.nat(), (units, count, turn) => {
        expect(apportionEvenly(units, count, turn)).toEqual(apportion(units, Array(count).fill(2), turn));
      }),
      seeded,
    );
  });
});

describe('each person’s part', () => {
  it('follows shares, or exact amounts at the expense’s rate', () => {
    expect(parts({ amount: '9', shares: { ana: 2, ben: 1, cho: 0 } })).toEqual({ ana: '6', ben: '3' });
    const exactAmounts = { ana: '0.02', ben: '9.98' };
    expect(parts({ exactAmounts })).toEqual(exactAmounts);
    expect(parts({ exactAmounts, currency: 'USD', rateToTrip: '0.5', rateCurrency: 'EUR' })).toEqual({
      ana: '0.01',
      ben: '4.99',
    });
  });

  it('spreads the odd cent over everyone', () => {
    const all = Array.from({ length: 300 }, (_, index) => parts({ id: `taxi-${index}` }));
    for (const person of euros.memberIds) {
      expect(all.filter((each) => each[person] === '3.34').length).toBeGreaterThan(75);
    }
  });

  it('is the same on a device that holds the shares in another order', () => {
    const here = parts({ id: 'taxi', shares: { ana: 1, ben: 1, cho: 1 } });
    jest.isolateModules(() => {
      const expense = anExpense({ id: 'taxi', shares: { ben: 1, cho: 1, ana: 1 } });
      expect(jest.requireActual('./parts').partsOf(expense, euros, [])).toEqual(here);
    });
  });

  it('falls to the payer when edits leave no sharer', () => {
    expect(parts({ payerId: 'gil', shares: { ana: 0, ben: 0 } }, [aGuest('gil', 'cho')])).toEqual({
      cho: '10',
    });
  });
});

describe('a member who takes a guest’s place', () => {
  const guests = [aGuest('gil', 'ben')];

  it('never holds two shares', () => {
    const expense = anExpense({ amount: '30', shares: { ana: 1, ben: 1, gil: 1 } });
    expect(partsOf(expense, euros, [aGuest('gil')])).toEqual({ ana: '10', ben: '10', gil: '10' });
    expect(partsOf(expense, euros, guests)).toEqual({ ana: '15', ben: '15' });
    expect(everyoneIn(euros, [...guests, aGuest('hal')])).toEqual(['ana', 'ben', 'cho', 'hal']);
  });

  it('takes on the guest’s exact amount', () => {
    expect(parts({ exactAmounts: { ana: '5', ben: '2', gil: '3' } }, guests)).toEqual({ ana: '5', ben: '5' });
  });

  it.each(['a', 'b', 'c', 'd'])('moves nobody’s odd cent (expense %s)', (id) => {
    const fields = { id, shares: { ana: 1, cho: 1, gil: 1 } };
    const { gil, ...others } = parts(fields);
    expect(parts(fields, guests)).toEqual({ ...others, ben: gil });
  });

  it('can be taken out of the guest’s expenses', () => {
    const expense = anExpense({ shares: { ana: 1, gil: 1 } });
    expect(splitToEdit(expense, guests).shares).toEqual({ ana: 1, ben: 1 });
    expect(sharesToSave({ ana: 1 }, euros.memberIds, expense.shares)).toEqual({
      ana: 1,
      ben: 0,
      cho: 0,
      gil: 0,
    });
  });
});

it('offers a late joiner only what was split among everyone without them', () => {
  const amongEveryone = anExpense({ shares: equalShares(euros.memberIds) });
  const others = [
    { shares: sharesToSave({ ana: 1, ben: 1 }, euros.memberIds) },
    { shares: { ana: 2, ben: 1, cho: 1 } },
    { shares: { ana: 1, dev: 1 } },
    { shares: { ana: 1, gil: 1 } },
    { exactAmounts: { ana: '10' } },
    { deleted: true },
  ].map(anExpense);
  const expenses = [amongEveryone, ...others];
  const missedByDev = (guests) =>
    lateJoiners({ memberIds: ['ana', 'dev'] }, expenses, guests).find(({ personId }) => personId === 'dev')
      .missed;
  expect(missedByDev([aGuest('gil', 'dev')])).toEqual([amongEveryone]);
  expect(missedByDev([aGuest('gil')])).toHaveLength(2);
  expect(lateJoiners({ memberIds: ['ana'] }, expenses, [])).toEqual([]);
});
