import { readFileSync } from 'node:fs';
import { type Collection, type Profile, recordKinds } from '@wayhuddle/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { account } from '../../app/data/runtime';
import { startApp } from '../../app/data/session';
import { useSession, useSyncStatus } from '../../app/data/stores';
import { tripPrefs } from '../../app/data/tripPrefs';
import type { Services } from '../../app/services/services';
import { MemoryStorage } from '../simulation/storage';
import { admin, newId, stored } from '../support/seed';
import { openPhone } from './phone';

// The screens' side of a session, which needs a phone.
jest.mock('../../app/components/overlays/toasts', () => ({}));
jest.mock('../../app/data/notices', () => ({}));
jest.mock('../../app/components/whenIdle', () => ({ whenIdle: () => new Promise(() => undefined) }));
jest.mock('../../app/services/ids', () => ({ newId: () => 'next-run' }));

const collections = Object.keys(recordKinds) as Collection[];

/** What release 1.0 left on a phone and in Firestore. Later releases must still open it, so never edit the files. */
function loadFixture() {
  const [userId, tripId] = [newId(), newId()];
  const read = (name: string, reviver?: Parameters<JSON['parse']>[1]) => {
    const text = readFileSync(`${__dirname}/format1/${name}.json`, 'utf8');
    return Object.entries<object>(
      JSON.parse(text.replaceAll('MINA', userId).replaceAll('TRIP', tripId), reviver),
    );
  };
  const storage = new MemoryStorage(
    read('device').map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  const documents = read('firestore', (_, value) =>
    typeof value === 'string' && /^[\d-]+T[\d:.]+Z$/.test(value)
      ? Timestamp.fromDate(new Date(value))
      : value,
  );
  return { userId, tripId, storage, documents };
}

test('a device’s storage in format 1 opens offline, with its outbox and preferences', async () => {
  const { userId, tripId, storage } = loadFixture();
  const opened = new Promise((resolve) => useSession.subscribe(resolve));
  startApp({ storage, watchNetwork: (onChange) => onChange(false) } as Pick<
    Services,
    'storage' | 'watchNetwork'
  > as Services);
  expect(await opened).toEqual({ phase: 'signedIn', userId });

  const { engine } = account();
  const shown = (collection: Collection) => engine.view({ collection, tripId });
  for (const collection of collections) {
    await engine.show({ collection, tripId });
    const { state, records } = shown(collection);
    expect([state, records[0]]).toEqual(['ready', recordKinds[collection].schema.parse(records[0])]);
  }
  expect(shown('messages')).toMatchObject({
    isWhole: false,
    records: [{ text: 'Dinner?' }, { text: 'Fish, please' }],
  });
  expect(shown('checklist').records).toMatchObject([{ ticks: { jonas: true, [userId]: true } }]);
  expect(useSyncStatus.getState().waiting).toMatchObject(Array(4).fill({ held: false }));
  expect(tripPrefs(tripId)).toMatchObject({
    lastTab: 'expenses',
    compactItinerary: true,
    chatDraft: 'See you at',
    leftOutOfEarlier: ['jonas'],
  });
  expect(engine.clock.now()).toBeLessThanOrEqual(Date.now() - 1500);
});

describe('a trip’s documents in format 1', () => {
  async function onServer() {
    const { userId, documents, ...fixture } = loadFixture();
    await Promise.all(documents.map(([path, fields]) => admin.db.doc(path).set(fields)));
    return { ...fixture, user: { id: userId } as Profile };
  }

  test('open on a new device', async () => {
    const { user, tripId } = await onServer();
    const phone = await openPhone(user, tripId);
    for (const collection of collections) {
      await phone.until(() => phone.view(collection)?.state === 'ready');
      expect(phone.records(collection)).toHaveLength(collection === 'messages' ? 2 : 1);
    }
    expect(phone.reported).toEqual([]);
  });

  test('take the stored outbox, and fill in the stored chat', async () => {
    const { user, tripId, storage } = await onServer();
    const phone = await openPhone(user, tripId, { storage });
    await Promise.all([phone.allSent(), phone.engine.showMessages(tripId, () => false)]);
    await phone.has(3, 'messages');
    expect(phone.texts()).toEqual(['안녕하세요', 'Dinner?', 'Fish, please']);
    expect(phone.notices).toMatchObject([{ type: 'refused', draft: { payerId: 'stranger' } }]);
    expect(await stored.records({ id: tripId }, 'guests')).toMatchObject([{ deleted: true }]);
    expect(await stored.records({ id: tripId }, 'checklist')).toMatchObject([{ ticks: { [user.id]: true } }]);
  });
});
