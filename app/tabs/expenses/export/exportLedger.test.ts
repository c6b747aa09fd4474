import { anExpense, tripIn } from '../../../../test/support/money';
import { showToast } from '../../../components/overlays/toasts';
import { setAccount } from '../../../data/runtime';
import { shareAsFile } from '../../../parts/passOn';
import { exportLedger } from './exportLedger';

jest.mock('../../../components/overlays/toasts', () => ({ showToast: jest.fn() }));
jest.mock('../../../data/trips', () => ({}));
jest.mock('../../../data/views', () => ({}));
jest.mock('../../../parts/passOn', () => ({ shareAsFile: jest.fn() }));
afterEach(() => jest.clearAllMocks());

async function exportWith(expenses, unfetched = '') {
  const view = ({ collection }) => ({
    state: collection === unfetched ? 'unfetched' : 'ready',
    records: collection === 'expenses' ? expenses : [],
  });
  const trip = { ...tripIn('EUR'), name: 'Porto', people: { ana: 'Ana', ben: 'Ben', cho: 'Cho' } };
  setAccount({ engine: { show: jest.fn(), view, find: () => trip } });
  await exportLedger('porto');
  return { files: shareAsFile.mock.calls.flat(), toasts: showToast.mock.calls.flat() };
}

test('books that have all arrived are shared as a file', async () => {
  expect(await exportWith([anExpense()])).toEqual({
    files: [{ title: 'Porto expenses', type: 'csv', text: expect.stringContaining(',Taxi,') }],
    toasts: [],
  });
});

test.each(['expenses', 'payments', 'guests'])('nothing is shared until all %s have arrived', async (part) => {
  expect(await exportWith([anExpense()], part)).toEqual({
    files: [],
    toasts: [{ message: 'The expenses have not all arrived yet. Connect, then try again.' }],
  });
});

test('deleted expenses alone make no file', async () => {
  expect(await exportWith([anExpense({ deleted: true })])).toEqual({
    files: [],
    toasts: [{ message: 'No expenses to export yet' }],
  });
});
