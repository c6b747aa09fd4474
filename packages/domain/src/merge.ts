import isEqual from 'fast-deep-equal';
import { type Collection, isShared, type MergeRules, recordKinds, type RecordOf } from './records/kinds';
import { retraction } from './records/owned';

export type Fields = Record<string, unknown>;

export interface Edit {
  /** The fields that the author changed. */
  changes: Fields;
  /** Every field of the record, for when it does not exist yet. */
  initial?: Fields | null;
  /** When the edit was made, by the author's best guess at the server's clock. */
  at: number;
  /** The `updatedAt` that the author was looking at. */
  seen: number;
}

export interface MergeContext {
  authorId: string;
  now: number;
}

interface Mergeable extends Fields {
  updatedAt: number;
  fieldTimes: Record<string, number>;
}

const groupOf = (rules: MergeRules, field: string): [name: string, fields: string[]] =>
  Object.entries(rules.together ?? {}).find(([, fields]) => fields.includes(field)) ?? [field, [field]];

const asMap = (value: unknown): Fields => ({ ...(value as Fields | undefined) });

/** What an edit must carry to turn `before` into `after`: whole groups, and only the changed keys of a map. */
export function changesBetween(collection: Collection, before: Fields, after: Fields): Fields {
  const rules: MergeRules = recordKinds[collection];
  const wanted = { ...before, ...after };
  const changes: Fields = {};
  for (const [field, value] of Object.entries(after)) {
    if (rules.perKey?.includes(field)) {
      const old = asMap(before[field]);
      const changed = Object.entries(asMap(value)).filter(([key, entry]) => entry !== old[key]);
      if (changed.length > 0) changes[field] = Object.fromEntries(changed);
    } else if (!isEqual(value, before[field])) {
      for (const companion of groupOf(rules, field)[1]) changes[companion] = wanted[companion];
    }
  }
  return changes;
}

/** Whether `changes` holds all or none of each group of fields that must agree. */
export function keepsGroupsWhole(collection: Collection, changes: Fields): boolean {
  return Object.keys(changes).every((field) =>
    groupOf(recordKinds[collection], field)[1].every((companion) => companion in changes),
  );
}

function laterWriteWins(rules: MergeRules, current: Mergeable, edit: Edit, now: number): Mergeable {
  // A fast clock cannot claim the future, and a slow one still beats the version that it saw.
  const stamp = Math.max(Math.min(edit.at, now), Math.min(edit.seen, current.updatedAt) + 1);
  const won: Record<string, number> = {};
  const wins = (timeKey: string) => {
    if (stamp >= (current.fieldTimes[timeKey] ?? 0)) won[timeKey] = stamp;
    return timeKey in won;
  };

  const merged = { ...current };
  for (const [field, value] of Object.entries(edit.changes)) {
    if (rules.perKey?.includes(field)) {
      const winners = Object.entries(asMap(value)).filter(([key]) => wins(`${field}:${key}`));
      merged[field] = { ...asMap(current[field]), ...Object.fromEntries(winners) };
    } else if (wins(groupOf(rules, field)[0])) {
      merged[field] = value;
    }
  }
  merged.fieldTimes = { ...current.fieldTimes, ...won };
  // An edit that lost, or that is sent again after it landed, writes nothing.
  return isEqual(merged, current) ? current : { ...merged, updatedAt: Math.max(stamp, current.updatedAt) };
}

function mergeMessage(message: Fields, changes: Fields): Fields {
  if (message.retracted) return message;
  if (changes.retracted) return { ...message, ...retraction };
  return changes.pollClosed && !message.pollClosed ? { ...message, pollClosed: true } : message;
}

function created(collection: Collection, initial: Fields, at: number, authorId: string): Fields {
  if (collection === 'messages') return initial;
  const record = { ...initial, updatedAt: at, fieldTimes: {} };
  if (!isShared(collection)) return record;
  return { ...record, createdAt: at, createdBy: authorId, updatedBy: authorId, deletedBy: null };
}

function changed(
  collection: Collection,
  current: Fields,
  edit: Edit,
  { authorId, now }: MergeContext,
): Fields {
  if (collection === 'messages') return mergeMessage(current, edit.changes);
  if (collection === 'members') {
    const { lastReadAt } = edit.changes;
    return Number(lastReadAt) > Number(current.lastReadAt) ? { ...current, lastReadAt } : current;
  }
  const merged = laterWriteWins(recordKinds[collection], current as Mergeable, edit, now);
  if (merged === current || !isShared(collection)) return merged;
  const deletedBy = merged.deleted ? (current.deletedBy ?? authorId) : null;
  return { ...merged, updatedBy: authorId, deletedBy };
}

/**
 * The record after an edit: the same object when nothing changed, and undefined when there is nothing to edit.
 * The server and the app's overlay both call this, so a screen shows what will be stored. `rev` is left to the writer.
 */
export function mergeEdit<C extends Collection>(
  current: RecordOf<C> | undefined,
  edit: Edit & { collection: C; recordId: string },
  context: MergeContext,
): RecordOf<C> | undefined {
  const { collection, recordId: id, initial, at } = edit;
  const base =
    current ??
    (initial && created(collection, { ...initial, id, rev: 0 }, Math.min(at, context.now), context.authorId));
  return base ? (changed(collection, base, edit, context) as RecordOf<C>) : undefined;
}
