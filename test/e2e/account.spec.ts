import { createTrip, dialogButton, everythingStored, setUpProfile } from './steps/trips';
import { admin, expect, lastCodeFor, mailsTo, newEmail, seed, stored, test } from './support';
import { keyFor } from '../../server/src/store/rateLimits';

const tag = '@account';

test('signing in explains each thing that goes wrong, and keeps the address', { tag }, async ({ phone }) => {
  const email = newEmail();
  const mina = await phone();
  await mina.page.clock.install();

  await mina.field('E-mail').fill('mina@example.com, jonas@example.com');
  await mina.button('Send code').tap();
  await expect(mina.text(/Enter one e-mail address/)).toBeVisible();

  const asTyped = email.toUpperCase();
  await mina.field('E-mail').fill(asTyped);
  mina.network.cut();
  await mina.button('Send code').tap();
  await expect(mina.text(/Needs connection/)).toBeVisible();
  await expect(mina.field('E-mail')).toHaveValue(asTyped);
  mina.network.restore();
  await mina.button('Try again').tap();
  await expect(mina.button(/^Resend in \d+ s$/)).toBeDisabled();

  const code = await lastCodeFor(email);
  for (let guess = 1; guess <= 5; guess++) {
    await mina.field('Code').fill(String((Number(code) + guess) % 1e6).padStart(6, '0'));
    await expect(mina.text(guess < 5 ? /That code is not right/ : /Too many wrong tries/)).toBeVisible();
  }

  async function resend() {
    await admin.db.doc(`rateLimits/codesPerAddress_${keyFor(email)}`).delete();
    await mina.page.clock.fastForward('00:31');
    await mina.button('Resend').tap();
    await expect(mina.field('Code')).toHaveValue('');
  }
  await resend();
  await admin.db.doc(`signInCodes/${keyFor(email)}`).update({ expiresAt: new Date(Date.now() - 1000) });
  await mina.field('Code').fill(await lastCodeFor(email));
  await expect(mina.text(/That code has expired/)).toBeVisible();

  await resend();
  expect(await mailsTo(email)).toHaveLength(3);
  await mina.field('Code').fill((await lastCodeFor(email)).replace(/^(...)/, ' $1 '));
  await expect(mina.text('Set up your profile')).toBeVisible();
});

test('profile setup resumes, and starts from the region’s currency', { tag }, async ({ phone }) => {
  const email = newEmail();
  const mina = await phone({ locale: 'ko-KR' });
  await mina.signIn(email);
  await mina.restart();
  await expect(mina.button(/^Home currency: KRW/)).toBeVisible();

  await setUpProfile(mina, '   ');
  await expect(mina.text('Enter a name')).toBeVisible();
  await setUpProfile(mina, '민'.repeat(31));
  await expect(mina.text('Use at most 30 characters')).toBeVisible();
  await setUpProfile(mina, ' 민아 ');
  await mina.button('New trip').tap();
  await expect(mina.button(/^Trip currency: KRW/)).toBeVisible();

  const [profile] = (await admin.db.collection('users').where('email', '==', email).get()).docs;
  await expect
    .poll(() => stored.profile(profile))
    .toMatchObject({ displayName: '민아', homeCurrency: 'KRW', termsAcceptedAt: expect.any(Number) });
});

test('a name changed offline reaches the others in every trip', { tag }, async ({ person }) => {
  const users = [await seed.user('Mina'), await seed.user('Jonas')];
  const trips = [await seed.trip(users), await seed.trip(users, { name: 'Lisbon' })];
  const mina = await person(users[0]);
  await mina.goOffline();
  await mina.button('Settings').tap();
  await mina.button(/^Display name/).tap();
  await mina.field('Display name').fill('Mina Park');
  await mina.button('Save').tap();
  await expect(mina.text('Mina Park')).toBeVisible();
  await expect(mina.text('Offline · 1 change will send when you reconnect')).toBeVisible();

  await mina.goOnline();
  for (const trip of trips) {
    await expect.poll(async () => (await stored.trip(trip)).people[mina.id]).toBe('Mina Park');
  }
});

test(
  'signing out warns of what is unsent, and leaves nothing for the next account',
  { tag },
  async ({ person }) => {
    const [mina, jonas] = await Promise.all([person('Mina'), seed.user('Jonas')]);
    await expect(mina.text('No trips yet')).toBeVisible();
    await mina.goOffline();
    await createTrip(mina, 'Secret getaway');
    await mina.button('Back').tap();
    await mina.button('Settings').tap();
    await mina.button('Sign out').tap();
    await dialogButton(mina, 'Sign out').tap();
    await expect(mina.text('1 change could not be sent')).toBeVisible();
    await mina.button('Sign out anyway').tap();
    await expect(mina.field('E-mail')).toBeVisible();
    await expect.poll(() => everythingStored(mina)).not.toMatch(new RegExp(`Secret getaway|${mina.id}`));

    await mina.goOnline();
    await mina.signIn(jonas.email);
    await expect(mina.text('No trips yet')).toBeVisible();
    expect([...(await stored.tripsOf(mina)), ...(await stored.tripsOf(jonas))]).toEqual([]);
  },
);

test('what is waiting outlasts a session that the server ends', { tag }, async ({ person }) => {
  const mina = await person('Mina');
  await expect(mina.text('No trips yet')).toBeVisible();
  await mina.goOffline();
  await createTrip(mina, 'Lisbon');
  await admin.auth.updateUser(mina.id, { disabled: true });
  await mina.page.goto('about:blank');
  await mina.goOnline();
  await mina.restart();
  await expect(mina.text(/same address to send the 1 change still waiting/)).toBeVisible();
  await mina.button('OK').tap();
  expect(await stored.tripsOf(mina)).toEqual([]);

  await admin.auth.updateUser(mina.id, { disabled: false });
  await mina.signIn(mina.email);
  await expect(mina.text('Lisbon')).toBeVisible();
  await expect.poll(() => stored.tripsOf(mina)).toMatchObject([{ name: 'Lisbon' }]);
});

test('deleting the account hands the trip on and clears the device', { tag }, async ({ person }) => {
  const users = [await seed.user('Mina'), await seed.user('Jonas')];
  const trip = await seed.trip(users);
  await seed.messages(trip, [{ text: 'My door code is 4711' }]);
  const mina = await person(users[0]);
  await mina.button('Settings').tap();

  async function deleteAccount() {
    await mina.button('Delete account').tap();
    await dialogButton(mina, 'Delete account').tap();
  }
  await mina.goOffline();
  await deleteAccount();
  await expect(mina.text(/Needs connection/)).toBeVisible();
  await mina.goOnline();
  await deleteAccount();

  await expect(mina.field('E-mail')).toBeVisible();
  expect(await everythingStored(mina)).not.toContain(trip.id);
  expect(await stored.trip(trip)).toMatchObject({
    ownerId: users[1].id,
    people: { [mina.id]: 'Former member' },
  });
  expect(await stored.records(trip, 'messages')).toMatchObject([{ text: '' }]);
});

test('a second browser tab waits until the first is closed', { tag }, async ({ person }) => {
  const mina = await person('Mina');
  const secondTab = await mina.context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText(/open in another tab/)).toBeVisible();
  await mina.page.close();
  await expect(secondTab.getByText('No trips yet')).toBeVisible();
});
