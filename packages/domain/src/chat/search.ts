import type { Message } from '../records/owned';
import { foldForSearch } from '../text';

const LEAD_IN = 20;

/** All that a message says: a poll's options too. */
export const wordingOf = ({ text, poll }: Message): string =>
  poll ? [text, ...poll.options].join('\n') : text;

const termsOf = (search: string) => foldForSearch(search).split(/\s+/).filter(Boolean);

const foldedWordings = new WeakMap<Message, string>();

function foldedWording(message: Message): string {
  let folded = foldedWordings.get(message);
  if (folded === undefined) foldedWordings.set(message, (folded = foldForSearch(wordingOf(message))));
  return folded;
}

/** The messages that hold every word of the search, newest first. */
export function searchMessages(messages: readonly Message[], search: string): Message[] {
  const terms = termsOf(search);
  if (terms.length === 0) return [];
  return messages.filter((message) => terms.every((term) => foldedWording(message).includes(term))).reverse();
}

/** A found message on one line, starting shortly before the search's first word. */
export function excerptOf(
  message: Message,
  search: string,
): { before: string; match: string; after: string } {
  const [term = ''] = termsOf(search);
  const letters = [...wordingOf(message).normalize('NFC').replace(/\s+/g, ' ')];
  // Folding can change a letter's length, so each folded unit remembers the letter it came from.
  const folded = letters.map(foldForSearch);
  const origins = folded.flatMap((units, index) => Array<number>(units.length).fill(index));
  const at = folded.join('').indexOf(term);
  const start = origins[at] ?? 0;
  const end = at < 0 ? 0 : (origins[at + term.length - 1] ?? -1) + 1;
  const from = Math.max(0, start - LEAD_IN);
  return {
    before: (from > 0 ? '…' : '') + letters.slice(from, start).join(''),
    match: letters.slice(start, end).join(''),
    after: letters.slice(end).join(''),
  };
}
