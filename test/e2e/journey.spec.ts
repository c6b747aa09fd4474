import { expectInOrder, message, say } from './steps/chat';
import { addItems, checklistProgress, tickBox } from './steps/checklist';
import { logExpense, tripTotal } from './steps/expenses';
import { addStop, wayTo } from './steps/itinerary';
import { createTrip, generateInvite, joinWith, setUpProfile } from './steps/trips';
import { expect, newEmail, stored, test } from './support';
import type { Phone } from './support/phone';

const tag = '@journey';
const trip = { name: 'Busan by the sea' };

async function planFirstDay(phone: Phone) {
  await say(phone, 'Fish market first?');
  await phone.tab('Itinerary').tap();
  await addStop(phone, { title: 'Breakfast', start: '09:00', place: 'Jagalchi Market' });
  await addStop(phone, { title: 'Painted lanes', start: '11:00', place: 'Gamcheon Culture Village' });
  await phone.tab('Expenses').tap();
  await logExpense(phone, { title: 'Flat', amount: '140000' });
  await phone.tab('Checklist').tap();
  await addItems(phone, ['Adapter', 'Sunscreen']);
}

async function expectTrip(phone: Phone, { chat, stop, total, progress }) {
  await phone.tab('Chat').tap();
  await expectInOrder(phone, chat);
  await phone.tab('Itinerary').tap();
  await expect(phone.page.getByTestId('stop').filter({ hasText: stop })).toBeVisible();
  await phone.tab('Expenses').tap();
  await expect(tripTotal(phone)).toHaveText(total);
  await phone.tab('Checklist').tap();
  await expect(checklistProgress(phone)).toHaveText(progress);
}

async function workInEveryTab(phone: Phone) {
  await phone.tab('Chat').tap();
  await say(phone, 'In the tunnel');
  await phone.tab('Itinerary').tap();
  await addStop(phone, { title: 'Lunch', start: '13:00' });
  await phone.tab('Expenses').tap();
  await logExpense(phone, { title: 'Metro', amount: '3200' });
  await phone.tab('Checklist').tap();
  await addItems(phone, ['Towel']);
  await tickBox(phone, 'Towel').tap();
  await expect(tickBox(phone, 'Towel')).toBeChecked();
}

test(
  'two people plan a trip, and one carries on through an outage and a restart',
  { tag },
  async ({ phone }) => {
    const [mina, jonas] = await Promise.all([phone(), phone()]);
    for (const [name, each] of Object.entries({ Mina: mina, Jonas: jonas })) {
      await each.signIn(newEmail());
      await setUpProfile(each, name);
    }
    await createTrip(mina, trip.name, 'KRW');
    await joinWith(jonas, await generateInvite(mina));
    await expect(jonas.text('Say hello to your group')).toBeVisible();
    await mina.button('Back').tap();
    await planFirstDay(mina);
    await expectTrip(jonas, {
      chat: ['Fish market first?'],
      stop: 'Breakfast',
      total: '140,000 KRW',
      progress: '0/2',
    });
    await jonas.tab('Itinerary').tap();
    await expect(wayTo(jonas, 'Painted lanes')).toContainText('by car');

    await jonas.goOffline();
    await workInEveryTab(jonas);
    await jonas.restart();
    await expect(jonas.text('Offline · 1 message and 4 changes will send when you reconnect')).toBeVisible();
    await jonas.openTrip(trip, 'Itinerary');
    await expect(wayTo(jonas, 'Painted lanes')).toContainText('by car');
    await expectTrip(jonas, {
      chat: ['Fish market first?', 'In the tunnel'],
      stop: 'Lunch',
      total: '143,200 KRW',
      progress: '1/3',
    });

    await tickBox(mina, 'Adapter').tap();
    await mina.tab('Chat').tap();
    await say(mina, 'Where are you?');
    await expect(message(mina, 'Where are you?')).not.toContainText('sending');
    await jonas.goOnline();
    const chat = ['Fish market first?', 'Where are you?', 'In the tunnel'];
    for (const each of [mina, jonas])
      await expectTrip(each, { chat, stop: 'Lunch', total: '143,200 KRW', progress: '2/3' });
  },
);

test('a trip made and filled offline reaches a friend whole', { tag }, async ({ person }) => {
  const [mina, jonas] = await Promise.all([person('Mina'), person('Jonas')]);
  await mina.goOffline();
  await createTrip(mina, trip.name, 'KRW');
  await workInEveryTab(mina);
  await mina.restart();
  await mina.openTrip(trip);
  const whole = { chat: ['In the tunnel'], stop: 'Lunch', total: '3,200 KRW', progress: '1/1' };
  await expectTrip(mina, whole);
  expect(await stored.tripsOf(mina)).toEqual([]);

  await mina.goOnline();
  await joinWith(jonas, await generateInvite(mina));
  await expectTrip(jonas, whole);
});
