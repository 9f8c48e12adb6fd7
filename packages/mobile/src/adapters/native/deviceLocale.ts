// The device's preferred language, from React Native's built-in modules.
import { I18nManager, Platform, Settings } from 'react-native';

export function getDeviceLocale(): string {
  const locale =
    Platform.OS === 'ios'
      ? (Settings.get('AppleLanguages') as string[] | undefined)?.[0]
      : I18nManager.getConstants().localeIdentifier;
  return locale ?? 'en';
}
