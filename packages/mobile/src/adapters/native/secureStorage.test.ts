import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  IntegrityViolationError,
  KeyInvalidatedError,
} from 'react-native-sensitive-info';
import { secureStorage } from './secureStorage';

// Only the native object is replaced, so the library's own option handling runs.
const mockNativeStorage = {
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
  clearService: jest.fn(),
};
jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => jest.fn(() => mockNativeStorage),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('writes without a biometric prompt', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(mockNativeStorage.setItem).toHaveBeenCalledWith(
    expect.objectContaining({ value: 'secret', accessControl: 'none' }),
  );
});

test.each([
  [{ key: 'token', value: 'secret' }, 'secret'],
  [null, null],
])('reads the item %j as %j', async (item, expected) => {
  mockNativeStorage.getItem.mockResolvedValueOnce(item);

  expect(await secureStorage.getItem('token')).toBe(expected);
});

test('clears the items of a previous installation once', async () => {
  await secureStorage.getItem('token');
  await secureStorage.getItem('token');

  expect(mockNativeStorage.clearService).toHaveBeenCalledTimes(1);
});

test.each([new KeyInvalidatedError(), new IntegrityViolationError()])(
  'reads an item as absent after $name',
  async error => {
    mockNativeStorage.getItem.mockRejectedValueOnce(error);

    expect(await secureStorage.getItem('token')).toBeNull();
  },
);

test('keeps the item when a read fails on a locked device', async () => {
  mockNativeStorage.getItem.mockRejectedValueOnce(new Error('Device locked'));

  await expect(secureStorage.getItem('token')).rejects.toThrow('Device locked');
  expect(mockNativeStorage.deleteItem).not.toHaveBeenCalled();
});
