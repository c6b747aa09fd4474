import type { Override } from '../../dev/stand-ins/standIn';
import { backend } from './backend';

/** `match` is a part of the decoded request address that only the calling test uses. */
function controlsOf(url: string) {
  async function override(body: Override) {
    const reply = await fetch(`${url}/control/overrides`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const id = await reply.text();
    return async () => void (await fetch(`${url}/control/overrides/${id}`, { method: 'DELETE' }));
  }

  return {
    async requests(match: string): Promise<string[]> {
      const all = (await (await fetch(`${url}/control/requests`)).json()) as string[];
      return all.filter((address) => address.includes(match));
    },
    /** Matching requests hang until the returned function is called, and are then answered as usual. */
    hold: (match: string) => override({ match }),
    /** Matching requests get this reply until the returned function is called. */
    answer: (match: string, status: number, body: unknown = '') =>
      override({ match, reply: { status, body } }),
  };
}

export const router = controlsOf(backend.osrmUrl);
export const placeFinder = controlsOf(backend.photonUrl);
