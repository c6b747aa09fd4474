import { expect } from '@playwright/test';
import { tripCollections } from '@wayhuddle/domain';
import { pathOf, tripsScope } from '../../../app/sync/ports';
import { STORAGE_ROOT } from '../../../app/sync/vault';
import { admin, stored } from '../../support/seed';
import type { Phone } from './phone';

const CAUGHT_UP = /"targetChangeType":\s*"CURRENT",\s*"targetIds":\s*\[\s*(\d+)\s*]/g;
const CHUNK_BREAK = /\r\n[\da-f]+\r\n/g;
const LONGEST_NOTICE = 200;

/**
 * Unlike Firestore, the emulator can miss a write that comes while a listener starts, until the next write to that
 * collection. Deleting a document that does not exist counts as one, and changes nothing.
 */
export function wakeListenersAsTheyStart({ context, network }: Phone): void {
  /** The collection of each listener, by its number. */
  const starting = new Map<string, string>();
  context.on('request', (request) => {
    if (!request.url().includes('/Listen/channel')) return;
    for (const message of new URLSearchParams(request.postData() ?? '').values()) {
      if (!message.includes('"structuredQuery"')) continue;
      const { targetId, query } = JSON.parse(message).addTarget;
      const path = `${query.parent}/${query.structuredQuery.from[0].collectionId}`;
      starting.set(String(targetId), path.split('/documents/')[1]);
    }
  });
  let tail = '';
  let inTurn: Promise<unknown> = Promise.resolve();
  network.traffic.on('received', (bytes) => {
    const text = tail + bytes.toString();
    tail = text.slice(-LONGEST_NOTICE);
    for (const [, targetId] of text.replace(CHUNK_BREAK, '').matchAll(CAUGHT_UP)) {
      const path = starting.get(targetId);
      starting.delete(targetId);
      if (path) inTurn = inTurn.then(() => Promise.allSettled([admin.db.doc(`${path}/absent`).delete()]));
    }
  });
}

/** Waits until a signed-in phone has fetched each part of each of its trips at least once. */
export async function untilTripsAreFetched({ page }: Phone): Promise<void> {
  const userId = await page.evaluate((key) => localStorage.getItem(key), `${STORAGE_ROOT}/user`);
  const scopes = (await stored.tripsOf({ id: userId })).flatMap(({ id: tripId }) =>
    tripCollections.map((collection) => ({ collection, tripId })),
  );
  const cursors = [tripsScope, ...scopes].map((scope) => `${STORAGE_ROOT}/${userId}/${pathOf(scope)}/cursor`);
  const missing = () => page.evaluate((keys) => keys.filter((key) => !(key in localStorage)), cursors);
  await expect.poll(missing, { intervals: [50] }).toEqual([]);
}
