import { DAY_MS, HOUR_MS, Refusal, type Trip, wordingOf } from '@wayhuddle/domain';
import { type Report, reportMail } from '../mail/reportMail';
import type { Mailer } from '../providers/types';
import { collection, inTrip, keptFor, recordIn, tripDoc } from '../store/documents';
import { throttle } from '../store/rateLimits';
import { asMember, tripIn } from '../store/trips';
import { signedInCall } from './callable';

const REPORT_LIFE_MS = 90 * DAY_MS;

const reports = { name: 'reports', complaint: 'You have sent many reports.', count: 10, perMs: HOUR_MS };

/** The report keeps its own copy of the message, which the sender could otherwise retract. */
async function drawUp(trip: Trip, messageId: string, reporterId: string, note: string): Promise<Report> {
  const message = recordIn<'messages'>(await inTrip(trip.id, 'messages').doc(messageId).get());
  if (!message) throw new Refusal('invalid', 'That message is not in this chat.');
  return {
    tripId: trip.id,
    messageId,
    reporterId,
    note,
    senderId: message.senderId,
    senderName: trip.people[message.senderId] ?? '',
    text: wordingOf(message),
    createdAt: Date.now(),
    mailed: false,
  };
}

export const reportMessage = (mailer: Mailer) =>
  signedInCall('reportMessage', async ({ tripId, messageId, note }, callerId) => {
    const trip = asMember(tripIn(await tripDoc(tripId).get()), callerId);
    const reportDoc = collection('reports').doc(`${tripId}_${messageId}_${callerId}`);
    const earlier = (await reportDoc.get()).data() as Report | undefined;
    if (earlier?.mailed) return {};

    await throttle(reports, callerId);
    const report = earlier ? { ...earlier, note } : await drawUp(trip, messageId, callerId, note);
    await reportDoc.set({ ...report, ...keptFor(REPORT_LIFE_MS) });
    await mailer.sendToOperator(reportMail(report));
    await reportDoc.update({ mailed: true });
    return {};
  });
