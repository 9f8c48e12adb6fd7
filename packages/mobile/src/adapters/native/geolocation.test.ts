import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import NativeGeolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid } from 'react-native';
import { flushPromises, setPlatform } from '../../../testing/nativeAdapters';
import { geolocation } from './geolocation';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const nativeWatch = jest.mocked(NativeGeolocation.watchPosition);
const checkPermission = jest.spyOn(PermissionsAndroid, 'check');
const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
const displayNotification = jest.spyOn(notifee, 'displayNotification');
const stopForegroundService = jest.spyOn(notifee, 'stopForegroundService');
const notice = { title: 'On duty', body: 'Sharing your location' };
const onPosition = jest.fn();
const onError = jest.fn();
let stopWatch = () => {};

async function startWatch() {
  stopWatch = geolocation.watchPosition({ notice, onPosition, onError });
  await flushPromises();
}

async function activateApp() {
  AppState.currentState = 'active';
  addAppStateListener.mock.lastCall?.[1]('active');
  await flushPromises();
}

function emitPosition(timestamp: number) {
  const coords = { latitude: 45.8, longitude: 15.97, accuracy: 5 };
  nativeWatch.mock.lastCall?.[0]({ coords, timestamp } as GeolocationResponse);
}

function emitError(code: number) {
  nativeWatch.mock.lastCall?.[1]?.({
    code,
    PERMISSION_DENIED: 1,
  } as GeolocationError);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  AppState.currentState = 'active';
  checkPermission.mockResolvedValue(true);
});

afterEach(async () => {
  stopWatch();
  await flushPromises();
});

describe('requestPermission', () => {
  test('asks Android for precise and approximate location together', async () => {
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation();

    await geolocation.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  test('resolves although iOS never calls back', async () => {
    setPlatform('ios');

    await geolocation.requestPermission();

    expect(NativeGeolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });
});

describe('watchPosition', () => {
  test.each([
    ['android', true],
    ['ios', false],
  ] as const)(
    'on %s sets skipPermissionRequests=%s',
    async (platform, skipPermissionRequests) => {
      setPlatform(platform);

      await startWatch();

      expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith({
        authorizationLevel: 'whenInUse',
        locationProvider: 'playServices',
        skipPermissionRequests,
      });
    },
  );

  test('requests a precise fix every 10 s, also when stationary', async () => {
    await startWatch();

    expect(nativeWatch.mock.lastCall?.[2]).toEqual({
      distanceFilter: 0,
      enableHighAccuracy: true,
      interval: 10_000,
      maximumAge: 10_000,
    });
  });

  test('drops frequent fixes but keeps one that is slightly early', async () => {
    await startWatch();

    [0, 1_000, 9_000, 9_900].forEach(emitPosition);

    expect(onPosition.mock.calls).toEqual([
      [{ lat: 45.8, lng: 15.97, accuracyM: 5, timestamp: 0 }],
      [{ lat: 45.8, lng: 15.97, accuracyM: 5, timestamp: 9_900 }],
    ]);
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
  ])('reports error code %d as %s', async (code, reason) => {
    await startWatch();

    emitError(code);

    expect(onError).toHaveBeenCalledWith(reason);
  });

  test('reports a missing Android permission instead of watching', async () => {
    checkPermission.mockResolvedValue(false);

    await startWatch();

    expect(onError).toHaveBeenCalledWith('denied');
    expect(nativeWatch).not.toHaveBeenCalled();
  });

  test('starts after a grant in the system settings', async () => {
    checkPermission.mockResolvedValueOnce(false);
    await startWatch();

    await activateApp();

    expect(nativeWatch).toHaveBeenCalledTimes(1);
  });

  test('keeps the watch after a transient error', async () => {
    await startWatch();

    emitError(2);

    expect(NativeGeolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('replaces a failed watch when the app becomes active', async () => {
    await startWatch();
    emitError(2);

    await activateApp();

    expect(NativeGeolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(nativeWatch).toHaveBeenCalledTimes(2);
  });

  test('keeps a working watch when the app becomes active', async () => {
    await startWatch();

    await activateApp();

    expect(nativeWatch).toHaveBeenCalledTimes(1);
  });

  test('clears the native watch when stopped', async () => {
    await startWatch();

    stopWatch();

    expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  test('starts nothing when stopped during the permission check', async () => {
    geolocation.watchPosition({ notice, onPosition, onError })();
    await flushPromises();

    expect(nativeWatch).not.toHaveBeenCalled();
  });
});

describe('the foreground service', () => {
  test('starts with the location type and the notice', async () => {
    await startWatch();

    expect(displayNotification.mock.lastCall?.[0]).toMatchObject({
      ...notice,
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      },
    });
  });

  test('does not start without permission', async () => {
    checkPermission.mockResolvedValue(false);

    await startWatch();

    expect(displayNotification).not.toHaveBeenCalled();
  });

  test('does not start on iOS', async () => {
    setPlatform('ios');

    await startWatch();

    expect(displayNotification).not.toHaveBeenCalled();
  });

  test('does not start from the background', async () => {
    AppState.currentState = 'background';

    await startWatch();

    expect(displayNotification).not.toHaveBeenCalled();
  });

  test('starts once the app becomes active', async () => {
    AppState.currentState = 'background';
    await startWatch();

    await activateApp();

    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  test('stops when the watch ends while the service is still starting', async () => {
    displayNotification.mockImplementationOnce(() => {
      stopWatch();
      return Promise.resolve('location-service');
    });

    await startWatch();

    expect(stopForegroundService).toHaveBeenCalledTimes(1);
  });
});
