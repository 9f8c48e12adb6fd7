// The adapters that a phone build passes to App.
import { Platform } from 'react-native';
import { version } from '../../package.json';
import type { Dependencies } from './dependencies';
import { AndroidDateTimePicker } from './native/AndroidDateTimePicker';
import { buildConfig } from './native/buildConfig';
import { getDeviceLocale } from './native/deviceLocale';
import { filePicker } from './native/filePicker';
import { geolocation } from './native/geolocation';
import { GoogleMapView } from './native/GoogleMapView';
import { identityProvider } from './native/identityProvider';
import { IosDateTimePicker } from './native/IosDateTimePicker';
import { links } from './native/links';
import { notifications } from './native/notifications';
import { secureStorage } from './native/secureStorage';
import { shareSheet } from './native/shareSheet';

export const nativeDependencies: Dependencies = {
  apiUrl: buildConfig.apiUrl,
  appVersion: version,
  getDeviceLocale,
  // The Maps SDK crashes the app when a map mounts without a key.
  MapView: buildConfig.hasMapsKey ? GoogleMapView : null,
  DateTimePicker:
    Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  filePicker,
  geolocation,
  identityProvider,
  links,
  notifications,
  secureStorage,
  shareSheet,
};
