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
import { createSimulatedGeolocation } from './browser/simulatedGeolocation';

export function createBrowserDependencies(
  apiUrl: string,
): Omit<Dependencies, 'identityProvider'> {
  const parameters = new URLSearchParams(location.search);
  // `?map=off` stands in for a build without a Maps key.
  const hasMap = parameters.get('map') !== 'off';
  return {
    apiUrl,
    appVersion: version,
    getDeviceLocale: () => navigator.language,
    MapView: hasMap ? PreviewMapView : null,
    DateTimePicker: PreviewDateTimePicker,
    filePicker: browserFilePicker,
    geolocation:
      parameters.get('location') === 'browser'
        ? browserGeolocation
        : createSimulatedGeolocation(apiUrl),
    links: browserLinks,
    notifications: browserNotifications,
    secureStorage: browserSecureStorage,
    shareSheet: browserShareSheet,
  };
}
