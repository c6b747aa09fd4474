import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { portOf } from '../../../test/providers/loopbackServer';
import { createProviders } from './createProviders';
import { ProviderError } from './types';

const mail = { subject: 'Hello', text: 'Plain words', html: '<p>Rich words</p>' };
const usualReplies = {
  EHLO: '250-test\r\n250 AUTH PLAIN',
  STARTTLS: '502 No encryption here',
  AUTH: '235 Welcome',
  MAIL: '250 OK',
  RCPT: '250 OK',
  DATA: '354 Go on',
  '.': '250 Queued',
};

function mailerAt(port, extra = {}) {
  const settings = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: `${port}`,
    SMTP_FROM: 'App <app@example.com>',
    ...extra,
  };
  return createProviders((name) => settings[name]).mailer;
}

async function mailServer(settings = {}, replies = usualReplies) {
  const heard = [];
  const server = createServer((socket) => {
    socket.write('220 test\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      heard.push(line);
      const answer = replies[line.split(' ')[0]];
      if (answer) socket.write(`${answer}\r\n`);
    });
  });
  return { heard, mailer: mailerAt(await portOf(server), settings) };
}

const commands = (heard, verb) => heard.filter((line) => line.startsWith(verb));

test('a mail goes to its one recipient, as text and as HTML', async () => {
  const { heard, mailer } = await mailServer();
  await mailer.send('mina@example.com', mail);
  expect(commands(heard, 'RCPT')).toEqual(['RCPT TO:<mina@example.com>']);
  expect(heard).toEqual(expect.arrayContaining(['From: App <app@example.com>', mail.text, mail.html]));
});

test('a comma does not make two recipients', async () => {
  const { heard, mailer } = await mailServer();
  await expect(mailer.send('mina@example.com,sam@example.com', mail)).rejects.toThrow(ProviderError);
  expect(commands(heard, 'RCPT')).toEqual([]);
});

test('the operator’s mail goes to REPORTS_EMAIL', async () => {
  const { heard, mailer } = await mailServer({ REPORTS_EMAIL: 'reports@example.com' });
  await mailer.sendToOperator(mail);
  expect(commands(heard, 'RCPT')).toEqual(['RCPT TO:<reports@example.com>']);
});

test('a password is never sent without encryption', async () => {
  const { heard, mailer } = await mailServer({ SMTP_USER: 'app', SMTP_PASSWORD: 'secret' });
  await expect(mailer.send('mina@example.com', mail)).rejects.toThrow(ProviderError);
  expect(commands(heard, 'AUTH')).toEqual([]);
});

test('a rejection is reported without the recipient', async () => {
  const { mailer } = await mailServer({}, { ...usualReplies, RCPT: '550 No mina@example.com here' });
  await expect(mailer.send('mina@example.com', mail)).rejects.toEqual(
    new ProviderError('The mail was not sent (EENVELOPE, SMTP reply 550)'),
  );
});

test('a server that never greets is given up on', async () => {
  const mailer = mailerAt(await portOf(createServer()));
  await expect(mailer.send('mina@example.com', mail)).rejects.toThrow('ETIMEDOUT');
});
