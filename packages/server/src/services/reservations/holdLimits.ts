// Holding a space costs nothing, so it has tighter limits than other requests.

import { ApiError } from '@voiela/shared';
import { acquireLock } from '../../db/acquireLock';
import type { Database } from '../../db/database';
import { consumeInTransaction, type Sender } from '../rateLimits/rateLimiter';

const MAX_UPCOMING_RESERVATIONS = 10;
const HOLDER_RATE_LIMIT = {
  name: 'reservations_per_holder',
  maxCount: 20,
  windowSeconds: 86_400,
};
const SENDER_RATE_LIMIT = {
  name: 'reservations_per_sender',
  maxCount: 15,
  windowSeconds: 3600,
};

/** A subscriber, or a visitor's email address. */
export interface Holder extends Sender {
  email: string;
}

function getHolderKey({ userId, email }: Holder): string {
  return `reservations:${userId ?? email}`;
}

/** Serializes the holder's bookings until `trx` ends. */
export async function lockHolder(trx: Database, holder: Holder): Promise<void> {
  await acquireLock(trx, getHolderKey(holder));
}

/** Counts one more reservation, or throws. Requires lockHolder. */
export async function consumeHoldLimits(
  trx: Database,
  holder: Holder,
  now: Date
): Promise<void> {
  const { userId, email, rateLimitKey } = holder;
  const { upcomingCount } = await trx
    .selectFrom('reservations')
    .select(eb => eb.fn.countAll<number>().as('upcomingCount'))
    .where(eb =>
      userId === null
        ? eb('userId', 'is', null).and('email', '=', email)
        : eb('userId', '=', userId)
    )
    .where('state', '<>', 'cancelled')
    .where('endsAt', '>', now)
    .executeTakeFirstOrThrow();
  if (upcomingCount >= MAX_UPCOMING_RESERVATIONS) {
    throw new ApiError(
      'too_many_reservations',
      `The limit of ${MAX_UPCOMING_RESERVATIONS} upcoming reservations is reached.`
    );
  }
  await consumeInTransaction(trx, HOLDER_RATE_LIMIT, getHolderKey(holder));
  await consumeInTransaction(trx, SENDER_RATE_LIMIT, rateLimitKey);
}
