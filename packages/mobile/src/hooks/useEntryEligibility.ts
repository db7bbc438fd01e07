import {
  computeDistanceM,
  findEntryRefusal,
  SECOND_MS,
  type CarParkPlace,
  type Coordinates,
  type EntryRefusal,
  type Tag,
} from '@voiela/shared';
import { isFixInconclusive } from '../helpers/proximity';
import { useSubscription } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useLivePosition } from './useLivePosition';

const POSITION_INTERVAL_MS = 2 * SECOND_MS;

type EntryBlocker =
  | EntryRefusal
  | 'offline'
  | 'locating'
  | 'position_denied'
  | 'position_imprecise'
  | 'position_unavailable';

export interface EntryEligibility {
  /** Why Enter is disabled, or null if it is enabled. */
  blocker: EntryBlocker | null;
  position: Coordinates | undefined;
  /** Both are 0 while the position is unknown. */
  distanceM: number;
  accuracyM: number;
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
  const fix = result?.status === 'available' ? result : undefined;
  const distanceM = fix ? computeDistanceM(fix.position, carPark) : 0;
  const isImprecise = fix !== undefined && isFixInconclusive(fix, carPark);

  function findBlocker(): EntryBlocker | null {
    if (!tag) return 'tag_not_active';
    const refusal = findEntryRefusal({
      hasEntryButton: carPark.details.hasEntryButton,
      // The server checks it too, so a slow query does not delay the entry.
      subscriptionStatus: subscription?.status ?? 'active',
      tagStatus: tag.status,
      distanceM: isImprecise ? 0 : distanceM,
    });
    if (refusal) return refusal;
    if (!isOnline) return 'offline';
    if (!result) return 'locating';
    if (isImprecise) return 'position_imprecise';
    return result.status === 'available' ? null : `position_${result.status}`;
  }

  return {
    blocker: findBlocker(),
    position: fix?.position,
    distanceM,
    accuracyM: fix?.accuracyM ?? 0,
  };
}
