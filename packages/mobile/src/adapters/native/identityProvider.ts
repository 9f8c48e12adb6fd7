// OIDC sign-in in the system browser: authorization code flow with PKCE.
import { authorize } from 'react-native-app-auth';
import { oidcRedirectUrl } from '../../../app.json';
import { i18next } from '../../i18n';
import type { IdentityProvider } from '../dependencies';
import { buildConfig } from './buildConfig';

// The library gives a cancellation no error code of its own.
const CANCELLATION_MESSAGES = [
  // iOS: AppAuth's error -3, inside a sentence in the device's language.
  /org\.openid\.appauth\.general\D+3\b/,
  // Android: the browser tab was closed, or the app was reopened over it.
  /User cancelled flow/,
  /Data intent is null/,
];

function isCancellation(error: unknown): boolean {
  const { message } = error as Error;
  return CANCELLATION_MESSAGES.some(pattern => pattern.test(message));
}

export const identityProvider: IdentityProvider = {
  name: buildConfig.oidcProviderName,

  async requestIdToken(nonce) {
    try {
      const { idToken } = await authorize({
        issuer: buildConfig.oidcIssuer,
        clientId: buildConfig.oidcClientId,
        redirectUrl: oidcRedirectUrl,
        scopes: ['openid', 'profile', 'email'],
        additionalParameters: {
          nonce,
          // The browser's session outlives sign-out, and volunteers share phones.
          prompt: 'login',
          ui_locales: i18next.language,
        },
      });
      return idToken;
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
