// Secrets in the iOS keychain or under an Android Keystore key, one service per key.

import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../context/deviceServices';
import { createSerialQueue } from './createSerialQueue';
import { storage } from './storage';

const SERVICE_PREFIX = 'fr.voiela.app.';
const INSTALLATION_MARKER_KEY = 'keychainInitialized';

const runInOrder = createSerialQueue();

/** iOS keeps the keychain after an uninstall, but deletes `storage`. */
async function clearPreviousInstallation(): Promise<void> {
  if (await storage.getItem(INSTALLATION_MARKER_KEY)) return;
  for (const service of await getAllGenericPasswordServices()) {
    if (service.startsWith(SERVICE_PREFIX))
      await resetGenericPassword({ service });
  }
  await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

function accessKeychain<Result>(
  key: string,
  operation: (service: string) => Promise<Result>
): Promise<Result> {
  return runInOrder(async () => {
    await clearPreviousInstallation();
    return operation(SERVICE_PREFIX + key);
  });
}

export const secureStorage: KeyValueStorage = {
  getItem: key =>
    accessKeychain(key, async service => {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    }),
  setItem: (key, value) =>
    accessKeychain(key, async service => {
      const result = await setGenericPassword(key, value, {
        service,
        // A token refresh can finish after the screen has locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store key "${key}".`);
    }),
  removeItem: key =>
    accessKeychain(key, async service => {
      await resetGenericPassword({ service });
    }),
};
