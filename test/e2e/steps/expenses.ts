import type { Locator } from '@playwright/test';
import { expect, swipe } from '../support';
import type { Phone } from '../support/phone';

export interface ExpenseEntry {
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

/** Chooses in the sheet behind a field such as "Currency" or "Paid by". */
export async function pick(phone: Phone, field: string, option: string) {
  await phone.button(new RegExp(`^${field}: `)).tap();
  const sheet = phone.page.getByRole('dialog', { name: field });
  if (/currency/i.test(field)) await sheet.getByLabel('Search currencies', { exact: true }).fill(option);
  await sheet.getByRole('radio', { name: new RegExp(`^${option}`) }).tap();
}

export async function fillExpense(phone: Phone, entry: ExpenseEntry) {
  if (entry.amount !== undefined) await phone.field('Amount').fill(entry.amount);
  if (entry.currency) await pick(phone, 'Currency', entry.currency);
  if (entry.rate !== undefined) await phone.field('Exchange rate').fill(entry.rate);
  if (entry.title !== undefined) await phone.field('Title').fill(entry.title);
  if (entry.category) await phone.page.getByRole('radio', { name: entry.category }).tap();
  if (entry.payer) await pick(phone, 'Paid by', entry.payer);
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

export async function fromTripMenu(phone: Phone, action: string) {
  await phone.button('Trip menu').tap();
  await phone.page.getByRole('dialog').getByRole('button', { name: action }).tap();
}
