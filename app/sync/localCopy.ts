import { type Trip, tripCollections } from '@wayhuddle/domain';
import { chatScope, pathOf, type Scope, tripsScope } from './ports';
import { Shelf, type ShelfEvents } from './shelf';
import type { Vault } from './vault';

/** Everything that the server has confirmed, one shelf for each collection. */
export class LocalCopy {
  /** True once storage has run out. Chat history is then fetched only when someone asks for it. */
  isCramped = false;
  private readonly shelves = new Map<string, Shelf>();

  constructor(
    private readonly vault: Vault,
    private readonly events: ShelfEvents,
  ) {
    vault.makeRoom = () => this.giveUpOldMessages();
  }

  shelf(scope: Scope): Shelf {
    const path = pathOf(scope);
    const { collection, tripId } = scope;
    const shelf = this.shelves.get(path) ?? new Shelf(this.vault, { collection, tripId }, this.events);
    this.shelves.set(path, shelf);
    return shelf;
  }

  trips(): Trip[] {
    return this.shelf(tripsScope).records() as Trip[];
  }

  /** Trips that have anything in storage, which after an interrupted erase can be more than `trips()`. */
  storedTripIds(): string[] {
    return [...new Set(this.vault.keys('trip/').map((key) => key.split('/')[1] ?? ''))];
  }

  async eraseTrip(tripId: string): Promise<void> {
    await this.shelf(tripsScope).remove(({ id }) => id === tripId);
    for (const collection of tripCollections) {
      const path = pathOf({ collection, tripId });
      this.shelves.get(path)?.close();
      this.shelves.delete(path);
    }
    await this.vault.erase(`trip/${tripId}/`);
  }

  private async giveUpOldMessages(): Promise<boolean> {
    this.isCramped = true;
    const chats = this.trips().map(({ id }) => this.shelf(chatScope(id)));
    const [longest] = chats.sort((a, b) => b.spareChunks - a.spareChunks);
    if (!longest || longest.spareChunks < 1) return false;
    await longest.giveUpOldestChunk();
    return true;
  }
}
