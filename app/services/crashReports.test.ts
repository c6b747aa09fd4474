import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { startCrashReports } from './crashReports';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));

// The real NetInfo, on an iPhone: its native side never says whether the internet can be reached.
jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  NativeEventEmitter: jest.fn(() => ({ addListener: () => ({ remove: jest.fn() }) })),
  NativeModules: {
    RNCNetInfo: { configure: jest.fn(), getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
  },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Bugsnag learns of the connection without a request to anyone', async () => {
  const request = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 204 }));
  startCrashReports('key');
  expect(await NetInfo.fetch()).toMatchObject({ isConnected: true });
  expect(request).not.toHaveBeenCalled();
});

test('an error and its cause both leave without personal data', () => {
  startCrashReports('key');
  const event = { errors: [{ errorMessage: 'Wrong code 123456' }, { errorMessage: 'No mina@example.com' }] };
  jest.mocked(Bugsnag.start).mock.lastCall[0].onError(event);
  expect(event.errors).toEqual([{ errorMessage: 'Wrong code [removed]' }, { errorMessage: 'No [removed]' }]);
});
