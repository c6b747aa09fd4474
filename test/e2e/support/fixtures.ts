import { test as base, expect } from '@playwright/test';
import type { Profile } from '@wayhuddle/domain';
import { seed } from '../../support/seed';
import { untilTripsAreFetched, wakeListenersAsTheyStart } from './listeners';
import { createPhone, type Phone, type PhoneOptions } from './phone';

type Person = Profile & Phone;

interface Fixtures {
  /** Patterns of the errors that a test provokes. Any other page or console error fails it. */
  expectedErrors: RegExp[];
  /** A new phone, on the sign-in screen. */
  phone: (options?: PhoneOptions) => Promise<Phone>;
  /** A new phone, signed in as a seeded user or as a new one of that name. */
  person: (who: string | Profile, options?: PhoneOptions) => Promise<Person>;
}

export const test = base.extend<Fixtures>({
  expectedErrors: ({}, provide) => provide([]),

  phone: async ({ browser, baseURL, expectedErrors }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await createPhone(browser, baseURL!, options);
      phones.push(phone);
      wakeListenersAsTheyStart(phone);
      await phone.restart();
      // What a phone takes offline must not depend on how quickly the test got there.
      return { ...phone, goOffline: () => untilTripsAreFetched(phone).then(phone.goOffline) };
    });

    const unexpected = phones
      .flatMap(({ errors }) => errors)
      .filter((error) => !expectedErrors.some((pattern) => pattern.test(error)));
    expect.soft(unexpected, 'page and console errors').toEqual([]);
    for (const { context } of phones) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },

  person: ({ phone }, provide) =>
    provide(async (who, options) => {
      const [profile, device] = await Promise.all([
        typeof who === 'string' ? seed.user(who) : who,
        phone(options),
      ]);
      await device.signIn(profile.email);
      return { ...profile, ...device };
    }),
});
