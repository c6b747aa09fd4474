import type { Phone } from './phone';

/** How long a deletion is held, and how long the toasts with an Undo or a Reopen stay. */
const OFFERS_MS = [5000, 8000, 12_000];

/** Stops the page's timers of those lengths, so that a slow machine misses no offer. Returns the way to end them. */
export async function pauseUndoTime({ page }: Phone) {
  const end = await page.evaluateHandle((lengths) => {
    const { setTimeout, clearTimeout } = window;
    const paused = new Map();
    Object.assign(window, {
      setTimeout(run, delay, ...rest) {
        if (!lengths.includes(delay)) return setTimeout(run, delay, ...rest);
        const id = setTimeout(() => undefined);
        paused.set(id, run);
        return id;
      },
      clearTimeout: (id) => paused.delete(id) || clearTimeout(id),
    });
    return () => {
      for (const [id, run] of [...paused]) if (paused.delete(id)) run();
    };
  }, OFFERS_MS);
  return () => end.evaluate((run) => run());
}
