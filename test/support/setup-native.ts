// Registers the router's own mocks first, so that the Reanimated mock below replaces its version.
import 'expo-router/testing-library';

import { NativeModules } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('../fakes/fake-modal').FakeModal,
}));
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

// The Android picker looks up its native modules on import.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}
