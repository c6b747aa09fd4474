import { dialogButton, everythingStored, fromTripMenu, generateInvite, joinWith } from './steps/trips';
import { expect, seed, stored, test } from './support';

const tag = '@members';

test('an invitation is shared, pasted whole, used again and revoked', { tag }, async ({ person }) => {
  const [mina, jonas] = await Promise.all([person('Mina'), person('Jonas')]);
  const trip = await seed.trip([mina], { name: 'WEEKENDS 2345-6789' });
  const expired = await seed.invite(await seed.trip([await seed.user('Theo')]), {
    expiresAt: Date.now() - 1000,
  });
  await mina.openTrip(trip);
  const code = await generateInvite(mina);
  await expect(mina.text(/^Works until .* at \d+:\d\d\s[AP]M$/)).toBeVisible();
  await mina.button('Share').tap();
  await expect(mina.text('Copied')).toBeVisible();
  const invitation = await mina.page.evaluate(() => navigator.clipboard.readText());

  await joinWith(jonas, 'OOOO-1111');
  await expect(jonas.text(/never 0, O, 1, I or L/)).toBeVisible();
  for (const [typed, answer] of [
    ['zzzz zzzz', /No trip has that code/],
    [expired.code, /That code has expired/],
    [invitation, /2 members/],
  ] as const) {
    await jonas.field('Invite code').fill(typed);
    await jonas.button('Join').tap();
    await expect(jonas.text(answer)).toBeVisible();
  }
  await expect(mina.page.getByTestId('member')).toHaveText([/Mina \(you\)Owner/, /JonasMember/]);

  await jonas.button('Back').tap();
  await joinWith(jonas, ` ${code.toLowerCase()} `);
  await expect(jonas.tab('Chat')).toBeVisible();

  await mina.button('Revoke').tap();
  await dialogButton(mina, 'Revoke').tap();
  await expect(mina.button('Generate invite code')).toBeVisible();
  expect(await stored.document(`invites/${code.replace('-', '')}`)).toMatchObject({ revoked: true });

  await mina.goOffline();
  await expect(mina.text(/^Needs connection/)).toBeVisible();
});

test(
  'someone removed in the middle of an edit is told, and the trip leaves their device',
  { tag },
  async ({ person }) => {
    const [mina, jonas] = await Promise.all([person('Mina'), person('Jonas')]);
    const trip = await seed.trip([mina, jonas]);
    await seed.invite(trip);
    await jonas.openTrip(trip, 'Itinerary');
    await jonas.button('Add stop').tap();
    await jonas.field('Title').fill('Half-typed');

    await mina.openTrip(trip);
    await fromTripMenu(mina, 'Members');
    await expect(mina.page.getByTestId('invite-code')).toBeVisible();
    await mina.text('Jonas').tap();
    await mina.button('Remove').tap();
    await expect(mina.text('Remove Jonas?')).toBeVisible();
    await dialogButton(mina, 'Remove').tap();
    await expect(mina.text('1 person')).toBeVisible();
    await expect(mina.button('Generate invite code')).toBeEnabled();

    await expect(jonas.text(`You are no longer in “${trip.name}”`)).toBeVisible();
    await jonas.button('OK').tap();
    await expect(jonas.text('No trips yet')).toBeVisible();
    await expect.poll(() => everythingStored(jonas)).not.toContain(trip.id);
  },
);

test(
  'an owner hands the trip over before leaving, and the last one deletes it',
  { tag },
  async ({ person }) => {
    const [mina, jonas] = await Promise.all([person('Mina'), person('Jonas')]);
    const trip = await seed.trip([mina, jonas]);
    await mina.openTrip(trip);
    await fromTripMenu(mina, 'Leave trip');
    await mina.button('Open Members').tap();
    await mina.text('Jonas').tap();
    await mina.button('Make owner').tap();
    await expect(mina.text('Make Jonas the owner?')).toBeVisible();
    await dialogButton(mina, 'Make owner').tap();
    await expect(mina.page.getByTestId('member')).toHaveText([/Mina \(you\)Member/, /JonasOwner/]);

    await mina.button('Back').tap();
    await fromTripMenu(mina, 'Leave trip');
    await dialogButton(mina, 'Leave trip').tap();
    await expect(mina.text('No trips yet')).toBeVisible();
    await expect(mina.text(/You are no longer in/)).toBeHidden();

    await jonas.openTrip(trip);
    await expect(jonas.text(/1 member$/)).toBeVisible();
    await fromTripMenu(jonas, 'Leave trip');
    await expect(jonas.text(/You are its only member/)).toBeVisible();
    await dialogButton(jonas, 'Delete trip').tap();
    await expect(jonas.text('No trips yet')).toBeVisible();
    expect(await stored.trip(trip)).toMatchObject({ deleted: true, memberIds: [] });
  },
);
