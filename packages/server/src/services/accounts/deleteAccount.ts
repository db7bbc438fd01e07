// The `users` row outlives the account: its name and address go on the invoices
// still to come, and its customer_ref makes imports skip the customer.

import {
  ApiError,
  type AccountDeletionRequest,
  type Language,
  type LoginRequest,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import {
  runWithCredentials,
  runWithCurrentPassword,
} from '../auth/credentials';
import { revokeCredentials } from '../auth/revokeCredentials';
import { enqueueSecurityNotice } from '../auth/securityNotices';
import { lockTagSessions } from '../parking/transitions';
import { enqueueJob } from '../queue/enqueueJob';
import { eraseUserReservationData } from '../reservations/userReservationData';
import { eraseUserSupportData } from '../support/userSupportData';
import { DELETION_MAIL_JOB } from './customerServiceMail';
import { deactivateSubscription } from './subscriptionStatus';
import { listTags } from './tags';
import type { UserRow } from './users';

/**
 * Exit needs a sign-in. An unanswered entry may have opened the barrier, so it
 * counts until the gateway reports the car absent.
 */
async function assertNoCarInside(trx: Database, userId: string): Promise<void> {
  // The locks make a concurrent entry commit first, or see the deletion.
  for (const tag of await listTags(trx, userId)) {
    await lockTagSessions(trx, tag.id);
  }
  const session = await trx
    .selectFrom('parkingSessions')
    .select('id')
    .where('userId', '=', userId)
    .where(eb =>
      eb.or([
        eb('isUnsettled', '=', true),
        eb.and([
          eb('failureReason', '=', 'no_response'),
          eb('wasReportedAbsent', '=', false),
          eb('nextCheckAt', 'is not', null),
        ]),
      ])
    )
    .executeTakeFirst();
  if (session) {
    throw new ApiError(
      'stay_in_progress',
      `Parking session ${session.id} is not settled.`
    );
  }
}

async function erasePersonalData(
  trx: Database,
  userId: string,
  now: Date
): Promise<void> {
  await eraseUserSupportData(trx, userId);
  await eraseUserReservationData(trx, userId, now);
  await trx
    .updateTable('tags')
    .set({ nickname: null })
    .where('userId', '=', userId)
    .execute();
  await trx
    .updateTable('users')
    .set({
      email: `${userId}@deleted.invalid`,
      phone: '',
      passwordHash: null,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
}

async function deleteUser(
  trx: Database,
  { id: userId, email }: UserRow,
  language: Language,
  now: Date
): Promise<void> {
  await assertNoCarInside(trx, userId);
  await revokeCredentials(trx, userId);
  await deactivateSubscription(trx, userId, 'closed', now);
  // lost_at stays null, so that these tags' later passages are billed.
  await trx
    .updateTable('tags')
    .set({ status: 'blocked_pending', deactivatedAt: now })
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();
  await erasePersonalData(trx, userId, now);
  await enqueueJob(trx, DELETION_MAIL_JOB, { userId });
  await enqueueSecurityNotice(trx, {
    kind: 'account_deleted',
    email,
    language,
    createdAt: now,
  });
}

export function deleteAccount(
  context: ServerContext,
  userId: string,
  { currentPassword, language }: AccountDeletionRequest
): Promise<void> {
  const credentials = { userId, currentPassword };
  return runWithCurrentPassword(context, credentials, (trx, user) =>
    deleteUser(trx, user, language, context.getCurrentTime())
  );
}

/** For the hosted page, which has no session. */
export function deleteAccountByCredentials(
  context: ServerContext,
  credentials: LoginRequest,
  language: Language
): Promise<void> {
  return runWithCredentials(context, credentials, (trx, user) =>
    deleteUser(trx, user, language, context.getCurrentTime())
  );
}
