import { defineConfig } from '@playwright/test';
import { zoneAtHour } from './test/support/zones';

// Whenever they run, the tests and their browsers are far from midnight, and ahead of the day's first stop.
process.env.TZ = zoneAtHour(5);

/** Enough for a request to time out, or for the emulator to start another worker on a busy machine. */
const PATIENCE_MS = 45_000;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: PATIENCE_MS },
  reporter: 'list',
  use: {
    baseURL: process.env.WAYHUDDLE_APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: PATIENCE_MS,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
