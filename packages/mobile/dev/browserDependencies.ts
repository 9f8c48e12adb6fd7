// The browser preview's stand-in for each device adapter.
import { version } from '../package.json';
import type { Dependencies } from '../src/adapters/dependencies';
import { browserFilePicker } from './browser/browserFilePicker';
import { browserGeolocation } from './browser/browserGeolocation';
import { browserLinks } from './browser/browserLinks';
import { browserNotifications } from './browser/browserNotifications';
import { browserSecureStorage } from './browser/browserSecureStorage';
import { browserShareSheet } from './browser/browserShareSheet';
import { PreviewDateTimePicker } from './browser/PreviewDateTimePicker';
import { PreviewMapView } from './browser/PreviewMapView';

export function createBrowserDependencies(
  apiUrl: string,
): Omit<Dependencies, 'identityProvider'> {
  return {
    apiUrl,
    appVersion: version,
    getDeviceLocale: () => navigator.language,
    MapView: PreviewMapView,
    DateTimePicker: PreviewDateTimePicker,
    filePicker: browserFilePicker,
    geolocation: browserGeolocation,
    links: browserLinks,
    notifications: browserNotifications,
    secureStorage: browserSecureStorage,
    shareSheet: browserShareSheet,
  };
}
