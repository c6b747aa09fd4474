import {
  expenseRow,
  fillExpense,
  logExpense,
  saveEditor,
  seedGroup,
  storedLedger,
  tripTotal,
} from './steps/expenses';
import { chooseCurrency, fromTripMenu } from './steps/trips';
import { admin, expect, expectAccessible, pauseUndoTime, seed, stored, test } from './support';

const tag = '@expenses';
const understood = ({ page }) => page.getByTestId('understood');

test('expenses in two currencies add up exactly, by category and by day', { tag }, async ({ person }) => {
  const { users, trip } = await seedGroup(['Mina', 'Jonas']);
  const mina = await person(users[0]);
  await mina.openTrip(trip, 'Expenses');
  await expect(mina.text('No expenses yet')).toBeVisible();

  await mina.button('Add expense').tap();
  await expect(mina.field('Amount')).toBeFocused();
  await fillExpense(mina, { title: 'Taxi', amount: '10,000', category: 'Transport', date: '2020-05-01' });
  await expect(understood(mina)).toContainText('10,000 KRW');
  await mina.button('Save').dblclick();
  await expect(expenseRow(mina, 'Taxi')).toHaveText('TaxiTransport · You paid10,000 KRW');

  await logExpense(mina, {
    title: 'Lunch',
    amount: '10',
    currency: 'USD',
    rate: '1350',
    category: 'Food',
    payer: 'Jonas',
  });
  await expect(tripTotal(mina)).toHaveText('23,500 KRW');
  await expect(expenseRow(mina, 'Lunch')).toHaveText('LunchFood · Jonas paid10.00 USD13,500 KRW');

  await test.step('the next expense starts from the last currency and its rate', async () => {
    await mina.button('Add expense').tap();
    await fillExpense(mina, { title: 'Gum', amount: '2.01', category: 'Food' });
    await expect(understood(mina)).toHaveText('2.01 USD = 2,714 KRW · Last rate used on this trip');
    await chooseCurrency(mina, 'Currency', 'JPY');
    await expect(mina.field('Exchange rate')).toHaveValue('');
    await mina.field('Amount').press('Enter');
    await expect(mina.field('Exchange rate')).toBeFocused();
    await mina.button('Currency: JPY').tap();
    await expect(mina.page.getByRole('radio', { name: /^USD/ })).toBeInViewport();
    await mina.page.getByRole('radio', { name: /^USD/ }).tap();
    await saveEditor(mina);
    await expect(tripTotal(mina)).toHaveText('26,214 KRW');
    await expect(mina.text('16,214 KRW')).toBeVisible();
  });

  await mina.page.getByRole('checkbox', { name: 'Transport 10,000 KRW' }).tap();
  await expect(mina.page.getByTestId('expense')).toHaveText([/^Taxi/]);
  await expectAccessible(mina.page);
  await mina.button('Show all').tap();
  await expect(mina.page.getByTestId('expense')).toHaveCount(3);
  await expect.poll(() => storedLedger(trip)).toEqual(['Gum 2.01', 'Lunch 10', 'Taxi 10000']);
});

test('the editor names what is wrong, and keeps what was typed', { tag }, async ({ person }) => {
  const { users, trip } = await seedGroup(['Mina'], { currency: 'USD' });
  const mina = await person(users[0]);
  await mina.openTrip(trip, 'Expenses');
  const errors = mina.page.getByRole('alert');

  await mina.button('Add expense').tap();
  await mina.button('Save').tap();
  await expect(errors).toHaveText(['Enter an amount', 'Give the expense a title']);
  await expectAccessible(mina.page);
  await fillExpense(mina, { amount: '1', title: 'x'.repeat(61) });
  await expect(errors).toHaveText(['Use at most 60 characters']);
  await mina.field('Title').fill('Petra');
  for (const [amount, error] of [
    ['0', 'Enter an amount above zero'],
    ['1e3', 'Use only digits and a decimal mark'],
    ['-5', 'Enter an amount above zero'],
    ['1.2.3', 'Use one decimal mark, and group digits in threes'],
    ['100000000000', 'Enter an amount under 100,000,000,000'],
    ['12.345', 'USD takes at most 2 decimals'],
  ]) {
    await fillExpense(mina, { amount });
    await expect(errors).toHaveText([error]);
  }
  await fillExpense(mina, { currency: 'JOD' });
  await expect(errors).toHaveText(['Enter a rate']);
  await fillExpense(mina, { rate: '1,410' });
  await expect(errors).toHaveText(['1410 or 1.410? Type the one you mean']);

  await mina.button('Close').tap();
  await mina.button('Keep editing').tap();
  await fillExpense(mina, { rate: '1.41' });
  await expect(understood(mina)).toHaveText('12.345 JOD at 1.41 = 17.41 USD');
  await saveEditor(mina);
  await expect(expenseRow(mina, 'Petra')).toContainText('12.345 JOD');
  await expect(tripTotal(mina)).toHaveText('17.41 USD');
});

