import {
  addItems,
  chooseForItem,
  expectChecklist,
  itemHandle,
  itemRow,
  openItem,
  startSection,
  tickBox,
  typeItems,
} from './steps/checklist';
import { drag, expect, seed, stored, swipe, test, touch } from './support';

const tag = '@checklist';

const dragAbove = (phone, text: string, next: string) =>
  drag(itemHandle(phone, text), itemHandle(phone, next), { y: -20 });

async function renameSection(phone, from: string, to: string) {
  await phone.button(`Options for section ${from}`).tap();
  await phone.button('Rename section').tap();
  await phone.field('Section name').fill(to);
  await phone.button('Save').tap();
}

test('items move within and between sections, which keep their places', { tag }, async ({ person }) => {
  const mina = await person('Mina');
  const trip = await seed.trip([mina]);
  const revisions = async () =>
    Object.fromEntries((await stored.records(trip, 'checklist')).map(({ text, rev }) => [text, rev]));
  await mina.openTrip(trip, 'Checklist');
  await addItems(mina, ['Visa', 'Tent', 'Map']);
  await startSection(mina, 'Documents');
  await typeItems(mina, 'Passport');

  await test.step('a drag writes one record', async () => {
    await expect.poll(revisions).toEqual({ Visa: 1, Tent: 1, Map: 1, Passport: 1 });
    await dragAbove(mina, 'Visa', 'Passport');
    await expectChecklist(mina, ['# General', 'Tent', 'Map', '# Documents', 'Visa', 'Passport']);
    await dragAbove(mina, 'Map', 'Tent');
    await expectChecklist(mina, ['# General', 'Map', 'Tent', '# Documents', 'Visa', 'Passport']);
    await expect.poll(revisions).toEqual({ Visa: 2, Tent: 1, Map: 2, Passport: 1 });
  });

  await test.step('Move up and Move down cross into the next section', async () => {
    await chooseForItem(mina, 'Map', 'Move down');
    await expectChecklist(mina, ['# General', 'Tent', 'Map', '# Documents', 'Visa', 'Passport']);
    await chooseForItem(mina, 'Map', 'Move down');
    await expectChecklist(mina, ['# General', 'Tent', '# Documents', 'Map', 'Visa', 'Passport']);
    await chooseForItem(mina, 'Map', 'Move up');
    await expectChecklist(mina, ['# General', 'Tent', 'Map', '# Documents', 'Visa', 'Passport']);
    await itemHandle(mina, 'Tent').tap();
    await expect(mina.button('Move up')).toBeDisabled();
    await mina.button('Dismiss').tap();
  });

  await test.step('a mouse drags into a section that is still empty, and opens no menu', async () => {
    await startSection(mina, 'Camp');
    await expect(mina.field('New item in Camp')).toBeFocused();
    const { x, y } = await mina.field('New item in Camp').boundingBox();
    await itemHandle(mina, 'Tent').hover();
    await mina.page.mouse.down();
    await mina.page.mouse.move(x, y, { steps: 8 });
    await mina.page.mouse.up();
    await expectChecklist(mina, ['# General', 'Map', '# Documents', 'Visa', 'Passport', '# Camp', 'Tent']);
    await expect(mina.page.getByRole('dialog')).toBeHidden();
  });

  await test.step('names that differ in case or spacing are one section', async () => {
    await renameSection(mina, 'General', 'Trail gear');
    await expectChecklist(mina, ['# Trail gear', 'Map', '# Documents', 'Visa', 'Passport', '# Camp', 'Tent']);
    await renameSection(mina, 'Camp', 'TRAIL  GEAR');
    await startSection(mina, ' documents ');
    await typeItems(mina, 'Tickets');
    await expectChecklist(mina, [
      '# Trail gear',
      'Map',
      'Tent',
      '# Documents',
      'Visa',
      'Passport',
      'Tickets',
    ]);
  });

  await test.step('the editor moves an item to the end of another section', async () => {
    await openItem(mina, 'Map');
    await mina.button('Section: Trail gear').tap();
    await mina.page.getByRole('radio', { name: 'Documents' }).tap();
    await mina.button('Save').tap();
    await expectChecklist(mina, [
      '# Trail gear',
      'Tent',
      '# Documents',
      'Visa',
      'Passport',
      'Tickets',
      'Map',
    ]);
  });
});

test('two people who move items to one place offline see one order', { tag }, async ({ person }) => {
  const phones = await Promise.all([person('Mina'), person('Jonas')]);
  const [mina, jonas] = phones;
  const trip = await seed.trip(phones);
  await seed.checklist(
    trip,
    ['Tent', 'Map', 'Hat', 'Cup'].map((text) => ({ id: text, text })),
  );
  for (const [phone, text] of [
    [mina, 'Hat'],
    [jonas, 'Cup'],
  ] as const) {
    await phone.openTrip(trip, 'Checklist');
    await expect(tickBox(phone, text)).toBeVisible();
    await phone.goOffline();
    await expect(phone.text(/^Offline/)).toBeVisible();
    await dragAbove(phone, text, 'Map');
  }
  for (const phone of phones) await phone.goOnline();
  for (const phone of phones) await expectChecklist(phone, ['# General', 'Tent', 'Cup', 'Hat', 'Map']);
  expect(new Set((await stored.records(trip, 'checklist')).map(({ position }) => position)).size).toBe(3);

  await chooseForItem(mina, 'Map', 'Move up');
  for (const phone of phones) await expectChecklist(phone, ['# General', 'Tent', 'Cup', 'Map', 'Hat']);
});

test(
  'a long list scrolls under a drag, and keeps its place behind the editor',
  { tag },
  async ({ person }) => {
    const mina = await person('Mina');
    const trip = await seed.trip([mina]);
    const items = await seed.checklist(
      trip,
      Array.from({ length: 500 }, () => ({})),
    );
    await mina.openTrip(trip, 'Checklist');

    const finger = await touch(itemHandle(mina, 'Item 1'));
    await finger.moveBy({ y: 510 });
    await expect
      .poll(async () => {
        const texts = await mina.page.getByTestId('checklist-item').allTextContents();
        return Math.max(...texts.map((text) => Number(text.replace('Item', ''))));
      })
      .toBeGreaterThan(70);
    await finger.moveBy({ y: -300 });
    await finger.lift();
    await expect(itemRow(mina, 'Item 1')).toBeInViewport();
    await expect
      .poll(async () => (await stored.document(`trips/${trip.id}/checklist/${items[0].id}`)).position)
      .toBeGreaterThan(items[40].position);

    const place = await itemRow(mina, 'Item 1').boundingBox();
    await openItem(mina, 'Item 1');
    await mina.field('Item').fill('Tent');
    await mina.button('Save').tap();
    await expect.poll(() => itemRow(mina, 'Tent').boundingBox()).toEqual(place);
    expect(await mina.page.getByTestId('checklist-item').count()).toBeLessThanOrEqual(80);

    await swipe(itemRow(mina, 'Tent'), { y: -450 });
    await expect(itemRow(mina, 'Tent')).not.toBeInViewport();
  },
);
