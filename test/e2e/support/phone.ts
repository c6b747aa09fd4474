import { randomBytes } from 'node:crypto';
import { type Browser, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { keyFor } from '../../../server/src/store/rateLimits';
import { lastCodeFor } from '../../support/inbox';
import { openLink } from '../../support/link';
import { admin } from '../../support/seed';
import { endTouchSession } from './touch';

/** Parallel calls make the emulator start more workers, which takes a busy machine a while. */
const SIGN_IN_STEP_MS = 40_000;

type TabName = 'Chat' | 'Itinerary' | 'Expenses' | 'Checklist';

export type PhoneOptions = Pick<
  BrowserContextOptions,
  'locale' | 'timezoneId' | 'colorScheme' | 'reducedMotion' | 'viewport' | 'deviceScaleFactor' | 'geolocation'
>;

/** Leaves out what the browser and Firestore themselves log about a refused call or a lost connection. */
function collectErrors(page: Page, appUrl: string): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (entry) => {
    const text = entry.text();
    const aboutNetwork =
      (text.startsWith('Failed to load resource') && !entry.location().url.startsWith(appUrl)) ||
      text.includes('Could not reach Cloud Firestore backend') ||
      // Chromium says this of a request that is cut off as its page closes.
      text.includes('access the `loopback` address space');
    if (entry.type() === 'error' && !aboutNetwork) errors.push(text);
  });
  return errors;
}

/** A device with its own storage and its own connection. `restart` launches the app on it. */
export async function createPhone(browser: Browser, appUrl: string, options: PhoneOptions = {}) {
  const network = await openLink();
  const permissions = ['local-network-access', 'clipboard-read', 'clipboard-write'];
  if (options.geolocation) permissions.push('geolocation');
  const context = await browser.newContext({ ...options, permissions });
  context.on('close', network.close);
  await context.addInitScript(`globalThis.wayhuddleEmulators = ${JSON.stringify(network.emulators)}`);

  // Sign-in codes are counted for each network address, which Google's front end reports in this header.
  const address = `10.${randomBytes(3).join('.')}`;
  await context.route('**/requestCode', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-forwarded-for': address } }),
  );
  // An installed app has its own files with or without a signal.
  let isOffline = false;
  await context.route(`${appUrl}/**`, async (route) =>
    isOffline ? route.fulfill({ response: await route.fetch() }) : route.continue(),
  );
  const setOffline = (offline: boolean) => {
    isOffline = offline;
    return context.setOffline(offline);
  };

  const page = await context.newPage();
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string | RegExp) => page.getByRole('textbox', { name, exact: true });
  const text = (words: string | RegExp) => page.getByText(words, { exact: true }).filter({ visible: true });
  const tab = (name: TabName) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

  return {
    page,
    context,
    network,
    errors: collectErrors(page, appUrl),
    button,
    field,
    text,
    tab,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),

    async restart() {
      await page.goto('about:blank');
      await endTouchSession(page);
      await page.goto(appUrl);
    },

    async signIn(email: string) {
      // A second phone need not sit out the 30 seconds between codes.
      await admin.db.doc(`rateLimits/codesPerAddress_${keyFor(email)}`).delete();
      await field('E-mail').fill(email);
      await button('Send code').tap();
      await expect(field('Code')).toBeVisible({ timeout: SIGN_IN_STEP_MS });
      await field('Code').fill(await lastCodeFor(email));
      await expect(field('Code')).toBeHidden({ timeout: SIGN_IN_STEP_MS });
    },

    async openTrip(trip: { name: string }, tabName?: TabName) {
      await text(trip.name).tap();
      await expect(tab('Chat')).toBeVisible();
      if (tabName) await tab(tabName).tap();
    },
  };
}
export type Phone = Awaited<ReturnType<typeof createPhone>>;
