import { onStop } from '../process/command';
import { LOOPBACK } from '../process/listen';
import type { Ports } from './ports';

export interface Mail {
  id: string;
  from: { address: string }[];
  to: { address: string }[];
  subject: string;
  text?: string;
  html?: string;
}

export const codeIn = (mail: Mail): string | undefined => mail.text?.match(/\b\d{6}\b/)?.[0];

export async function startInbox(folder: string, ports: Ports, onMail?: (mail: Mail) => void) {
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK,
    smtp: ports.smtp,
    webIp: LOOPBACK,
    web: ports.inbox,
    mailDirectory: folder,
    silent: true,
  });
  const { smtp } = await inbox.start();
  onStop(() => inbox.stop());
  if (onMail) smtp.on('new', onMail);
  return `http://${LOOPBACK}:${ports.inbox}`;
}
