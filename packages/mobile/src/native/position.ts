// Uses watchPosition, because getCurrentPosition returns the first fix whatever
// its accuracy, and ignores its timeout with Play Services.

import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { PositionResult } from '../context/deviceServices';
import { PRECISE_ACCURACY_M } from '../helpers/proximity';
import { getLocationAccess } from './locationAccess';

const FIX_TIMEOUT_MS = 6000;
/** Underground, the last fix is the one from the top of the ramp. */
const MAX_FIX_AGE_MS = 180_000;
/** How fast a fix loses accuracy with age: the speed of a car in town. */
const DRIFT_METERS_PER_SECOND = 5;

/** Concurrent callers share a watch, as only the first receives the cached fix. */
let pendingResult: Promise<PositionResult> | undefined;

function getAgeMs(fix: GeolocationResponse): number {
  return Math.max(0, Date.now() - fix.timestamp);
}

function estimateErrorMeters(fix: GeolocationResponse): number {
  return fix.coords.accuracy + (getAgeMs(fix) / 1000) * DRIFT_METERS_PER_SECOND;
}

function toPositionResult(
  fix: GeolocationResponse | undefined
): PositionResult {
  if (!fix) return { status: 'unavailable' };
  const { latitude, longitude } = fix.coords;
  return {
    status: 'available',
    position: { lat: latitude, lng: longitude },
    accuracyM: estimateErrorMeters(fix),
  };
}

/** Resolves with the first fix within `maxErrorMeters`, or the best one at the timeout. */
function waitForFix(maxErrorMeters: number): Promise<PositionResult> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  return new Promise(resolve => {
    let bestFix: GeolocationResponse | undefined;
    const watchId = Geolocation.watchPosition(
      fix => {
        if (getAgeMs(fix) > MAX_FIX_AGE_MS) return;
        const errorMeters = estimateErrorMeters(fix);
        if (errorMeters <= maxErrorMeters) finishWatch(toPositionResult(fix));
        else if (!bestFix || errorMeters < estimateErrorMeters(bestFix))
          bestFix = fix;
      },
      error => {
        // Other errors are transient: a fix can still follow.
        if (error.code === error.PERMISSION_DENIED)
          finishWatch({ status: 'denied' });
      },
      {
        enableHighAccuracy: true,
        maximumAge: MAX_FIX_AGE_MS,
        distanceFilter: 0,
        interval: 1000,
      }
    );
    const timer = setTimeout(
      () => finishWatch(toPositionResult(bestFix)),
      FIX_TIMEOUT_MS
    );

    function finishWatch(result: PositionResult): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }
  });
}

export async function getPosition({
  canPrompt,
}: {
  canPrompt: boolean;
}): Promise<PositionResult> {
  try {
    const access = await getLocationAccess(canPrompt);
    if (access === 'denied') return { status: 'denied' };
    const maxErrorMeters = access === 'precise' ? PRECISE_ACCURACY_M : Infinity;
    pendingResult ??= waitForFix(maxErrorMeters).finally(() => {
      pendingResult = undefined;
    });
    return await pendingResult;
  } catch {
    return { status: 'unavailable' };
  }
}
