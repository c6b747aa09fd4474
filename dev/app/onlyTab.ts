import { Platform } from 'react-native';

const RELOAD_GRACE_MS = 500;

/** Two browser tabs would share one storage, which two phones never do. The second waits until the first is closed. */
export function inOnlyTab(start: () => void): void {
  // Browsers offer locks on localhost and over HTTPS only.
  if (Platform.OS !== 'web' || !isSecureContext) return start();

  const notice = document.createElement('p');
  notice.textContent =
    'Wayhuddle is open in another tab. Close that one to carry on here, or use a private window to be a second person.';
  notice.style.cssText =
    'position: fixed; inset: 40% 24px auto; font: 16px/1.5 system-ui; text-align: center';
  const timer = setTimeout(() => document.body.append(notice), RELOAD_GRACE_MS);

  void navigator.locks.request('wayhuddle', () => {
    clearTimeout(timer);
    notice.remove();
    start();
    return new Promise(() => undefined);
  });
}
