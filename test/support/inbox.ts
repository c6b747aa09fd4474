import { codeIn, type Mail } from '../../dev/backend/inbox';
import { backend } from './backend';

/** Oldest first. A mail is here by the time the function that sent it has answered. */
export async function mailsTo(email: string): Promise<Mail[]> {
  const query = new URLSearchParams({ 'to.address': email }).toString();
  const mails = (await (await fetch(`${backend.inboxUrl}/api/email?${query}`)).json()) as Mail[];
  return mails.filter(({ to }) => to.some(({ address }) => address === email));
}

export async function lastCodeFor(email: string): Promise<string> {
  const code = (await mailsTo(email)).map(codeIn).at(-1);
  if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
  return code;
}
