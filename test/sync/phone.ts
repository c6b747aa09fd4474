import { setImmediate } from 'node:timers/promises';
import { type Collection, type Profile, tripCollections } from '@wayhuddle/domain';
import { deleteApp, setLogLevel } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork } from 'firebase/firestore';
import { firebaseRemote } from '../../app/services/firebase/remote';
import { emulatedClients } from '../../dev/app/emulatedClients';
import { changesBy } from '../simulation/changes';
import { type Run, startRun } from '../simulation/run';
import { MemoryStorage } from '../simulation/storage';
import { admin, newId, seed } from '../support/seed';
import { openGrpcLink } from './grpcLink';

// The SDK logs every broken connection, and these tests break many.
setLogLevel('silent');

const closers: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(closers.splice(0).map((close) => close())));

/** The real engine and Firebase remote, with a trip open, behind a link that the test can break. */
export async function openPhone(
  user: Profile,
  tripId: string,
  { skew = 0, storage = new MemoryStorage() } = {},
) {
  const clock = { skew };
  const link = await openGrpcLink();
  const clients = emulatedClients(link.emulators, inMemoryPersistence, newId());
  connectFirestoreEmulator(clients.firestore, link.emulators.host, link.listenersPort);

  const reported: Error[] = [];
  let run!: Run;
  let userId = user.id;
  let isOnline = true;

  const signIn = async ({ id }: Profile) =>
    signInWithCustomToken(clients.auth, await admin.auth.createCustomToken(id));

  async function launch() {
    run = await startRun({ storage, userId, writerId: newId(), clock });
    run.engine.setOnline(isOnline);
    await run.open(tripId);
    const remote = firebaseRemote(clients, userId, (error) => reported.push(error));
    return run.engine.connect(remote);
  }

  /** Resolves as soon as what the screens were told satisfies `isSo`. */
  const until = (isSo: () => unknown) =>
    new Promise<void>((resolve) => {
      const { watchers } = run;
      const check = () => {
        if (!isSo()) return;
        watchers.delete(check);
        resolve();
      };
      watchers.add(check);
      check();
    });

  await signIn(user);
  const remote = await launch();
  closers.push(async () => {
    run.engine.stop();
    // The gRPC client loops for ever on a call that starts in the same tick as its channel closes.
    await disableNetwork(clients.firestore);
    await setImmediate();
    await deleteApp(clients.auth.app);
    link.close();
  });

  const records = <C extends Collection>(collection: C) => run.records(collection, tripId);
  return {
    ...{ id: user.id, storage, clock, link, remote, reported, signIn, until, records },
    make: changesBy(user.id, tripId, newId),
    get engine() {
      return run.engine;
    },
    get notices() {
      return run.notices;
    },
    view: (collection: Collection) => run.view(collection, tripId),
    waiting: () => run.status().waiting,
    texts: () => records('messages').map(({ text }) => text),
    allSent: () => until(() => run.status().waiting.length === 0),
    allConfirmed: () => until(() => storage.keysWith('/outbox/').length === 0),
    isListening: () =>
      until(() => tripCollections.every((each) => run.view(each, tripId)?.state === 'ready')),
    /** Waits for exactly this many records that the server has confirmed. */
    has: (count: number, collection: Collection) =>
      until(() => records(collection).filter(({ rev }) => rev > 0).length === count),
    setOnline(next: boolean) {
      if (next) link.restore();
      else link.cut();
      run.engine.setOnline((isOnline = next));
    },
    async restart(as?: Profile) {
      run.engine.stop();
      userId = as?.id ?? userId;
      await launch();
    },
  };
}
export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Mina's trip, which she and Jonas both have on their phones. */
export async function twoPhones({ minaSkew = 0 } = {}) {
  const users = await Promise.all([seed.user('Mina'), seed.user('Jonas')]);
  const trip = await seed.trip(users);
  const [mina, jonas] = await Promise.all([
    openPhone(users[0], trip.id, { skew: minaSkew }),
    openPhone(users[1], trip.id),
  ]);
  await Promise.all([mina.isListening(), jonas.isListening()]);
  return { trip, users, mina, jonas };
}
