// The supported languages, and the choice among them.

export const LANGUAGES = ['en', 'hr', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language is listed under its own name, whatever the current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hr: 'Hrvatski',
  de: 'Deutsch',
};

/** `deviceLocale` is an identifier such as `de-AT` or `hr_HR`; unsupported ones give English. */
export function resolveLanguage(
  preference: Language | 'device',
  deviceLocale: string,
): Language {
  if (preference !== 'device') {
    return preference;
  }
  const [languageCode] = deviceLocale.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === languageCode) ?? 'en';
}
