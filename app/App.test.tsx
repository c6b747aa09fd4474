import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MemoryStorage } from '../test/simulation/storage';
import { launchApp, tripId } from '../test/support/native/launchApp';
import { accountIfAny } from './data/runtime';
import { useSession, useViews } from './data/stores';
import { rootNavigation } from './navigation/rootNavigation';
import { profileScope } from './sync/ports';

const patiently = { timeout: 10_000, interval: 250 };
const sees = async (text) => expect((await screen.findAllByText(text, {}, patiently))[0]).toBeOnTheScreen();
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, patiently));

async function openTrip() {
  const app = launchApp();
  await press('button', /Busan by the sea/);
  await sees('Fish market first?');
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  accountIfAny()?.engine.stop();
  for (const store of [useSession, useViews]) store.setState(store.getInitialState(), true);
  jest.clearAllTimers();
});

test('Sign in renders', async () => {
  launchApp({ isSignedIn: false });
  await sees('Send code');
});

test('Profile setup renders', async () => {
  const { server } = launchApp();
  server.put(profileScope, { ...server.find(profileScope, 'Mina'), displayName: null, rev: 2 });
  await sees('Set up your profile');
});

test('every screen behind Trips renders', async () => {
  const { reportError } = await openTrip();
  for (const [route, params, text] of [
    ['Settings', undefined, 'Delete account'],
    ['ProfileEditor', undefined, 'Your profile'],
    ['JoinTrip', undefined, 'Invite code'],
    ['TripEditor', { tripId }, 'Trip currency'],
    ['Members', { tripId }, 'Mina (you)'],
    ['PollEditor', { tripId }, 'Add option'],
    ['StopEditor', { tripId, recordId: 'breakfast' }, 'Start time'],
    ['ExpenseEditor', { tripId, recordId: 'taxi' }, 'Category'],
    ['DeletedExpenses', { tripId }, 'Coffee'],
    ['Balances', { tripId }, 'Jonas pays you'],
    ['PersonBalance', { tripId, personId: 'Jonas' }, 'Taxi'],
    ['PaymentEditor', { tripId }, 'Paid to'],
    ['ChecklistItemEditor', { tripId, recordId: 'adapter' }, 'Assigned to'],
  ]) {
    await act(async () => rootNavigation.navigate(route, params));
    await sees(text);
    await act(async () => rootNavigation.goBack());
  }
  expect(reportError).not.toHaveBeenCalled();
});

test('each tab renders and takes a change', async () => {
  const { server, reportError } = await openTrip();
  const arrives = (collection, fields) =>
    waitFor(
      () => expect(server.records({ collection, tripId })).toContainEqual(expect.objectContaining(fields)),
      patiently,
    );

  fireEvent.changeText(screen.getByLabelText('Message'), 'Yes');
  await press('button', 'Send');
  await arrives('messages', { text: 'Yes' });

  await press('tab', 'Itinerary');
  await sees(/Jagalchi Market/);

  await press('tab', 'Expenses');
  const taxi = await screen.findByRole('button', { name: /Taxi/ }, patiently);
  fireEvent(taxi, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await sees('Deleted “Taxi”');
  await arrives('expenses', { title: 'Taxi', deleted: true });

  await press('tab', 'Checklist');
  await press('checkbox', 'Adapter');
  await arrives('checklist', { checked: true });

  await press('button', 'Trip menu');
  await sees('Leave trip');
  expect(reportError).not.toHaveBeenCalled();
});

test('a crash is reported, and offers a restart', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation();
  const storage = new MemoryStorage();
  storage.getAllKeys = () => Promise.reject(new Error('The database is locked'));
  const { reportError } = launchApp({ storage });
  await sees('Restart Wayhuddle');
  expect(reportError).toHaveBeenCalledWith(expect.objectContaining({ message: 'Could not start' }));
  silenced.mockRestore();
});
