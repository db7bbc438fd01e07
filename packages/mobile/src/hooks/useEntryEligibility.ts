import {
  computeDistanceM,
  findEntryRefusal,
  SECOND_MS,
  type CarParkPlace,
  type Coordinates,
  type EntryRefusal,
  type Tag,
} from '@voiela/shared';
import { useSubscription } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useLivePosition } from './useLivePosition';

const POSITION_INTERVAL_MS = 2 * SECOND_MS;

type EntryBlocker =
  | EntryRefusal
  | 'offline'
  | 'locating'
  | 'position_denied'
  | 'position_unavailable';

export interface EntryEligibility {
  /** Why Enter is disabled, or null if it is enabled. */
  blocker: EntryBlocker | null;
  position: Coordinates | undefined;
  /** 0 while the position is unknown. */
  distanceM: number;
}

export function useEntryEligibility(
  carPark: CarParkPlace,
  tag: Tag | undefined
): EntryEligibility {
  const isOnline = useIsOnline();
  const subscription = useSubscription().data;
  const { result } = useLivePosition({
    canPrompt: true,
    intervalMs: POSITION_INTERVAL_MS,
  });
  const position = result?.status === 'available' ? result.position : undefined;
  const distanceM = position ? computeDistanceM(position, carPark) : 0;

  function findBlocker(): EntryBlocker | null {
    if (!tag) return 'tag_not_active';
    const refusal = findEntryRefusal({
      hasEntryButton: carPark.details.hasEntryButton,
      // The server checks it too, so a slow query does not delay the entry.
      subscriptionStatus: subscription?.status ?? 'active',
      tagStatus: tag.status,
      distanceM,
    });
    if (refusal) return refusal;
    if (!isOnline) return 'offline';
    if (!result) return 'locating';
    return result.status === 'available' ? null : `position_${result.status}`;
  }

  return { blocker: findBlocker(), position, distanceM };
}
