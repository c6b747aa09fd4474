import type { Mail } from '../providers/types';

export interface Report {
  tripId: string;
  messageId: string;
  reporterId: string;
  note: string;
  senderId: string;
  senderName: string;
  text: string;
  createdAt: number;
  mailed: boolean;
}

const quoted = (text: string) => text.replace(/^/gm, '> ');

/** Plain text under a fixed subject, with all that users wrote quoted, so that none of it can pass for ours. */
export const reportMail = (report: Report): Mail => ({
  subject: 'Wayhuddle: a message was reported',
  text: [
    `A member reported a message at ${new Date(report.createdAt).toISOString()}.`,
    `Message: trips/${report.tripId}/messages/${report.messageId}`,
    `Reporter: users/${report.reporterId}`,
    `Sender: users/${report.senderId}\n${quoted(report.senderName)}`,
    report.text ? `The message:\n${quoted(report.text)}` : 'The sender had already deleted the message.',
    report.note ? `The reporter’s note:\n${quoted(report.note)}` : 'The reporter left no note.',
  ].join('\n\n'),
});
