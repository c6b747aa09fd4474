import { localDay, type Message, MINUTE_MS } from '@wayhuddle/domain';
import { dayLabel, instantLabel } from '../../../locale/dates';

export const dayAndTime = (instant: number): string =>
  `${dayLabel(localDay(instant))}, ${instantLabel(instant)}`;

/** When a message was sent, and for one that had to wait, when it was written. */
export function sentLabel({ sentAt, writtenAt }: Message): string {
  if (sentAt - writtenAt < MINUTE_MS) return instantLabel(sentAt);
  const written = localDay(writtenAt) === localDay(sentAt) ? instantLabel(writtenAt) : dayAndTime(writtenAt);
  return `written ${written} · sent ${instantLabel(sentAt)}`;
}
