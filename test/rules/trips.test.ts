import {
  collection,
  deleteDoc,
  deleteField,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { admin, newId } from '../support/seed';
import { db, docAs, isAllowed, MEMBERS, newTrip, uid, whoMay, without } from './cast';

async function update(changes, role = 'tripOwner') {
  const { id } = await newTrip();
  await updateDoc(docAs(role, `trips/${id}`), { updatedAt: Date.now(), rev: 2, ...changes });
}

const tripsOf = (role, userId) =>
  getDocs(query(collection(db[role], 'trips'), where('memberIds', 'array-contains', userId)));

test('members read a trip, and only its owner updates it', async () => {
  const { id } = await newTrip();
  expect(await whoMay((role) => getDoc(docAs(role, `trips/${id}`)))).toEqual(MEMBERS);
  expect(await whoMay((role) => update({ name: 'Jeju' }, role))).toEqual(['tripOwner']);
});

test('a person lists their own trips and no others', async () => {
  expect(await whoMay((role) => tripsOf(role, uid.member))).toEqual(['member']);
  expect(await whoMay((role) => getDocs(collection(db[role], 'trips')))).toEqual([]);
});

test('nobody creates or deletes a trip directly', async () => {
  const trip = await newTrip();
  expect(await whoMay((role) => setDoc(docAs(role, `trips/${newId()}`), without(trip, 'id')))).toEqual([]);
  expect(await whoMay((role) => deleteDoc(docAs(role, `trips/${trip.id}`)))).toEqual([]);
});

test('nobody reads a deleted trip, or its records while they wait to be purged', async () => {
  const path = `trips/${newId()}`;
  await admin.db.doc(path).set({ deleted: true, memberIds: [], people: {}, rev: 2 });
  expect(await whoMay((role) => getDoc(docAs(role, path)))).toEqual([]);
  expect(await whoMay((role) => getDocs(collection(db[role], `${path}/messages`)))).toEqual([]);
});

test.each([
  ['a name of 40 characters', { name: '여'.repeat(40), fieldTimes: { name: Date.now() } }],
  ['90 days', { startDate: '2027-01-01', endDate: '2027-03-31', fieldTimes: { dates: Date.now() } }],
  ['one leap day', { startDate: '2028-02-29', endDate: '2028-02-29' }],
  [
    'a new currency',
    { currency: 'EUR', formerRates: { KRW: '0.00068', USD: '1' }, fieldTimes: { money: 1 } },
  ],
])('the owner can give a trip %s', async (_what, changes) => {
  expect(await isAllowed(update(changes))).toBe(true);
});

test.each([
  ['another owner', { ownerId: uid.member }],
  ['other members', { memberIds: [uid.tripOwner, uid.stranger] }],
  ['other people', { people: {} }],
  ['a deletion', { deleted: true }],
  ['another creation time', { createdAt: new Date(0) }],
  ['a paid feature', { premium: true }],
  ['an unchanged rev', { rev: 1 }],
  ['a blank name', { name: ' ' }],
  ['a name of 41 characters', { name: 'a'.repeat(41) }],
  ['no name', { name: deleteField() }],
  ['91 days', { startDate: '2027-01-01', endDate: '2027-04-01' }],
  ['an end before its start', { startDate: '2027-05-02', endDate: '2027-05-01' }],
  ['February 30', { startDate: '2027-02-30', endDate: '2027-03-05' }],
  ['a day in another format', { startDate: '2027-5-1', endDate: '2027-5-2' }],
  ['an unknown currency', { currency: 'ABC' }],
  ['a rate as a number', { formerRates: { USD: 1350 } }],
  ['a rate of zero', { formerRates: { USD: '0.00' } }],
  ['a rate with a comma', { formerRates: { USD: '1,5' } }],
  ['a rate from no currency', { formerRates: { dollars: '1' } }],
  ['a field time as text', { fieldTimes: { name: '1' } }],
  ['a time for no field', { fieldTimes: { ownerId: 1 } }],
])('the owner cannot give a trip %s', async (_what, changes) => {
  expect(await isAllowed(update(changes))).toBe(false);
});
