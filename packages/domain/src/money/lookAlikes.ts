import type { Payment } from '../records/shared';
import { compareText } from '../text';
import type { Books } from './balances';
import { worthOf } from './convert';
import { groupBy } from '../groupBy';
import { claimsOf } from './people';

type PaymentBooks = Omit<Books, 'expenses'>;
type PaymentDraft = Pick<Payment, 'fromId' | 'toId' | 'amount' | 'currency'>;

export interface LookAlikes {
  keep: Payment;
  /** The one to delete if they are the same payment. */
  duplicate: Payment;
}

function likenessIn({ trip, guests }: PaymentBooks): (payment: PaymentDraft) => string {
  const { personOf } = claimsOf(guests);
  return (payment) => {
    const amount = worthOf(payment, trip)?.minorUnits ?? `${payment.amount} ${payment.currency}`;
    return `${personOf(payment.fromId)} ${personOf(payment.toId)} ${amount}`;
  };
}

const mayBeOne = (a: Payment, b: Payment) =>
  a.createdBy !== b.createdBy && !a.distinctFrom[b.id] && !b.distinctFrom[a.id];

/**
 * Pairs that may be one payment recorded by two people. No payment is in two pairs. The smaller id is kept:
 * unlike a time, it is the same before and after syncing, so two people who both answer delete the same one.
 */
export function lookAlikePayments(books: PaymentBooks): LookAlikes[] {
  const live = books.payments.filter(({ deleted }) => !deleted).sort((a, b) => compareText(a.id, b.id));
  const pairs: LookAlikes[] = [];
  for (const alike of groupBy(live, likenessIn(books)).values()) {
    const unpaired = new Set(alike);
    for (const keep of unpaired) {
      unpaired.delete(keep);
      const duplicate = alike.find((other) => mayBeOne(keep, other) && unpaired.has(other));
      if (!duplicate) continue;
      unpaired.delete(duplicate);
      pairs.push({ keep, duplicate });
    }
  }
  return pairs;
}

/** The `distinctFrom` of a new payment: the look-alikes that its author could see when recording it. */
export function seenLookAlikes(draft: PaymentDraft, books: PaymentBooks): Payment['distinctFrom'] {
  const likenessOf = likenessIn(books);
  const likeness = likenessOf(draft);
  const seen = books.payments.filter((payment) => !payment.deleted && likenessOf(payment) === likeness);
  return Object.fromEntries(seen.map(({ id }) => [id, true]));
}
