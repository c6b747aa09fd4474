import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  type Profile,
  profileSchema,
  Refusal,
  SIGN_IN_CODE_LIFE_MS,
  SIGN_IN_RESEND_MS,
} from '@wayhuddle/domain';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { signInMail } from '../mail/signInMail';
import type { Mailer } from '../providers/types';
import { collection, keptFor, transact } from '../store/documents';
import { profileIn } from '../store/profiles';
import { checkQuota, keyFor, throttle } from '../store/rateLimits';
import { publicCall } from './callable';

const MAX_FAILURES = 5;

const codesPerAddress = {
  name: 'codesPerAddress',
  complaint: 'A code was sent to this address recently.',
  allowances: [
    { count: 1, perMs: SIGN_IN_RESEND_MS },
    { count: 5, perMs: HOUR_MS },
    { count: 15, perMs: DAY_MS },
  ],
};

const codesPerNetwork = {
  name: 'codesPerNetwork',
  complaint: 'Too many codes were requested from this network.',
  count: 100,
  perMs: HOUR_MS,
};

interface StoredCode {
  salt: Buffer;
  hash: Buffer;
  expiresAt: number;
  failures: number;
}

const codeDoc = (email: string) => collection('signInCodes').doc(keyFor(email));

const hashOf = (code: string, salt: Buffer) => createHmac('sha256', salt).update(code).digest();

export const requestCode = (mailer: Mailer) =>
  publicCall('requestCode', async ({ email }, { rawRequest }) => {
    // Google's front end appends the address that it saw. Earlier entries are whatever the caller sent.
    const network = rawRequest.headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
    if (network) await throttle(codesPerNetwork, network);

    const { refund } = await transact(async (transaction) => {
      const quota = await checkQuota(transaction, codesPerAddress, email);
      quota.spend();
      return quota;
    });

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await mailer.send(email, signInMail(code));
    } catch (error) {
      await refund();
      throw error;
    }

    // Stored only once it is sent, so that a refunded request gives nobody free guesses.
    const salt = randomBytes(16);
    const expiresAt = Date.now() + SIGN_IN_CODE_LIFE_MS;
    const stored: StoredCode = { salt, hash: hashOf(code, salt), expiresAt, failures: 0 };
    await codeDoc(email).set({ ...stored, ...keptFor(DAY_MS) });
    return {};
  });

/** The refusal is returned, since throwing it would roll the count of failures back. */
const spendCode = (email: string, code: string) =>
  transact(async (transaction): Promise<Refusal | null> => {
    const stored = (await transaction.get(codeDoc(email))).data() as StoredCode | undefined;
    const voided = new Refusal('void-code', 'Too many wrong tries. Ask for a new code.');
    if (!stored) return new Refusal('expired-code', 'That code is no longer valid. Ask for a new one.');
    if (stored.failures >= MAX_FAILURES) return voided;
    if (stored.expiresAt <= Date.now()) {
      return new Refusal('expired-code', 'That code has expired. Ask for a new one.');
    }
    if (timingSafeEqual(hashOf(code, stored.salt), stored.hash)) {
      transaction.delete(codeDoc(email));
      return null;
    }

    const failures = stored.failures + 1;
    transaction.update(codeDoc(email), { failures });
    if (failures >= MAX_FAILURES) return voided;
    return new Refusal('wrong-code', 'That code is not right. Check the newest e-mail and try again.');
  });

/**
 * The address is kept on the profile alone, since a client can put any address on its own Auth user. That user
 * comes into being when the first token is used.
 */
async function findOrCreateAccount(email: string): Promise<Profile> {
  const users = collection('users');
  const [known] = (await users.where('email', '==', email).limit(1).get()).docs;
  if (known) return profileSchema.parse(profileIn(known));

  const now = Timestamp.now();
  const blank = { email, displayName: null, homeCurrency: null, blocked: {}, fieldTimes: {}, rev: 1 };
  const { id } = await users.add({ ...blank, createdAt: now, updatedAt: now.toMillis() });
  return { ...blank, id, createdAt: now.toMillis(), updatedAt: now.toMillis() };
}

export const verifyCode = () =>
  publicCall('verifyCode', async ({ email, code }) => {
    const refusal = await spendCode(email, code);
    if (refusal) throw refusal;
    const profile = await findOrCreateAccount(email);
    return { token: await getAuth().createCustomToken(profile.id), profile };
  });
