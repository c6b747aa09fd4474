import Big from 'big.js';
import type { Expense } from '../records/shared';
import { apportion, apportionEvenly } from './apportion';
import { type Priced, type TripMoney, worthOf } from './convert';
import { allowedDecimals } from './currency';
import { fromMinorUnits, toUnits } from './decimal';
import { type Claims, claimsOf, type GuestPlace } from './people';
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

const RECENT_SPLITS = 8;
/** A trip repeats a few splits, and recognizing one is far cheaper than sorting its people again. */
const recent: { ids: string[]; values: number[]; claimsKey: string; sharers: Sharers }[] = [];

function sharersByShares(shares: Split['shares'], claims: Claims): Sharers {
  const ids = Object.keys(shares);
  const place = recent.findIndex(
    (split) =>
      split.ids.length === ids.length &&
      split.claimsKey === claims.key &&
      split.ids.every((id, index) => shares[id] === split.values[index]),
  );
  const split = recent[place] ?? {
    ids,
    values: Object.values(shares),
    claimsKey: claims.key,
    sharers: sharersFrom(sharesByPerson(shares, claims)),
  };
  if (place !== 0) {
    recent.splice(place < 0 ? RECENT_SPLITS - 1 : place, 1);
    recent.unshift(split);
  }
  return split.sharers;
}

function sharersByAmounts(amounts: Record<string, string>, currency: string, claims: Claims): Sharers {
  const weights = [...amountsByPerson(amounts, claims)].map(
    ([personId, amount]) => [personId, toUnits(new Big(amount), allowedDecimals(currency))] as const,
  );
  return sharersFrom(new Map(weights));
}

function sharersOf({ shares, exactAmounts, currency, payerId }: Shared, claims: Claims): Sharers {
  const sharers = exactAmounts
    ? sharersByAmounts(exactAmounts, currency, claims)
    : sharersByShares(shares, claims);
  // Two people can each take the other out of a split at the same time.
  return sharers.personIds.length > 0
    ? sharers
    : { personIds: [claims.personOf(payerId)], weights: [1], even: true };
}

/** Where the spare units start. It rests on the id alone (FNV-1a), so no other expense or device can move it. */
function turnOf(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index += 1)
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
