import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';

export const tickBox = ({ page }: Phone, name: string) => page.getByRole('checkbox', { name, exact: true });

export const itemRow = (phone: Phone, text: string) =>
  phone.page.getByTestId('checklist-item').filter({ has: tickBox(phone, text) });

export const itemHandle = (phone: Phone, text: string) => phone.button(`Options for ${text}`);

export const itemInput = (phone: Phone) => phone.field(/^New item in /);

/** Reads "2/3". */
export const checklistProgress = ({ page }: Phone) => page.getByTestId('checklist-progress');

/** Types items into the open input, one after another. */
export async function typeItems(phone: Phone, ...texts: string[]) {
  for (const text of texts) {
    await expect(itemInput(phone)).toBeFocused();
    await phone.page.keyboard.insertText(text);
    await phone.page.keyboard.press('Enter');
    await expect(tickBox(phone, text)).toBeVisible();
  }
}

/** Adds items to a section that is in sight, or to an empty checklist. */
export async function addItems(phone: Phone, texts: string[], section = 'General') {
  await phone
    .button('Add first item')
    .or(phone.button(`Add item to ${section}`))
    .or(phone.field(`New item in ${section}`))
    .tap();
  await typeItems(phone, ...texts);
}

export async function chooseForItem(phone: Phone, text: string, action: string) {
  await itemHandle(phone, text).tap();
  await phone.page.getByRole('dialog').getByRole('button', { name: action }).tap();
}

export const openItem = (phone: Phone, text: string) =>
  itemRow(phone, text)
    .getByRole('button', { name: /^Edit / })
    .tap();

export async function startSection(phone: Phone, name: string) {
  await phone.button('New section').tap();
  await phone.field('Section name').fill(name);
  await phone.button('Add section').tap();
}

/** The mounted rows from top to bottom, which in a recycled list is not the order of the page's elements. */
const linesOn = ({ page }: Phone) =>
  page
    .getByTestId(/^checklist-(item|section)$/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(
          (row) =>
            row.querySelector('[role=checkbox]')?.ariaLabel ??
            `# ${row.querySelector('[role=heading]')?.textContent}`,
        ),
    );

/** A section reads "# Gear". */
export const expectChecklist = (phone: Phone, lines: string[]) =>
  expect.poll(() => linesOn(phone)).toEqual(lines);
