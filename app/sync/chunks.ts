import type { AnyRecord, Fields } from '@wayhuddle/domain';
import { z } from 'zod';
import type { HistoryCursor } from './ports';
import { readStored } from './stored';

/** With the longest message, stored in the outbox and again in a chunk that it splits, one change writes under 40 KB. */
const CHUNK_BYTES = 26_000;
const BYTES_AFTER_SPLIT = CHUNK_BYTES * 0.75;

/** A record's unchanging place in its collection. Messages sort as the server pages them. */
export const sortKey = (record: AnyRecord | HistoryCursor): string =>
  'sentAt' in record ? `${record.sentAt.toFixed(3).padStart(18, '0')}_${record.id}` : record.id;

export function historyCursorAt(key: string): HistoryCursor {
  const split = key.indexOf('_');
  return { sentAt: Number(key.slice(0, split)), id: key.slice(split + 1) };
}

/** A table with the field names once, which halves the size of a chat. */
export function encodeChunk(records: readonly Fields[]): string {
  const fields = Object.keys(records[0] ?? {});
  return JSON.stringify({ fields, rows: records.map((record) => fields.map((field) => record[field])) });
}

const tableSchema = z
  .object({ fields: z.array(z.string()), rows: z.array(z.custom<unknown[]>(Array.isArray)) })
  .refine(({ fields, rows }) => rows.every((row) => row.length === fields.length));

export function decodeChunk(text: string | null | undefined): AnyRecord[] | undefined {
  const table = readStored(tableSchema, text);
  return table?.rows.map((row) => {
    const record: Fields = {};
    table.fields.forEach((field, column) => (record[field] = row[column]));
    return record as AnyRecord;
  });
}

const utf8 = new TextEncoder();

/** The records as one chunk if they fit, or else as several with room to grow. */
export function splitToFit(records: AnyRecord[]): AnyRecord[][] {
  if (utf8.encode(encodeChunk(records)).length <= CHUNK_BYTES) return [records];
  const pieces: AnyRecord[][] = [];
  let room = 0;
  for (const record of records) {
    const bytes = utf8.encode(JSON.stringify(Object.values(record))).length;
    if (bytes > room) {
      pieces.push([]);
      room = BYTES_AFTER_SPLIT;
    }
    pieces.at(-1)?.push(record);
    room -= bytes;
  }
  return pieces;
}

/** `held` with every arrival that is new or of a higher revision, in order; the same array when there is none. */
export function withNewer(held: AnyRecord[], arrivals: readonly AnyRecord[]): AnyRecord[] {
  const byId = new Map(held.map((record) => [record.id, record]));
  let changed = false;
  for (const record of arrivals) {
    if (record.rev <= (byId.get(record.id)?.rev ?? -1)) continue;
    byId.set(record.id, record);
    changed = true;
  }
  if (!changed) return held;
  const keyed = [...byId.values()].map((record) => ({ key: sortKey(record), record }));
  return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ record }) => record);
}
