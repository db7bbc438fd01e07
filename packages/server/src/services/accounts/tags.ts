// A subscriber's own tags.

import { ApiError, type Tag, type TagUpdateRequest } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJob } from '../queue/enqueueJob';
import { LOST_TAG_MAIL_JOB } from './customerServiceMail';

export function selectTags(db: Database, userId: string) {
  return db
    .selectFrom('tags')
    .select(['id', 'number', 'plate', 'vehicleClass', 'status', 'nickname'])
    .where('userId', '=', userId);
}

export function listTags(db: Database, userId: string): Promise<Tag[]> {
  return selectTags(db, userId).orderBy('number').execute();
}

/** Throws `not_found` for another user's tag. */
export function getTag(
  db: Database,
  userId: string,
  tagId: string
): Promise<Tag> {
  return selectTags(db, userId)
    .where('id', '=', tagId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Tag ${tagId} not found.`)
    );
}

async function assertTagEditable(
  db: Database,
  userId: string,
  tagId: string
): Promise<void> {
  const { status } = await getTag(db, userId, tagId);
  if (status === 'returned') {
    throw new ApiError('tag_returned', `Tag ${tagId} has been returned.`);
  }
}

/** An absent field keeps its value. Imports stop updating a changed plate. */
export async function updateTag(
  db: Database,
  userId: string,
  tagId: string,
  { nickname, plate }: TagUpdateRequest
): Promise<Tag> {
  await assertTagEditable(db, userId, tagId);
  return db.transaction().execute(async trx => {
    const updateQuery = trx.updateTable('tags').where('id', '=', tagId);
    if (nickname !== undefined) {
      await updateQuery.set({ nickname: nickname || null }).execute();
    }
    if (plate !== undefined) {
      await updateQuery
        .set({ plate, isPlateEdited: true })
        .where('plate', '<>', plate)
        .execute();
    }
    return getTag(trx, userId, tagId);
  });
}

/** A repeat keeps the first declaration's time, and sends no second mail. */
export async function declareTagLost(
  { db, getCurrentTime }: ServerContext,
  userId: string,
  tagId: string
): Promise<Tag> {
  await assertTagEditable(db, userId, tagId);
  const now = getCurrentTime();
  return db.transaction().execute(async trx => {
    const { numUpdatedRows } = await trx
      .updateTable('tags')
      .set({ status: 'blocked_pending', deactivatedAt: now, lostAt: now })
      .where('id', '=', tagId)
      .where('status', '=', 'active')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await enqueueJob(trx, LOST_TAG_MAIL_JOB, { tagId });
    return getTag(trx, userId, tagId);
  });
}
