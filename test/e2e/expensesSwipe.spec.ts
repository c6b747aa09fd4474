import type { Locator } from '@playwright/test';
import { expenseRow, logExpense, seedGroup, storedLedger, swipeAndDelete, tripTotal } from './steps/expenses';
import { fromTripMenu } from './steps/trips';
import {
  expect,
  expectAccessible,
  pauseUndoTime,
  seed,
  stored,
  swipe,
  test,
  touch,
  untilDrawn,
} from './support';

const tag = '@expenses';
const OPEN = -88;

/** How far each row has slid from its place. */
const slides = (rows: Locator) =>
  rows.evaluateAll((cards) =>
    cards.map((card) =>
      Math.round(
        card.lastElementChild.getBoundingClientRect().x - card.getBoundingClientRect().x - card.clientLeft,
      ),
    ),
  );
const slide = async (row: Locator) => (await slides(row))[0];

test('a row follows the finger, opens alone, and shuts when left alone', { tag }, async ({ person }) => {
  const { users, trip } = await seedGroup(['Mina', 'Jonas']);
  await seed.expenses(
    trip,
    Array.from({ length: 40 }, () => ({})),
  );
  const mina = await person(users[0]);
  await mina.openTrip(trip, 'Expenses');
  const [first, second, third] = [40, 39, 38].map((number) => expenseRow(mina, `Expense ${number}`));
  const open = async (row: Locator) => {
    await swipe(row, { x: -150 });
    await expect.poll(() => slide(row)).toBe(OPEN);
  };

  const finger = await touch(first);
  await finger.moveBy({ x: -60 });
  await untilDrawn(mina.page);
  const partWay = await slide(first);
  await finger.moveBy({ x: -60 });
  await expect.poll(() => slide(first)).toBe(partWay - 60);
  await finger.moveBy({ x: 110 });
  await finger.lift();
  await expect.poll(() => slide(first)).toBe(0);

  await open(first);
  await expectAccessible(mina.page);
  await open(second);
  expect(await slide(first)).toBe(0);

  for (const elsewhere of [second, first, mina.text('Trip total')]) {
    await elsewhere.tap();
    await expect(mina.button('Delete')).toBeHidden();
    await expect(second).toBeVisible();
    await open(second);
  }
  await mina.tab('Checklist').tap();
  await mina.tab('Expenses').tap();
  await expect.poll(() => slide(second)).toBe(0);
  await open(second);
  await swipe(second, { y: -60 });
  await expect(mina.button('Delete')).toBeHidden();

  await test.step('Delete removes the swiped row, whatever arrives meanwhile', async () => {
    await open(third);
    await seed.expenses(trip, [{ title: 'From Jonas', payerId: users[1].id }]);
    await expect(expenseRow(mina, 'From Jonas')).toBeVisible();
    await mina.button('Delete').tap();
    await expect(mina.page.getByTestId('toast')).toContainText('Deleted “Expense 38”');
    await expect(third).toBeHidden();
  });

  await test.step('a swipe all the way deletes without a tap', async () => {
    await open(second);
    await swipe(second, { x: -250 });
    await expect(second).toBeHidden();
    await expect(tripTotal(mina)).toHaveText('390,000 KRW');
  });

  await test.step('a mouse can swipe too, and does not open the editor by it', async () => {
    await first.hover();
    await mina.page.mouse.down();
    await mina.page.mouse.move(60, (await first.boundingBox()).y + 30, { steps: 12 });
    await mina.page.mouse.up();
    await expect.poll(() => slide(first)).toBe(OPEN);
  });

  await test.step('no recycled row is open, and the place survives the editor', async () => {
    const last = expenseRow(mina, 'Expense 1');
    await mina.page.mouse.wheel(0, 5000);
    await expect(last).toBeInViewport();
    await expect(mina.button('Delete')).toBeHidden();
    await expect
      .poll(async () => new Set(await slides(mina.page.getByTestId('expense'))))
      .toEqual(new Set([0]));

    // Until the row that was open has slid shut, out of sight, a tap would only dismiss it.
    await mina.page.mouse.wheel(0, -5000);
    await expect(first).toBeInViewport();
    await expect(mina.button('Delete')).toBeHidden();
    await mina.page.mouse.wheel(0, 5000);
    await last.tap();
    await mina.button('Close').tap();
    await expect(last).toBeInViewport();
    await open(last);
  });
  await expect.poll(() => storedLedger(trip)).toHaveLength(39);
});

