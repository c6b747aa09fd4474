import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { Trip } from '@wayhuddle/domain';
import { doc, type Firestore, setLogLevel } from 'firebase/firestore';
import { backend } from '../support/backend';
import { newId, seed } from '../support/seed';

/** The author is a plain member who owns the document under test. */
const roles = ['tripOwner', 'author', 'member', 'removed', 'stranger', 'nobody'] as const;
type Role = (typeof roles)[number];

export const MEMBERS: Role[] = ['tripOwner', 'author', 'member'];
export const uid = Object.fromEntries(roles.map((role) => [role, newId()])) as Record<Role, string>;
export const db = {} as Record<Role, Firestore>;
/** For the tests that leave the trip itself as it is. */
export let trip: Trip;

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  const { projectId, host, firestorePort: port } = backend;
  environment = await initializeTestEnvironment({ projectId, firestore: { host, port } });
  for (const role of roles) {
    const context =
      role === 'nobody' ? environment.unauthenticatedContext() : environment.authenticatedContext(uid[role]);
    db[role] = context.firestore() as unknown as Firestore;
  }
  trip = await newTrip();
});

afterAll(() => environment.cleanup());

export const docAs = (role: Role, path: string) => doc(db[role], path);

export const newTrip = () =>
  seed.trip(
    [...MEMBERS, 'removed' as const].map((role) => ({ id: uid[role], displayName: role })),
    { memberIds: MEMBERS.map((role) => uid[role]) },
  );

export const isAllowed = (attempt: Promise<unknown>): Promise<boolean> =>
  attempt.then(
    () => true,
    (error: Error & { code?: string }) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

/** Makes the attempt as each role in turn. One that writes should arrange its own document each time. */
export async function whoMay(attempt: (role: Role) => Promise<unknown>): Promise<Role[]> {
  const allowed: Role[] = [];
  for (const role of roles) if (await isAllowed(attempt(role))) allowed.push(role);
  return allowed;
}

export const without = (fields: object, omitted: string) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => name !== omitted));
