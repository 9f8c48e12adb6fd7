import notifee from '@notifee/react-native';
import { nativeDependencies } from '../nativeDependencies';
import { registerApp } from './registerApp';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-config', () => ({
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: '',
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-sensitive-info', () => ({}));
jest.mock('react-native-share', () => ({}));

test.each(['registerForegroundService', 'onBackgroundEvent'] as const)(
  'calls %s without a mounted component',
  methodName => {
    const registerHandler = jest.spyOn(notifee, methodName).mockClear();

    registerApp(() => null);

    expect(registerHandler).toHaveBeenCalledTimes(1);
  },
);

test('provides no map on iOS when only Android has a key', () => {
  expect(nativeDependencies.MapView).toBeNull();
});
