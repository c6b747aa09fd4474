import type { Locator } from '@playwright/test';
import type { Trip } from '@wayhuddle/domain';
import { expect, seed, stored, swipe } from '../support';
import type { Phone } from '../support/phone';
import { chooseCurrency } from './trips';

interface ExpenseEntry {
  title?: string;
  amount?: string;
  currency?: string;
  rate?: string;
  category?: string;
  payer?: string;
  date?: string;
}

export const expenseRow = ({ page }: Phone, title: string) =>
  page.getByTestId('expense').filter({ has: page.getByText(title, { exact: true }) });

export const tripTotal = ({ page }: Phone) => page.getByTestId('trip-total');

export async function choosePerson(phone: Phone, field: 'Paid by' | 'Paid to', name: string) {
  await phone.button(new RegExp(`^${field}: `)).tap();
  await phone.page.getByRole('dialog').getByRole('radio', { name }).tap();
}

export async function fillExpense(phone: Phone, entry: ExpenseEntry) {
  if (entry.amount !== undefined) await phone.field('Amount').fill(entry.amount);
  if (entry.currency) await chooseCurrency(phone, 'Currency', entry.currency);
  if (entry.rate !== undefined) await phone.field('Exchange rate').fill(entry.rate);
  if (entry.title !== undefined) await phone.field('Title').fill(entry.title);
  if (entry.category) await phone.page.getByRole('radio', { name: entry.category }).tap();
  if (entry.payer) await choosePerson(phone, 'Paid by', entry.payer);
  if (entry.date) await phone.page.getByLabel('Date', { exact: true }).fill(entry.date);
}

export async function saveEditor(phone: Phone) {
  await phone.button('Save').tap();
  await expect(phone.field('Amount')).toBeHidden();
}

/** From the Expenses tab, and back to it. */
export async function logExpense(phone: Phone, entry: ExpenseEntry) {
  await phone.button('Add expense').tap();
  await fillExpense(phone, entry);
  await saveEditor(phone);
}

export async function swipeAndDelete(row: Locator) {
  await swipe(row, { x: -150 });
  await row.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(row).toBeHidden();
}

/** From the expense editor. Returns the sheet. */
export async function openSplit(phone: Phone, mode: 'Equally' | 'By shares' | 'By amounts') {
  await phone.button(/^Split: /).tap();
  const sheet = phone.page.getByRole('dialog', { name: 'Split' });
  await sheet.getByRole('tab', { name: mode }).tap();
  return sheet;
}

/** The line under the total that says what the user owes or is owed, and opens Balances. */
export const ownBalance = (phone: Phone) => phone.button(/^You .* Balances$/);

export const suggestions = ({ page }: Phone) => page.getByTestId('suggestion');

/** From Balances, and back to it. Without an amount, the payment is in full. */
export async function markPaid(phone: Phone, suggestion: string, amount?: string) {
  await suggestions(phone).filter({ hasText: suggestion }).getByRole('button', { name: 'Mark paid' }).tap();
  if (amount) await phone.field('Amount').fill(amount);
  await saveEditor(phone);
}

export async function expectBalances({ page }: Phone, nets: Record<string, string>) {
  await expect(page.getByTestId('balance')).toHaveCount(Object.keys(nets).length);
  for (const [name, net] of Object.entries(nets))
    await expect(
      page.getByTestId('balance').filter({ hasText: name }).getByText(net, { exact: true }),
    ).toBeVisible();
}

/** What the server holds that is not deleted, as sorted "Taxi 14" lines. */
export const storedLedger = async (trip: Trip) =>
  (await stored.records(trip, 'expenses'))
    .filter(({ deleted }) => !deleted)
    .map(({ title, amount }) => `${title} ${amount}`)
    .sort();

/** A trip of these people, whom it returns in the same order. The first owns it. */
export async function seedGroup(names: string[], fields?: Parameters<typeof seed.trip>[1]) {
  const users = await Promise.all(names.map((name) => seed.user(name)));
  return { users, trip: await seed.trip(users, fields) };
}
