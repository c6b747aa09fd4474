import { showToast } from '../../../components/overlays/toasts';
import { readBooks } from '../../../data/books';
import { shareAsFile } from '../../../parts/passOn';
import { ledgerCsv } from './ledgerCsv';

export async function exportLedger(tripId: string): Promise<void> {
  const books = await readBooks(tripId);
  if (books?.state !== 'ready')
    showToast({ message: 'The expenses have not all arrived yet. Connect, then try again.' });
  else if (books.expenses.some(({ deleted }) => !deleted))
    shareAsFile({ title: `${books.trip.name} expenses`, type: 'csv', text: ledgerCsv(books) });
  else showToast({ message: 'No expenses to export yet' });
}
