// Secrets in the iOS Keychain and the Android Keystore.
import {
  isIntegrityViolationError,
  isKeyInvalidatedError,
  SensitiveInfo,
} from 'react-native-sensitive-info';
import { readJson, writeJson } from '../../services/storage';
import type { SecureStorage } from '../dependencies';

// The default access control would prompt for biometrics on every read.
const OPTIONS = { service: 'app.vozi.mobile', accessControl: 'none' } as const;
const INITIALIZED_KEY = 'secureStorageInitialized';

/** Keychain items survive a reinstallation, but AsyncStorage does not. */
async function clearPreviousInstallation(): Promise<void> {
  if (!(await readJson<boolean>(INITIALIZED_KEY))) {
    await SensitiveInfo.clearService(OPTIONS);
    await writeJson(INITIALIZED_KEY, true);
  }
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    await clearPreviousInstallation();
    try {
      const item = await SensitiveInfo.getItem(key, OPTIONS);
      return item?.value ?? null;
    } catch (error) {
      // These items can never be decrypted again; other failures are transient.
      if (isKeyInvalidatedError(error) || isIntegrityViolationError(error)) {
        await secureStorage.deleteItem(key);
        return null;
      }
      throw error;
    }
  },

  async setItem(key, value) {
    await clearPreviousInstallation();
    await SensitiveInfo.setItem(key, value, OPTIONS);
  },

  async deleteItem(key) {
    await SensitiveInfo.deleteItem(key, OPTIONS);
  },
};
