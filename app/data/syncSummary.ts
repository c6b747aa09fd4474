import { countOf } from '../locale/words';
import type { SyncStatus } from '../sync/engine';

/** "2 messages and 1 change", or empty. A read marker is left out, being nothing that the user wrote. */
export function waitingInWords({ waiting }: SyncStatus): string {
  const messages = waiting.filter(({ isNewMessage }) => isNewMessage).length;
  const changes = waiting.filter(({ collection }) => collection !== 'members').length - messages;
  return [messages && countOf(messages, 'message'), changes && countOf(changes, 'change')]
    .filter(Boolean)
    .join(' and ');
}

/** What to tell the user about the connection, or null while all is well. */
export function syncSummary(status: SyncStatus): string | null {
  const waiting = waitingInWords(status);
  if (!status.isOnline) return `Offline · ${waiting || 'what you add'} will send when you reconnect`;
  return waiting && status.waiting.some(({ isStalled }) => isStalled)
    ? `Nothing is getting through · ${waiting} waiting`
    : null;
}
