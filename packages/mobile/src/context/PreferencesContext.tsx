// Loads the device preferences, and applies the language and the appearance.
import { useEffect, useState, type ReactNode } from 'react';
import { applyLanguage } from '../i18n';
import { resolveLanguage } from '../i18n/languages';
import {
  loadPreferences,
  savePreferences,
  type Preferences,
} from '../services/preferences';
import { AppearanceProvider } from './AppearanceContext';
import { createRequiredContext } from './createRequiredContext';
import { useDependencies } from './DependenciesContext';

interface PreferencesContextValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesContextValue>('PreferencesProvider');

export { usePreferences };

export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { getDeviceLocale } = useDependencies();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void loadPreferences().then(storedPreferences => {
      applyLanguage(
        resolveLanguage(storedPreferences.language, getDeviceLocale()),
      );
      setPreferences(storedPreferences);
    });
  }, [getDeviceLocale]);

  if (preferences === null) {
    return null;
  }

  const updatePreferences = (changes: Partial<Preferences>) => {
    const nextPreferences = { ...preferences, ...changes };
    applyLanguage(resolveLanguage(nextPreferences.language, getDeviceLocale()));
    setPreferences(nextPreferences);
    void savePreferences(nextPreferences);
  };

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <AppearanceProvider appearance={preferences.appearance}>
        {children}
      </AppearanceProvider>
    </PreferencesContext>
  );
}
