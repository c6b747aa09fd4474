import { expect } from '../support';
import type { Phone } from '../support/phone';

export const dialogButton = (phone: Phone, name: string) =>
  phone.page.locator('[role=dialog], [role=alertdialog]').getByRole('button', { name, exact: true }).last();

export async function chooseCurrency(phone: Phone, label: string, code: string) {
  await phone.button(new RegExp(`^${label}:`)).tap();
  await phone.page.getByLabel('Search currencies').fill(code);
  await phone.page.getByRole('radio', { name: new RegExp(`^${code}`) }).tap();
}

export async function setUpProfile(phone: Phone, name: string) {
  await phone.field('Display name').fill(name);
  await phone.button('Continue').tap();
}

export async function createTrip(phone: Phone, name: string, currency?: string) {
  await phone.button('New trip').tap();
  await phone.field('Trip name').fill(name);
  if (currency) await chooseCurrency(phone, 'Trip currency', currency);
  await phone.button('Save').tap();
  await expect(phone.tab('Chat')).toBeVisible();
}

export async function fromTripMenu(phone: Phone, entry: string) {
  await phone.button('Trip menu').tap();
  await phone.button(entry).tap();
  await expect(phone.button('Members')).toBeHidden();
}

/** Leaves the phone on Members. */
export async function generateInvite(phone: Phone) {
  await fromTripMenu(phone, 'Members');
  await phone.button('Generate invite code').tap();
  return phone.page.getByTestId('invite-code').innerText();
}

export async function joinWith(phone: Phone, code: string) {
  await phone.button('Join with code').tap();
  await phone.field('Invite code').fill(code);
  await phone.button('Join').tap();
}

export const everythingStored = (phone: Phone) => phone.page.evaluate(() => JSON.stringify(localStorage));
