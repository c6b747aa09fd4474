import { createProviders } from './createProviders';
import { checkedSettings } from './settings';

test('a missing setting fails only when it is used, and by name', async () => {
  const { mailer, places, router } = createProviders(() => undefined);
  const mail = { subject: 'Hello', text: 'Hello' };
  await expect(mailer.send('mina@example.com', mail)).rejects.toThrow('SMTP_HOST is missing');
  await expect(mailer.sendToOperator(mail)).rejects.toThrow('REPORTS_EMAIL is missing');
  await expect(places.find({ query: 'Seoul' })).rejects.toThrow('PHOTON_URL is missing');
  await expect(router.route({ lat: 0, lng: 0 }, { lat: 1, lng: 1 })).rejects.toThrow(
    'OSRM_CAR_URL is missing',
  );
});

test.each([
  ['SMTP_FROM', ' ', 'is missing'],
  ['SMTP_PORT', 'smtp', 'must be a port number'],
  ['SMTP_PORT', '70000', 'must be a port number'],
  ['REPORTS_EMAIL', 'a@example.com, b@example.com', 'must be one e-mail address'],
  ['PHOTON_URL', 'photon.example.com', 'must be an http or https address'],
  ['OSRM_FOOT_URL', 'https://user:secret@example.com', 'must hold no password and no query'],
])('%s set to %j %s', (name, value, complaint) => {
  expect(() => checkedSettings(() => value)(name)).toThrow(`The setting ${name} ${complaint}`);
});
