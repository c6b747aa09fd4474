import assert from 'node:assert/strict';
import { type AnyRecord, compareText, type Fields, isShared, tripCollections } from '@wayhuddle/domain';
import isEqual from 'fast-deep-equal';
import type { Change } from '../../app/sync/engine';
import { chatScope, tripsScope } from '../../app/sync/ports';
import type { Device } from './device';
import type { Deed, World } from './world';

const tagOf = ({ changes, initial }: { changes?: Fields; initial?: Fields | null }) =>
  changes?.sourceMessageId ?? initial?.sourceMessageId;

function ensure(isSo: unknown, fault: string, { device, change }: Deed): asserts isSo {
  if (!isSo) assert.fail(`${fault}: ${device.name} ${JSON.stringify(change).replace(/(.)\1{20,}/g, '$1…')}`);
}

function noticeOf({ device, change: { recordId, changes = {} } }: Deed) {
  const isIt = (entry: Change) => entry.recordId === recordId && isEqual(entry.changes, changes);
  return device.notices.find((notice) => 'entries' in notice && (notice.entries as Change[]).some(isIt));
}

/** Shown as saved, and not taken back since. */
const isPromised = (deed: Deed) => deed.state === 'saved' && !deed.isGivenUp && !noticeOf(deed);

/** At any moment, a device shows all that it has saved, and shows no chat doubled or out of its senders' order. */
export function checkScreens({ server, deeds }: World, device: Device): void {
  const { run } = device;
  if (!run) return;
  for (const { id: tripId } of run.records('trips')) {
    const chat = run.records('messages', tripId);
    const places = new Map(chat.map(({ id }, place) => [id, place]));
    assert.equal(places.size, chat.length, `A message shows twice: ${device.name}`);

    const lastPlaces = new Map<Device, number>();
    for (const deed of deeds) {
      const { collection, recordId, changes } = deed.change;
      if (changes || deed.change.tripId !== tripId || server.hasEverLeft(deed.device.userId, tripId))
        continue;
      const view = run.view(collection, tripId);
      const sentAt = server.find(chatScope(tripId), recordId)?.sentAt ?? Infinity;
      const isFurtherUp = !view?.isWhole && sentAt <= chat[0]?.sentAt;
      if (!view || view.state === 'unread' || isFurtherUp) continue;

      const place = places.get(recordId);
      if (place === undefined) {
        const isDue = deed.device === device && !device.wasDamaged && isPromised(deed);
        ensure(!isDue || view.records.some(({ id }) => id === recordId), 'Saved but not shown', deed);
        continue;
      }
      // A kill between two chunks can leave a sent message waiting, below later ones, until the next snapshot.
      const wasInterrupted = chat[place].rev === 0 && sentAt < Infinity && deed.run !== run;
      if (wasInterrupted || deed.isRisky) continue;
      ensure(place > (lastPlaces.get(deed.device) ?? -1), 'Shown out of order', deed);
      lastPlaces.set(deed.device, place);
    }
  }
}

function checkSharedEdits({ server, deeds }: World) {
  const tags = server.applied.map(tagOf);
  const lastPlaces = new Map<string, number>();
  for (const deed of deeds.filter(({ change }) => isShared(change.collection))) {
    const { change, device } = deed;
    const place = tags.indexOf(tagOf(change));
    ensure(place >= 0 || !isPromised(deed), 'Lost', deed);
    if (place < 0) continue;
    ensure(place === tags.lastIndexOf(tagOf(change)), 'Applied twice', deed);
    ensure(deed.state !== 'undone', 'Sent though undone', deed);
    ensure(noticeOf(deed)?.type !== 'refused', 'Applied though rolled back', deed);
    if (server.hasEverLeft(device.userId, change.tripId)) continue;

    const { sourceMessageId: lastTag } = server.find(change, change.recordId) as Fields;
    ensure(lastTag !== (deed.saw as Fields)?.sourceMessageId, 'Beaten by a version that it saw', deed);
    if (deed.isHeld) continue;
    const lane = `${device.name}/${change.tripId}`;
    ensure(place > (lastPlaces.get(lane) ?? -1), 'Applied out of order', deed);
    lastPlaces.set(lane, place);
  }
}

function checkDirectWrites({ server, deeds }: World) {
  for (const [index, deed] of deeds.entries()) {
    const { change, device } = deed;
    if (isShared(change.collection) || !isPromised(deed)) continue;
    if (change.collection === 'members' && server.hasEverLeft(device.userId, change.tripId)) continue;
    // Another member's change to the trip can lose to the owner's before it is ever refused.
    if (change.collection === 'trips' && deed.isRisky) continue;
    const stored = server.find(change, change.recordId) as Fields | undefined;
    const later = deeds.slice(index + 1).filter((other) => other.change.recordId === change.recordId);
    if (later.some((other) => other.change.changes?.retracted) || stored?.retracted) continue;
    ensure(stored, 'Lost', deed);
    for (const [field, value] of Object.entries(change.changes ?? {})) {
      const isKept =
        field === 'lastReadAt'
          ? Number(stored.lastReadAt) >= Number(value)
          : [deed, ...later].some((each) => isEqual(each.change.changes?.[field], stored[field]));
      ensure(isKept, 'Lost', deed);
    }
  }
}

/** Once all is quiet, everything shown as saved has landed once, or was rolled back for a reason. */
export function checkServer(world: World): void {
  checkSharedEdits(world);
  checkDirectWrites(world);
  for (const deed of world.deeds) {
    const notice = noticeOf(deed);
    if (!notice || world.server.hasEverLeft(deed.device.userId, deed.change.tripId)) continue;
    const twins = world.deeds.filter((other) => other.change.recordId === deed.change.recordId);
    const hasGrounds = twins.some((twin) => twin.isRisky && noticeOf(twin) === notice);
    ensure(notice.type === 'refused' && hasGrounds, 'Rolled back for no reason', deed);
  }
}

/** The device shows exactly what the server holds. */
export function checkConverged({ server }: World, device: Device): void {
  const { name, userId, storage } = device;
  const { records, view, status } = device.run!;
  const byId = (all: readonly AnyRecord[]) => [...all].sort((a, b) => compareText(a.id, b.id));
  const trips = server.records(tripsScope).filter(({ memberIds }) => memberIds.includes(userId));
  assert.ok(isEqual(byId(records('trips')), byId(trips)), `Diverged: ${name} trips`);
  for (const { id: tripId } of trips) {
    for (const collection of tripCollections) {
      const isSame = isEqual(byId(records(collection, tripId)), byId(server.records({ collection, tripId })));
      assert.ok(isSame && view(collection, tripId)?.state === 'ready', `Diverged: ${name} ${collection}`);
    }
  }
  assert.equal(status().waiting.length, 0, `Still waiting: ${name}`);
  if (storage.hasOverflowed) return;
  const isCurrent = (key: string) => trips.some(({ id }) => key.includes(`/trip/${id}/`));
  const left = [
    ...storage.keysWith('/outbox/'),
    ...storage.keysWith('/trip/').filter((key) => !isCurrent(key)),
  ];
  assert.equal(left.length, 0, `Left in storage: ${name} ${left[0]}`);
}
