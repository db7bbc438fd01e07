import { VISITOR_RESERVATION_RETENTION_MS } from '@voiela/shared';
import type { ServerContext } from '../../context';

/** A visitor has no account to delete, so their reservations expire. */
export async function deleteExpiredReservationData({
  db,
  getCurrentTime,
}: ServerContext): Promise<void> {
  const now = getCurrentTime();
  const cutoff = new Date(now.getTime() - VISITOR_RESERVATION_RETENTION_MS);
  await db
    .deleteFrom('reservationQuotes')
    .where('expiresAt', '<=', now)
    .execute();
  await db
    .deleteFrom('reservations')
    .where('userId', 'is', null)
    .where('endsAt', '<', cutoff)
    .execute();
}
