import { maxLength } from '../limits';
import type { Message } from '../records/owned';

/** The kinds of record that a message can become. */
export const planCollections = ['stops', 'expenses', 'checklist'] as const;
export type PlanCollection = (typeof planCollections)[number];

/** The first line, cut after a whole word where it has to be, and never inside an emoji's surrogate pair. */
function titleFrom(text: string, limit: number): string {
  const line = text.split('\n', 1).join('').trim();
  if (line.length <= limit) return line;
  const lastSpace = line.lastIndexOf(' ', limit - 1);
  const kept = line.slice(0, lastSpace > limit / 2 ? lastSpace : limit - 1);
  return `${kept.replace(/[\ud800-\udbff]$/, '')}…`;
}

/** What an editor starts from, for a message or one of its poll's options. What a title cannot hold is in the note. */
export function draftFromMessage(collection: PlanCollection, message: Message, option?: string) {
  const sourceMessageId = message.id;
  const text = option ?? message.text;
  if (collection === 'checklist') return { sourceMessageId, text: text.replace(/\s+/g, ' ') };
  const title = titleFrom(text, collection === 'stops' ? maxLength.stopTitle : maxLength.expenseTitle);
  const note = [option && message.text, title !== text && text].filter(Boolean).join('\n');
  return { sourceMessageId, title, note };
}
