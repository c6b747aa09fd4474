import { markId, reactionEmoji } from '@wayhuddle/domain';
import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { newId, seed } from '../support/seed';
import { docAs, isAllowed, MEMBERS, trip, uid, whoMay } from './cast';

const oneChoice = { poll: { options: ['a', 'b', 'c'], multiple: false } };
const manyChoices = { poll: { options: [...'abcdefghij'], multiple: true } };
const closed = { ...oneChoice, pollClosed: true };

const markAs = (role, messageId, userId = uid.author) =>
  docAs(role, `trips/${trip.id}/marks/${markId(messageId, userId)}`);

const newMessageId = async (message = {}) => (await seed.messages(trip, [message]))[0].id;

const create = (messageId, fields, role = 'author', userId = uid.author) =>
  setDoc(markAs(role, messageId, userId), {
    messageId,
    userId,
    choices: [],
    reactions: [],
    pinned: true,
    updatedAt: Date.now(),
    fieldTimes: { pinned: Date.now() },
    rev: 1,
    syncedAt: serverTimestamp(),
    ...fields,
  });

async function updateVote(message, changes, role = 'author') {
  const messageId = await newMessageId(message);
  await seed.marks(trip, [{ messageId, userId: uid.author, choices: [0] }]);
  await updateDoc(markAs(role, messageId), { rev: 2, syncedAt: serverTimestamp(), ...changes });
}

test('members may ask for a mark that is not there', async () => {
  expect(await whoMay((role) => getDoc(markAs(role, newId())))).toEqual(MEMBERS);
});

test('members write their own marks and nobody else’s', async () => {
  expect(await whoMay(async (role) => create(await newMessageId(), {}, role, uid[role]))).toEqual(MEMBERS);
  expect(await whoMay(async (role) => create(await newMessageId(), {}, role))).toEqual(['author']);
  expect(await whoMay((role) => updateVote(oneChoice, { choices: [1] }, role))).toEqual(['author']);
  expect(await whoMay((role) => updateVote(oneChoice, { userId: uid[role] }, role))).toEqual(['author']);
});

test('nobody deletes a mark', async () => {
  const messageId = await newMessageId();
  await create(messageId, {});
  expect(await whoMay((role) => deleteDoc(markAs(role, messageId)))).toEqual([]);
});

test('a mark needs its message, and its one id, so that nobody votes twice', async () => {
  expect(await isAllowed(create(newId(), {}))).toBe(false);
  expect(await isAllowed(create(newId(), { messageId: await newMessageId() }))).toBe(false);
});

test.each([
  ['every reaction', {}, { reactions: [...reactionEmoji] }],
  ['the last option', oneChoice, { choices: [2] }],
  ['several options where the poll allows it', manyChoices, { choices: [9, 0, 4] }],
])('a mark can hold %s', async (_what, message, fields) => {
  expect(await isAllowed(create(await newMessageId(message), fields))).toBe(true);
});

test.each([
  ['a vote on a plain message', {}, { choices: [0] }],
  ['a vote on a closed poll', closed, { choices: [0] }],
  ['two choices where one is allowed', oneChoice, { choices: [0, 1] }],
  ['a choice past the last option', oneChoice, { choices: [3] }],
  ['a negative choice', oneChoice, { choices: [-1] }],
  ['a choice as text', oneChoice, { choices: ['0'] }],
  ['one choice twice', manyChoices, { choices: [1, 1] }],
  ['an unknown reaction', {}, { reactions: ['🦀'] }],
  ['one reaction twice', {}, { reactions: ['👍', '👍'] }],
  ['a pin that is no boolean', {}, { pinned: 1 }],
  ['an unknown field', {}, { weight: 10 }],
  ['a field time as text', {}, { fieldTimes: { pinned: '1' } }],
  ['a later rev', {}, { rev: 2 }],
  ['the client’s own syncedAt', {}, { syncedAt: new Date() }],
])('a mark cannot hold %s', async (_what, message, fields) => {
  expect(await isAllowed(create(await newMessageId(message), fields))).toBe(false);
});

test('a vote can be withdrawn until the poll closes, and reactions go on after that', async () => {
  expect(await isAllowed(updateVote(oneChoice, { choices: [] }))).toBe(true);
  expect(await isAllowed(updateVote(closed, { choices: [] }))).toBe(false);
  expect(await isAllowed(updateVote(closed, { choices: [1] }))).toBe(false);
  expect(await isAllowed(updateVote(closed, { reactions: ['🎉'] }))).toBe(true);
});
