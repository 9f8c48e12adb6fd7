// Stands in for the phone's location service with the browser's.
import type {
  Geolocation,
  PositionWatchOptions,
} from '../../src/adapters/dependencies';

const REPORT_INTERVAL_MS = 2000;

function watchPosition({
  onPosition,
  onError,
}: PositionWatchOptions): () => void {
  let lastCoordinates: GeolocationCoordinates | null = null;

  const reportPosition = () => {
    if (lastCoordinates) {
      onPosition({
        lat: lastCoordinates.latitude,
        lng: lastCoordinates.longitude,
        accuracyM: lastCoordinates.accuracy,
        timestamp: Date.now(),
      });
    }
  };

  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => {
      lastCoordinates = coords;
      reportPosition();
    },
    error => {
      lastCoordinates = null;
      onError(
        error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
      );
    },
    { enableHighAccuracy: true },
  );
  // A browser reports only changes, whereas a stationary phone keeps reporting.
  const timer = setInterval(reportPosition, REPORT_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(watchId);
  };
}

export const browserGeolocation: Geolocation = {
  // The browser prompts when the watch starts.
  requestPermission: () => Promise.resolve(),
  watchPosition,
};
