import type { Profile } from '@wayhuddle/domain';
import { dismissDialogs, inform } from '../components/overlays/dialogs';
import { dismissToasts } from '../components/overlays/toasts';
import { whenIdle } from '../components/whenIdle';
import { newId } from '../services/ids';
import type { Services } from '../services/services';
import { SyncEngine } from '../sync/engine';
import { pathOf, profileScope } from '../sync/ports';
import { STORAGE_ROOT, Vault } from '../sync/vault';
import { announce } from './notices';
import {
  account,
  accountIfAny,
  type Account,
  backend,
  provideServices,
  services,
  setAccount,
} from './runtime';
import { useSession, useSyncStatus, useViews } from './stores';
import { waitingInWords } from './syncSummary';
import { loadTripPrefs } from './tripPrefs';

/** Who is signed in, kept apart from Firebase's own session so that the app can open before Firebase has loaded. */
const USER_KEY = `${STORAGE_ROOT}/user`;

let isDeviceOnline = true;
let stopWatchingUser: (() => void) | undefined;

async function connect(userId: string, engine: SyncEngine) {
  await whenIdle();
  const server = await backend();
  if (accountIfAny()?.engine === engine) {
    stopWatchingUser = server.watchUser((current) => {
      if (current !== userId) void endExpiredSession();
    });
  }
  return engine.connect(server.remoteFor(userId));
}

async function openAccount(userId: string, signIn?: { profile: Profile; serverTime: number }): Promise<void> {
  const vault = await Vault.open(services().storage, userId);
  const engine = new SyncEngine({
    vault,
    userId,
    writerId: newId(),
    deviceNow: () => Date.now(),
    onView: (scope, view) => useViews.setState({ [pathOf(scope)]: view }),
    onStatus: (status) => useSyncStatus.setState(status),
    onNotice: announce,
  });
  await Promise.all([engine.load(), loadTripPrefs(vault)]);
  engine.setOnline(isDeviceOnline);
  if (signIn)
    await Promise.all([engine.clock.learn(signIn.serverTime), engine.adopt(profileScope, signIn.profile)]);
  setAccount({ userId, vault, engine, remote: connect(userId, engine) });
  useSession.setState({ phase: 'signedIn', userId });
}

async function closeAccount({ engine, vault }: Account, erased: string[]): Promise<void> {
  stopWatchingUser?.();
  engine.stop();
  for (const prefix of erased) await vault.erase(prefix);
  await services().storage.multiRemove([USER_KEY]);
  setAccount(undefined);
  useSession.setState({ phase: 'signedOut', userId: '' });
  useViews.setState({}, true);
  useSyncStatus.setState({ waiting: [] });
  dismissDialogs();
  dismissToasts();
}

/** The outbox stays, to be sent when the same person signs in again. */
async function endExpiredSession(): Promise<void> {
  const unsent = waitingInWords(useSyncStatus.getState());
  await closeAccount(account(), ['trip/', 'account/']);
  void inform({
    title: 'You were signed out',
    message: unsent
      ? `Sign in with the same address to send the ${unsent} still waiting on this device.`
      : 'Sign in again to carry on.',
  });
}

export function startApp(provided: Services): void {
  provideServices(provided);
  provided.watchNetwork((isOnline) => {
    isDeviceOnline = isOnline;
    accountIfAny()?.engine.setOnline(isOnline);
  });
  const resume = async () => {
    const userId = (await provided.storage.multiGet([USER_KEY]))[0]?.[1];
    if (userId) await openAccount(userId);
    else useSession.setState({ phase: 'signedOut' });
  };
  resume().catch((cause: unknown) =>
    useSession.setState({ failure: new Error('Could not start', { cause }) }),
  );
}

export async function requestSignInCode(email: string): Promise<void> {
  await (await backend()).call('requestCode', { email });
}

export async function signIn(email: string, code: string): Promise<void> {
  const server = await backend();
  const { token, profile, serverTime } = await server.call('verifyCode', { email, code });
  const repliedAt = Date.now();
  await server.signIn(token);
  await services().storage.multiSet([[USER_KEY, profile.id]]);
  await openAccount(profile.id, { profile, serverTime: serverTime + Date.now() - repliedAt });
}

/** Sends what is waiting, for one trip or for all, and says whether all of it got through. */
export const sendWaiting = (tripId?: string): Promise<boolean> => account().engine.flush(tripId);

/** Clears everything of this user from the device, unsent changes included. */
export async function signOut(leaving = account()): Promise<void> {
  const server = await backend();
  await closeAccount(leaving, ['']);
  await server.signOut();
}