test('a German phone in Seoul and an American one in Honolulu agree', { tag }, async ({ person }) => {
  const { users, trip } = await seedGroup(['Jonas', 'Theo'], { currency: 'EUR' });
  const zones = ['Asia/Seoul', 'Pacific/Honolulu'];
  const [jonas, theo] = await Promise.all([
    person(users[0], { locale: 'de-DE', timezoneId: zones[0] }),
    person(users[1], { timezoneId: zones[1] }),
  ]);

  for (const [index, phone] of [jonas, theo].entries()) {
    await phone.openTrip(trip, 'Expenses');
    await phone.button('Add expense').tap();
    const localToday = new Date().toLocaleDateString('sv', { timeZone: zones[index] });
    await expect(phone.page.getByLabel('Date', { exact: true })).toHaveValue(localToday);
    await fillExpense(phone, {
      title: `Coffee ${index + 1}`,
      amount: '7,40',
      currency: 'USD',
      rate: '0,925',
      date: '2021-05-01',
    });
    await saveEditor(phone);
    await expect(phone.text(/^Sat, May 1/)).toBeVisible();
  }
  await expect(expenseRow(jonas, 'Coffee 2')).toContainText('7,40 USD6,85 EUR');
  await expect(expenseRow(theo, 'Coffee 1')).toContainText('7.40 USD6.85 EUR');

  await expenseRow(jonas, 'Coffee 2').tap();
  await expect(jonas.text(/^Added by Theo on/)).toBeVisible();
  await saveEditor(jonas);

  await test.step('two people edit one expense, and both changes hold', async () => {
    for (const phone of [jonas, theo]) await expenseRow(phone, 'Coffee 1').tap();
    await fillExpense(theo, { title: 'Beans', rate: '0.5' });
    await fillExpense(jonas, { amount: '1.234,56' });
    await saveEditor(jonas);
    await expect(theo.text(/^Jonas just changed this too/)).toBeVisible();
    await expect(theo.text(/^Last changed by Jonas on/)).toBeVisible();
    await saveEditor(theo);
    await expect.poll(() => storedLedger(trip)).toEqual(['Beans 1234.56', 'Coffee 2 7.4']);
    await expect(expenseRow(jonas, 'Beans')).toContainText('1.234,56 USD617,28 EUR');
  });

  const reopened = (await stored.records(trip, 'expenses')).find(({ title }) => title === 'Coffee 2');
  expect(reopened).toMatchObject({ rev: 1, rateToTrip: '0.925' });
});

test(
  'changing the trip’s currency converts all, even an expense queued offline',
  { tag },
  async ({ person }) => {
    const { users, trip } = await seedGroup(['Mina', 'Jonas']);
    await seed.expenses(trip, [
      { title: 'Taxi', amount: '10000' },
      { title: 'Lunch', amount: '10', currency: 'USD', rateToTrip: '1350' },
      { title: 'Fondue', amount: '40', currency: 'CHF', rateCurrency: 'CHF' },
    ]);
    const [mina, jonas] = await Promise.all(users.map((user) => person(user)));
    await Promise.all([mina, jonas].map((phone) => phone.openTrip(trip, 'Expenses')));
    await expect(tripTotal(jonas)).toHaveText('23,500 KRW');
    await jonas.goOffline();
    await logExpense(jonas, { title: 'Tea', amount: '5000', currency: 'KRW' });

    await fromTripMenu(mina, 'Edit trip');
    await chooseCurrency(mina, 'Trip currency', 'EUR');
    await mina.button('Save').tap();
    await expect(mina.text('Enter a rate')).toBeVisible();
    await mina.field('Exchange rate').fill('0.0007');
    await mina.button('Save').tap();
    await expect(tripTotal(mina)).toHaveText('16.45 EUR');
    await expect.poll(async () => (await stored.trip(trip)).currency).toBe('EUR');

    await expenseRow(jonas, 'Lunch').tap();
    await jonas.goOnline();
    await expect(understood(jonas)).toHaveText(
      '10.00 USD = 13,500 KRW = 9.45 EUR · By the trip’s rate from KRW',
    );
    await chooseCurrency(jonas, 'Currency', 'KRW');
    await expect(jonas.field('Exchange rate')).toHaveValue('');
    await chooseCurrency(jonas, 'Currency', 'USD');
    await saveEditor(jonas);
    for (const phone of [mina, jonas]) await expect(tripTotal(phone)).toHaveText('19.95 EUR');

    await test.step('an expense that no rate converts is flagged until it gets one', async () => {
      await mina.button('Leaves out 1 expense that needs a rate').tap();
      await expect(mina.page.getByTestId('expense')).toHaveText([/^Fondue.*40.00 CHFNeeds a rate$/]);
      await expenseRow(mina, 'Fondue').tap();
      await fillExpense(mina, { rate: '1.05' });
      await saveEditor(mina);
      await expect(tripTotal(mina)).toHaveText('61.95 EUR');
      await expect(mina.page.getByTestId('expense')).toHaveCount(4);
    });
  },
);

test(
  'a refused expense is rolled back and can be reopened, while the rest lands',
  { tag },
  async ({ person }) => {
    const { users, trip } = await seedGroup(['Mina']);
    const [guest] = await seed.guests(trip, [{ name: 'Hana' }]);
    const [hotel] = await seed.expenses(trip, [{ title: 'Hotel' }]);
    const mina = await person(users[0]);
    await mina.openTrip(trip, 'Expenses');
    await expect(mina.text('Include Hana in 1 earlier expense?')).toBeVisible();

    await mina.goOffline();
    await logExpense(mina, { title: 'Ferry', amount: '20', payer: 'Hana' });
    await expenseRow(mina, hotel.title).tap();
    await fillExpense(mina, { amount: '90' });
    await saveEditor(mina);
    // The server now knows of no such payer.
    await admin.db.doc(`trips/${trip.id}/guests/${guest.id}`).delete();
    await pauseUndoTime(mina);
    await mina.goOnline();

    await expect(mina.page.getByTestId('toast')).toContainText('“Ferry” was not saved');
    await expect(tripTotal(mina)).toHaveText('90 KRW');
    await mina.button('Reopen').tap();
    await expect(mina.field('Amount')).toHaveValue('20');
    await expect(mina.field('Title')).toHaveValue('Ferry');
    expect(await storedLedger(trip)).toEqual(['Hotel 90']);

    await seed.guests(trip, [guest]);
    await saveEditor(mina);
    await expect.poll(() => storedLedger(trip)).toEqual(['Ferry 20', 'Hotel 90']);
  },
);
