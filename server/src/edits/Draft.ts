import { idSchema, isShared, type RecordOf, type SharedCollection, type SharedEdit } from '@wayhuddle/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { documentOf, recordIn, tripDoc } from '../store/documents';

export type SharedRecord = RecordOf<SharedCollection>;

type Address = Pick<SharedEdit, 'collection' | 'recordId'>;

const pathOf = ({ collection, recordId }: Address) => `${collection}/${recordId}`;

const docAt = (tripId: string, path: string) => {
  const trip = tripDoc(tripId);
  return trip.firestore.doc(`${trip.path}/${path}`);
};

export const namesSharedRecord = <A extends Address>(
  address: A,
): address is A & { collection: SharedCollection } =>
  isShared(address.collection) && idSchema.safeParse(address.recordId).success;

export const recordDocsOf = (tripId: string, addresses: Address[]) =>
  [...new Set(addresses.filter(namesSharedRecord).map(pathOf))].map((path) => docAt(tripId, path));

/** The records that a batch touches, as its edits so far have left them. Each is written once, at the end. */
export class Draft {
  private readonly stored = new Map<string, SharedRecord | undefined>();
  private readonly edited = new Map<string, SharedRecord>();

  constructor(
    private readonly transaction: Transaction,
    private readonly tripId: string,
    snapshots: DocumentSnapshot[],
  ) {
    this.keep(snapshots);
  }

  recordOf(address: Address): SharedRecord | undefined {
    return this.edited.get(pathOf(address)) ?? this.stored.get(pathOf(address));
  }

  async hasAll(addresses: Address[]): Promise<boolean> {
    const unread = addresses.filter((address) => !this.stored.has(pathOf(address)));
    if (unread.length > 0) this.keep(await this.transaction.getAll(...recordDocsOf(this.tripId, unread)));
    return addresses.every((address) => this.recordOf(address));
  }

  put(address: Address, record: SharedRecord): void {
    const path = pathOf(address);
    this.edited.set(path, { ...record, rev: (this.stored.get(path)?.rev ?? 0) + 1 });
  }

  write(): void {
    for (const [path, record] of this.edited)
      this.transaction.set(docAt(this.tripId, path), documentOf(record));
  }

  private keep(snapshots: DocumentSnapshot[]): void {
    for (const snapshot of snapshots) {
      const path = pathOf({ collection: snapshot.ref.parent.id, recordId: snapshot.id });
      this.stored.set(path, recordIn<SharedCollection>(snapshot));
    }
  }
}
