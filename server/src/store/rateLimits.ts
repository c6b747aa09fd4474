import { createHash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, Refusal } from '@wayhuddle/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { collection, keptFor } from './documents';

interface Allowance {
  count: number;
  perMs: number;
}

interface Limit {
  name: string;
  /** What the user is told, ahead of how long to wait. */
  complaint: string;
}

/** A document id for an e-mail or network address, which keeps the address itself out of the database. */
export const keyFor = (subject: string) => createHash('sha256').update(subject).digest('hex');

function waitInWords(waitMs: number): string {
  const inUnit = (unitMs: number, unit: Intl.RelativeTimeFormatUnit) =>
    new Intl.RelativeTimeFormat('en').format(Math.ceil(waitMs / unitMs), unit);
  if (waitMs > HOUR_MS) return inUnit(HOUR_MS, 'hour');
  return waitMs > MINUTE_MS ? inUnit(MINUTE_MS, 'minute') : inUnit(1000, 'second');
}

const tooOften = ({ complaint }: Limit, waitMs: number) =>
  new Refusal('too-often', `${complaint} Try again ${waitInWords(waitMs)}.`, Math.ceil(waitMs / 1000));

/** Counts a use in the clock's current period, or refuses it. It takes no lock, so it suits frequent calls. */
export async function throttle(limit: Limit & Allowance, subject: string): Promise<void> {
  const now = Date.now();
  const period = Math.floor(now / limit.perMs);
  const counter = collection('rateLimits').doc(`${limit.name}_${keyFor(subject)}_${period}`);
  await counter.set({ uses: FieldValue.increment(1), ...keptFor(limit.perMs) }, { merge: true });
  const uses = (await counter.get()).get('uses') as number;
  if (uses > limit.count) throw tooOften(limit, (period + 1) * limit.perMs - now);
}

/**
 * Refuses unless one more use fits every allowance, over any span of time. This is the exact kind of limit,
 * for what guards a secret. The caller decides whether the use counts.
 */
export async function checkQuota(
  transaction: Transaction,
  limit: Limit & { allowances: Allowance[] },
  subject: string,
) {
  const log = collection('rateLimits').doc(`${limit.name}_${keyFor(subject)}`);
  const logged = ((await transaction.get(log)).get('times') ?? []) as number[];
  const now = Date.now();
  const memoryMs = Math.max(...limit.allowances.map(({ perMs }) => perMs));
  const times = logged.filter((time) => time > now - memoryMs);

  const freeAt = Math.max(...limit.allowances.map(({ count, perMs }) => (times.at(-count) ?? 0) + perMs));
  if (freeAt > now) throw tooOften(limit, freeAt - now);
  return {
    spend: () => transaction.set(log, { times: [...times, now], ...keptFor(memoryMs) }),
    /** For after the transaction, when the use came to nothing. */
    refund: () => log.update({ times: FieldValue.arrayRemove(now) }),
  };
}
