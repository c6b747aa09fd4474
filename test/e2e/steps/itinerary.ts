import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';

/** A trip that has not begun has no Now / Next, which would change with the time of day at its places. */
export const notBegun = { startDate: '2037-05-01' };

/** The card or line of each stop with this title. The list recycles rows, so their order in the page means nothing. */
export const stopRow = ({ page }: Phone, title: string) =>
  page.getByTestId('stop').filter({ has: page.getByText(title, { exact: true }) });

/** The chips above a stop's card. */
export const wayTo = (phone: Phone, title: string) =>
  stopRow(phone, title).locator('../..').getByTestId('way-there');

export const dayPill = ({ page }: Phone, dayNumber: number) =>
  page.getByRole('radio', { name: new RegExp(`, day ${dayNumber}$`) });

/** Where the trip's name is in the day header at the top of the list, whether or not that header is stuck. */
async function topOfList({ page }: Phone) {
  await expect(page.getByTestId('stuck-day')).toBeVisible();
  const { x, y } = (await page.getByTestId('itinerary').boundingBox())!;
  return { x: x + 30, y: y + 14 };
}

export const topHeaderText = async (phone: Phone) =>
  phone.page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y)?.closest('[data-testid$=day]')?.textContent,
    await topOfList(phone),
  );

export async function toggleCompact(phone: Phone) {
  const { x, y } = await topOfList(phone);
  await phone.page.touchscreen.tap(x, y);
}

export async function searchPlaces(phone: Phone, text: string) {
  await phone.button(/^Place \(optional\)/).tap();
  await phone.field('Search places').fill(text);
}

export async function pickPlace(phone: Phone, name: string) {
  await searchPlaces(phone, name);
  await phone.page.getByTestId('place-result').filter({ hasText: name }).first().tap();
}

interface StopEntry {
  title?: string;
  place?: string;
  date?: string;
  start?: string;
  end?: string;
}

export async function fillStop(phone: Phone, { title, place, date, start, end }: StopEntry) {
  if (title !== undefined) await phone.field('Title').fill(title);
  if (date) await phone.page.getByLabel('Date', { exact: true }).fill(date);
  if (start) await phone.page.getByLabel('Start time').fill(start);
  if (end) await phone.page.getByLabel('End time').fill(end);
  if (place) await pickPlace(phone, place);
}

export async function saveStop(phone: Phone) {
  await phone.button('Save').tap();
  await expect(phone.field('Title')).toBeHidden();
}

/** From the Itinerary tab, and back to it. */
export async function addStop(phone: Phone, entry: StopEntry) {
  await phone.button('Add stop').tap();
  await fillStop(phone, entry);
  await saveStop(phone);
}

export async function editStop(phone: Phone, title: string, changes: StopEntry) {
  await stopRow(phone, title).tap();
  await fillStop(phone, changes);
  await saveStop(phone);
}

export async function deleteStop(phone: Phone, title: string) {
  await stopRow(phone, title).tap();
  await phone.button('Delete stop').tap();
  await phone.button('Delete').tap();
  await expect(phone.field('Title')).toBeHidden();
}
