// Everything that the app needs from the device. An entry point passes an implementation to App.
import type { ComponentType, ReactElement, Ref } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The visible area of a map: its centre and its extent in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  /** Android rasterizes a marker once, so the key must change with `content`. */
  key: string;
  coordinates: Coordinates;
  content: ReactElement;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapHandle {
  /** Moves the camera to show all `points` inside the padding; deferred until the map is ready. */
  fitToCoordinates: (points: Coordinates[]) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  /** Heights in points that controls and the sheet cover. */
  padding: { top: number; bottom: number };
  markers: MapMarker[];
  /** Vertices of a dotted line. */
  path?: Coordinates[];
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the camera has stopped moving. */
  onRegionChange?: (region: MapRegion) => void;
  onTilesLoaded: () => void;
}

/** Rendered while the picker is open. Values are wall-clock text, so no timezone applies. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** `YYYY-MM-DD`; date mode only. */
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface IdentityProvider {
  /** Shown on the sign-in button. */
  name: string;
  /** Resolves to an ID token that contains `nonce`, or to null when the user cancels. */
  requestIdToken: (nonce: string) => Promise<string | null>;
}

export interface DevicePosition extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface PositionWatchOptions {
  /** Text of the Android foreground service notification. */
  notice: { title: string; body: string };
  onPosition: (position: DevicePosition) => void;
  onError: (reason: 'denied' | 'unavailable') => void;
}

export interface Geolocation {
  /** Shows the system prompt. A denial is reported through a watch's `onError`. */
  requestPermission: () => Promise<void>;
  /** Starts the only watch, which continues in the background. Returns its stop function. */
  watchPosition: (options: PositionWatchOptions) => () => void;
}

export type NotificationTarget =
  | { screen: 'ride' | 'chat'; eventId: string; rideId: string }
  | { screen: 'announcements' | 'driverHome'; eventId: string };

export interface LocalNotification {
  /** A notification replaces an earlier one that has the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  /** Resolves to whether the system allows notifications. */
  requestPermission: () => Promise<boolean>;
  /** Like `requestPermission`, without a prompt. */
  hasPermission: () => Promise<boolean>;
  displayNotification: (notification: LocalNotification) => Promise<void>;
  /** `timestamp` is in epoch milliseconds and must be in the future. */
  scheduleNotification: (
    notification: LocalNotification,
    timestamp: number,
  ) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  addPressListener: (
    listener: (target: NotificationTarget) => void,
  ) => () => void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  /** The value to append to FormData. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface PickedImage extends PickedFile {
  /** Shows the image before it is uploaded. */
  uri: string;
}

/** Each function resolves to null when the user cancels. */
export interface FilePicker {
  pickDocument: () => Promise<PickedFile | null>;
  pickImage: () => Promise<PickedImage | null>;
}

export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  /** `dataUrl` is a base64 `data:` URL that includes the MIME type. */
  shareFile: (file: { name: string; dataUrl: string }) => Promise<void>;
}

/** Links into and out of the app. */
export interface Links {
  openDialer: (phone: string) => Promise<void>;
  openDirections: (destination: Coordinates) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Also reports the URL that launched the app. Returns the unsubscribe function. */
  addUrlListener: (listener: (url: string) => void) => () => void;
}

export interface Dependencies {
  apiUrl: string;
  appVersion: string;
  getDeviceLocale: () => string;
  /** Null when the build has no Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  geolocation: Geolocation;
  identityProvider: IdentityProvider;
  links: Links;
  notifications: Notifications;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
}
