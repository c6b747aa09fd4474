import type { Message } from '@wayhuddle/domain';
import { confirm } from '../../components/overlays/dialogs';
import { closePoll, retractMessage } from '../../data/messages';

export async function askToDelete(tripId: string, message: Message): Promise<void> {
  const isSure = await confirm({
    title: `Delete this ${message.poll ? 'poll' : 'message'}?`,
    message: 'It will be erased for everyone in the trip. This cannot be undone.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (isSure) await retractMessage(tripId, message);
}

export async function askToClosePoll(tripId: string, { id }: Message): Promise<void> {
  const isSure = await confirm({
    title: 'Close this poll?',
    message: 'Nobody can vote after that, and votes that are still waiting for a signal will not count.',
    confirmLabel: 'Close poll',
  });
  if (isSure) await closePoll(tripId, id);
}
