// The device's preferred language.
import { Platform, Settings } from 'react-native';

export function getDeviceLocale(): string {
  if (Platform.OS === 'android') {
    // JavaScript outlives a change of the language, and I18nManager keeps the value from its start.
    return new Intl.DateTimeFormat().resolvedOptions().locale;
  }
  return (Settings.get('AppleLanguages') as string[] | undefined)?.[0] ?? 'en';
}
