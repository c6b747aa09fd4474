import { readFile } from 'node:fs/promises';
import {
  choosePerson,
  expectBalances,
  expenseRow,
  fillExpense,
  openSplit,
  ownBalance,
  saveEditor,
  seedGroup,
  storedLedger,
  suggestions,
} from './steps/expenses';
import { fromTripMenu } from './steps/trips';
import { expect, expectAccessible, seed, stored, test } from './support';

const tag = '@balances';

test('a guest pays and owes, until a member takes their place', { tag }, async ({ person }) => {
  const { users, trip } = await seedGroup(['Mina', 'Jonas'], { currency: 'EUR' });
  await seed.expenses(trip, [{ title: 'Flat', amount: '90' }]);
  const jonas = await person(users[1]);
  await jonas.openTrip(trip, 'Expenses');

  await fromTripMenu(jonas, 'Members');
  await jonas.button(/^Add guest/).tap();
  await jonas.field('Name').fill(' mina ');
  await jonas.button('Save').tap();
  await expect(jonas.text(/^Someone on this trip has that name/)).toBeVisible();
  await jonas.field('Name').fill('Jo');
  await jonas.button('Save').tap();
  await jonas.page.getByTestId('guest').tap();
  await jonas.button('Rename').tap();
  await jonas.field('Name').fill('Joe');
  await jonas.button('Save').tap();
  await expect(jonas.page.getByTestId('guest')).toContainText('Joe');
  await jonas.button('Back').tap();

  await expect(ownBalance(jonas)).toContainText('You owe 45.00 EUR');
  await expect(jonas.text('Include Joe in 1 earlier expense?')).toBeVisible();
  await jonas.button('Include').tap();
  await expect(ownBalance(jonas)).toContainText('You owe 30.00 EUR');

  await jonas.button('Add expense').tap();
  await fillExpense(jonas, { title: 'Dinner', amount: '50', payer: 'Joe' });
  const sheet = await openSplit(jonas, 'Equally');
  await expect(sheet.getByText('16.67 EUR')).toHaveCount(2);
  await expect(sheet.getByText('16.66 EUR')).toHaveCount(1);
  await jonas.button('Done').tap();
  await saveEditor(jonas);
  await expect.poll(() => storedLedger(trip)).toEqual(['Dinner 50', 'Flat 90']);
  const expensesBefore = await stored.records(trip, 'expenses');

  await fromTripMenu(jonas, 'Members');
  await jonas.page.getByTestId('guest').tap();
  await jonas.button('Remove').tap();
  await expect(jonas.text(/^Joe is still owed 3.3[34] EUR/)).toBeVisible();
  await jonas.button('Cancel').tap();
  await jonas.page.getByTestId('guest').tap();
  await jonas.button('This is me').tap();
  await jonas.button('Take their place').tap();
  await expect(jonas.page.getByTestId('guest')).toContainText('Now Jonas (you)');
  await jonas.button('Back').tap();

  await expect(expenseRow(jonas, 'Dinner')).toContainText('You paid');
  await ownBalance(jonas).tap();
  await expectBalances(jonas, { Mina: '+20.00', Jonas: '−20.00' });
  await expect.poll(() => stored.records(trip, 'guests')).toMatchObject([{ claimedBy: jonas.id }]);
  expect(await stored.records(trip, 'expenses')).toEqual(expensesBefore);

  await jonas.page.getByTestId('balance').filter({ hasText: 'Jonas' }).tap();
  const lines = jonas.page.getByTestId('balance-line');
  await expect(lines.filter({ hasText: 'Dinner' })).toContainText('paid 50.00 · share 25.00+25.00');
  await expect(lines.filter({ hasText: 'Flat' })).toContainText('share 45.00−45.00');
  await expectAccessible(jonas.page);
  await jonas.button('Back').tap();

  await test.step('a payment that was not suggested can be recorded and changed', async () => {
    await jonas.button('Record a payment').tap();
    await jonas.button('Save').tap();
    const errors = jonas.page.getByRole('alert');
    await expect(errors).toHaveText(['Enter an amount', 'Choose a person']);
    await jonas.field('Amount').fill('5');
    await choosePerson(jonas, 'Paid to', 'Jonas');
    await expect(errors).toHaveText(['Choose two different people']);
    await choosePerson(jonas, 'Paid by', 'Mina');
    await expect(errors).toBeHidden();
    await saveEditor(jonas);
    await jonas.page.getByTestId('payment').tap();
    await jonas.field('Amount').fill('7,50');
    await saveEditor(jonas);
    await expectBalances(jonas, { Mina: '+27.50', Jonas: '−27.50' });
    await jonas.button('Back').tap();
  });

  await fromTripMenu(jonas, 'Members');
  await jonas.page.getByTestId('guest').tap();
  await jonas.button('Make a guest again').tap();
  await jonas.button('Back').tap();
  await expect(expenseRow(jonas, 'Dinner')).toContainText('Joe paid');
});

