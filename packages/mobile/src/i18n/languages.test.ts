import { resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  test.each([
    ['de-AT', 'de'],
    ['hr_HR', 'hr'],
    ['DE', 'de'],
  ])('follows the device locale %s', (deviceLocale, expectedLanguage) => {
    expect(resolveLanguage('device', deviceLocale)).toBe(expectedLanguage);
  });

  test('uses English for an unsupported device locale', () => {
    expect(resolveLanguage('device', 'fr-FR')).toBe('en');
  });

  test('prefers the language chosen in Settings', () => {
    expect(resolveLanguage('hr', 'de-DE')).toBe('hr');
  });
});
