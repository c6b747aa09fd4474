import { createTransport } from 'nodemailer';
import { PROVIDER_DEADLINE_MS } from './http';
import type { Setting } from './settings';
import { type Mail, type Mailer, ProviderError } from './types';

const IMPLICIT_TLS_PORT = 465;

function transport(setting: Setting) {
  const host = setting('SMTP_HOST');
  const port = setting('SMTP_PORT');
  const user = setting('SMTP_USER');
  return createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    // Without requireTLS, a server that offers no encryption would be sent the password in the clear.
    ...(user && { auth: { user, pass: setting('SMTP_PASSWORD') }, requireTLS: true }),
    dnsTimeout: PROVIDER_DEADLINE_MS,
    connectionTimeout: PROVIDER_DEADLINE_MS,
    greetingTimeout: PROVIDER_DEADLINE_MS,
    socketTimeout: PROVIDER_DEADLINE_MS,
  });
}

export function smtpMailer(setting: Setting): Mailer {
  async function send(address: string, mail: Mail) {
    await transport(setting)
      // As a string, the recipient would be read as a comma-separated list.
      .sendMail({ ...mail, from: setting('SMTP_FROM'), to: { name: '', address } })
      .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
        // The server's own words often quote the recipient, so only the codes are kept.
        throw new ProviderError(`The mail was not sent (${code}, SMTP reply ${responseCode ?? 'none'})`);
      });
  }
  return { send, sendToOperator: async (mail) => send(setting('REPORTS_EMAIL'), mail) };
}
