// What the screens derive from a parking session.

import {
  computeStayPriceCents,
  SECOND_MS,
  type ParkingSession,
} from '@voiela/shared';
import type { TrackedSession } from '../stores/parkingStore';

export const TONE_BY_PHASE = {
  entry_unconfirmed: 'warning',
  entry_failed: 'error',
  parked: 'success',
  exit_queued: 'warning',
  exiting: 'action',
  exit_expired: 'warning',
  exit_failed: 'error',
  closed: 'secondary',
} as const;

export type ParkingPhase = keyof typeof TONE_BY_PHASE;

export function getParkingPhase({
  session,
  queuedExit,
  isExitExpired,
}: TrackedSession): ParkingPhase {
  if (session.state === 'closed') return 'closed';
  if (session.state === 'starting') return 'entry_unconfirmed';
  if (queuedExit) return 'exit_queued';
  if (session.failedStep) return `${session.failedStep}_failed`;
  if (session.state === 'ending') return 'exiting';
  return isExitExpired ? 'exit_expired' : 'parked';
}

/** Returns a closed stay's final figures, else its figures at `serverTimeMs`. */
export function measureStay(session: ParkingSession, serverTimeMs: number) {
  const endMs = session.endedAt ? Date.parse(session.endedAt) : serverTimeMs;
  const durationMs = Math.max(0, endMs - Date.parse(session.startedAt));
  return {
    durationMs,
    costCents:
      session.amountCents ??
      computeStayPriceCents(session.carPark.tariffSteps, durationMs),
  };
}

/** Formats as HH:MM:SS. The hours do not wrap at 24. */
export function formatTimer(durationMs: number): string {
  const seconds = Math.floor(durationMs / SECOND_MS);
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}
