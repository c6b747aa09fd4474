import { maxCount, maxLength, retraction } from '@wayhuddle/domain';
import {
  collection,
  deleteDoc,
  documentId,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { newId, seed } from '../support/seed';
import { db, docAs, isAllowed, MEMBERS, trip, uid, whoMay, without } from './cast';

const poll = { options: ['Noodles', 'Barbecue'], multiple: false };
const message = {
  senderId: uid.author,
  text: 'Dinner?',
  sentAt: serverTimestamp(),
  writtenAt: Date.now(),
  sequence: 1,
  replyToId: null,
  poll: null,
  pollClosed: false,
  retracted: false,
  rev: 1,
  syncedAt: serverTimestamp(),
};

const messageAs = (role, id = newId()) => docAs(role, `trips/${trip.id}/messages/${id}`);
const send = (fields, role = 'author') => setDoc(messageAs(role), { ...message, ...fields });

async function update(changes, role = 'author', existing = {}) {
  const [{ id }] = await seed.messages(trip, [{ senderId: uid.author, poll, ...existing }]);
  await updateDoc(messageAs(role, id), { rev: 2, syncedAt: serverTimestamp(), ...changes });
}

test('members read the chat, newest first, and may ask for a message that is not there', async () => {
  const chat = (role) => collection(db[role], `trips/${trip.id}/messages`);
  const newestFirst = [orderBy('sentAt', 'desc'), orderBy(documentId(), 'desc')];
  expect(await whoMay((role) => getDocs(query(chat(role), ...newestFirst)))).toEqual(MEMBERS);
  expect(await whoMay((role) => getDoc(messageAs(role)))).toEqual(MEMBERS);
});

test('members send, and only under their own name', async () => {
  expect(await whoMay((role) => send({ senderId: uid[role] }, role))).toEqual(MEMBERS);
  expect(await whoMay((role) => send({}, role))).toEqual(['author']);
});

test('a full batch of the largest polls goes through', async () => {
  const options = Array.from({ length: maxCount.pollOptions }, () => 'a'.repeat(maxLength.pollOption));
  const batch = writeBatch(db.author);
  for (let sequence = 1; sequence <= maxCount.messagesPerRequest; sequence += 1) {
    batch.set(messageAs('author'), { ...message, sequence, poll: { options, multiple: true } });
  }
  expect(await isAllowed(batch.commit())).toBe(true);
});

test('a message that has landed cannot be created again', async () => {
  const sent = messageAs('author');
  await setDoc(sent, message);
  expect(await isAllowed(setDoc(sent, message))).toBe(false);
  expect(await isAllowed(setDoc(sent, { ...message, rev: 2 }))).toBe(false);
});

test.each([
  ['of full length', { text: '😀'.repeat(maxLength.message / 2) }],
  ['of several lines', { text: 'one\n\ntwo' }],
  ['as a reply', { replyToId: newId() }],
  ['already retracted', retraction],
  ['as a poll that is already closed', { poll, pollClosed: true }],
])('a message can be sent %s', async (_how, fields) => {
  expect(await isAllowed(send(fields))).toBe(true);
});

test.each([
  ['the client’s own sentAt', { sentAt: new Date() }],
  ['the client’s own syncedAt', { syncedAt: new Date() }],
  ['empty text', { text: '' }],
  ['blank text', { text: ' \n\u3000' }],
  ['overlong text', { text: `${'😀'.repeat(maxLength.message / 2)}!` }],
  ['text that is a number', { text: 5 }],
  ['a retraction that keeps its text', { retracted: true }],
  ['a retraction that keeps its poll', { ...retraction, poll }],
  ['an unknown field', { status: 'sent' }],
  ['a later rev', { rev: 2 }],
  ['a fractional writtenAt', { writtenAt: 1.5 }],
  ['a sequence as text', { sequence: '1' }],
  ['a reply to no id', { replyToId: 'a/b' }],
  ['a pollClosed that is no boolean', { pollClosed: null }],
  ['a poll of one option', { poll: { ...poll, options: ['Yes'] } }],
  ['a poll of eleven options', { poll: { ...poll, options: [...'abcdefghijk'] } }],
  ['a blank last option', { poll: { ...poll, options: [...'abcdefghi '] } }],
  ['an overlong option', { poll: { ...poll, options: ['a', 'b'.repeat(maxLength.pollOption + 1)] } }],
  ['an option that is a number', { poll: { ...poll, options: ['a', 2] } }],
  ['a poll with votes in it', { poll: { ...poll, votes: [9, 0] } }],
])('a message cannot be sent with %s', async (_what, fields) => {
  expect(await isAllowed(send(fields))).toBe(false);
});

test.each(Object.keys(message))('a message cannot be sent without %s', async (field) => {
  expect(await isAllowed(setDoc(messageAs('author'), without(message, field)))).toBe(false);
});

test('a message’s id must be one that a reply or a mark can name', async () => {
  expect(await isAllowed(setDoc(messageAs('author', 'a_b'), message))).toBe(false);
});

test('only the sender retracts a message or closes a poll, and only while a member', async () => {
  expect(await whoMay((role) => update(retraction, role))).toEqual(['author']);
  expect(await whoMay((role) => update({ pollClosed: true }, role))).toEqual(['author']);
  expect(await whoMay((role) => update(retraction, role, { senderId: uid.removed }))).toEqual([]);
});

test('nobody deletes a message', async () => {
  const [{ id }] = await seed.messages(trip, [{ senderId: uid.author }]);
  expect(await whoMay((role) => deleteDoc(messageAs(role, id)))).toEqual([]);
});

test.each([
  ['reword it', { text: 'Lunch?' }, {}],
  ['retract it and keep the text', { retracted: true, poll: null }, {}],
  ['retract it and keep the poll', { retracted: true, text: '' }, {}],
  ['take a retraction back', { retracted: false, text: 'Back' }, retraction],
  ['change the options', { poll: { ...poll, options: ['a', 'b'] } }, {}],
  ['reopen a poll', { pollClosed: false }, { pollClosed: true }],
  ['close what is no poll', { pollClosed: true }, { poll: null }],
  ['pass it to another', { ...retraction, senderId: uid.member }, {}],
  ['move it in time', { ...retraction, sentAt: serverTimestamp() }, {}],
  ['retract it without raising rev', { ...retraction, rev: 1 }, {}],
])('the sender cannot %s', async (_what, changes, existing) => {
  expect(await isAllowed(update(changes, 'author', existing))).toBe(false);
});
