import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

type LocationAccess = 'precise' | 'approximate' | 'denied';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

async function getIosAccess(canPrompt: boolean): Promise<LocationAccess> {
  const getStatus = canPrompt ? request : check;
  if ((await getStatus(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== 'granted')
    return 'denied';
  if ((await checkLocationAccuracy()) === 'full') return 'precise';
  if (!canPrompt) return 'approximate';
  // It rejects when iOS declines to show the prompt.
  const accuracy = await requestLocationAccuracy({
    purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
  }).catch(() => 'reduced');
  return accuracy === 'full' ? 'precise' : 'approximate';
}

/** After an approximate grant, Android shows the same request as an upgrade. */
async function getAndroidAccess(canPrompt: boolean): Promise<LocationAccess> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const getStatuses = canPrompt ? requestMultiple : checkMultiple;
  const statuses = await getStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') return 'precise';
  return statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : 'denied';
}

export function getLocationAccess(canPrompt: boolean): Promise<LocationAccess> {
  return Platform.OS === 'ios'
    ? getIosAccess(canPrompt)
    : getAndroidAccess(canPrompt);
}
