import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '../../services/sharing';
import { askToDeleteAccount, askToSignOut } from './accountExits';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../components/overlays/dialogs', () => ({ confirm: async () => true }));
jest.mock('../../data/profile', () => ({ deleteAccount: async () => undefined }));
jest.mock('../../data/session', () => ({ sendWaiting: async () => true, signOut: async () => undefined }));

async function exported(title) {
  await shareFile({ title, type: 'csv', text: 'Taxi,12' });
  const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  expect(file.textSync()).toBe('Taxi,12');
  return file;
}

test.each([
  ['signing out', askToSignOut],
  ['deleting the account', askToDeleteAccount],
  ['the next export', () => exported('Lisbon expenses')],
])('an exported ledger leaves the phone on %s', async (_name, action) => {
  const file = await exported('부산 / expenses');
  await action();
  expect(file.exists).toBe(false);
});
