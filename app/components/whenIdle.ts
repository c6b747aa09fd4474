/** Resolves once what is being drawn is on screen and the app has a moment to spare. */
export const whenIdle = (): Promise<void> =>
  new Promise((resolve) => {
    requestAnimationFrame(() => requestIdleCallback(() => resolve(), { timeout: 500 }));
  });
