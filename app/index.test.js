import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation from 'react-native-background-geolocation';
import notifee from 'react-native-notify-kit';

// Only libraries with native code are mocked. Every file of ours is the real one.
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-background-fetch', () => ({
  configure: async () => 2,
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-background-geolocation', () => ({
  ...require('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {
    ready: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    registerHeadlessTask: jest.fn(),
    onLocation: () => ({ remove() {} }),
    getProviderState: async () => ({ enabled: true, accuracyAuthorization: 0 }),
    deviceSettings: { isIgnoringBatteryOptimizations: async () => true },
  },
}));

it('boots a fresh install to Sign-in, with its background tasks registered', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');

  // A headless launch renders nothing, so these must come from loading alone.
  expect(BackgroundGeolocation.registerHeadlessTask).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(1);
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);

  const [name, provideRoot] = register.mock.lastCall;
  const Root = provideRoot();
  render(<Root />);

  expect(name).toBe('Landau');
  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(BackgroundGeolocation.ready).toHaveBeenCalled();
  expect(BackgroundGeolocation.start).not.toHaveBeenCalled();
});
