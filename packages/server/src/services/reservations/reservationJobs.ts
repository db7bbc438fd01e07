import { SECOND_MS } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJob } from '../queue/enqueueJob';

export const SETTLE_RESERVATION_JOB = 'settle_reservation';
export const RELEASE_BOOKING_JOB = 'release_partner_booking';
export const RESERVATION_MAIL_JOB = 'send_reservation_mail';

const RETRY_MARGIN_MS = 10 * SECOND_MS;

export interface ReservationJobPayload {
  reservationId: string;
}

/** Returns a time at which a partner request that starts now has ended. */
export function computeRetryTime({
  config,
  getCurrentTime,
}: ServerContext): Date {
  return new Date(
    getCurrentTime().getTime() + config.PARTNER_TIMEOUT_MS + RETRY_MARGIN_MS
  );
}

export function enqueueReservationJob(
  db: Database,
  name: string,
  reservationId: string,
  runAt?: Date
): Promise<void> {
  return enqueueJob(db, name, { reservationId }, { key: reservationId, runAt });
}
