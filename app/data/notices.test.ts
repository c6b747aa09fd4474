import { liveToasts } from '../components/overlays/toasts';
import { rootNavigation } from '../navigation/rootNavigation';
import { announce } from './notices';
import { setAccount } from './runtime';

jest.mock('@react-navigation/native', () => ({ StackActions: { push: (name) => name } }));
jest.mock('../navigation/rootNavigation', () => ({ rootNavigation: { dispatch: jest.fn() } }));
jest.useFakeTimers();

function reopenRefusedStop(trip) {
  setAccount({ engine: { find: () => trip } });
  const entry = { collection: 'stops', tripId: 'korea', recordId: 'palace', initial: {} };
  announce({ type: 'refused', entries: [entry], draft: { title: 'Palace' }, reason: 'The trip is full.' });
  liveToasts.getState().at(-1).onAction();
}

test('Reopen leads to the editor only while the trip is on the device', () => {
  reopenRefusedStop(undefined);
  expect(rootNavigation.dispatch).not.toHaveBeenCalled();
  expect(liveToasts.getState()).toMatchObject([{ message: 'You are no longer in that trip' }]);

  reopenRefusedStop({ id: 'korea' });
  expect(rootNavigation.dispatch).toHaveBeenCalledWith('StopEditor');
});
