import type { Coordinates } from '../core';
import type { TariffStep } from '../places';

export const PARKING_SESSION_STATES = [
  'starting',
  'active',
  'ending',
  'closed',
  'failed',
] as const;
export type ParkingSessionState = (typeof PARKING_SESSION_STATES)[number];

export type BarrierDirection = 'entry' | 'exit';

/** `refused` is the gateway's 409, as when no car is at the barrier. */
export type BarrierFailureReason = 'no_response' | 'refused';
/** `not_entered`: the barrier opened, but the car park recorded no entry. */
export type SessionFailureReason = BarrierFailureReason | 'not_entered';

/** The car park as it was at the entry. Later imports do not change it. */
export interface CarParkSnapshot extends Coordinates {
  name: string;
  address: string;
  tariffSteps: TariffStep[];
  maxHeightCm: number | null;
  intercomPhone: string | null;
}

export interface ParkingSession {
  id: string;
  tagId: string;
  tagNumber: string;
  plate: string;
  carParkId: string;
  carPark: CarParkSnapshot;
  state: ParkingSessionState;
  /** Both are null unless `state` is `failed`. */
  failedStep: BarrierDirection | null;
  failureReason: SessionFailureReason | null;
  /** The gateway's entry time or, until it is known, the time of the request. */
  startedAt: string;
  endedAt: string | null;
  amountCents: number | null;
  /** Increases with each change, so that a client can discard a late response. */
  revision: number;
}

export interface CurrentParkingSessions {
  items: ParkingSession[];
  serverTime: string;
}
