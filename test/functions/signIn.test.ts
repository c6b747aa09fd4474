import { DAY_MS, HOUR_MS, SIGN_IN_CODE_LIFE_MS, SIGN_IN_RESEND_MS } from '@wayhuddle/domain';
import { ProviderError } from '../../server/src/providers/types';
import { keyFor } from '../../server/src/store/rateLimits';
import { admin, newEmail, newId, seed, stored } from '../support/seed';
import { call, mailer, outcomeOf, skipTime, stopTime, times } from './server';

let email;
beforeEach(() => {
  email = newEmail();
});

const request = () => call(null, 'requestCode', { email });
const verify = (code) => call(null, 'verifyCode', { email, code });
const otherThan = (code, offset = 1) => String((Number(code) + offset) % 1_000_000).padStart(6, '0');

async function mailedCode() {
  await request();
  return mailer.send.mock.lastCall[1].text.match(/\d{6}/)[0];
}

test('a first sign-in makes the account and a blank profile', async () => {
  const { token, profile } = await verify(await mailedCode());
  expect(token).toEqual(expect.any(String));
  expect(profile).toMatchObject({ email, displayName: null, homeCurrency: null, blocked: {}, rev: 1 });
  expect(await stored.profile(profile)).toEqual(profile);
});

test('a later sign-in finds the same account, however the address and the code are typed', async () => {
  const user = await seed.user('Mina', { email });
  email = ` ${email.toUpperCase()} `;
  const code = await mailedCode();
  expect(mailer.send.mock.lastCall[0]).toBe(user.email);
  expect((await verify(` ${code.slice(0, 3)} ${code.slice(3)} `)).profile).toEqual(user);
});

test('an address that someone put on their own Auth user does not lead into their account', async () => {
  const squatter = await seed.user('Sam');
  await admin.auth.updateUser(squatter.id, { email });
  const { profile } = await verify(await mailedCode());
  expect(profile).toMatchObject({ email, displayName: null });
  expect(profile.id).not.toBe(squatter.id);

  ({ email } = squatter);
  expect((await verify(await mailedCode())).profile).toEqual(squatter);
});

test('known and unknown addresses get the same answer', async () => {
  expect(await request()).toEqual({ serverTime: expect.any(Number) });
  ({ email } = await seed.user('Mina'));
  expect(await request()).toEqual({ serverTime: expect.any(Number) });
});

test.each(['', 'mina', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  '%j is mailed nothing',
  async (typed) => {
    email = typed;
    expect(await outcomeOf(request())).toBe('invalid');
    expect(mailer.send).not.toHaveBeenCalled();
  },
);

test('neither the code nor the address is stored', async () => {
  const code = await mailedCode();
  const document = (await admin.db.doc(`signInCodes/${keyFor(email)}`).get()).data();
  expect(Object.keys(document).sort()).toEqual(['deleteAt', 'expiresAt', 'failures', 'hash', 'salt']);
  expect(document.hash.includes(code)).toBe(false);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const code = await mailedCode();
  const outcomes = await Promise.all(times(2, () => outcomeOf(verify(code))));
  expect(outcomes.sort()).toEqual(['expired-code', 'ok']);
});

test('a code works only for its own address', async () => {
  const code = await mailedCode();
  email = newEmail();
  expect(await outcomeOf(verify(code))).toBe('expired-code');
});

test('a code lasts ten minutes', async () => {
  const code = await mailedCode();
  skipTime(SIGN_IN_CODE_LIFE_MS * 0.9);
  expect(await outcomeOf(verify(otherThan(code)))).toBe('wrong-code');
  skipTime(SIGN_IN_CODE_LIFE_MS * 0.1);
  expect(await outcomeOf(verify(code))).toBe('expired-code');
});

test('the right code still works on the fifth try', async () => {
  const code = await mailedCode();
  for (const guess of times(4, () => otherThan(code))) await outcomeOf(verify(guess));
  expect(await outcomeOf(verify(code))).toBe('ok');
});

test('five tries hold under parallel guesses, and a new code starts afresh', async () => {
  const code = await mailedCode();
  const outcomes = await Promise.all(times(8, (index) => outcomeOf(verify(otherThan(code, index + 1)))));
  expect(outcomes.sort()).toEqual([...times(4, () => 'void-code'), ...times(4, () => 'wrong-code')]);
  expect(await outcomeOf(verify(code))).toBe('void-code');

  skipTime(SIGN_IN_RESEND_MS);
  expect(await outcomeOf(verify(await mailedCode()))).toBe('ok');
});

test('an address gets one code in 30 seconds, and is told how long to wait', async () => {
  await request();
  const { details } = await request().catch((error) => error);
  expect(details.reason).toBe('too-often');
  expect(details.retryAfterSec).toBeLessThanOrEqual(30);
  expect(details.message).toContain(`Try again in ${details.retryAfterSec} seconds.`);
  expect(mailer.send).toHaveBeenCalledTimes(1);
});

test('an address gets 5 codes an hour and 15 a day', async () => {
  const sentSoFar = [];
  for (const pause of [HOUR_MS, HOUR_MS, HOUR_MS, DAY_MS, 0]) {
    for (let attempt = 0; attempt < 6; attempt += 1) {
      await outcomeOf(request());
      skipTime(SIGN_IN_RESEND_MS);
    }
    sentSoFar.push(mailer.send.mock.calls.length);
    skipTime(pause);
  }
  expect(sentSoFar).toEqual([5, 10, 15, 15, 20]);
});

test('a network gets 100 codes an hour, whatever address it claims to forward for', async () => {
  const from = (network) =>
    outcomeOf(
      call(null, 'requestCode', { email: newEmail() }, { 'x-forwarded-for': `${newId()}, ${network}` }),
    );
  const network = newId();
  stopTime();
  for (let sent = 0; sent < 100; sent += 1) expect(await from(network)).toBe('ok');
  expect(await from(network)).toBe('too-often');
  expect(await from(newId())).toBe('ok');
});

test('a mail that fails is no refusal, uses up nothing, and leaves no code to guess', async () => {
  mailer.send.mockRejectedValueOnce(new ProviderError('The mail was not sent'));
  expect(await outcomeOf(request())).toBe('error: unavailable');
  expect(await outcomeOf(verify('123456'))).toBe('expired-code');
  expect(await outcomeOf(request())).toBe('ok');
});
