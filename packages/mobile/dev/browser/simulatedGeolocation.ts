// Stands in for the phone's location service with the development server's simulation.
import axios from 'axios';
import { catchError, defer, EMPTY, exhaustMap, timer } from 'rxjs';
import type { Coordinates, Geolocation } from '../../src/adapters/dependencies';
import { loadSession } from '../../src/services/session';
import { browserSecureStorage } from './browserSecureStorage';

// Each response advances a vehicle by the distance that it covers in this interval.
const POLL_INTERVAL_MS = 5000;
const ACCURACY_M = 8;

async function fetchCoordinates(apiUrl: string): Promise<Coordinates> {
  const session = await loadSession(browserSecureStorage);
  const url = `${apiUrl}/dev/users/${session?.userId}/position`;
  return (await axios.get<Coordinates>(url)).data;
}

export function createSimulatedGeolocation(apiUrl: string): Geolocation {
  // A phone's location service reports no error when the network fails.
  const coordinates$ = defer(() => fetchCoordinates(apiUrl)).pipe(
    catchError(() => EMPTY),
  );
  return {
    requestPermission: () => Promise.resolve(),
    watchPosition: ({ onPosition }) => {
      const subscription = timer(0, POLL_INTERVAL_MS)
        .pipe(exhaustMap(() => coordinates$))
        .subscribe(({ lat, lng }) =>
          onPosition({
            lat,
            lng,
            accuracyM: ACCURACY_M,
            timestamp: Date.now(),
          }),
        );
      return () => subscription.unsubscribe();
    },
  };
}
