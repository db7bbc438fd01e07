import type { SubscriptionStatus, Tag, TagStatus } from '../accounts';
import type { CarParkPlace } from '../places';
import type { PARKING_ERROR_STATUS } from './errorCodes';
import type { CarParkSnapshot, ParkingSession } from './types';

export const MAX_ENTRY_DISTANCE_M = 300;
/** An older press opens no barrier, because another car may be there. */
export const MAX_PRESS_AGE_SECONDS = 120;

/** Lower than the revision of any session that the server has stored. */
export const UNCONFIRMED_REVISION = 0;

export type EntryRefusal = keyof typeof PARKING_ERROR_STATUS;

type SessionProgress = Pick<ParkingSession, 'state' | 'failedStep'>;

interface EntryConditions {
  hasEntryButton: boolean;
  subscriptionStatus: SubscriptionStatus;
  tagStatus: TagStatus;
  distanceM: number;
}

/** Returns the first reason to refuse an entry, or null if there is none. */
export function findEntryRefusal({
  hasEntryButton,
  subscriptionStatus,
  tagStatus,
  distanceM,
}: EntryConditions): EntryRefusal | null {
  if (!hasEntryButton) return 'barrier_not_connected';
  if (subscriptionStatus !== 'active') return 'subscription_not_active';
  if (tagStatus !== 'active') return 'tag_not_active';
  return distanceM > MAX_ENTRY_DISTANCE_M ? 'too_far_from_car_park' : null;
}

export function isPressStale(pressedSecondsAgo: number): boolean {
  return pressedSecondsAgo > MAX_PRESS_AGE_SECONDS;
}

/** True while the car is inside. A failed exit is still a running stay. */
export function isStayRunning({ state, failedStep }: SessionProgress): boolean {
  return state === 'active' || state === 'ending' || failedStep === 'exit';
}

/** True while the session prevents its tag from entering again. */
export function isSessionUnsettled(session: SessionProgress): boolean {
  return session.state === 'starting' || isStayRunning(session);
}

export function toCarParkSnapshot({
  name,
  address,
  lat,
  lng,
  details: { tariffSteps, maxHeightCm, intercomPhone },
}: Omit<CarParkPlace, 'id' | 'kind' | 'tagCompatible'>): CarParkSnapshot {
  return { name, address, lat, lng, tariffSteps, maxHeightCm, intercomPhone };
}

/** Builds the session that a press of Enter requests. */
export function buildUnconfirmedSession(
  { id, tag, carPark }: { id: string; tag: Tag; carPark: CarParkPlace },
  startedAt: string
): ParkingSession {
  return {
    id,
    tagId: tag.id,
    tagNumber: tag.number,
    plate: tag.plate,
    carParkId: carPark.id,
    carPark: toCarParkSnapshot(carPark),
    state: 'starting',
    failedStep: null,
    failureReason: null,
    startedAt,
    endedAt: null,
    amountCents: null,
    revision: UNCONFIRMED_REVISION,
  };
}
