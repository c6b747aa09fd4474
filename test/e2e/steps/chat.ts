import type { Locator } from '@playwright/test';
import { expect, seed, touch } from '../support';
import type { Phone } from '../support/phone';
import { fromTripMenu } from './trips';

export const messages = (phone: Phone) => phone.page.getByTestId('message');

/** The row that holds exactly these words. Of a message and the replies that quote it, pass words of just one. */
export const message = (phone: Phone, text: string) =>
  messages(phone).filter({ has: phone.page.getByText(text, { exact: true }) });

export const pollOption = (phone: Phone, name: string | RegExp) =>
  messages(phone).getByLabel(name, { exact: true });

export const unreadBadge = (phone: Phone) => phone.page.getByRole('img', { name: /unread$/ });

/** Mina's trip, with Jonas and anyone else who is named. */
export async function seedGroup(...otherNames: string[]) {
  const users = await Promise.all(['Mina', 'Jonas', ...otherNames].map((name) => seed.user(name)));
  return { users, trip: await seed.trip(users) };
}

export async function say(phone: Phone, text: string) {
  await phone.field('Message').fill(text);
  await phone.button('Send').tap();
  await expect(phone.field('Message')).toHaveValue('');
}

export const expectSent = (phone: Phone, text: string) =>
  expect(message(phone, text).getByRole('img', { name: 'sent' })).toBeVisible();

/** Rows are recycled, so their order is where they are drawn and not where they are in the page. */
export async function expectInOrder(phone: Phone, texts: string[]) {
  async function drawnOrder() {
    const boxes = await Promise.all(texts.map((text) => message(phone, text).boundingBox()));
    if (boxes.includes(null)) return [];
    const topOf = (text: string) => boxes[texts.indexOf(text)]!.y;
    return [...texts].sort((a, b) => topOf(a) - topOf(b));
  }
  await expect.poll(drawnOrder).toEqual(texts);
}

/** Holds for as long as the menu takes to open, however slow the machine. */
export async function holdForMenu(phone: Phone, target: Locator) {
  await target.tap({ trial: true });
  const finger = await touch(target);
  await expect(phone.button('Reply')).toBeVisible();
  await finger.lift();
}

export async function pickFromMenu(phone: Phone, text: string, action: string) {
  await messages(phone).getByText(text, { exact: true }).tap();
  await phone.page.getByRole('dialog').getByText(action, { exact: true }).tap();
}

export async function startPoll(
  phone: Phone,
  question: string,
  options: string[],
  { multiple = false } = {},
) {
  await phone.button('Start a poll').tap();
  await phone.field('Question').fill(question);
  for (const [index, option] of options.entries()) {
    if (index >= 2) await phone.button('Add option').tap();
    await phone.field(`Option ${index + 1}`).fill(option);
  }
  if (multiple) await phone.text('Allow several choices').tap();
  await phone.button('Send poll').tap();
}

export const vote = (phone: Phone, option: string) =>
  pollOption(phone, new RegExp(`^${option}, \\d+ vote`)).tap();

export async function searchChat(phone: Phone, words: string) {
  await fromTripMenu(phone, 'Search chat');
  await phone.field('Search messages').fill(words);
  return phone.page.getByTestId('found-message');
}
