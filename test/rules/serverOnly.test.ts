import { sharedKinds, tripCollections } from '@wayhuddle/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { admin, newId } from '../support/seed';
import { db, docAs, MEMBERS, trip, uid, whoMay } from './cast';

async function accessTo(path) {
  const record = { createdBy: uid.author, rev: 1 };
  const existing = (await admin.db.collection(path).add(record)).path;
  const syncedAt = serverTimestamp();
  return {
    get: await whoMay((role) => getDoc(docAs(role, existing))),
    list: await whoMay((role) => getDocs(collection(db[role], path))),
    create: await whoMay((role) => setDoc(docAs(role, `${path}/${newId()}`), { ...record, syncedAt })),
    update: await whoMay((role) => updateDoc(docAs(role, existing), { rev: 2, syncedAt })),
    delete: await whoMay((role) => deleteDoc(docAs(role, existing))),
  };
}

const closed = { get: [], list: [], create: [], update: [], delete: [] };

test.each([...Object.keys(sharedKinds), 'legs'])(
  'members read %s, and no client writes them',
  async (name) => {
    expect(await accessTo(`trips/${trip.id}/${name}`)).toEqual({ ...closed, get: MEMBERS, list: MEMBERS });
  },
);

test.each(['replayMarks', 'counts', 'legClaims', 'unheardOf'])(
  'a trip’s %s are closed to all',
  async (name) => {
    expect(await accessTo(`trips/${trip.id}/${name}`)).toEqual(closed);
  },
);

test.each(['signInCodes', 'rateLimits', 'reports', 'unheardOf'])('%s are closed to all', async (name) => {
  expect(await accessTo(name)).toEqual(closed);
});

test.each(tripCollections)(
  'members pull changed %s from their trip, and never across trips',
  async (name) => {
    const changed = (role) =>
      query(collection(db[role], `trips/${trip.id}/${name}`), where('syncedAt', '>', new Date(0)));
    expect(await whoMay((role) => getDocs(changed(role)))).toEqual(MEMBERS);
    expect(await whoMay((role) => getDocs(collectionGroup(db[role], name)))).toEqual([]);
  },
);
