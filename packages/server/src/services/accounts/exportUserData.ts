import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { selectCharges, toCharge } from '../billing/charges';
import { listInvoices } from '../billing/invoices';
import { listParkingSessions } from '../parking/sessions';
import { listUserReservationData } from '../reservations/userReservationData';
import { listUserSupportData } from '../support/userSupportData';
import { getSubscription } from './subscriptions';
import { selectTags } from './tags';
import { getUser } from './users';

async function listAccountData(db: Database, userId: string) {
  return {
    profile: await getUser(db, userId),
    subscription: await getSubscription(db, userId),
    planHistory: await db
      .selectFrom('subscriptionPlanHistory')
      .select(['planCode', 'fromMonth'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
    tags: await selectTags(db, userId)
      .select(['startDate', 'deactivatedAt', 'lostAt'])
      .orderBy('number')
      .execute(),
    tagInactivePeriods: await db
      .selectFrom('tagInactivePeriods')
      .innerJoin('tags', 'tags.id', 'tagId')
      .selectAll('tagInactivePeriods')
      .where('userId', '=', userId)
      .orderBy('startedAt')
      .execute(),
    signIns: await db
      .selectFrom('authSessions')
      .select('rotatedAt as refreshedAt')
      .where('userId', '=', userId)
      .execute(),
    pendingEmailChanges: await db
      .selectFrom('emailChanges')
      .select(['newEmail', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
  };
}

async function listBillingData(context: ServerContext, userId: string) {
  const chargeRows = await selectCharges(context.db, userId)
    .orderBy('charges.occurredAt', 'desc')
    .execute();
  const { items: invoices, creditNotes } = await listInvoices(context, userId);
  const payments = await context.db
    .selectFrom('payments')
    .innerJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .selectAll('payments')
    .where('invoices.userId', '=', userId)
    .orderBy('paidAt', 'desc')
    .execute();
  return { charges: chargeRows.map(toCharge), invoices, creditNotes, payments };
}

/** Returns what the server holds about `userId`, without any credential. */
export async function exportUserData(context: ServerContext, userId: string) {
  const { db } = context;
  const now = context.getCurrentTime();
  return {
    exportedAt: now,
    ...(await listAccountData(db, userId)),
    ...(await listBillingData(context, userId)),
    parkingSessions: await listParkingSessions(db, userId),
    ...(await listUserReservationData(db, userId, now)),
    ...(await listUserSupportData(db, userId)),
  };
}
