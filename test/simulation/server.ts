import {
  type AnyRecord,
  type CallInput,
  type Collection,
  compareText,
  type Mark,
  type Message,
  maxLength,
  type RecordOf,
  Refusal,
  type SharedEdit,
  type Trip,
} from '@wayhuddle/domain';
import {
  chatScope,
  type HistoryCursor,
  type HistoryPage,
  pathOf,
  profileScope,
  type Scope,
  type Snapshot,
  tripsScope,
} from '../../app/sync/ports';
import { applyEdit, type Batch } from '../../server/src/edits/applyEdit';
import { ReplayMark } from '../../server/src/edits/ReplayMark';

export const denial = new Error('permission-denied');

export interface Document {
  record: AnyRecord;
  syncedAt: number;
}

export const snapshotOf = (documents: Document[]): Snapshot => ({
  records: documents.map(({ record }) => record),
  syncedAt: documents.reduce((latest, { syncedAt }) => (syncedAt > latest ? syncedAt : latest), 0),
});

const inPageOrder = (a: HistoryCursor, b: HistoryCursor) => b.sentAt - a.sentAt || compareText(b.id, a.id);
const unedited = { rev: 1, updatedAt: 0, fieldTimes: {}, createdAt: 0 };

/**
 * Firestore, its rules and the functions, in memory. Edits are judged by the real server's code.
 * `time` is when a request arrived, which can be long before it commits.
 */
export class Server {
  /** Every edit that was accepted, as often as it was. */
  readonly applied: SharedEdit[] = [];
  readonly watchers = new Map<string, Set<(document?: Document) => void>>();
  readonly onJoin = new Set<() => void>();
  /** As when the project is suspended, or the wrong rules are deployed. */
  deniesEverything = false;
  reads = 0;
  private readonly collections = new Map<string, Map<string, Document>>();
  private readonly replayMarks = new Map<string, ReturnType<ReplayMark['after']>>();
  private readonly departures = new Set<string>();

  records<C extends Collection>(scope: Scope<C>) {
    return [...this.documents(scope).values()].map(({ record }) => record as RecordOf<C>);
  }

  find<C extends Collection>(scope: Scope<C>, id: string) {
    return this.documents(scope).get(id)?.record as RecordOf<C> | undefined;
  }

  put(scope: Scope, record: AnyRecord, syncedAt = Date.now()) {
    const document = { record, syncedAt };
    this.documents(scope).set(record.id, document);
    this.watchers.get(pathOf(scope))?.forEach((watcher) => watcher(document));
  }

  isMember = (userId: string, tripId: string) =>
    this.find(tripsScope, tripId)?.memberIds.includes(userId) ?? false;

  hasEverLeft = (userId: string, tripId: string) => this.departures.has(`${userId}/${tripId}`);

  mayRead = (userId: string, { collection, tripId }: Scope) =>
    !this.deniesEverything && (collection === 'users' || tripId === '' || this.isMember(userId, tripId));

  addUser(id: string) {
    const profile = { id, email: `${id}@wayhuddle.test`, displayName: id, homeCurrency: 'USD', blocked: {} };
    this.put(profileScope, { ...unedited, ...profile });
  }

  createTrip({ tripId, authorId, details }: Omit<CallInput<'createTrip'>, 'at'>) {
    if (this.find(tripsScope, tripId)) return { trip: this.asMember(authorId, tripId) };
    const roster = { ownerId: authorId, memberIds: [], people: {} };
    this.put(tripsScope, { ...unedited, ...details, ...roster, id: tripId, formerRates: {}, deleted: false });
    return this.join(authorId, tripId);
  }

  join(userId: string, tripId: string) {
    const trip = this.find(tripsScope, tripId)!;
    if (!this.isMember(userId, tripId)) {
      const roster = { memberIds: [...trip.memberIds, userId], people: { ...trip.people, [userId]: userId } };
      this.put(tripsScope, { ...trip, ...roster, rev: trip.rev + 1 });
      const now = Date.now();
      const member = { id: userId, role: 'member' as const, joinedAt: now, lastReadAt: now, rev: now };
      this.put({ collection: 'members', tripId }, member);
      this.onJoin.forEach((listener) => listener());
    }
    return { trip: this.asMember(userId, tripId) };
  }

