import type { CallName } from '@wayhuddle/domain';
import type { Phone } from './phone';

/**
 * Keeps calls that mention `words` from leaving the phone, until the returned function is called. Held at the
 * server, they would meet its deadline, and make the emulator start another worker for the next call.
 */
export async function holdCalls({ page }: Phone, name: CallName, words = '') {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(`**/${name}`, async (route) => {
    if (route.request().postData()?.includes(words)) await held;
    await route.continue();
  });
  return release;
}
