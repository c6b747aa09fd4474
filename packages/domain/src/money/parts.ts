import type { Expense } from '../records/shared';
import { apportion, apportionEvenly } from './apportion';
import { type Priced, type TripMoney, worthOf } from './convert';
import { fromMinorUnits, toUnits } from './decimal';
import { type Claims, claimsOf, type GuestPlace } from './people';
import { AMOUNT_DECIMALS } from './schemas';
import { amountsByPerson, sharesByPerson, type Split } from './split';

type Shared = Priced & Split & Pick<Expense, 'id' | 'payerId'>;

interface Sharers {
  personIds: string[];
  weights: number[];
  even: boolean;
}

interface Division {
  minorUnits: number;
  /** Expenses that are split alike mostly hold the same array, which lets a sum look each person up once. */
  personIds: string[];
  parts: number[];
  claimsKey: string;
}

function sharersFrom(weightsByPerson: Map<string, number>): Sharers {
  const personIds: string[] = [];
  const weights: number[] = [];
  weightsByPerson.forEach((weight, personId) => {
    if (weight === 0) return;
    personIds.push(personId);
    weights.push(weight);
  });
  return { personIds, weights, even: weights.every((weight) => weight === weights[0]) };
}

/** The sharers for each set of people who hold one share each: nearly every expense repeats such a set. */
const lastBySize = new Map<number, { ids: string[]; claimsKey: string; sharers: Sharers }>();

function holdOneEach(ids: string[], shares: Split['shares']): boolean {
  let count = 0;
  while (count < ids.length && shares[ids[count] as string] === 1) count += 1;
  return count === ids.length;
}

function sharersByShares(shares: Split['shares'], claims: Claims): Sharers {
  const ids = Object.keys(shares);
  const last = lastBySize.get(ids.length);
  if (last?.claimsKey === claims.key && holdOneEach(last.ids, shares)) return last.sharers;

  const sharers = sharersFrom(sharesByPerson(shares, claims));
  if (holdOneEach(ids, shares)) lastBySize.set(ids.length, { ids, claimsKey: claims.key, sharers });
  return sharers;
}

function sharersByAmounts(amounts: Record<string, string>, claims: Claims): Sharers {
  const weights = [...amountsByPerson(amounts, claims)].map(
    ([personId, amount]) => [personId, Number(toUnits(amount, AMOUNT_DECIMALS))] as const,
  );
  return sharersFrom(new Map(weights));
}

function sharersOf({ shares, exactAmounts, payerId }: Shared, claims: Claims): Sharers {
  const sharers = exactAmounts ? sharersByAmounts(exactAmounts, claims) : sharersByShares(shares, claims);
  // Two people can each take the other out of a split at the same time.
  return sharers.personIds.length > 0
    ? sharers
    : { personIds: [claims.personOf(payerId)], weights: [1], even: true };
}

/** Where the spare units start. A hash (FNV-1a) of the id's end, so no other expense or device moves it. */
function turnOf(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = Math.max(0, id.length - 8); index < id.length; index += 1)
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return hash >>> 8;
}

const known = new WeakMap<Shared, Division>();

/** The expense converted, rounded to the trip's minor unit, and apportioned. Null when it needs a rate. */
export function divisionOf(expense: Shared, trip: TripMoney, claims: Claims): Division | null {
  const minorUnits = worthOf(expense, trip)?.minorUnits;
  if (minorUnits === undefined) return null;
  const cached = known.get(expense);
  if (cached?.minorUnits === minorUnits && cached.claimsKey === claims.key) return cached;

  const { personIds, weights, even } = sharersOf(expense, claims);
  const turn = turnOf(expense.id);
  const parts = even
    ? apportionEvenly(minorUnits, weights.length, turn)
    : apportion(minorUnits, weights, turn);
  const division = { minorUnits, personIds, parts, claimsKey: claims.key };
  known.set(expense, division);
  return division;
}

/** Each sharer's part in the trip's currency, or null when the expense needs a rate. */
export function partsOf(
  expense: Shared,
  trip: TripMoney,
  guests: readonly GuestPlace[],
): Record<string, string> | null {
  const division = divisionOf(expense, trip, claimsOf(guests));
  if (!division) return null;
  return Object.fromEntries(
    division.personIds.map((id, index) => [id, fromMinorUnits(division.parts[index] ?? 0, trip.currency)]),
  );
}
