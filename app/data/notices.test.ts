import { liveToasts } from '../components/overlays/toasts';
import { rootNavigation } from '../navigation/rootNavigation';
import { announce } from './notices';
import { setAccount } from './runtime';

jest.mock('@react-navigation/native', () => ({ StackActions: { push: (name) => name } }));
jest.mock('../navigation/rootNavigation', () => ({ rootNavigation: { dispatch: jest.fn() } }));
jest.useFakeTimers();

function refuseStop(title) {
  const entry = { collection: 'stops', tripId: 'korea', recordId: title, initial: {} };
  announce({ type: 'refused', entries: [entry], draft: { title }, reason: 'The trip is full.' });
}

function reopenRefusedStop(trip) {
  setAccount({ engine: { find: () => trip } });
  refuseStop('Palace');
  liveToasts.getState().at(-1).onAction();
}

test('records that are refused together are each shown for the whole time', () => {
  ['Palace', 'Market', 'Beach'].forEach(refuseStop);
  for (const title of ['Beach', 'Market', 'Palace']) {
    jest.advanceTimersByTime(11_999);
    expect(liveToasts.getState().at(-1)).toMatchObject({
      message: expect.stringContaining(title),
      actionLabel: 'Reopen',
    });
    jest.advanceTimersByTime(1);
  }
  expect(liveToasts.getState()).toEqual([]);
});

test('Reopen leads to the editor only while the trip is on the device', () => {
  reopenRefusedStop(undefined);
  expect(rootNavigation.dispatch).not.toHaveBeenCalled();
  expect(liveToasts.getState()).toMatchObject([{ message: 'You are no longer in that trip' }]);

  reopenRefusedStop({ id: 'korea' });
  expect(rootNavigation.dispatch).toHaveBeenCalledWith('StopEditor');
});
