import { I18nManager } from 'react-native';
import { setPlatform } from '../../../testing/nativeAdapters';
import { getDeviceLocale } from './deviceLocale';

// React Native's Jest preset has no mock of the native settings module.
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {
    get: (key: string) => ({ AppleLanguages: ['hr-HR', 'en-US'] })[key],
  },
}));

test('returns the first preferred language on iOS', () => {
  setPlatform('ios');

  expect(getDeviceLocale()).toBe('hr-HR');
});

test('returns the locale identifier on Android', () => {
  setPlatform('android');
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({
    isRTL: false,
    doLeftAndRightSwapInRTL: true,
    localeIdentifier: 'de_DE',
  });

  expect(getDeviceLocale()).toBe('de_DE');
});
