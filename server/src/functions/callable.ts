import {
  callInputs,
  type CallName,
  type CallReply,
  type CallResult,
  parseOrRefuse,
  Refusal,
} from '@wayhuddle/domain';
import { type CallableOptions, type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { ProviderError } from '../providers/types';

type Input<Name extends CallName> = z.output<(typeof callInputs)[Name]>;

// A refusal is shown as it is, so a check that has no wording of its own must not fall back on zod's.
z.config({ customError: () => 'Part of that is not valid. Check it and try again.' });

/** Half an emoji is not valid UTF-8, and Firestore would fail the whole write for it, on every retry. */
const withWholeCharacters = (data: unknown): unknown =>
  JSON.parse(JSON.stringify(data ?? {}), (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );

const inputOf = <Name extends CallName>(name: Name, request: CallableRequest<unknown>) =>
  parseOrRefuse(callInputs[name], withWholeCharacters(request.data)) as Input<Name>;

/** Only a refusal carries details: the app rolls a change back on those, and retries on anything else. */
function toCallError(error: unknown): unknown {
  if (error instanceof Refusal) {
    const { reason, message, retryAfterSec } = error;
    const details = { reason, message, ...(retryAfterSec ? { retryAfterSec } : {}) };
    return new HttpsError('failed-precondition', message, details);
  }
  if (!(error instanceof ProviderError)) return error;
  logger.error(error.message);
  return new HttpsError('unavailable', error.message);
}

function respond<Name extends CallName>(
  options: CallableOptions,
  answer: (request: CallableRequest<unknown>) => Promise<CallResult<Name>>,
) {
  return onCall(options, async (request: CallableRequest<unknown>): Promise<CallReply<Name>> => {
    try {
      return { ...(await answer(request)), serverTime: Date.now() };
    } catch (error) {
      throw toCallError(error);
    }
  });
}

export const publicCall = <Name extends CallName>(
  name: Name,
  answer: (input: Input<Name>, request: CallableRequest<unknown>) => Promise<CallResult<Name>>,
) => respond<Name>({}, (request) => answer(inputOf(name, request), request));

export const signedInCall = <Name extends CallName>(
  name: Name,
  answer: (input: Input<Name>, callerId: string) => Promise<CallResult<Name>>,
  options: CallableOptions = {},
) =>
  respond<Name>(options, (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const input = inputOf(name, request);
    // A queued change can be caught by a switch of accounts. It is not refused: it waits for its author.
    if ('authorId' in input && input.authorId !== request.auth.uid) {
      throw new HttpsError('unauthenticated', 'This change belongs to another account.');
    }
    return answer(input, request.auth.uid);
  });
