import {
  type CallInput,
  type CallName,
  type CallReply,
  Refusal,
  refusalDetailsSchema,
} from '@wayhuddle/domain';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';
import type { Remote } from '../../sync/ports';
import { Unreachable } from '../Unreachable';

const TIMEOUT_MS = 25_000;

function failureOf(error: unknown): unknown {
  // `unavailable` is the server's own word that a provider failed, so the signal is not to blame.
  if (!(error instanceof FunctionsError) || error.code === 'functions/unavailable') return error;
  const details = refusalDetailsSchema.safeParse(error.details).data;
  return details
    ? new Refusal(details.reason, details.message, details.retryAfterSec)
    : new Unreachable(error);
}

export const callOn =
  (functions: Functions): Remote['call'] =>
  async <Name extends CallName>(name: Name, input: CallInput<Name>) => {
    try {
      const callable = httpsCallable<CallInput<Name>, CallReply<Name>>(functions, name, {
        timeout: TIMEOUT_MS,
      });
      return (await callable(input)).data;
    } catch (error) {
      throw failureOf(error);
    }
  };
