import type { AnyRecord, Trip } from '@wayhuddle/domain';
import type { Entry } from './outbox';

/** Something that was shown as saved and will not be. Each is told before its entries are dropped. */
export type Notice =
  /** `draft` is the record as its author last saw it. */
  | { type: 'refused'; entries: [Entry, ...Entry[]]; draft: AnyRecord | undefined; reason: string }
  | { type: 'trip-lost'; tripId: string; trip: Trip | undefined; entries: Entry[] }
  | { type: 'damaged'; count: number };
