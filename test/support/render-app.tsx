import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { AndroidDateTimePicker } from '@/device/android-date-time-picker';
import { IosDateTimePicker } from '@/device/ios-date-time-picker';
import { ServicesContext } from '@/services/services-context';

import { createFakeServices } from '../fakes/fake-services';
import { NOW } from './builders';
import { advanceTime } from './screen-actions';

/** Launches the app on fake services, and returns them. `overrides` replaces single services. */
export async function renderApp({ url = '/', stored = {}, now = NOW, overrides = {} } = {}) {
  const services = {
    ...createFakeServices(stored),
    DateTimePicker: Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
    playLightHaptic: jest.fn(),
    ...overrides,
  };
  jest.useFakeTimers({ now });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  return services;
}

export function relaunchApp(services) {
  screen.unmount();
  return renderApp({ overrides: services });
}
