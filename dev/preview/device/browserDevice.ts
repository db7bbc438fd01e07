// The browser's stand-ins for the phone's device services.

import type {
  DeviceServices,
  PositionResult,
} from '@voiela/mobile/src/context/deviceServices';
import {
  getNetworkConditions,
  getPositionSwitch,
  networkChannel,
} from '../switches';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { createLazyView } from './createLazyView';
import { fileActions } from './fileActions';
import { files, pickAttachment } from './files';
import LazyMapView from './map/LazyMapView';
import { showDialog } from './showDialog';
import { createStorage } from './storage';

function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const notifyListener = () =>
    listener(navigator.onLine && !getNetworkConditions().isOffline);
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('online', notifyListener, options);
  window.addEventListener('offline', notifyListener, options);
  networkChannel.addEventListener('message', notifyListener, options);
  notifyListener();
  return () => controller.abort();
}

function getPosition(): Promise<PositionResult> {
  const position = getPositionSwitch();
  return Promise.resolve(
    typeof position === 'string'
      ? { status: position }
      : { status: 'available', position, accuracyM: 10 }
  );
}

/** Opens the server's hosted pages. Any other URL is only displayed. */
function openUrl(url: string): Promise<void> {
  if (url.startsWith(`${location.origin}/`)) window.open(url);
  else void showDialog('A phone would open', url, [{ label: 'OK' }]);
  return Promise.resolve();
}

export const browserDevice: DeviceServices = {
  storage: createStorage('storage:'),
  secureStorage: createStorage('keychain:'),
  files,
  fileActions,
  pickAttachment,
  getPosition,
  subscribeToNetwork,
  openUrl,
  openSystemSettings: () => openUrl('app-settings:'),
  async requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
  }) {
    const buttons = [
      { label: confirmLabel, isDestructive },
      { label: cancelLabel },
    ];
    return (await showDialog(title, message, buttons)) === confirmLabel;
  },
  getSystemLanguage: () => (navigator.language.startsWith('fr') ? 'fr' : 'en'),
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme = colorScheme ?? '';
  },
  reportError: error => console.error(error),
  MapView: LazyMapView,
  PdfView: createLazyView(() => import('./BrowserPdfView')),
  DateTimePicker: BrowserDateTimePicker,
};
