import type { Trip } from '../records/owned';
import type { Expense, Payment } from '../records/shared';
import { compareText } from '../text';
import { type TripMoney, worthOf } from './convert';
import { fromMinorUnits } from './decimal';
import { newestEntryFirst } from './ledger';
import { divisionOf } from './parts';
import { claimsOf, everyoneIn, type GuestPlace } from './people';

/** All that balances rest on. Deleted records may be among them, and count for nothing. */
export interface Books {
  trip: TripMoney & Pick<Trip, 'memberIds'>;
  expenses: readonly Expense[];
  payments: readonly Payment[];
  guests: readonly GuestPlace[];
}

export interface Balance {
  personId: string;
  paid: string;
  share: string;
  sent: string;
  received: string;
  /** paid − share + sent − received. Positive is owed to the person. */
  net: string;
  netUnits: bigint;
}

/** Adds at the speed of numbers, and carries into a bigint before they would lose a unit. */
class Sum {
  private recent = 0;
  private carried = 0n;

  add(units: number): void {
    this.recent += units;
    if (this.recent < 2 ** 52) return;
    this.carried = this.value;
    this.recent = 0;
  }

  get value(): bigint {
    return this.carried + BigInt(this.recent);
  }
}

const newAccount = () => ({ paid: new Sum(), share: new Sum(), sent: new Sum(), received: new Sum() });
type Account = ReturnType<typeof newAccount>;

/** With `onlyId`, the shares of everyone else are skipped, and they are most of the work. */
function accountsOf({ trip, expenses, payments, guests }: Books, onlyId?: string): Map<string, Account> {
  const claims = claimsOf(guests);
  const accounts = new Map(everyoneIn(trip, guests).map((id) => [id, newAccount()]));
  const accountOf = (personId: string) => {
    let account = accounts.get(personId);
    if (!account) accounts.set(personId, (account = newAccount()));
    return account;
  };

  const sharesByGroup = new Map<string[], { place: number; share: Sum }[]>();
  const sharesOf = (personIds: string[]) => {
    let shares = sharesByGroup.get(personIds);
    if (!shares) {
      const wanted = onlyId ? personIds.filter((id) => id === onlyId) : personIds;
      shares = wanted.map((id) => ({ place: personIds.indexOf(id), share: accountOf(id).share }));
      sharesByGroup.set(personIds, shares);
    }
    return shares;
  };

  for (const expense of expenses) {
    const division = !expense.deleted && divisionOf(expense, trip, claims);
    if (!division) continue;
    const { minorUnits, personIds, parts } = division;
    accountOf(claims.personOf(expense.payerId)).paid.add(minorUnits);
    sharesOf(personIds).forEach(({ place, share }) => share.add(parts[place] ?? 0));
  }
  for (const payment of payments) {
    const worth = !payment.deleted && worthOf(payment, trip);
    if (!worth) continue;
    accountOf(claims.personOf(payment.fromId)).sent.add(worth.minorUnits);
    accountOf(claims.personOf(payment.toId)).received.add(worth.minorUnits);
  }
  return accounts;
}

function toBalance(personId: string, { paid, share, sent, received }: Account, currency: string): Balance {
  const netUnits = paid.value - share.value + sent.value - received.value;
  return {
    personId,
    paid: fromMinorUnits(paid.value, currency),
    share: fromMinorUnits(share.value, currency),
    sent: fromMinorUnits(sent.value, currency),
    received: fromMinorUnits(received.value, currency),
    net: fromMinorUnits(netUnits, currency),
    netUnits,
  };
}

/** For everyone on the trip and everyone whom its money names, from the most owed to the most owing. */
export const balancesOf = (books: Books): Balance[] =>
  [...accountsOf(books)]
    .map(([personId, account]) => toBalance(personId, account, books.trip.currency))
    .sort((a, b) => Number(b.netUnits - a.netUnits) || compareText(a.personId, b.personId));

export const balanceOf = (personId: string, books: Books): Balance =>
  toBalance(personId, accountsOf(books, personId).get(personId) ?? newAccount(), books.trip.currency);

export type BalanceLine =
  | { kind: 'expense'; record: Expense; paid: string; share: string; net: string }
  | { kind: 'payment'; record: Payment; net: string };

/** The expenses and payments behind a person's balance, newest first. Their nets add up to it. */
export function balanceLines(personId: string, { trip, expenses, payments, guests }: Books): BalanceLine[] {
  const claims = claimsOf(guests);
  const isPerson = (id: string) => claims.personOf(id) === personId;
  const amount = (units: number) => fromMinorUnits(units, trip.currency);

  const lines: BalanceLine[] = [];
  for (const record of expenses) {
    const division = !record.deleted && divisionOf(record, trip, claims);
    if (!division) continue;
    const place = division.personIds.indexOf(personId);
    if (place < 0 && !isPerson(record.payerId)) continue;
    const paid = isPerson(record.payerId) ? division.minorUnits : 0;
    const share = division.parts[place] ?? 0;
    lines.push({
      kind: 'expense',
      record,
      paid: amount(paid),
      share: amount(share),
      net: amount(paid - share),
    });
  }
  for (const record of payments) {
    const direction = Number(isPerson(record.fromId)) - Number(isPerson(record.toId));
    const worth = direction !== 0 && !record.deleted && worthOf(record, trip);
    if (worth) lines.push({ kind: 'payment', record, net: amount(direction * worth.minorUnits) });
  }
  return lines.sort((a, b) => newestEntryFirst(a.record, b.record));
}
