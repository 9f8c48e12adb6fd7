// The settings from .env, which the native build validates and embeds.
import { Platform } from 'react-native';
import Config from 'react-native-config';

const mapsKey =
  Platform.OS === 'ios'
    ? Config.GOOGLE_MAPS_IOS_KEY
    : Config.GOOGLE_MAPS_ANDROID_KEY;

export const buildConfig = {
  apiUrl: Config.API_URL ?? '',
  hasMapsKey: Boolean(mapsKey),
  oidcIssuer: Config.OIDC_ISSUER ?? '',
  oidcClientId: Config.OIDC_CLIENT_ID ?? '',
  oidcProviderName: Config.OIDC_PROVIDER_NAME ?? '',
};
