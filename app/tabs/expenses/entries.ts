import type { Expense, Payment } from '@wayhuddle/domain';
import { deleteWithUndo } from '../../data/deletion';
import type { People } from '../../data/people';
import { rootNavigation } from '../../navigation/rootNavigation';
import { editorRoutes } from '../../navigation/routes';
import { asObject, asSubject } from './wording';

export type Entry = Expense | Payment;

export const isExpense = (entry: Entry): entry is Expense => 'category' in entry;

export const collectionOf = (entry: Entry) => (isExpense(entry) ? 'expenses' : 'payments');

/** An expense's own title, or for a payment "Theo paid you". */
export const titleOf = (entry: Entry, people: People): string =>
  isExpense(entry)
    ? entry.title
    : `${asSubject(people.get(entry.fromId))} paid ${asObject(people.get(entry.toId))}`;

export function openEntry(tripId: string, entry: Entry): void {
  rootNavigation.navigate(editorRoutes[collectionOf(entry)], { tripId, recordId: entry.id });
}

/** The one way to delete: for the swipe, a screen reader's action and the editors. */
export async function deleteEntry(tripId: string, entry: Entry, people: People): Promise<void> {
  if (!entry.deleted) await deleteWithUndo(collectionOf(entry), tripId, entry.id, titleOf(entry, people));
}
