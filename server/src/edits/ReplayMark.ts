import type { SharedEdit } from '@wayhuddle/domain';

interface StoredMark {
  /** The highest sequence number that has been judged. */
  sequence: number;
  /** By sequence number. A judged edit that is not here was accepted. */
  refusals: Record<string, string>;
}

/** What one run of the app has been answered in one trip, so that an edit sent twice is judged once. */
export class ReplayMark {
  private readonly judgedUpTo: number;
  private readonly judgedNow = new Set<number>();
  private readonly refusals: StoredMark['refusals'];

  constructor(stored: Partial<StoredMark> = {}) {
    this.judgedUpTo = stored.sequence ?? 0;
    this.refusals = { ...stored.refusals };
  }

  get hasMoved(): boolean {
    return this.judgedNow.size > 0;
  }

  isNew({ sequence }: SharedEdit): boolean {
    return sequence > this.judgedUpTo && !this.judgedNow.has(sequence);
  }

  note({ sequence }: SharedEdit, refusal: string | null): void {
    this.judgedNow.add(sequence);
    if (refusal !== null) this.refusals[sequence] = refusal;
  }

  refusalOf({ sequence }: SharedEdit): string | null {
    return this.refusals[sequence] ?? null;
  }

  /** A batch starts at its writer's oldest unanswered edit, so earlier refusals have been heard and can go. */
  after(edits: SharedEdit[]): StoredMark {
    const oldest = Math.min(...edits.map(({ sequence }) => sequence));
    const unheard = Object.entries(this.refusals).filter(([sequence]) => Number(sequence) >= oldest);
    return { sequence: Math.max(...this.judgedNow), refusals: Object.fromEntries(unheard) };
  }
}
