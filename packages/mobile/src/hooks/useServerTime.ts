import { useParkingStore } from '../stores/parkingStore';
import { useCurrentTime } from './useCurrentTime';

/** Like useCurrentTime, corrected by the last known offset of the server's clock. */
export function useServerTime(intervalMs: number, isEnabled = true): number {
  const clockOffsetMs = useParkingStore(state => state.clockOffsetMs);
  return useCurrentTime(intervalMs, isEnabled) + clockOffsetMs;
}
