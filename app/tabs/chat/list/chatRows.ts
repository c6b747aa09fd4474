import { localDay, type Mark, type Message, MINUTE_MS } from '@wayhuddle/domain';
import type { Delivery } from '../../../data/messages';
import type { PlanRecord } from '../../../data/planLinks';

const LONGEST_PAUSE_IN_A_RUN_MS = 5 * MINUTE_MS;
const NONE: never[] = [];

export interface ChatRow {
  message: Message;
  /** Set on a day's first message. */
  day: string | null;
  isFirstUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
  delivery: Delivery;
  marks: readonly Mark[];
  plans: readonly PlanRecord[];
}

interface Surroundings {
  firstUnreadId: string | undefined;
  undelivered: Partial<Record<string, Delivery>>;
  marks: ReadonlyMap<string, Mark[]>;
  plans: ReadonlyMap<string | null, PlanRecord[]>;
}

/**
 * A message that was deleted before it ever went out leaves no trace. The server's copy of one has the first
 * revision, which a message that others saw has only while its deletion is still on the way.
 */
export const wasNeverSeen = ({ retracted, rev }: Message, hasWriteWaiting: boolean): boolean =>
  retracted && (rev === 0 || (rev === 1 && !hasWriteWaiting));

export function chatRows(
  messages: readonly Message[],
  { firstUnreadId, undelivered, marks, plans }: Surroundings,
): ChatRow[] {
  const rows: ChatRow[] = [];
  let lastTime = 0;
  let lastDay = '';
  for (const message of messages) {
    // A queued message can be older than what arrived above it, and must not turn the days back.
    const time = Math.max(lastTime, message.sentAt);
    const day = localDay(time);
    const isFirstUnread = message.id === firstUnreadId;
    const above = rows.at(-1);
    const continuesRun =
      above?.message.senderId === message.senderId &&
      day === lastDay &&
      time - lastTime <= LONGEST_PAUSE_IN_A_RUN_MS &&
      !isFirstUnread;
    if (continuesRun) above.endsRun = false;
    rows.push({
      message,
      day: day === lastDay ? null : day,
      isFirstUnread,
      startsRun: !continuesRun,
      endsRun: true,
      delivery: (message.rev === 0 && undelivered[message.id]) || 'sent',
      marks: (!message.retracted && marks.get(message.id)) || NONE,
      plans: plans.get(message.id) ?? NONE,
    });
    lastTime = time;
    lastDay = day;
  }
  return rows;
}
