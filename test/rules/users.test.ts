import { readFileSync } from 'node:fs';
import { currencyCodes } from '@wayhuddle/domain';
import { collection, deleteDoc, deleteField, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { admin } from '../support/seed';
import { db, docAs, isAllowed, uid, whoMay } from './cast';

const path = `users/${uid.author}`;
const profile = {
  email: 'mina@example.com',
  displayName: 'Mina',
  homeCurrency: null,
  blocked: {},
  createdAt: new Date(),
  updatedAt: 1,
  fieldTimes: {},
  rev: 1,
};

async function update(changes, role = 'author') {
  await admin.db.doc(path).set(profile);
  await updateDoc(docAs(role, path), { updatedAt: Date.now(), rev: 2, ...changes });
}

beforeEach(() => admin.db.doc(path).set(profile));

test('only its user reads and updates a profile', async () => {
  expect(await whoMay((role) => getDoc(docAs(role, path)))).toEqual(['author']);
  expect(await whoMay((role) => update({ displayName: '민아' }, role))).toEqual(['author']);
});

test('nobody lists, deletes or creates profiles', async () => {
  expect(await whoMay((role) => getDocs(collection(db[role], 'users')))).toEqual([]);
  expect(await whoMay((role) => deleteDoc(docAs(role, path)))).toEqual([]);
  await admin.db.doc(path).delete();
  expect(await whoMay((role) => setDoc(docAs(role, path), profile))).toEqual([]);
});

test('a user sets a name of full length, a currency and whom they block', async () => {
  const now = Date.now();
  const changes = {
    displayName: '😀'.repeat(15),
    homeCurrency: 'KRW',
    blocked: { [uid.member]: true, [uid.removed]: false },
    fieldTimes: { displayName: now, homeCurrency: now, [`blocked:${uid.member}`]: now },
  };
  expect(await isAllowed(update(changes))).toBe(true);
});

test('the rules list exactly the currencies that devices accept', () => {
  const rules = readFileSync(`${__dirname}/../../firestore.rules`, 'utf8');
  expect(rules.match(/(?<=')[A-Z]{3}(?=')/g)).toEqual(currencyCodes);
});

test.each([
  ['another e-mail', { email: 'other@example.com' }],
  ['another creation time', { createdAt: new Date(0) }],
  ['accepted terms', { termsAcceptedAt: 1 }],
  ['the deletion flag', { closing: false }],
  ['a paid feature', { premium: true }],
  ['a role', { role: 'admin' }],
  ['an unchanged rev', { rev: 1 }],
  ['a skipped rev', { rev: 3 }],
  ['an empty name', { displayName: '' }],
  ['a name of Unicode spaces', { displayName: '\u3000\u00a0\ufeff\n' }],
  ['a name of 31 code units', { displayName: `${'😀'.repeat(15)}a` }],
  ['a name taken back', { displayName: null }],
  ['a removed name', { displayName: deleteField() }],
  ['an unknown currency', { homeCurrency: 'ABC' }],
  ['a block that is no boolean', { blocked: { someone: 'yes' } }],
  ['a block on no id', { blocked: { 'a,b': true } }],
  ['a fractional time', { updatedAt: 1.5 }],
  ['a time for no field', { fieldTimes: { email: 1 } }],
  ['a field time in words', { fieldTimes: { displayName: 'now' } }],
])('a profile cannot be given %s', async (_what, changes) => {
  expect(await isAllowed(update(changes))).toBe(false);
});
