import { compareText } from '../text';
import type { Balance } from './balances';
import { fromMinorUnits } from './decimal';
import { groupBy } from '../groupBy';

type Net = Pick<Balance, 'personId' | 'netUnits'>;

export interface Transfer<Amount = string> {
  from: string;
  to: string;
  amount: Amount;
}

/** The search doubles with each person. */
const MOST_SEARCHED = 15;

const size = (units: bigint) => (units < 0n ? -units : units);
const largestFirst = (a: Net, b: Net) =>
  Number(size(b.netUnits) - size(a.netUnits)) || compareText(a.personId, b.personId);

/** Two people whose nets cancel are a group of their own in some best answer. */
function takePairs(nets: Net[]): { pairs: Net[][]; rest: Net[] } {
  const pairs: Net[][] = [];
  const rest: Net[] = [];
  for (const net of nets) {
    const match = rest.findIndex(({ netUnits }) => netUnits === -net.netUnits);
    if (match < 0) rest.push(net);
    else pairs.push([net, ...rest.splice(match, 1)]);
  }
  return { pairs, rest };
}

/** The sum of every subset, indexed by its bit mask. */
const subsetSums = (nets: Net[]) =>
  nets.reduce((sums, { netUnits }) => [...sums, ...sums.map((sum) => sum + netUnits)], [0n]);

/** The bit masks of the subsets that sum to zero, ascending, found by matching the sums of two halves. */
function balancedSubsets(nets: Net[]): number[] {
  const half = nets.length >> 1;
  const lowSums = subsetSums(nets.slice(0, half));
  const lowsBySum = groupBy([...lowSums.keys()], (low) => String(lowSums[low]));
  return subsetSums(nets.slice(half))
    .flatMap((sum, high) => (lowsBySum.get(String(-sum)) ?? []).map((low) => (high << half) | low))
    .filter((mask) => mask !== 0);
}

/** A group of k that sums to zero settles in k − 1 payments, so the most groups make the fewest payments. */
function mostGroups(nets: Net[]): Net[][] {
  const lowestBit = (mask: number) => mask & -mask;
  const byFirstPerson = groupBy(balancedSubsets(nets), lowestBit);
  const solved = new Map<number, number[]>();
  const partition = (people: number): number[] => {
    let best = solved.get(people);
    if (best) return best;
    best = [];
    for (const group of byFirstPerson.get(lowestBit(people)) ?? []) {
      if ((group & people) !== group) continue;
      const others = partition(people ^ group);
      if (others.length >= best.length) best = [group, ...others];
    }
    solved.set(people, best);
    return best;
  };
  return partition(2 ** nets.length - 1).map((group) => nets.filter((_, index) => group & (1 << index)));
}

/** Each payment clears at least one person, and the last clears two. */
function payWithin(group: Net[]): Transfer<bigint>[] {
  const owed = group.filter(({ netUnits }) => netUnits > 0n).map((net) => ({ ...net }));
  const transfers: Transfer<bigint>[] = [];
  for (const { personId, netUnits } of group) {
    let debt = -netUnits;
    for (const creditor of owed) {
      const amount = debt < creditor.netUnits ? debt : creditor.netUnits;
      if (amount <= 0n) continue;
      transfers.push({ from: personId, to: creditor.personId, amount });
      creditor.netUnits -= amount;
      debt -= amount;
    }
  }
  return transfers;
}

function fewestTransfers<Amount>(
  nets: readonly Net[],
  toAmount: (units: bigint) => Amount,
): Transfer<Amount>[] {
  if (nets.reduce((sum, { netUnits }) => sum + netUnits, 0n) !== 0n)
    throw new RangeError('Nets must sum to zero');
  const { pairs, rest } = takePairs(nets.filter(({ netUnits }) => netUnits !== 0n).sort(largestFirst));
  return [...pairs, ...(rest.length <= MOST_SEARCHED ? mostGroups(rest) : [rest])]
    .flatMap(payWithin)
    .sort((a, b) => Number(b.amount - a.amount) || compareText(a.from, b.from) || compareText(a.to, b.to))
    .map((transfer) => ({ ...transfer, amount: toAmount(transfer.amount) }));
}

/** Payments that clear nets in minor units, where positive is owed: the fewest for up to 15 people, else under n. */
export const settleUp = (nets: Record<string, number>): Transfer<number>[] =>
  fewestTransfers(
    Object.entries(nets).map(([personId, net]) => ({ personId, netUnits: BigInt(net) })),
    Number,
  );

/** `settleUp` for a trip's balances, in decimal amounts, which stay exact where a `number` would not. */
export const suggestedPayments = (balances: readonly Balance[], currency: string): Transfer[] =>
  fewestTransfers(balances, (units) => fromMinorUnits(units, currency));
