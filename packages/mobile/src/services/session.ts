// Creates the session, and keeps it in secure storage between launches.
import { AppState } from 'react-native';
import { firstValueFrom } from 'rxjs';
import type { Dependencies, SecureStorage } from '../adapters/dependencies';
import type { Language } from '../i18n/languages';
import { createApiClient } from './api/client';
import type { Session } from './api/types';
import { foreground$ } from './deviceState';

export const SESSION_STORAGE_KEY = 'session';

/** Android cannot decrypt while the phone is locked, so a read that fails in the background is repeated. */
export async function loadSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  try {
    const text = await secureStorage.getItem(SESSION_STORAGE_KEY);
    return text === null ? null : (JSON.parse(text) as Session);
  } catch {
    if (AppState.currentState === 'active') {
      // The next sign-in replaces the unreadable item.
      return null;
    }
    await firstValueFrom(foreground$);
    return loadSession(secureStorage);
  }
}

/** Resolves to null when the user cancels at the identity provider. */
export async function createSession(
  { apiUrl, identityProvider, secureStorage }: Dependencies,
  locale: Language,
): Promise<Session | null> {
  const api = createApiClient({ apiUrl });
  const { nonce } = await api.post('/auth/nonce', {});
  const idToken = await identityProvider.requestIdToken(nonce);
  if (idToken === null) {
    return null;
  }
  const session = await api.post('/auth/session', {
    body: { idToken, nonce, locale },
  });
  await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  return session;
}

export function deleteStoredSession(
  secureStorage: SecureStorage,
): Promise<void> {
  return secureStorage.deleteItem(SESSION_STORAGE_KEY);
}
