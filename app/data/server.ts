import type { CallInput, CallName, CallReply } from '@wayhuddle/domain';
import { account } from './runtime';

/** Calls a function now, as the signed-in user. Nothing is queued: without a connection it rejects. */
export async function callServer<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Promise<CallReply<Name>> {
  return (await account().remote).call(name, input);
}
