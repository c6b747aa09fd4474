import { createStore } from 'zustand/vanilla';

interface ToastOptions {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  durationMs?: number;
  /** Shows the time that is left as a shrinking bar. That time cannot wait, so only another countdown covers it. */
  countdown?: boolean;
  /** Its time starts only when no other toast covers it. */
  mustBeSeen?: boolean;
}

export interface LiveToast extends ToastOptions {
  id: number;
  durationMs: number;
  /** On the clock of `performance.now()`. */
  endsAt: number;
  onAction: () => void;
}

/** Only the last shows, while the time of those beneath it keeps running. */
export const liveToasts = createStore<LiveToast[]>(() => []);

export const dismissToasts = (): void => liveToasts.setState([], true);

let lastId = 0;

/** Shows a toast above every screen, and returns a function that takes it away early. */
export function showToast(options: ToastOptions): () => void {
  const id = ++lastId;
  const durationMs = options.durationMs ?? (options.actionLabel ? 8000 : 4000);
  const above = options.countdown ? [] : liveToasts.getState().filter(({ countdown }) => countdown);
  const startsCovered = above.length > 0;
  let timer = startsCovered ? undefined : setTimeout(dismiss, durationMs);
  const stopWatching = liveToasts.subscribe((toasts, earlier) => {
    if (!toasts.includes(toast)) {
      clearTimeout(timer);
      stopWatching();
    } else if ((options.mustBeSeen || startsCovered) && toasts.at(-1) !== earlier.at(-1)) {
      clearTimeout(timer);
      if (toasts.at(-1) === toast) timer = setTimeout(dismiss, durationMs);
    }
  });

  function dismiss() {
    liveToasts.setState((toasts) => toasts.filter((other) => other !== toast), true);
  }

  function onAction() {
    if (!liveToasts.getState().includes(toast)) return;
    dismiss();
    options.onAction?.();
  }

  const toast: LiveToast = { ...options, id, durationMs, endsAt: performance.now() + durationMs, onAction };
  liveToasts.setState(
    (toasts) => [...toasts.filter((other) => !above.includes(other)), toast, ...above],
    true,
  );
  return dismiss;
}
