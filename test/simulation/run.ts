import { type Collection, type RecordOf, tripCollections } from '@wayhuddle/domain';
import { SyncEngine, type SyncStatus } from '../../app/sync/engine';
import type { Notice } from '../../app/sync/notices';
import { type KeyValueStorage, pathOf } from '../../app/sync/ports';
import type { View } from '../../app/sync/replica';
import { Vault } from '../../app/sync/vault';

interface RunOptions {
  storage: KeyValueStorage;
  userId: string;
  writerId: string;
  /** How far the device's clock is ahead. */
  clock?: { skew: number };
  notices?: Notice[];
}

/** One run of the app, from launch to kill. It knows only what the engine has told the screens. */
export async function startRun({ storage, userId, writerId, clock = { skew: 0 }, notices = [] }: RunOptions) {
  const views = new Map<string, View>();
  const watchers = new Set<() => void>();
  const tell = () => watchers.forEach((watcher) => watcher());
  let status: SyncStatus = { isOnline: true, waiting: [] };

  const vault = await Vault.open(storage, userId);
  const engine = new SyncEngine({
    vault,
    userId,
    writerId,
    deviceNow: () => Date.now() + clock.skew,
    onView(scope, view) {
      views.set(pathOf(scope), view);
      tell();
    },
    onStatus(next) {
      status = next;
      tell();
    },
    onNotice(notice) {
      notices.push(notice);
      tell();
    },
  });
  await engine.load();

  const view = <C extends Collection>(collection: C, tripId = '') =>
    views.get(pathOf({ collection, tripId })) as View<C> | undefined;
  return {
    engine,
    vault,
    notices,
    watchers,
    view,
    records: <C extends Collection>(collection: C, tripId = ''): readonly RecordOf<C>[] =>
      view(collection, tripId)?.records ?? [],
    status: () => status,
    async open(tripId: string) {
      engine.setOpenTrip(tripId);
      await Promise.all(tripCollections.map((collection) => engine.show({ collection, tripId })));
    },
  };
}
export type Run = Awaited<ReturnType<typeof startRun>>;
