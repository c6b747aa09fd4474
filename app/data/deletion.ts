import type { SharedCollection } from '@wayhuddle/domain';
import { createStore } from 'zustand/vanilla';
import { showToast } from '../components/overlays/toasts';
import { UNDO_MS } from '../sync/engine';
import { attempt } from './attempt';
import { orStorageFull } from './errors';
import { setDeleted } from './records';
import { account } from './runtime';

/** The record whose Undo was tapped last, for its list to slide it back in. */
export const lastUndone = createStore(() => ({ recordId: '' }));

/** Brings a record back: unseen by others while its deletion is still held, and as a change of its own once anyone's is sent. */
export async function restoreRecord(
  collection: SharedCollection,
  tripId: string,
  recordId: string,
): Promise<void> {
  const { engine } = account();
  await engine.undo({ collection, tripId, recordId });
  if (engine.find({ collection, tripId }, recordId)?.deleted !== false)
    await setDeleted(collection, tripId, recordId, false);
}

/** Deletes a record on this device at once, and for the group when its Undo toast has run out. */
export async function deleteWithUndo(
  collection: SharedCollection,
  tripId: string,
  recordId: string,
  name: string,
): Promise<void> {
  await orStorageFull(account().engine.hold({ collection, tripId, recordId, changes: { deleted: true } }));
  showToast({
    message: `Deleted “${name}”`,
    actionLabel: 'Undo',
    onAction: () => {
      lastUndone.setState({ recordId });
      attempt(restoreRecord(collection, tripId, recordId));
    },
    durationMs: UNDO_MS,
    countdown: true,
  });
}
