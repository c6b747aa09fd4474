import { useState } from 'react';
import { useSingleRun } from '../components/hooks/useSingleRun';
import { describeError } from '../data/errors';

/** An action behind a button: it runs once at a time, and its failure becomes an `error` to show. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [failure, setFailure] = useState<{ cause: unknown; words: string }>();
  const clearError = () => setFailure(undefined);
  const { run, busy } = useSingleRun(async (...args: Args) => {
    clearError();
    try {
      await action(...args);
    } catch (cause) {
      setFailure({ cause, words: describeError(cause) });
    }
  });
  return { run, busy, failure: failure?.cause, error: failure?.words, clearError };
}
