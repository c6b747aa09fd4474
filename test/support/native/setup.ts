import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

// Each of these is the mock that its library ships for Jest.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// It ships none, and on Android it asks for its native dialogs as it loads.
jest.mock('@react-native-community/datetimepicker', () =>
  process.env.EXPO_OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

// A phone has this global, and the presets leave it out.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);

setUpTests();
