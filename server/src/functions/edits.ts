import { Refusal, type SharedEdit } from '@wayhuddle/domain';
import { applyEdit, type Batch } from '../edits/applyEdit';
import { Draft, recordDocsOf } from '../edits/Draft';
import { countsDoc, RecordCounts } from '../edits/RecordCounts';
import { ReplayMark } from '../edits/ReplayMark';
import { inTrip, transact, tripDoc } from '../store/documents';
import { asMember, tripIn } from '../store/trips';
import { signedInCall } from './callable';

async function refusalOf(batch: Batch, edit: SharedEdit): Promise<string | null> {
  try {
    await applyEdit(batch, edit);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

/** Usually two round trips: one reads everything that the batch names, and one commits. */
export const applyEdits = () =>
  signedInCall('applyEdits', ({ tripId, authorId, writerId, edits }) =>
    transact(async (transaction) => {
      const markDoc = inTrip(tripId, 'replayMarks').doc(`${authorId}_${writerId}`);
      const [[tripSnapshot, markSnapshot, ...records], unlockedCounts] = await Promise.all([
        transaction.getAll(tripDoc(tripId), markDoc, ...recordDocsOf(tripId, edits)),
        countsDoc(tripId).get(),
      ]);
      const trip = asMember(tripIn(tripSnapshot), authorId);
      const draft = new Draft(transaction, tripId, records);
      const counts = new RecordCounts(transaction, unlockedCounts);
      const mark = new ReplayMark(markSnapshot?.data());
      const batch = { trip, draft, counts, authorId, now: Date.now() };

      for (const edit of edits) {
        if (mark.isNew(edit)) mark.note(edit, await refusalOf(batch, edit));
      }

      draft.write();
      counts.write();
      if (mark.hasMoved) transaction.set(markDoc, mark.after(edits));
      return {
        verdicts: edits.map((edit) => ({
          refusal: mark.refusalOf(edit),
          record: draft.recordOf(edit) ?? null,
        })),
      };
    }),
  );
