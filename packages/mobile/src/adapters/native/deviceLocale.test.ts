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

test('returns the current default locale on Android', () => {
  setPlatform('android');
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'de-DE' } as Intl.ResolvedDateTimeFormatOptions);

  expect(getDeviceLocale()).toBe('de-DE');
});
