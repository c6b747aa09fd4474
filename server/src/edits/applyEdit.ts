import {
  bookkeeping,
  keepsGroupsWhole,
  maxCount,
  type MergeContext,
  mergeEdit,
  parseOrRefuse,
  Refusal,
  type SharedCollection,
  type SharedEdit,
  sharedKinds,
  type Trip,
} from '@wayhuddle/domain';
import { type Draft, namesSharedRecord, type SharedRecord } from './Draft';
import type { RecordCounts } from './RecordCounts';

/** Far above any real record, and far below the size at which Firestore would fail the whole batch. */
const MAX_RECORD_LENGTH = 64_000;

export interface Batch extends MergeContext {
  trip: Trip;
  draft: Draft;
  counts: RecordCounts;
}

function isWellShaped({
  collection,
  changes,
  initial,
}: SharedEdit & { collection: SharedCollection }): boolean {
  const { shape } = sharedKinds[collection].schema;
  const isAuthored = (field: string) => Object.hasOwn(shape, field) && !Object.hasOwn(bookkeeping, field);
  return Object.keys({ ...initial, ...changes }).every(isAuthored) && keepsGroupsWhole(collection, changes);
}

function peopleIn(collection: SharedCollection, record: SharedRecord | undefined): string[] {
  const peopleNamed = sharedKinds[collection].peopleNamed as (record: SharedRecord) => (string | null)[];
  return record ? [...new Set(peopleNamed(record))].filter((id) => id !== null) : [];
}

/** Former members and deleted guests count, since a record may have been made offline before they went. */
async function areAllKnown(
  { trip, draft }: Batch,
  collection: SharedCollection,
  personIds: string[],
): Promise<boolean> {
  const guestIds = personIds.filter((id) => !Object.hasOwn(trip.people, id));
  if (!sharedKinds[collection].admitsGuests) return guestIds.length === 0;
  // Bounds what one edit can make the server read, with room for as many deleted guests as live ones.
  if (guestIds.length > 2 * maxCount.guests) return false;
  return draft.hasAll(guestIds.map((recordId) => ({ collection: 'guests', recordId })));
}

/** Lays one edit on the batch's draft, or throws a refusal and leaves the draft as it was. */
export async function applyEdit(batch: Batch, edit: SharedEdit): Promise<void> {
  if (!namesSharedRecord(edit) || !isWellShaped(edit)) {
    throw new Refusal('invalid', 'That change could not be read. Update the app and try again.');
  }
  const { collection } = edit;
  const current = batch.draft.recordOf(edit);
  const merged = mergeEdit<SharedCollection>(current, edit, batch);
  if (!merged) throw new Refusal('invalid', 'That item is not in the trip. Add it again.');
  if (merged === current) return;

  const record = parseOrRefuse(sharedKinds[collection].schema, merged);
  if (JSON.stringify(record).length > MAX_RECORD_LENGTH) {
    throw new Refusal('limit-reached', 'That item is too large to save.');
  }

  const namedBefore = peopleIn(collection, current);
  const newlyNamed = peopleIn(collection, record).filter((id) => !namedBefore.includes(id));
  if (!(await areAllKnown(batch, collection, newlyNamed))) {
    throw new Refusal('invalid', 'That names someone who is not part of this trip.');
  }

  const wasLive = current !== undefined && !current.deleted;
  if (!wasLive && !record.deleted) await batch.counts.add(collection);
  if (wasLive && record.deleted) batch.counts.remove(collection);
  batch.draft.put(edit, record);
}
