import { setInterval } from 'node:timers/promises';
import type { CallName, CallReply, Profile } from '@wayhuddle/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { createFunctions } from '../../server/src/createFunctions';
import { backend } from '../support/backend';
import { admin, seed } from '../support/seed';

// The callables run in the test's own process, on the emulators' Auth and Firestore. That lets a test move
// the clock and play the providers, and makes simultaneous calls really overlap. The triggers run in the emulator.
export const mailer = { send: jest.fn(), sendToOperator: jest.fn() };
export const places = { attribution: 'Map credit', find: jest.fn() };
export const router = { route: jest.fn() };

jest.mock('firebase-functions/logger');

process.env.GCLOUD_PROJECT = backend.projectId;
const functions = createFunctions({ mailer, places, router });

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

/** Moves the clock on and stops it there. Timers stay real, since the Firestore client needs them. */
export function skipTime(ms: number): void {
  const timers = ['Timeout', 'Interval', 'Immediate'] as const;
  const timerFunctions = timers.flatMap((timer) => [`set${timer}`, `clear${timer}`] as const);
  jest.useFakeTimers({
    now: Date.now() + ms,
    doNotFake: [...timerFunctions, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'],
  });
}

/** Keeps a test of a rate within one minute or hour of the clock. */
export const stopTime = () => skipTime(0);

export function call<Name extends CallName>(
  user: Pick<Profile, 'id'> | null,
  name: Name,
  data = {},
  headers = {},
) {
  const request = { data, auth: user ? { uid: user.id } : undefined, rawRequest: { headers } };
  return functions[name].run(request as CallableRequest) as Promise<CallReply<Name>>;
}

/** "ok", a refusal's reason, or the status of an error that carries no refusal. */
export const outcomeOf = (reply: Promise<unknown>): Promise<string> =>
  reply.then(
    () => 'ok',
    (error: { code: string; details?: { reason: string } }) =>
      error.details?.reason ?? `error: ${error.code}`,
  );

export const times = <Result>(count: number, make: (index: number) => Result): Result[] =>
  Array.from({ length: count }, (_, index) => make(index));

export async function newGroup() {
  const [owner, member, third, stranger] = await Promise.all([
    seed.user('Mina'),
    seed.user('Jonas'),
    seed.user('Aiko'),
    seed.user('Sam'),
  ]);
  const trip = await seed.trip([owner, member, third]);
  return { owner, member, third, stranger, trip, tripId: trip.id };
}

/** Waits for a trigger's work. It asks, since the emulator can miss or fail a write as a listener starts or stops. */
export async function documentBecomes(path: string, isDone: (data?: DocumentData) => boolean) {
  for await (const document of setInterval(20, admin.db.doc(path))) {
    const data = (await document.get()).data();
    if (isDone(data)) return data;
  }
}

/** Waits until every document under the trip has gone, and gives the names of the collections still there. */
export async function leftAfterPurge(tripId: string): Promise<string[]> {
  const trip = admin.db.doc(`trips/${tripId}`);
  for (const records of await trip.listCollections()) {
    for (const { path } of await records.listDocuments()) await documentBecomes(path, (data) => !data);
  }
  return (await trip.listCollections()).map(({ id }) => id);
}
