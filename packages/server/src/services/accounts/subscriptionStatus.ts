// Suspends, resumes or closes a subscription.

import type { SubscriptionStatus } from '@voiela/shared';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { InputError } from '../imports/errors';
import { resolveDeactivation } from './resolveDeactivation';
import { listTags } from './tags';

/** Closing a suspended subscription keeps the earlier of the two times. */
export async function deactivateSubscription(
  db: Database,
  userId: string,
  status: 'suspended' | 'closed',
  deactivatedAt: Date
): Promise<void> {
  await db
    .updateTable('subscriptions')
    .set({
      status,
      deactivatedAt: sql`least(deactivated_at, ${deactivatedAt})`,
    })
    .where('userId', '=', userId)
    .execute();
}

async function resumeSubscription(
  trx: Database,
  userId: string,
  inactivePeriod: { startedAt: Date; endedAt: Date }
): Promise<void> {
  await trx
    .updateTable('subscriptions')
    .set({ status: 'active', deactivatedAt: null })
    .where('userId', '=', userId)
    .execute();
  const tags = await listTags(trx, userId);
  await trx
    .insertInto('tagInactivePeriods')
    .values(
      tags.map(tag => ({ ...inactivePeriod, tagId: tag.id, wasLost: false }))
    )
    .execute();
}

/** `customer` is a customer_ref or an email. Returns false if nothing changed. */
export function setSubscriptionStatus(
  { db, getCurrentTime }: ServerContext,
  customer: string,
  status: SubscriptionStatus,
  lastDay?: string
): Promise<boolean> {
  return db.transaction().execute(async trx => {
    const { userId, ...stored } = await trx
      .selectFrom('users')
      .innerJoin('subscriptions', 'subscriptions.userId', 'users.id')
      .select(['userId', 'status', 'deactivatedAt', 'deletedAt'])
      .where(eb =>
        eb.or({
          customerRef: customer.toUpperCase(),
          email: customer.toLowerCase(),
        })
      )
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(
        () =>
          new InputError(`No customer has reference or email "${customer}".`)
      );
    const now = getCurrentTime();
    const { deactivatedAt, isBackdated } = resolveDeactivation(
      stored.deactivatedAt,
      lastDay,
      now
    );
    if (stored.status === status && !isBackdated) return false;
    if (stored.deletedAt) {
      throw new InputError(`The account of "${customer}" is deleted.`);
    }
    if (stored.status === 'closed' && status === 'suspended') {
      throw new InputError(`The subscription of "${customer}" is closed.`);
    }

    if (status === 'active') {
      const startedAt = stored.deactivatedAt ?? now;
      await resumeSubscription(trx, userId, { startedAt, endedAt: now });
    } else {
      await deactivateSubscription(trx, userId, status, deactivatedAt);
    }
    return true;
  });
}
