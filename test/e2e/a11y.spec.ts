import { logins } from '../../dev/sample/logins';
import { seedSample } from '../../dev/sample/seedSample';
import { holdForMenu, say, searchChat } from './steps/chat';
import { openItem } from './steps/checklist';
import { expenseRow, swipeAndDelete } from './steps/expenses';
import { searchPlaces, stopRow, toggleCompact } from './steps/itinerary';
import { createTrip, fromTripMenu, setUpProfile } from './steps/trips';
import {
  admin,
  expect,
  expectAccessible,
  lastCodeFor,
  newEmail,
  pauseUndoTime,
  seed,
  stored,
  test,
  untilDrawn,
  untilTripsAreFetched,
} from './support';
import type { Phone } from './support/phone';

const tag = '@a11y';
const stillPictures = { reducedMotion: 'reduce', locale: 'en-GB' } as const;

const looks = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 820, height: 1180 },
] as const;

/** Runs axe in light and dark. With SCREENSHOTS set to a folder, it also saves a picture of each look there. */
async function inspect({ page }: Phone, name: string) {
  const folder = process.env.SCREENSHOTS;
  for (const { colorScheme, width, height } of folder ? looks : looks.slice(0, 2)) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await untilDrawn(page);
    await test.step(`${name}, ${colorScheme} at ${width}`, () => expectAccessible(page));
    if (folder) await page.screenshot({ path: `${folder}/${name}-${colorScheme}-${width}.png` });
  }
  await page.setViewportSize(looks[0]);
}

/** The sample's logins are fixed, and a long-lived backend may hold them from an earlier run. */
async function seedSampleAfresh() {
  await admin.auth.deleteUsers(Object.keys(logins));
  for (const { id } of await stored.tripsOf(logins.mina)) await admin.db.doc(`trips/${id}`).delete();
  const namesakes = await admin.db.collection('users').where('email', '==', logins.mina.email).get();
  for (const { ref } of namesakes.docs) await ref.delete();
  await seedSample(seed);
}

test('every empty and error state passes axe', { tag }, async ({ phone }) => {
  test.slow();
  const [mina, email] = [await phone(stillPictures), newEmail()];
  await mina.field('E-mail').fill(email);
  await inspect(mina, 'sign-in');
  await mina.button('Send code').tap();
  await mina.button('Sign in').tap();
  await inspect(mina, 'code');
  await mina.field('Code').fill(await lastCodeFor(email));
  await mina.button('Continue').tap();
  await inspect(mina, 'profile-setup');
  await setUpProfile(mina, 'Maximiliane 김민아 Wolfeschlegel');
  await expect(mina.text('No trips yet')).toBeVisible();
  await inspect(mina, 'trips-empty');
  for (const [opener, save, name] of [
    ['Join with code', 'Join', 'join'],
    ['New trip', 'Save', 'trip-editor'],
  ]) {
    await mina.button(opener).tap();
    await mina.button(save).tap();
    await inspect(mina, name);
    await mina.button('Close').tap();
  }

  await mina.goOffline();
  await createTrip(mina, '서울에서 후쿠오카까지 and all the way back again');
  for (const tab of ['Chat', 'Itinerary', 'Checklist', 'Expenses'] as const) {
    await mina.tab(tab).tap();
    await inspect(mina, `${tab.toLowerCase()}-empty`);
  }
  for (const screen of ['Balances', 'Recently deleted', 'Members']) {
    await fromTripMenu(mina, screen);
    await inspect(mina, `${screen.toLowerCase().replace(' ', '-')}-empty`);
    await mina.button('Back').tap();
  }
  await mina.button('Back').tap();
  await inspect(mina, 'trips-offline');
});

test('every screen of the sample trip passes axe', { tag }, async ({ phone }) => {
  test.slow();
  await seedSampleAfresh();
  const mina = await phone(stillPictures);
  async function visit(name: string, open: Promise<unknown>, ...waysBack: string[]) {
    await open;
    await inspect(mina, name);
    for (const label of waysBack) await mina.button(label).tap();
  }

  await mina.signIn(logins.mina.email);
  await untilTripsAreFetched(mina);
  await visit('trips', expect(mina.page.getByLabel('3 unread')).toBeVisible());
  await visit('settings', mina.button('Settings').tap());
  await visit('dialog', mina.button('Delete account').tap(), 'Cancel');
  await visit('profile-editor', mina.button(/^Home currency/).tap());
  await visit('currencies', mina.button(/^Home currency:/).tap(), 'Dismiss', 'Close', 'Back');

  await visit('chat', mina.openTrip({ name: 'Seoul to Fukuoka' }));
  await visit('message-menu', holdForMenu(mina, mina.text('Who has the adapter?')), 'Dismiss');
  await visit('pins', mina.button(/^Pinned/).tap(), 'Dismiss');
  await visit('search', searchChat(mina, 'dinner'));
  await visit('poll', mina.page.getByTestId('found-message').tap());
  await visit('poll-editor', mina.button('Start a poll').tap(), 'Close');
  await visit('trip-menu', mina.button('Trip menu').tap(), 'Members');
  await visit('members', expect(mina.page.getByTestId('invite-code')).toBeVisible(), 'Back');

  await visit('itinerary', mina.tab('Itinerary').tap());
  await visit('itinerary-compact', toggleCompact(mina));
  await visit('stop-editor', stopRow(mina, 'Painted lanes walk').tap());
  await searchPlaces(mina, 'Busan');
  await visit(
    'places',
    expect(mina.page.getByTestId('place-result').first()).toBeVisible(),
    'Dismiss',
    'Close',
  );

  await visit('expenses', mina.tab('Expenses').tap());
  await visit('expense-editor', expenseRow(mina, 'Ramen stalls').tap());
  await visit('split', mina.button(/^Split:/).tap(), 'Dismiss', 'Close');
  await visit('recently-deleted', fromTripMenu(mina, 'Recently deleted'), 'Back');
  await visit('balances', fromTripMenu(mina, 'Balances'));
  await visit('person-balance', mina.page.getByTestId('balance').first().tap(), 'Back');
  await visit(
    'payment-editor',
    mina
      .button(/^Mark paid/)
      .first()
      .tap(),
    'Close',
    'Back',
  );

  await visit('checklist', mina.tab('Checklist').tap());
  await visit('item-editor', openItem(mina, 'Passport'), 'Close');

  await mina.goOffline();
  await mina.tab('Chat').tap();
  await visit('chat-offline', say(mina, 'No signal down here, see you at exit 10'));
  await mina.tab('Expenses').tap();
  await pauseUndoTime(mina);
  await visit('undo', swipeAndDelete(expenseRow(mina, 'Market breakfast')));
});
