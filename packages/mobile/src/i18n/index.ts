// Initializes i18next. Hermes has no Intl.PluralRules, so the polyfill loads first.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';
import { hr } from './hr';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: { translation: en },
    hr: { translation: hr },
    de: { translation: de },
  },
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export function applyLanguage(language: Language): void {
  void i18next.changeLanguage(language);
}

export { i18next };

export function getLanguage(): Language {
  return i18next.language as Language;
}
