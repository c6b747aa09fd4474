import {
  type FieldsOf,
  type Reconcile,
  reconcilerOf,
  type RecordOf,
  type SharedCollection,
} from '@wayhuddle/domain';
import { useState } from 'react';
import type { EditorParams } from '../navigation/routes';
import { newId } from '../services/ids';
import { createRecords, type NewFields, updateRecords } from './records';
import { account } from './runtime';
import { useViewOf } from './views';

export interface RecordEditor<C extends SharedCollection> {
  /** The record when the editor opened; undefined for a new one. */
  opened: RecordOf<C> | undefined;
  /** The record now, which someone else may have changed or deleted. */
  current: RecordOf<C> | undefined;
  /** What the form starts from, to be laid over its defaults. */
  startingValues: Partial<FieldsOf<C>>;
  /** Sends what differs from `opened`. A record deleted meanwhile comes back, so no typing is lost. */
  save: (fields: NewFields<C>) => Promise<void>;
}

export function useRecordEditor<C extends SharedCollection>(
  collection: C,
  { tripId, recordId, draft }: EditorParams<C>,
  reconcile: Reconcile<RecordOf<C>> = reconcilerOf(collection),
): RecordEditor<C> {
  // The id is fixed on opening, so saving twice cannot make two records.
  const [id] = useState(() => recordId ?? newId());
  const [opened] = useState(() => account().engine.find({ collection, tripId }, id));
  const current = useViewOf(
    collection,
    tripId,
    ({ records }) => opened && records.find((record) => record.id === id),
  );

  const save = (fields: NewFields<C>) => {
    if (!opened) return createRecords(collection, tripId, [{ ...fields, id }]);
    const before = current ?? opened;
    const after = { ...reconcile(opened, { ...opened, ...fields }, before), deleted: false };
    return updateRecords(collection, tripId, [{ before, after }]);
  };
  return {
    opened,
    current,
    startingValues: { ...opened, ...draft } as Partial<FieldsOf<C>>,
    save,
  };
}
