import { INVITE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFE_MS } from '@wayhuddle/domain';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomText } from '../../dev/seed/defaults';
import { seed } from '../support/seed';
import { db, docAs, isAllowed, trip, uid, whoMay } from './cast';

const newCode = () => randomText(INVITE_ALPHABET, INVITE_CODE_LENGTH);
const existingAs = async (role, fields = {}) =>
  docAs(role, `invites/${(await seed.invite(trip, fields)).code}`);

const create = (fields, role = 'tripOwner', code = newCode()) =>
  setDoc(docAs(role, `invites/${code}`), {
    tripId: trip.id,
    createdBy: uid[role],
    createdAt: serverTimestamp(),
    expiresAt: new Date(Date.now() + INVITE_LIFE_MS),
    revoked: false,
    ...fields,
  });

test('only the trip’s owner creates, reads, lists and revokes its invites', async () => {
  const live = [where('tripId', '==', trip.id), where('revoked', '==', false)];
  const attempts = [
    (role) => create({}, role),
    async (role) => getDoc(await existingAs(role)),
    (role) => getDocs(query(collection(db[role], 'invites'), ...live)),
    async (role) => updateDoc(await existingAs(role), { revoked: true }),
  ];
  for (const attempt of attempts) expect(await whoMay(attempt)).toEqual(['tripOwner']);
});

test('nobody lists all invites, tells a missing one from another’s, or deletes one', async () => {
  expect(await whoMay((role) => getDocs(collection(db[role], 'invites')))).toEqual([]);
  expect(await whoMay((role) => getDoc(docAs(role, `invites/${newCode()}`)))).toEqual([]);
  expect(await whoMay(async (role) => deleteDoc(await existingAs(role)))).toEqual([]);
});

test('the owner of another trip cannot take a code over', async () => {
  const { code } = await seed.invite(trip);
  const other = await seed.trip([{ id: uid.stranger, displayName: 'Sam' }]);
  expect(await isAllowed(create({ tripId: other.id }, 'stranger', code))).toBe(false);
});

test.each([...'0O1ILa', '', 'AB'].map((end) => `K7MQ2XW${end}`))('%s is no invite code', async (code) => {
  expect(await isAllowed(create({}, 'tripOwner', code))).toBe(false);
});

test.each([
  ['another’s name', { createdBy: uid.member }],
  ['the client’s own createdAt', { createdAt: new Date() }],
  ['an expiry that is no timestamp', { expiresAt: Date.now() }],
  ['a revocation', { revoked: true }],
  ['a role', { role: 'owner' }],
])('an invite cannot be created with %s', async (_what, fields) => {
  expect(await isAllowed(create(fields))).toBe(false);
});

test.each([
  ['revived', { revoked: false }],
  ['extended', { expiresAt: new Date(Date.now() + 2 * INVITE_LIFE_MS) }],
  ['pointed at another trip', { tripId: 'other' }],
])('an invite cannot be %s', async (_what, changes) => {
  expect(await isAllowed(updateDoc(await existingAs('tripOwner', { revoked: true }), changes))).toBe(false);
});
