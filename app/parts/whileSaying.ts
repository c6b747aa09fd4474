import { MINUTE_MS } from '@wayhuddle/domain';
import { showToast } from '../components/overlays/toasts';

/** Says what is going on for as long as a request that has no button of its own takes. */
export function whileSaying<Result>(message: string, request: () => Promise<Result>): Promise<Result> {
  const dismiss = showToast({ message, durationMs: MINUTE_MS });
  return request().finally(dismiss);
}
