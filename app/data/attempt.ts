import { showToast } from '../components/overlays/toasts';
import { describeError } from './errors';

export function showFailure(error: unknown): void {
  showToast({ message: describeError(error) });
}

/** Runs an action that has no form to show its failure in, and so shows it in a toast. */
export function attempt(action: Promise<unknown>): void {
  action.catch(showFailure);
}
