import {
  addItems,
  checklistProgress,
  chooseForItem,
  expectChecklist,
  itemHandle,
  itemRow,
  openItem,
  tickBox,
} from './steps/checklist';
import { fromTripMenu } from './steps/trips';
import { drag, expect, expectAccessible, pauseUndoTime, seed, stored, test } from './support';

const tag = '@checklist';

test('two members tick, assign and filter', { tag }, async ({ person }) => {
  const users = [await seed.user('Mina'), await seed.user('Jonas')];
  const trip = await seed.trip(users);
  await seed.checklist(trip, [{ text: 'Passport' }, { text: 'Adapter' }, { text: 'Map' }]);
  const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
  const onBoth = (step) => Promise.all([mina, jonas].map(step));
  const expectProgress = (count) => onBoth((phone) => expect(checklistProgress(phone)).toHaveText(count));
  await onBoth((phone) => phone.openTrip(trip, 'Checklist'));

  await tickBox(mina, 'Adapter').tap();
  await tickBox(mina, 'Map').tap();
  await expectProgress('2/3');

  await test.step('an item for everyone is done when all have ticked', async () => {
    await chooseForItem(mina, 'Passport', 'Assign');
    await mina.page.getByRole('radio', { name: 'Everyone' }).tap();
    await expect(itemRow(jonas, 'Passport')).toContainText('Everyone · 0 of 2');
    await mina.goOffline();
    await onBoth((phone) => tickBox(phone, 'Passport').tap());
    await expect(itemRow(jonas, 'Passport')).toContainText('1 of 2 · waiting for Mina');
    await expectProgress('2/3');
    await mina.goOnline();
    await expectProgress('3/3');
    await expect(jonas.text('All packed')).toBeVisible();
    await expectAccessible(jonas.page);
  });

  await test.step('the editor shows and changes each tick', async () => {
    await openItem(mina, 'Passport');
    await expect(tickBox(mina, 'Jonas')).toBeChecked();
    await tickBox(mina, 'Mina (you)').tap();
    await expectAccessible(mina.page);
    await mina.button('Save').tap();
    await expectProgress('2/3');
  });

  await test.step('Mine counts my own ticks, and what I add there is mine', async () => {
    await openItem(mina, 'Map');
    await mina.button('Assigned to: Anyone').tap();
    await mina.page.getByRole('radio', { name: 'Jonas' }).tap();
    await mina.button('Save').tap();
    await jonas.page.getByRole('radio', { name: 'Mine' }).tap();
    await expectChecklist(jonas, ['# General', 'Passport', 'Map']);
    await expect(checklistProgress(jonas)).toHaveText('2/2');
    // Put back where it was, Passport stays above the hidden Adapter.
    await drag(itemHandle(jonas, 'Passport'), itemHandle(jonas, 'Map'), { y: -20 });
    await addItems(jonas, ['Camera']);
    await expect(mina.button('Edit Camera, assigned to Jonas')).toBeVisible();
    await expectChecklist(mina, ['# General', 'Passport', 'Adapter', 'Map', 'Camera']);
  });
});

test('changes made apart are both kept', { tag }, async ({ person }) => {
  const users = [await seed.user('Mina'), await seed.user('Jonas')];
  const trip = await seed.trip(users);
  await seed.checklist(trip, [{ text: 'Adapter' }, { text: 'Map' }]);
  const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
  for (const phone of [mina, jonas]) await phone.openTrip(trip, 'Checklist');

  await test.step('an item ticked offline while it is renamed ends up ticked and renamed', async () => {
    await expect(tickBox(mina, 'Adapter')).toBeVisible();
    await mina.goOffline();
    await tickBox(mina, 'Adapter').tap();
    await openItem(jonas, 'Adapter');
    await jonas.field('Item').fill('Plug adapter');
    await jonas.button('Save').tap();
    await expect
      .poll(() => stored.records(trip, 'checklist'))
      .toContainEqual(expect.objectContaining({ text: 'Plug adapter', checked: false }));
    await mina.restart();
    await mina.openTrip(trip);
    await expect(tickBox(mina, 'Adapter')).toBeChecked();
    await mina.goOnline();
    for (const phone of [mina, jonas]) await expect(tickBox(phone, 'Plug adapter')).toBeChecked();
  });

  const endUndoTime = await pauseUndoTime(mina);
  await test.step('a deletion that is undone, and a save without changes, write nothing', async () => {
    await chooseForItem(mina, 'Map', 'Delete');
    await expect(checklistProgress(mina)).toHaveText('1/1');
    await mina.button('Undo').tap();
    await openItem(mina, 'Map');
    await mina.button('Save').tap();
    await tickBox(mina, 'Plug adapter').tap();
    await expect(checklistProgress(jonas)).toHaveText('0/2');
    expect(await stored.records(trip, 'checklist')).toContainEqual(
      expect.objectContaining({ text: 'Map', rev: 1 }),
    );
  });

  await test.step('an item deleted under an open editor costs no typing', async () => {
    await openItem(jonas, 'Map');
    await jonas.field('Item').fill('Trail\nmap');
    await openItem(mina, 'Map');
    await mina.button('Delete item').tap();
    await expect(mina.button('Undo')).toBeVisible();
    await endUndoTime();
    await expect(jonas.text('Mina just deleted this. Saving brings it back.')).toBeVisible();
    await jonas.button('Close').tap();
    await jonas.button('Keep editing').tap();
    await jonas.button('Save').tap();
    await expectChecklist(mina, ['# General', 'Plug adapter', 'Trail map']);
  });

  await test.step('a deleted section can be brought back', async () => {
    await mina.button('Options for section General').tap();
    await mina.button('Delete section').tap();
    await expect(mina.text('This deletes its 2 items for everyone in the trip.')).toBeVisible();
    await mina.button('Delete').tap();
    await expect(mina.button('Add first item')).toBeVisible();
    await mina.button('Undo').tap();
    await expectChecklist(mina, ['# General', 'Plug adapter', 'Trail map']);
  });
});

test('the editor says what is wrong, and starts a section', { tag }, async ({ person }) => {
  const mina = await person('Mina');
  await mina.openTrip(await seed.trip([mina]), 'Checklist');
  await fromTripMenu(mina, 'New item');
  await mina.button('Section: General').tap();
  await mina.page.getByRole('radio', { name: 'New section' }).tap();
  await mina.button('Save').tap();
  await expect(mina.text('Write what to bring or do')).toBeVisible();
  await expect(mina.text('Name the section')).toBeVisible();

  await mina.field('Item').fill('짐'.repeat(121));
  await mina.field('Section name').fill('x'.repeat(41));
  await expect(mina.text('Use at most 120 characters')).toBeVisible();
  await expect(mina.text('Use at most 40 characters')).toBeVisible();

  await mina.field('Item').fill(' <b>Tent</b> ');
  await mina.field('Section name').fill(' Camp   gear ');
  await mina.button('Save').tap();
  await expectChecklist(mina, ['# Camp gear', '<b>Tent</b>']);
});
