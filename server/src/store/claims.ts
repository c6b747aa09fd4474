import { setTimeout as pause } from 'node:timers/promises';
import { type DocumentReference, type DocumentSnapshot, GrpcStatus } from 'firebase-admin/firestore';
import { ignoring } from './documents';

const POLL_MS = 200;

const isHeld = (claim: DocumentSnapshot) => claim.exists && (claim.get('until') as number) > Date.now();

async function take(claim: DocumentReference, lifeMs: number): Promise<boolean> {
  const current = await claim.get();
  if (isHeld(current)) return false;
  const lease = { until: Date.now() + lifeMs };
  const write = current.exists
    ? claim.update(lease, { lastUpdateTime: current.updateTime })
    : claim.create(lease);
  const lostRace = ignoring(GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND);
  return Boolean(await write.catch(lostRace));
}

/**
 * Of the callers that arrive together, on any instance, one does the work while the others wait for it to end.
 * The claim lapses after `lifeMs`, in case its holder dies.
 */
export async function workOrWait(claim: DocumentReference, lifeMs: number, work: () => Promise<void>) {
  if (await take(claim, lifeMs)) {
    await work().finally(() => claim.delete());
    return;
  }
  const giveUpAt = Date.now() + lifeMs;
  do await pause(POLL_MS);
  while (Date.now() < giveUpAt && isHeld(await claim.get()));
}
