import { type AnyRecord, compareText, type Message, mergeEdit } from '@wayhuddle/domain';
import type { Entry } from './outbox';
import type { Scope } from './ports';

/** The record with an entry applied. A message takes its entry's number, which orders a batch that shares one time. */
export function applyEntry(current: AnyRecord | undefined, entry: Entry, authorId: string, now = entry.at) {
  const { collection, initial, sequence } = entry;
  const numbered =
    collection === 'messages' && initial ? { ...entry, initial: { ...initial, sequence } } : entry;
  return mergeEdit(current, numbered, { authorId, now });
}

const inChatOrder = (a: Message, b: Message) =>
  a.sentAt - b.sentAt || compareText(a.senderId, b.senderId) || a.sequence - b.sequence;

/** Keeps a waiting record the same object from one view to the next, so that its row is not drawn again. */
const applied = new WeakMap<Entry, { before: AnyRecord | undefined; after: AnyRecord | undefined }>();

/** What a screen shows: the confirmed records with the outbox laid over them, and new ones last. Reuses `records`. */
export function overlay(
  { collection }: Scope,
  records: AnyRecord[],
  entries: Entry[],
  authorId: string,
): AnyRecord[] {
  if (collection === 'messages') (records as Message[]).sort(inChatOrder);
  if (entries.length === 0) return records;

  const places = new Map<string, number | undefined>(entries.map(({ recordId }) => [recordId, undefined]));
  records.forEach(({ id }, index) => {
    if (places.has(id)) places.set(id, index);
  });
  for (const entry of entries) {
    const place = places.get(entry.recordId) ?? records.length;
    const before = records[place];
    const known = applied.get(entry);
    const after = known && known.before === before ? known.after : applyEntry(before, entry, authorId);
    applied.set(entry, { before, after });
    if (!after) continue;
    records[place] = after;
    places.set(entry.recordId, place);
  }
  return records;
}