test(
  'going with an open balance warns, and a former member stays in the books',
  { tag },
  async ({ person }) => {
    const { users, trip } = await seedGroup(['Mina', 'Jonas', 'Priya'], { name: '부산/2027: "spring"?' });
    const [minaId, jonasId] = users.map(({ id }) => id);
    const shares = { [minaId]: 1, [jonasId]: 1 };
    await seed.expenses(trip, [
      { title: '돼지국밥', shares },
      { title: '=1+1', shares },
    ]);
    await seed.payments(
      trip,
      [minaId, jonasId].map((createdBy) => ({ fromId: jonasId, amount: '1000', createdBy })),
    );
    const [mina, jonas] = await Promise.all([person(users[0]), person(users[1])]);
    await Promise.all([mina, jonas].map((phone) => phone.openTrip(trip, 'Expenses')));

    await test.step('leaving a late joiner out is remembered', async () => {
      await expect(mina.text('Include Priya in 2 earlier expenses?')).toBeVisible();
      await mina.button('Leave out').tap();
      await seed.guests(trip, [{ name: 'Hana' }]);
      await mina.restart();
      await mina.openTrip(trip, 'Expenses');
      await expect(mina.text(/^Include .* earlier/)).toHaveText('Include Hana in 2 earlier expenses?');
    });

    await expect(ownBalance(jonas)).toContainText('You owe 8,000 KRW');
    await fromTripMenu(jonas, 'Leave trip');
    await expect(jonas.text(/^You still owe 8,000 KRW/)).toBeVisible();

    await fromTripMenu(mina, 'Members');
    await mina.page.getByTestId('member').filter({ hasText: 'Jonas' }).tap();
    await mina.button('Remove').tap();
    await expect(mina.text(/^Jonas still owes 8,000 KRW/)).toBeVisible();
    await mina.button('Remove').tap();
    await expect(mina.page.getByTestId('member')).toHaveCount(2);
    await mina.button('Back').tap();

    const downloading = mina.page.waitForEvent('download');
    await fromTripMenu(mina, 'Export as CSV');
    const download = await downloading;
    expect(download.suggestedFilename()).toBe('부산-2027-spring-expenses.csv');
    const csv = await readFile(await download.path(), 'utf8');
    expect(csv).toMatch(/^\ufeffDate,.*,Hana,Jonas,Mina,Priya\r\n.*,돼지국밥,.*\r\n.*,'=1\+1,/);

    await ownBalance(mina).tap();
    await mina.button('No, keep both').tap();
    await expect(mina.text('Same payment?')).toBeHidden();
    await expectBalances(mina, { Mina: '+8,000', Priya: '0', Hana: '0', Jonas: '−8,000' });
    await expect(mina.text('No longer on the trip')).toBeVisible();
    await expect(suggestions(mina)).toContainText(['Jonas pays you8,000 KRW']);
  },
);
