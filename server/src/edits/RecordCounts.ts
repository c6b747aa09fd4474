import { maxCount, type SharedCollection, sharedKinds, tooManyRecords } from '@wayhuddle/domain';
import { type DocumentSnapshot, FieldValue, type Transaction } from 'firebase-admin/firestore';
import { inTrip } from '../store/documents';

/** Room for twenty full batches in flight at once. */
const SAFE_MARGIN = 20 * maxCount.editsPerRequest;

export const countsDoc = (tripId: string) => inTrip(tripId, 'counts').doc('records');

/**
 * How many live records of each kind a trip holds. Locking this one document would queue every writer of the
 * trip behind it, so it is read outside the transaction and changed by increments, unless a limit is near.
 */
export class RecordCounts {
  private readonly changes = new Map<SharedCollection, number>();
  private locked = false;

  constructor(
    private readonly transaction: Transaction,
    private stored: DocumentSnapshot,
  ) {}

  async add(collection: SharedCollection): Promise<void> {
    const { limit } = sharedKinds[collection];
    if (!this.locked && this.countOf(collection) + SAFE_MARGIN >= limit) {
      this.stored = await this.transaction.get(this.stored.ref);
      this.locked = true;
    }
    if (this.countOf(collection) >= limit) throw tooManyRecords(collection);
    this.change(collection, 1);
  }

  remove(collection: SharedCollection): void {
    this.change(collection, -1);
  }

  write(): void {
    if (this.changes.size === 0) return;
    const increments = [...this.changes].map(
      ([collection, by]) => [collection, FieldValue.increment(by)] as const,
    );
    this.transaction.set(this.stored.ref, Object.fromEntries(increments), { merge: true });
  }

  private countOf(collection: SharedCollection): number {
    return ((this.stored.get(collection) ?? 0) as number) + (this.changes.get(collection) ?? 0);
  }

  private change(collection: SharedCollection, by: number): void {
    this.changes.set(collection, (this.changes.get(collection) ?? 0) + by);
  }
}
