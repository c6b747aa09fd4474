import fc from 'fast-check';
import { seeded } from '../../../../test/support/money';
import { settleUp } from '.';

const named = (values) => Object.fromEntries(values.map((net, index) => [`person-${index}`, net]));

const anyNets = (people, largest) =>
  fc
    .array(fc.integer({ min: -largest, max: largest }), { maxLength: people - 1, size: 'max' })
    .map((values) => [...values, values.reduce((rest, net) => rest - net, 0)]);

/** Tries every way to hand the first open net to someone on the other side. */
function fewestByBruteForce([first, ...rest]) {
  if (first === undefined) return 0;
  if (first === 0) return fewestByBruteForce(rest);
  return Math.min(
    ...rest.map((net, index) =>
      net * first < 0 ? 1 + fewestByBruteForce(rest.with(index, net + first)) : Infinity,
    ),
  );
}

it('beats paying the largest first', () => {
  expect(settleUp({ a: 4, b: 3, c: -3, d: -2, e: -2 })).toEqual([
    { from: 'c', to: 'b', amount: 3 },
    { from: 'd', to: 'a', amount: 2 },
    { from: 'e', to: 'a', amount: 2 },
  ]);
});

it('finds five groups of three among 15 people', () => {
  const nets = [
    [1, 40],
    [7, 31],
    [12, 25],
    [3, 33],
    [17, 18],
  ].flatMap(([a, b]) => [-a, -b, a + b]);
  expect(settleUp(named(nets))).toHaveLength(10);
});

it('refuses nets that cannot be settled', () => {
  expect(() => settleUp({ a: 2, b: -1 })).toThrow(RangeError);
});

it('needs as few payments as a brute-force search', () => {
  fc.assert(
    fc.property(anyNets(10, 15), (nets) => {
      expect(settleUp(named(nets))).toHaveLength(fewestByBruteForce(nets));
    }),
    seeded,
  );
});

it('clears any group in under n payments from debtors to creditors, the same on every device', () => {
  fc.assert(
    fc.property(fc.oneof(anyNets(16, 20), anyNets(100, 100_000)), (values) => {
      const nets = named(values);
      const transfers = settleUp(nets);
      const left = { ...nets };
      for (const { from, to, amount } of transfers) {
        expect(Math.min(amount, -nets[from], nets[to])).toBeGreaterThan(0);
        left[from] += amount;
        left[to] -= amount;
      }
      expect(Object.values(left).filter(Boolean)).toEqual([]);
      expect(transfers.length).toBeLessThan(Math.max(1, values.filter(Boolean).length));
      expect(settleUp(Object.fromEntries(Object.entries(nets).reverse()))).toEqual(transfers);
    }),
    seeded,
  );
});
