import {
  addItems,
  checklistProgress,
  expectChecklist,
  itemInput,
  startSection,
  tickBox,
  typeItems,
} from './steps/checklist';
import { fromTripMenu } from './steps/trips';
import { expect, expectAccessible, pauseUndoTime, seed, stored, test } from './support';

const tag = '@checklist';

async function paste({ page }, text: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

test('items are typed and pasted without leaving the keyboard', { tag }, async ({ person }) => {
  const mina = await person('Mina');
  const trip = await seed.trip([mina]);
  const { keyboard } = mina.page;
  await mina.openTrip(trip, 'Checklist');
  await addItems(mina, ['Socks', 'Hat']);

  await test.step('Enter adds nothing when blank, and a whole item from its middle', async () => {
    await keyboard.type('  \nSun cream');
    await keyboard.press('ArrowLeft');
    await keyboard.type('\nc\nb\na\n');
    await expectChecklist(mina, ['# General', 'Socks', 'Hat', 'Sun cream', 'c', 'b', 'a']);
  });

  await test.step('a pasted list loses its bullets, and an overlong line stays in the field', async () => {
    const overlong = 'x'.repeat(121);
    await pauseUndoTime(mina);
    await paste(mina, `- Tent\r\n\r\n• ${overlong}\n[ ] 1.5 l bottle`);
    await expect(tickBox(mina, 'Tent')).toBeVisible();
    await expect(tickBox(mina, '1.5 l bottle')).toBeVisible();
    await mina.button('Undo').tap();
    await expect(checklistProgress(mina)).toHaveText('0/6');
    await expect(itemInput(mina)).toHaveValue(overlong);
    await expect(mina.text('Use at most 120 characters')).toBeVisible();
    await expectAccessible(mina.page);
    await itemInput(mina).fill('');
  });

  await test.step('a composition outlasts an arriving item and the Enter that confirms it', async () => {
    const ime = await mina.context.newCDPSession(mina.page);
    await ime.send('Input.imeSetComposition', { text: 'かさ', selectionStart: 2, selectionEnd: 2 });
    await seed.checklist(trip, [{ text: 'Map' }]);
    await expect(tickBox(mina, 'Map')).toBeVisible();
    await ime.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await ime.send('Input.insertText', { text: '傘' });
    await expect(itemInput(mina)).toHaveValue('傘');
    await keyboard.press('Enter');
    await expect(tickBox(mina, '傘')).toBeVisible();
    await expect(checklistProgress(mina)).toHaveText('0/8');
  });

  await test.step('the input stays in sight in a window as short as a keyboard leaves it', async () => {
    await mina.page.setViewportSize({ width: 390, height: 480 });
    await expect(itemInput(mina)).toBeInViewport({ ratio: 1 });
    await paste(
      mina,
      Array.from({ length: 120 }, (_, index) => `${index + 1}. Thing ${index + 1}`).join('\n'),
    );
    await expect(tickBox(mina, 'Thing 120')).toBeInViewport();
    await typeItems(mina, 'Towel', 'Soap', 'Comb');
    await expect(itemInput(mina)).toBeInViewport({ ratio: 1 });
    await startSection(mina, 'Food');
    await typeItems(mina, 'Tea');
    await expect(itemInput(mina)).toBeInViewport({ ratio: 1 });
    await expect
      .poll(async () => (await stored.records(trip, 'checklist')).filter(({ deleted }) => !deleted))
      .toHaveLength(132);
  });
});

test('a starter list that two people pick arrives once', { tag }, async ({ person }) => {
  const [mina, jonas] = await Promise.all([person('Mina'), person('Jonas')]);
  const trip = await seed.trip([mina, jonas]);
  for (const phone of [mina, jonas]) {
    await phone.openTrip(trip, 'Checklist');
    await expect(phone.button('Add first item')).toBeVisible();
    await phone.goOffline();
    if (phone === jonas) await phone.button('Add first item').tap();
    await phone.button(/^Overseas/).tap();
    await tickBox(phone, 'Passport').tap();
    await expect(itemInput(phone)).toBeHidden();
  }
  for (const phone of [mina, jonas]) await phone.goOnline();
  for (const phone of [mina, jonas]) await expect(checklistProgress(phone)).toHaveText('1/12');

  await fromTripMenu(mina, 'Add a starter list');
  await mina.button('Domestic').tap();
  await expect(mina.text('Added 7 items')).toBeVisible();
  await expect(checklistProgress(jonas)).toHaveText('1/19');
});

test('a half-typed item outlasts a restart', { tag }, async ({ person }) => {
  const mina = await person('Mina');
  const trip = await seed.trip([mina]);
  await mina.openTrip(trip, 'Checklist');
  await mina.button('Add first item').tap();
  await startSection(mina, 'Clothes');
  await mina.field('New item in Clothes').fill('Rain jacket');
  await mina.restart();
  await mina.openTrip(trip);
  await mina.button('Add first item').tap();
  await mina.button('Add').tap();
  await expectChecklist(mina, ['# General', 'Rain jacket']);
  await expect(itemInput(mina)).toBeFocused();
  await expect(itemInput(mina)).toBeEmpty();
});
