// The device's position. Never call getCurrentPosition: on iOS it ends the active watch.
import NativeGeolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { Geolocation, PositionWatchOptions } from '../dependencies';
import { startLocationService, stopLocationService } from './locationService';

const WATCH_OPTIONS = {
  // The default of 100 m would silence a parked vehicle.
  distanceFilter: 0,
  enableHighAccuracy: true,
  interval: 10_000,
  maximumAge: 10_000,
};

// iOS ignores `interval`. The tolerance keeps a fix at 9.9 s from doubling the period.
const MINIMUM_POSITION_INTERVAL_MS = WATCH_OPTIONS.interval - 500;

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PermissionsAndroid.PERMISSIONS;

function configureGeolocation(): void {
  NativeGeolocation.setRNConfiguration({
    // The library's patch enables background updates at this level.
    authorizationLevel: 'whenInUse',
    locationProvider: 'playServices',
    skipPermissionRequests: Platform.OS === 'android',
  });
}

async function requestPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    return;
  }
  configureGeolocation();
  // iOS calls back only when the status changes, so the answer is not awaited.
  NativeGeolocation.requestAuthorization(undefined, () => {});
}

/** Android crashes when a watch starts without permission; iOS reports a watch error. */
async function canStartWatch(): Promise<boolean> {
  return (
    Platform.OS === 'ios' || PermissionsAndroid.check(ACCESS_COARSE_LOCATION)
  );
}

class PositionWatch {
  private watchId: number | null = null;
  private lastTimestamp = -Infinity;
  private hasFailed = false;
  private isStopped = false;

  constructor(private readonly options: PositionWatchOptions) {}

  /** Starts whichever of the native watch and the foreground service is not running. */
  async resume(): Promise<void> {
    const canStart = await canStartWatch();
    if (this.isStopped) {
      return;
    }
    if (!canStart) {
      this.options.onError('denied');
      return;
    }
    // Android registers a watch asynchronously, and leaks one that is cleared
    // before that. A watch is therefore replaced only after it has failed.
    if (this.watchId === null || this.hasFailed) {
      this.restartNativeWatch();
    }
    startLocationService(this.options.notice);
  }

  stop(): void {
    this.isStopped = true;
    this.clearNativeWatch();
    stopLocationService();
  }

  private restartNativeWatch(): void {
    this.clearNativeWatch();
    this.hasFailed = false;
    this.watchId = NativeGeolocation.watchPosition(
      response => this.handlePosition(response),
      error => this.handleError(error),
      WATCH_OPTIONS,
    );
  }

  private clearNativeWatch(): void {
    if (this.watchId !== null) {
      NativeGeolocation.clearWatch(this.watchId);
      this.watchId = null;
    }
  }

  private handlePosition({ coords, timestamp }: GeolocationResponse): void {
    this.hasFailed = false;
    // The difference is negative after the device's clock was set back.
    const elapsedMs = Math.abs(timestamp - this.lastTimestamp);
    if (elapsedMs < MINIMUM_POSITION_INTERVAL_MS) {
      return;
    }
    this.lastTimestamp = timestamp;
    this.options.onPosition({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestamp,
    });
  }

  private handleError({ code, PERMISSION_DENIED }: GeolocationError): void {
    this.hasFailed = true;
    this.options.onError(code === PERMISSION_DENIED ? 'denied' : 'unavailable');
  }
}

function watchPosition(options: PositionWatchOptions): () => void {
  configureGeolocation();
  const watch = new PositionWatch(options);
  void watch.resume();
  // The user may return from the system settings with location enabled.
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      void watch.resume();
    }
  });
  return () => {
    subscription.remove();
    watch.stop();
  };
}

export const geolocation: Geolocation = { requestPermission, watchPosition };
