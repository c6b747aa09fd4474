import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '../services/sharing';
import { pathOf, tripsScope } from '../sync/ports';
import { eraseExportsWithTrips } from './exportedFiles';
import { useViews } from './stores';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const holdTrips = (...ids) =>
  useViews.setState({ [pathOf(tripsScope)]: { records: ids.map((id) => ({ id })) } });

beforeAll(eraseExportsWithTrips);

async function exported(title) {
  await shareFile({ title, type: 'csv', text: 'Taxi,12' });
  const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  expect(file.textSync()).toBe('Taxi,12');
  return file;
}

test.each([
  ['signing out', () => useViews.setState({}, true)],
  ['leaving the trip', () => holdTrips('lisbon')],
  ['the next export', () => exported('Lisbon expenses')],
])('an exported ledger leaves the phone on %s', async (_name, action) => {
  holdTrips('busan');
  const file = await exported('부산 / expenses');
  holdTrips('busan', 'lisbon');
  expect(file.exists).toBe(true);
  await action();
  expect(file.exists).toBe(false);
});
