import type { AnyRecord } from '@wayhuddle/domain';
import { keepTrying } from './keepTrying';
import type { LocalCopy } from './localCopy';
import { chatScope, type Remote, type Scope } from './ports';

const FIRST_PAGE = 100;
const LATER_PAGES = 300;

/** Fetches a chat backwards, so that someone who joins a long one sees its end first. */
export class ChatHistory {
  private readonly inFlight = new Map<string, Promise<void>>();

  constructor(
    private readonly remote: Remote,
    private readonly local: LocalCopy,
    private readonly onStored: (scope: Scope, messages: AnyRecord[]) => Promise<void>,
  ) {}

  async begin(tripId: string, signal: AbortSignal): Promise<void> {
    const shelf = this.local.shelf(chatScope(tripId));
    const page = await this.remote.olderMessages(tripId, null, FIRST_PAGE);
    if (signal.aborted) return;
    await shelf.startFrom(page);
    await this.onStored(chatScope(tripId), page.records);
  }

  /** Fetches the next older page, or joins the request that is doing so. */
  fetchOlder(tripId: string): Promise<void> {
    const request =
      this.inFlight.get(tripId) ?? this.request(tripId).finally(() => this.inFlight.delete(tripId));
    this.inFlight.set(tripId, request);
    return request;
  }

  /** Fetches the rest in the background, while there is room for it. Returns the way to stop. */
  fill(tripId: string): () => void {
    const shelf = this.local.shelf(chatScope(tripId));
    return keepTrying(async (signal) => {
      while (shelf.historyCursor && !this.local.isCramped && !signal.aborted) await this.fetchOlder(tripId);
    });
  }

  private async request(tripId: string): Promise<void> {
    const shelf = this.local.shelf(chatScope(tripId));
    const before = shelf.historyCursor;
    if (!before) return;
    const page = await this.remote.olderMessages(tripId, before, LATER_PAGES);
    if (!(await shelf.addHistory(before, page))) this.local.isCramped = true;
    await this.onStored(chatScope(tripId), page.records);
  }
}
