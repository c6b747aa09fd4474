import { createStore } from 'zustand/vanilla';

interface ToastOptions {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  durationMs?: number;
  /** Shows the time that is left as a shrinking bar. */
  countdown?: boolean;
}

export interface LiveToast extends ToastOptions {
  id: number;
  durationMs: number;
  /** On the clock of `performance.now()`. */
  endsAt: number;
  onAction: () => void;
}

/** Oldest first. Only the newest shows, while the time of those beneath it keeps running. */
export const liveToasts = createStore<LiveToast[]>(() => []);

export const dismissToasts = (): void => liveToasts.setState([], true);

let lastId = 0;

/** Shows a toast above every screen, and returns a function that takes it away early. */
export function showToast(options: ToastOptions): () => void {
  const id = ++lastId;
  const durationMs = options.durationMs ?? (options.actionLabel ? 8000 : 4000);
  const timer = setTimeout(dismiss, durationMs);

  function dismiss() {
    clearTimeout(timer);
    liveToasts.setState((toasts) => toasts.filter((toast) => toast.id !== id), true);
  }

  function onAction() {
    if (!liveToasts.getState().some((toast) => toast.id === id)) return;
    dismiss();
    options.onAction?.();
  }

  const toast = { ...options, id, durationMs, endsAt: performance.now() + durationMs, onAction };
  liveToasts.setState((toasts) => [...toasts, toast], true);
  return dismiss;
}
