import {
  changesBetween,
  type FieldsOf,
  mergeEdit,
  parseOrRefuse,
  type RecordOf,
  type SharedCollection,
  sharedKinds,
  tooManyRecords,
} from '@wayhuddle/domain';
import { newId } from '../services/ids';
import type { Change } from '../sync/engine';
import { orStorageFull } from './errors';
import { account } from './runtime';
import { withoutDeleted } from './views';

export type NewFields<C extends SharedCollection> = Omit<FieldsOf<C>, 'deleted'>;

/** Refuses here what the server would refuse later, while the editor is still open. */
async function submitChecked(
  collection: SharedCollection,
  tripId: string,
  edits: Omit<Change, 'collection' | 'tripId'>[],
) {
  const { engine, userId } = account();
  const { schema, limit } = sharedKinds[collection];
  const scope = { collection, tripId };
  if (engine.view(scope).state === 'unread') await engine.show(scope);

  let added = 0;
  for (const { recordId, initial, changes = {} } of edits) {
    const current = engine.find(scope, recordId);
    const at = engine.clock.now();
    const edit = { collection, recordId, initial, changes, at, seen: current?.updatedAt ?? 0 };
    const { deleted } = parseOrRefuse(schema, mergeEdit(current, edit, { authorId: userId, now: at }));
    if (!deleted && (current?.deleted ?? true)) added += 1;
  }
  if (added > 0 && withoutDeleted(engine.view(scope)).records.length + added > limit)
    throw tooManyRecords(collection);
  await orStorageFull(engine.submit(edits.map((edit) => ({ ...edit, ...scope }))));
}

/** Resolves once the records are stored on the device and shown; rejects with a `Refusal`. */
export function createRecords<C extends SharedCollection>(
  collection: C,
  tripId: string,
  records: (NewFields<C> & { id?: string })[],
): Promise<void> {
  const edits = records.map(({ id = newId(), ...fields }) => ({
    recordId: id,
    initial: { ...fields, deleted: false },
  }));
  return submitChecked(collection, tripId, edits);
}

export interface RecordUpdate<C extends SharedCollection> {
  /** The record as its editor saw it. Only what differs from it is sent, so others' changes meanwhile survive. */
  before: RecordOf<C>;
  /** In a map such as `ticks` or `shares`, keys left out stay as they are. */
  after: Partial<FieldsOf<C>>;
}

export function updateRecords<C extends SharedCollection>(
  collection: C,
  tripId: string,
  updates: RecordUpdate<C>[],
): Promise<void> {
  const edits = updates
    .map(({ before, after }) => ({
      recordId: before.id,
      changes: changesBetween(collection, before, after),
    }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
  return submitChecked(collection, tripId, edits);
}

export function setDeleted(
  collection: SharedCollection,
  tripId: string,
  recordId: string,
  deleted: boolean,
): Promise<void> {
  return submitChecked(collection, tripId, [{ recordId, changes: { deleted } }]);
}
