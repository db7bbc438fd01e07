import { Platform } from 'react-native';
import type { DeviceServices } from '../context/deviceServices';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import { startCrashReports } from './crashReports';
import { fileActions } from './fileActions';
import { files } from './files';
import IosDateTimePicker from './IosDateTimePicker';
import GoogleMapView from './map/GoogleMapView';
import MapUnavailable from './map/MapUnavailable';
import { subscribeToNetwork } from './network';
import PdfView from './PdfView';
import { pickAttachment } from './pickAttachment';
import { getPosition } from './position';
import { secureStorage } from './secureStorage';
import { storage } from './storage';
import { systemServices } from './systemServices';

interface NativeDeviceSettings {
  /** An empty string turns crash reports off. */
  sentryDsn: string;
  hasMapsKey: boolean;
}

export function createNativeDevice({
  sentryDsn,
  hasMapsKey,
}: NativeDeviceSettings): DeviceServices {
  // First, so that an error in a module that loads below is reported.
  const reportError = startCrashReports(sentryDsn);
  return {
    ...systemServices,
    reportError,
    storage,
    secureStorage,
    files,
    fileActions,
    pickAttachment,
    getPosition,
    subscribeToNetwork,
    // The Google Maps SDK terminates the process if a map mounts without a key.
    MapView: hasMapsKey ? GoogleMapView : MapUnavailable,
    PdfView,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
