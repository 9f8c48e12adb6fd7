// Device adapters for Jest: mock functions that succeed, and storage in memory.
import type { Dependencies, SecureStorage } from '../src/adapters/dependencies';

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    deleteItem: key => {
      values.delete(key);
      return Promise.resolve();
    },
  };
}

const createAsyncMock = () => jest.fn(() => Promise.resolve());
const createSubscribeMock = () => jest.fn(() => jest.fn());

export function createFakeDependencies(
  overrides: Partial<Dependencies> = {},
): Dependencies {
  return {
    apiUrl: 'http://api.test',
    appVersion: '1.0.0',
    getDeviceLocale: () => 'en-GB',
    MapView: null,
    DateTimePicker: () => null,
    filePicker: {
      pickDocument: jest.fn(() => Promise.resolve(null)),
      pickImage: jest.fn(() => Promise.resolve(null)),
    },
    geolocation: {
      requestPermission: createAsyncMock(),
      watchPosition: createSubscribeMock(),
    },
    identityProvider: {
      name: 'Test',
      requestIdToken: jest.fn(() => Promise.resolve('id-token')),
    },
    links: {
      openDialer: createAsyncMock(),
      openDirections: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
      addUrlListener: createSubscribeMock(),
    },
    notifications: {
      requestPermission: jest.fn(() => Promise.resolve(true)),
      hasPermission: jest.fn(() => Promise.resolve(true)),
      displayNotification: createAsyncMock(),
      scheduleNotification: createAsyncMock(),
      cancelNotification: createAsyncMock(),
      cancelAllNotifications: createAsyncMock(),
      addPressListener: createSubscribeMock(),
    },
    secureStorage: createFakeSecureStorage(),
    shareSheet: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    ...overrides,
  };
}
