// Helpers for the tests of the phone adapters.
import { Platform } from 'react-native';

export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}

/** Waits for work that an adapter started without returning its promise. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}
