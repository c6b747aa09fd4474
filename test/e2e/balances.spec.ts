import {
  expectBalances,
  fillExpense,
  logExpense,
  markPaid,
  openSplit,
  ownBalance,
  saveEditor,
  seedGroup,
  suggestions,
  swipeAndDelete,
  tripTotal,
} from './steps/expenses';
import { expect, expectAccessible, pauseUndoTime, test } from './support';

test(
  'four people spend in three currencies, partly offline, and settle up',
  { tag: '@balances' },
  async ({ person }) => {
    test.slow();
    const { users, trip } = await seedGroup(['Mina', 'Jonas', 'Priya', 'Theo']);
    const phones = await Promise.all(users.map((user) => person(user)));
    const [mina, jonas, priya, theo] = phones;
    for (const phone of phones) {
      await phone.openTrip(trip, 'Expenses');
      await expect(phone.text('No expenses yet')).toBeVisible();
    }
    await priya.goOffline();
    await theo.goOffline();

    await logExpense(mina, { title: 'Hanok', amount: '400,000' });

    await test.step('Jonas splits dollars by shares', async () => {
      await jonas.button('Add expense').tap();
      await fillExpense(jonas, { title: 'Tour', amount: '100', currency: 'USD', rate: '1350' });
      const sheet = await openSplit(jonas, 'By shares');
      await jonas.button('One share more for Theo').tap();
      await expect(sheet.getByTestId('sharer')).toContainText(['27,000', '27,000', '27,000', '54,000']);
      await expectAccessible(jonas.page);
      await jonas.button('Done').tap();
      await saveEditor(jonas);
    });

    await test.step('Priya splits yen by exact amounts', async () => {
      await priya.button('Add expense').tap();
      await fillExpense(priya, { title: 'Ramen', amount: '5000', currency: 'JPY', rate: '9' });
      await openSplit(priya, 'By amounts');
      await priya.field('Priya (you)').fill('2,000');
      await priya.button('Done').tap();
      await expect(priya.page.getByRole('alert')).toHaveText('3,000 JPY left to assign');
      await priya.field('Jonas').fill('3000');
      await priya.button('Done').tap();
      await fillExpense(priya, { amount: '6000' });
      await priya.button('Save').tap();
      await expect(priya.text('1,000 JPY left to assign')).toBeInViewport();
      await priya.button('Dismiss').tap();
      await expect(priya.page.getByRole('dialog')).toBeHidden();
      await expect(priya.text('The parts add up to less than the amount')).toBeVisible();
      await fillExpense(priya, { amount: '5000' });
      await saveEditor(priya);
    });

    await test.step('Theo splits between chosen people', async () => {
      await theo.button('Add expense').tap();
      await fillExpense(theo, { title: 'Taxi', amount: '20000' });
      const sheet = await openSplit(theo, 'Equally');
      await sheet.getByRole('checkbox', { name: 'Everyone' }).tap();
      await theo.button('Done').tap();
      await expect(sheet.getByRole('alert')).toHaveText('Choose at least one person to share it');
      for (const name of ['Theo', 'Priya']) await sheet.getByRole('checkbox', { name }).tap();
      await theo.button('Done').tap();
      await expect(theo.button('Split: Equally between you and Priya')).toBeVisible();
      await saveEditor(theo);
      await expect(ownBalance(theo)).toContainText('You are owed 10,000 KRW');
    });

    await priya.goOnline();
    await theo.goOnline();
    await expect(ownBalance(theo)).toContainText('You owe 144,000 KRW');
    for (const phone of phones) {
      await expect(tripTotal(phone)).toHaveText('600,000 KRW');
      await ownBalance(phone).tap();
      await expectBalances(phone, {
        Mina: '+273,000',
        Jonas: '−19,000',
        Priya: '−110,000',
        Theo: '−144,000',
      });
    }
    await expect(mina.text('Settle up in 3 payments')).toBeVisible();

    await test.step('a part payment leaves the rest, and has the same swipe and Undo', async () => {
      await markPaid(priya, 'You pay Mina', '10,000');
      const rest = suggestions(priya).filter({ hasText: 'You pay Mina' });
      await expect(rest).toContainText('100,000 KRW');
      await pauseUndoTime(priya);
      await swipeAndDelete(priya.page.getByTestId('payment'));
      await expect(rest).toContainText('110,000 KRW');
      await priya.button('Undo').tap();
      await expect(rest).toContainText('100,000 KRW');
      await markPaid(priya, 'You pay Mina');
    });
    await expect(suggestions(jonas)).toHaveCount(2);
    await markPaid(jonas, 'You pay Mina');

    await test.step('payer and receiver both mark one payment', async () => {
      await expect(suggestions(theo)).toHaveCount(1);
      await theo.goOffline();
      await markPaid(theo, 'You pay Mina');
      await expect(suggestions(mina)).toHaveText([/Theo pays you144,000 KRW/]);
      await mina.button('Mark paid').tap();
      await theo.goOnline();
      await expect(mina.text('Theo just marked 144,000 KRW of this as paid.')).toBeVisible();
      await saveEditor(mina);
      for (const phone of [mina, theo]) await expect(phone.text('Same payment?')).toBeVisible();
      await expectAccessible(mina.page);
      await mina.button('Yes, count it once').tap();
    });

    for (const phone of phones) {
      await expect(phone.text('All settled')).toBeVisible();
      await expect(phone.text('Same payment?')).toBeHidden();
    }
    await mina.button('Back').tap();
    await expect(tripTotal(mina)).toHaveText('600,000 KRW');
    await expect(ownBalance(mina)).toContainText('You are settled up');
  },
);
