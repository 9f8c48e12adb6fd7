// Stands in for the keychain. sessionStorage gives each tab its own sign-in.
import type { SecureStorage } from '../../src/adapters/dependencies';

export const browserSecureStorage: SecureStorage = {
  getItem: key => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  deleteItem: key => Promise.resolve(sessionStorage.removeItem(key)),
};
