import { callInputs, refusalDetailsSchema } from '@wayhuddle/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { backend } from '../support/backend';
import { lastCodeFor, mailsTo } from '../support/inbox';
import { at, newEmail, newId, seed } from '../support/seed';
import { placeFinder } from '../support/standIns';

// The client SDK calls the bundled functions in the emulator, which use the real SMTP, Photon and OSRM clients.
let app;
beforeEach(() => {
  app = initializeApp({ projectId: backend.projectId, apiKey: 'any' }, newId());
  connectAuthEmulator(getAuth(app), `http://${backend.host}:${backend.authPort}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), backend.host, backend.functionsPort);
});
afterEach(() => deleteApp(app));

const call = async (name, input = {}) => (await httpsCallable(getFunctions(app), name)(input)).data;

async function signIn(email = newEmail()) {
  await call('requestCode', { email });
  const { token, profile } = await call('verifyCode', { email, code: await lastCodeFor(email) });
  await signInWithCustomToken(getAuth(app), token);
  return profile;
}

test('a mailed code signs a person in', async () => {
  const { id, email } = await signIn();
  expect(getAuth(app).currentUser).toMatchObject({ uid: id, email: null });
  const withCode = expect.stringContaining(await lastCodeFor(email));
  expect(await mailsTo(email)).toMatchObject([{ subject: withCode, text: withCode, html: withCode }]);
});

test.each(Object.keys(callInputs).filter((name) => !['requestCode', 'verifyCode'].includes(name)))(
  '%s needs a sign-in, and says so without a refusal',
  async (name) => {
    await expect(call(name)).rejects.toMatchObject({ code: 'functions/unauthenticated', details: undefined });
  },
);

test('a refusal arrives with its details', async () => {
  const { email } = await signIn();
  const { details } = await call('requestCode', { email }).catch((error) => error);
  expect(refusalDetailsSchema.parse(details)).toMatchObject({
    reason: 'too-often',
    retryAfterSec: expect.any(Number),
  });
});

test('a place that is found can be routed to', async () => {
  const { id } = await signIn();
  const { places, attribution } = await call('placeSearch', { query: 'Busan' });
  expect(attribution).toBe('© OpenStreetMap contributors');
  expect(places[0]).toMatchObject({ countryCode: 'KOR', timeZone: 'Asia/Seoul' });

  const trip = await seed.trip([{ id, displayName: 'Mina' }]);
  const ends = { from: { ...at('Gyeongbokgung Palace'), stopId: 'a' }, to: { ...places[0], stopId: 'b' } };
  expect(await call('travelTime', { tripId: trip.id, ...ends, afresh: false })).toMatchObject({
    leg: { state: 'ok', mode: 'car' },
    serverTime: expect.any(Number),
  });
});

test('a provider’s failure arrives without a refusal', async () => {
  await signIn();
  const query = newId();
  const recover = await placeFinder.answer(query, 500);
  const error = await call('placeSearch', { query }).catch((failure) => failure);
  await recover();
  expect(error).toMatchObject({ code: 'functions/unavailable', details: undefined });
});
