// Settings that belong to the device rather than to an account.
import type { Language } from '../i18n/languages';
import { readJson, writeJson } from './storage';

export type Appearance = 'device' | 'light' | 'dark';

export interface Preferences {
  language: Language | 'device';
  appearance: Appearance;
  notificationsEnabled: boolean;
}

const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  language: 'device',
  appearance: 'device',
  notificationsEnabled: true,
};

export async function loadPreferences(): Promise<Preferences> {
  return {
    ...DEFAULT_PREFERENCES,
    ...(await readJson<Preferences>(PREFERENCES_KEY)),
  };
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return writeJson(PREFERENCES_KEY, preferences);
}
