import type { Trip } from '../records/owned';
import type { Expense } from '../records/shared';
import { sumOf } from './decimal';
import { type Claims, claimsOf, everyoneIn, type GuestPlace } from './people';

export type Split = Pick<Expense, 'shares' | 'exactAmounts'>;

// Ordered by the stored ids, so that every device agrees, and taking a guest's place moves no spare unit.
function byPerson<Value>(values: Record<string, Value>, claims: Claims, join: (a: Value, b: Value) => Value) {
  const people = new Map<string, Value>();
  for (const id of Object.keys(values).sort()) {
    const person = claims.personOf(id);
    const held = people.get(person);
    const value = values[id] as Value;
    people.set(person, held === undefined ? value : join(held, value));
  }
  return people;
}

/** A member who is also there as a guest holds the larger of the two shares, never both. */
export const sharesByPerson = (shares: Split['shares'], claims: Claims): Map<string, number> =>
  byPerson(shares, claims, Math.max);

/** Exact amounts are money spent, so a member takes on their guest's as well. */
export const amountsByPerson = (amounts: Record<string, string>, claims: Claims): Map<string, string> =>
  byPerson(amounts, claims, (a, b) => sumOf([a, b]).toFixed());

/** The split as an editor shows it, with each member in the place of the guest that they were. */
export function splitToEdit({ shares, exactAmounts }: Split, guests: readonly GuestPlace[]): Split {
  const claims = claimsOf(guests);
  return {
    shares: Object.fromEntries(sharesByPerson(shares, claims)),
    exactAmounts: exactAmounts && Object.fromEntries(amountsByPerson(exactAmounts, claims)),
  };
}

export const equalShares = (personIds: readonly string[]): Split['shares'] =>
  Object.fromEntries(personIds.map((id) => [id, 1]));

/**
 * The chosen weights, with a 0 for everyone else who is on the trip or was on the expense.
 * An edit cannot remove a key, and the 0 is what tells being left out from having joined later.
 */
export const sharesToSave = (
  chosen: Split['shares'],
  everyone: readonly string[],
  stored: Split['shares'] = {},
): Split['shares'] => ({
  ...Object.fromEntries([...everyone, ...Object.keys(stored)].map((id) => [id, 0])),
  ...chosen,
});

/** Those of `personIds` who came after an expense was split equally among everyone. */
function absentFrom(
  { deleted, shares, exactAmounts }: Expense,
  personIds: string[],
  claims: Claims,
): string[] {
  const unnamed = deleted || exactAmounts ? [] : personIds.filter((id) => !Object.hasOwn(shares, id));
  if (unnamed.length === 0) return unnamed;
  const weights = sharesByPerson(shares, claims);
  return [...weights.values()].every((weight) => weight === 1)
    ? unnamed.filter((id) => !weights.has(id))
    : [];
}

let known = { key: '', absent: new WeakMap<Expense, string[]>() };

/** Who joined late, each with the expenses that were split equally among everyone before they were there. */
export function lateJoiners(
  trip: Pick<Trip, 'memberIds'>,
  expenses: readonly Expense[],
  guests: readonly GuestPlace[],
): { personId: string; missed: Expense[] }[] {
  const claims = claimsOf(guests);
  const everyone = everyoneIn(trip, guests);
  const key = `${everyone.join()} ${claims.key}`;
  if (known.key !== key) known = { key, absent: new WeakMap() };

  const missedBy = new Map(everyone.map((id) => [id, [] as Expense[]]));
  for (const expense of expenses) {
    let absent = known.absent.get(expense);
    if (!absent) known.absent.set(expense, (absent = absentFrom(expense, everyone, claims)));
    for (const id of absent) missedBy.get(id)?.push(expense);
  }
  return [...missedBy].flatMap(([personId, missed]) => (missed.length > 0 ? [{ personId, missed }] : []));
}