  leave(userId: string, tripId: string) {
    const trip = this.find(tripsScope, tripId)!;
    const members = { collection: 'members' as const, tripId };
    this.departures.add(`${userId}/${tripId}`);
    this.put(tripsScope, {
      ...trip,
      memberIds: trip.memberIds.filter((id) => id !== userId),
      rev: trip.rev + 1,
    });
    this.documents(members).delete(userId);
    this.watchers.get(pathOf(members))?.forEach((watcher) => watcher());
    return {};
  }

  async applyEdits({ tripId, authorId, writerId, edits }: CallInput<'applyEdits'>, time: number) {
    const scopeOf = ({ collection }: SharedEdit) => ({ collection, tripId }) as Scope;
    const recordOf = (edit: SharedEdit) => this.find(scopeOf(edit), edit.recordId);
    const batch = {
      authorId,
      now: time,
      trip: this.asMember(authorId, tripId),
      counts: { add: () => undefined, remove: () => undefined },
      draft: {
        recordOf,
        hasAll: (addresses: SharedEdit[]) => addresses.every(recordOf),
        put: (edit: SharedEdit, record: AnyRecord) =>
          this.put(scopeOf(edit), { ...record, rev: record.rev + 1 }, time),
      },
    } as unknown as Batch;

    const markId = `${tripId}/${authorId}_${writerId}`;
    const mark = new ReplayMark(this.replayMarks.get(markId));
    for (const edit of edits.filter((each) => mark.isNew(each))) {
      const refusal = await applyEdit(batch, edit).catch((error: Refusal) => error.message);
      mark.note(edit, refusal ?? null);
      if (!refusal) this.applied.push(edit);
    }
    if (mark.hasMoved) this.replayMarks.set(markId, mark.after(edits));
    return {
      verdicts: edits.map((edit) => ({ refusal: mark.refusalOf(edit), record: recordOf(edit) ?? null })),
    };
  }

  createMessages(userId: string, tripId: string, messages: Message[], time: number) {
    const chat = chatScope(tripId);
    this.allow(this.mayRead(userId, chat));
    this.allow(messages.every(({ id, text }) => !this.find(chat, id) && text.length <= maxLength.message));
    for (const message of messages) this.put(chat, { ...message, sentAt: time }, time);
  }

  write(userId: string, scope: Scope, record: AnyRecord, time: number) {
    const current = this.find(scope, record.id);
    this.allow(this.mayRead(userId, scope) && record.rev === (current?.rev ?? 0) + 1);
    if (scope.collection === 'trips') this.allow((current as Trip).ownerId === userId);
    if ('choices' in record) {
      const message = this.find(chatScope(scope.tripId), record.messageId);
      const isVote = String(record.choices) !== String((current as Mark | undefined)?.choices ?? []);
      this.allow(message && (!isVote || (message.poll && !message.pollClosed)));
    }
    this.put(scope, 'sentAt' in record && !current ? { ...record, sentAt: time } : record, time);
  }

  read(userId: string, scope: Scope, ids: string[]) {
    this.allow(this.mayRead(userId, scope.collection === 'trips' ? { ...scope, tripId: ids[0] } : scope));
    return ids.flatMap((id) => this.find(scope, id) ?? []);
  }

  query(userId: string, scope: Scope, since: number | null): Snapshot {
    const documents = [...this.documents(scope).values()].filter(({ record, syncedAt }) => {
      if (scope.collection === 'users') return record.id === userId;
      if (scope.collection === 'trips') return this.isMember(userId, record.id);
      return since === null || syncedAt > since;
    });
    this.reads += documents.length;
    return snapshotOf(documents);
  }

  olderMessages(userId: string, tripId: string, before: HistoryCursor | null, count: number): HistoryPage {
    this.allow(this.mayRead(userId, chatScope(tripId)));
    const page = ([...this.documents(chatScope(tripId)).values()] as (Document & { record: Message })[])
      .filter(({ record }) => !before || inPageOrder(record, before) > 0)
      .sort((a, b) => inPageOrder(a.record, b.record))
      .slice(0, count);
    this.reads += page.length;
    const last = page[count - 1]?.record;
    return { ...snapshotOf(page), next: last ? { id: last.id, sentAt: last.sentAt } : null };
  }

  private documents(scope: Scope) {
    const path = pathOf(scope);
    if (!this.collections.has(path)) this.collections.set(path, new Map());
    return this.collections.get(path)!;
  }

  private asMember(userId: string, tripId: string) {
    if (!this.isMember(userId, tripId)) throw new Refusal('not-member', 'Not a member');
    return this.find(tripsScope, tripId)!;
  }

  private allow(condition: unknown) {
    if (!condition) throw denial;
  }
}
