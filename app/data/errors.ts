import { Refusal } from '@wayhuddle/domain';

/** Words for a failed action. Anything but a refusal means that the server could not be reached. */
export const describeError = (error: unknown): string =>
  error instanceof Refusal ? error.message : 'Needs connection. Check your signal and try again.';

/** Queuing a change fails only when the device cannot store it. */
export async function orStorageFull(queued: Promise<void>): Promise<void> {
  await queued.catch(() => {
    throw new Refusal(
      'limit-reached',
      'Not saved: this device is out of storage. Free some space and try again.',
    );
  });
}
