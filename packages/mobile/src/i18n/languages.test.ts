import { resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  it.each([
    ['de-AT', 'de'],
    ['hr_HR', 'hr'],
    ['DE', 'de'],
  ])('follows the device locale %s', (deviceLocale, expectedLanguage) => {
    expect(resolveLanguage('device', deviceLocale)).toBe(expectedLanguage);
  });

  it('uses English for an unsupported device locale', () => {
    expect(resolveLanguage('device', 'fr-FR')).toBe('en');
  });

  it('prefers the language chosen in Settings', () => {
    expect(resolveLanguage('hr', 'de-DE')).toBe('hr');
  });
});
