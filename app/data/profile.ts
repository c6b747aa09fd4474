import { changesBetween, type Profile } from '@wayhuddle/domain';
import type { OperatorLinks } from '../services/services';
import { profileScope, tripsScope } from '../sync/ports';
import { orStorageFull } from './errors';
import { whileGivingUp } from './notices';
import { account, services } from './runtime';
import { callServer } from './server';
import { signOut } from './session';
import { useViewOf } from './views';

/** Undefined only while a damaged copy is being fetched again. */
export const useProfile = (): Profile | undefined => useViewOf('users', '', ({ records }) => records[0]);

export async function updateProfile(
  after: Partial<Pick<Profile, 'displayName' | 'homeCurrency' | 'blocked'>>,
): Promise<void> {
  const { engine, userId } = account();
  const changes = changesBetween('users', engine.find(profileScope, userId) ?? {}, after);
  if (Object.keys(changes).length === 0) return;
  await orStorageFull(engine.submit([{ ...profileScope, recordId: userId, changes }]));
}

export const setBlocked = (personId: string, isBlocked: boolean): Promise<void> =>
  updateProfile({ blocked: { [personId]: isBlocked } });

export function deleteAccount(): Promise<void> {
  // The deletion can end the session before its own reply arrives.
  const leaving = account();
  const tripIds = leaving.engine.view(tripsScope).records.map(({ id }) => id);
  return whileGivingUp(tripIds, async () => {
    await callServer('deleteAccount', {});
    await signOut(leaving);
  });
}

export const operatorLinks = (): OperatorLinks => services().links;
