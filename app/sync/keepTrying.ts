import { backOff } from 'exponential-backoff';

/** Runs a task until it succeeds or is stopped, waiting longer after each failure. Returns the way to stop it. */
export function keepTrying(task: (signal: AbortSignal) => Promise<void>, onFailure?: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  void backOff(async () => (signal.aborted ? undefined : task(signal)), {
    jitter: 'full',
    startingDelay: 500,
    maxDelay: 15_000,
    numOfAttempts: Infinity,
    retry: () => {
      if (!signal.aborted) onFailure?.();
      return !signal.aborted;
    },
  }).catch(() => undefined);
  return () => controller.abort();
}
