import {
  type CallInput,
  type CallName,
  type CallReply,
  Refusal,
  refusalDetailsSchema,
} from '@wayhuddle/domain';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';
import type { Remote } from '../../sync/ports';

const TIMEOUT_MS = 25_000;

export const callOn =
  (functions: Functions): Remote['call'] =>
  async <Name extends CallName>(name: Name, input: CallInput<Name>) => {
    try {
      const callable = httpsCallable<CallInput<Name>, CallReply<Name>>(functions, name, {
        timeout: TIMEOUT_MS,
      });
      return (await callable(input)).data;
    } catch (error) {
      const details =
        error instanceof FunctionsError ? refusalDetailsSchema.safeParse(error.details).data : undefined;
      throw details ? new Refusal(details.reason, details.message, details.retryAfterSec) : error;
    }
  };
