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
  // `?map=off` stands in for a build without a Maps key.
  const hasMap = new URLSearchParams(location.search).get('map') !== 'off';
  return {
    apiUrl,
    appVersion: version,
    getDeviceLocale: () => navigator.language,
    MapView: hasMap ? PreviewMapView : null,
    DateTimePicker: PreviewDateTimePicker,
    filePicker: browserFilePicker,
    geolocation: browserGeolocation,
    links: browserLinks,
    notifications: browserNotifications,
    secureStorage: browserSecureStorage,
    shareSheet: browserShareSheet,
  };
}
