import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setDevice, type DeviceServices } from '../context/deviceServices';
import { applyLanguageSetting } from '../i18n/i18n';
import { DEVICE_STORES, USER_STORES } from '../stores/persistedStores';
import { restoreQueries } from './queryPersistence';
import { setApiUrl } from './transport';

/** Loads what the first screen needs from the device. It uses no network. */
export async function initializeApp(
  device: DeviceServices,
  apiUrl: string
): Promise<void> {
  setDevice(device);
  setApiUrl(apiUrl);
  onlineManager.setEventListener(device.subscribeToNetwork);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active')
    );
    return () => subscription.remove();
  });

  await Promise.all(
    [...DEVICE_STORES, ...USER_STORES].map(store => store.loadState())
  );
  await Promise.all([
    applyLanguageSetting(),
    restoreQueries().catch(device.reportError),
  ]);
}
