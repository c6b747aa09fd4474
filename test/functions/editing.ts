import {
  bookkeeping,
  type Profile,
  type SharedCollection,
  type SharedEdit,
  type Trip,
} from '@wayhuddle/domain';
import { defaults } from '../../dev/seed/defaults';
import { newId } from '../support/seed';
import { call } from './server';

/** One run of the app, which numbers its edits with gaps as a real one does. */
export function newWriter(user: Pick<Profile, 'id'>, trip: Trip) {
  const envelope = { tripId: trip.id, authorId: user.id, writerId: newId() };
  let sequence = 0;

  function change(collection: string, recordId: string, changes = {}, rest = {}): SharedEdit {
    sequence += 3;
    return { sequence, collection, recordId, changes, at: Date.now(), seen: 0, ...rest };
  }

  function add(collection: SharedCollection, fields = {}): SharedEdit {
    const usual = Object.entries(defaults[collection]({ trip, time: 0, index: 0 }, {}));
    const authored = Object.fromEntries(usual.filter(([name]) => !(name in bookkeeping)));
    return change(collection, newId(), {}, { initial: { ...authored, ...fields } });
  }

  const send = async (...edits: SharedEdit[]) =>
    (await call(user, 'applyEdits', { ...envelope, edits })).verdicts;
  const refusals = async (...edits: SharedEdit[]) => (await send(...edits)).map(({ refusal }) => refusal);
  return { envelope, add, change, send, refusals };
}