test('Undo restores the newest deletion first, unseen by the others', { tag }, async ({ person }) => {
  const { users, trip } = await seedGroup(['Mina', 'Jonas']);
  const [, twenty, thirty] = await seed.expenses(trip, [
    { title: 'Ten', amount: '10' },
    { title: 'Twenty', amount: '20' },
    { title: 'Thirty', amount: '30' },
  ]);
  const storedAs = async ({ id }) => (await stored.records(trip, 'expenses')).find((each) => each.id === id);
  const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
  await Promise.all([mina, jonas].map((phone) => phone.openTrip(trip, 'Expenses')));

  const endUndoTime = await pauseUndoTime(mina);
  await swipeAndDelete(expenseRow(mina, 'Ten'));
  await swipeAndDelete(expenseRow(mina, 'Twenty'));
  await expect(tripTotal(mina)).toHaveText('30 KRW');
  await mina.tab('Checklist').tap();
  await mina.button('Undo').tap();
  await mina.tab('Expenses').tap();
  await expect.poll(() => slide(expenseRow(mina, 'Twenty'))).toBe(0);
  await expect(tripTotal(mina)).toHaveText('50 KRW');
  await expect(mina.page.getByTestId('toast')).toContainText('Deleted “Ten”');
  expect(await storedLedger(trip)).toHaveLength(3);
  await endUndoTime();
  await expect(mina.button('Undo')).toBeHidden();
  await expect(tripTotal(jonas)).toHaveText('50 KRW');
  expect(await storedAs(twenty)).toMatchObject({ deleted: false, rev: twenty.rev });

  await test.step('from the editor, through another’s edit and out of the trip', async () => {
    await expenseRow(mina, 'Thirty').tap();
    await mina.button('Delete expense').tap();
    await seed.expenses(trip, [{ ...thirty, title: 'Ferry', rev: thirty.rev + 1 }]);
    await mina.button('Back').tap();
    await mina.button('Undo').tap();
    await mina.openTrip(trip, 'Expenses');
    await expect(expenseRow(mina, 'Ferry')).toContainText('30 KRW');
  });

  await test.step('anyone can restore what was not undone', async () => {
    await fromTripMenu(jonas, 'Recently deleted');
    await expect(jonas.page.getByTestId('deleted-expense')).toHaveText(/^Ten10 KRW\sDeleted by Mina/);
    await expectAccessible(jonas.page);
    await jonas.button('Restore Ten').tap();
    await expect(jonas.text('Nothing deleted')).toBeVisible();
    await expect(tripTotal(mina)).toHaveText('60 KRW');
  });

  await test.step('Undo works though someone else deleted the expense too', async () => {
    await swipeAndDelete(expenseRow(mina, 'Twenty'));
    await seed.expenses(trip, [
      { ...twenty, deleted: true, deletedBy: jonas.id, rev: twenty.rev + 1 },
      { title: 'Tea', amount: '3' },
    ]);
    await expect(tripTotal(mina)).toHaveText('43 KRW');
    await mina.button('Undo').tap();
    await expect(tripTotal(mina)).toHaveText('63 KRW');
    await expect.poll(() => storedAs(twenty)).toMatchObject({ deleted: false });
  });
});

test(
  'offline, an unsent expense can be undone, and a deletion outlives a kill',
  { tag },
  async ({ person }) => {
    const { users, trip } = await seedGroup(['Mina']);
    await seed.expenses(trip, [{ title: 'Hotel' }]);
    const mina = await person(users[0], { reducedMotion: 'reduce' });
    await mina.openTrip(trip, 'Expenses');
    await expect(tripTotal(mina)).toHaveText('10,000 KRW');

    await mina.goOffline();
    await pauseUndoTime(mina);
    await swipeAndDelete(expenseRow(mina, 'Hotel'));
    await expect(mina.text('No expenses yet')).toBeVisible();
    await mina.button('Undo').tap();
    for (const [title, amount] of Object.entries({ Taxi: '12', Tea: '3', Ferry: '20' }))
      await logExpense(mina, { title, amount });
    await expenseRow(mina, 'Taxi').tap();
    await mina.field('Amount').fill('14');
    await mina.button('Save').tap();
    await swipeAndDelete(expenseRow(mina, 'Ferry'));
    await mina.button('Undo').tap();
    await expect.poll(() => slide(expenseRow(mina, 'Ferry'))).toBe(0);
    await swipeAndDelete(expenseRow(mina, 'Tea'));

    await test.step('Delete takes a tap straight after a flick', async () => {
      const finger = await touch(expenseRow(mina, 'Hotel'));
      await finger.moveBy({ x: -150 });
      await finger.flick();
      await mina.button('Delete').tap();
      await expect(expenseRow(mina, 'Hotel')).toBeHidden();
    });

    await mina.restart();
    await mina.openTrip(trip, 'Expenses');
    await expect(tripTotal(mina)).toHaveText('34 KRW');
    await mina.goOnline();
    await expect.poll(() => storedLedger(trip)).toEqual(['Ferry 20', 'Taxi 14']);
  },
);
