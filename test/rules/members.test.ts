import { collection, deleteDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { db, docAs, isAllowed, MEMBERS, newTrip, uid, whoMay } from './cast';

async function update(changes, role = 'author') {
  const { id } = await newTrip();
  const marker = { lastReadAt: new Date(), rev: 2, syncedAt: serverTimestamp() };
  await updateDoc(docAs(role, `trips/${id}/members/${uid.author}`), { ...marker, ...changes });
}

test('members list the members, and each moves only their own read marker', async () => {
  const { id } = await newTrip();
  expect(await whoMay((role) => getDocs(collection(db[role], `trips/${id}/members`)))).toEqual(MEMBERS);
  expect(await whoMay((role) => update({}, role))).toEqual(['author']);
});

test('nobody creates or deletes a membership', async () => {
  const members = `trips/${(await newTrip()).id}/members`;
  const now = serverTimestamp();
  const membership = { role: 'member', joinedAt: now, lastReadAt: now, rev: 1, syncedAt: now };
  expect(await whoMay((role) => setDoc(docAs(role, `${members}/${uid.stranger}`), membership))).toEqual([]);
  expect(await whoMay((role) => deleteDoc(docAs(role, `${members}/${uid.author}`)))).toEqual([]);
});

test('nobody changes a role', async () => {
  expect(await whoMay((role) => update({ role: 'owner' }, role))).toEqual([]);
});

test.each([
  ['an earlier joining', { joinedAt: new Date(0) }],
  ['a marker that moves back', { lastReadAt: new Date(0) }],
  ['a marker that is no timestamp', { lastReadAt: Date.now() }],
  ['an unchanged rev', { rev: 1 }],
  ['the client’s own syncedAt', { syncedAt: new Date() }],
  ['an unknown field', { premium: true }],
])('a membership cannot be given %s', async (_what, changes) => {
  expect(await isAllowed(update(changes))).toBe(false);
});
