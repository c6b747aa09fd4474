import { Refusal } from '@wayhuddle/domain';
import { TimeoutError } from 'p-timeout';
import { Unreachable } from '../services/Unreachable';
import { services } from './runtime';

/** Words for a failed action. A failure that neither a refusal nor the signal explains is also reported. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof Unreachable || error instanceof TimeoutError)
    return 'Needs connection. Check your signal and try again.';
  services().reportError(error as Error);
  return 'Something went wrong on our side. Try again in a moment.';
}

/** Queuing a change fails only when the device cannot store it. */
export async function orStorageFull(queued: Promise<void>): Promise<void> {
  await queued.catch(() => {
    throw new Refusal(
      'limit-reached',
      'Not saved: this device is out of storage. Free some space and try again.',
    );
  });
}
