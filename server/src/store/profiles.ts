import type { Profile } from '@wayhuddle/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { recordIn } from './documents';

interface StoredProfile extends Profile {
  termsAcceptedAt?: number;
  /** Set once the deletion of the account has begun. */
  closing?: boolean;
}

export const profileIn = (snapshot?: DocumentSnapshot): StoredProfile | undefined =>
  recordIn<'users'>(snapshot);

/** A deleted user's token works for up to an hour, so it is the profile that proves an account. */
export function accountIn(snapshot?: DocumentSnapshot): StoredProfile {
  const profile = profileIn(snapshot);
  if (!profile) throw new HttpsError('unauthenticated', 'This account no longer exists.');
  return profile;
}
