// Creates the session, and keeps it in secure storage between launches.
import type { Dependencies, SecureStorage } from '../adapters/dependencies';
import type { Language } from '../i18n/languages';
import { createApiClient } from './api/client';
import type { Session } from './api/types';

export const SESSION_STORAGE_KEY = 'session';

export async function loadSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  const text = await secureStorage.getItem(SESSION_STORAGE_KEY);
  return text === null ? null : (JSON.parse(text) as Session);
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
