// The operator's changes to a tag's status.

import type { TagStatus } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { lockOpenMonths } from '../billing/billingMonths';
import { holdPassagesOfLostTags } from '../billing/heldPassages';
import { InputError } from '../imports/errors';
import { resolveDeactivation } from './resolveDeactivation';

export interface TagStatusChange {
  status: Exclude<TagStatus, 'blocked_pending'>;
  /** Holds the tag's later passages, as a declaration in the app does. */
  isLost?: boolean;
  lastDay?: string;
}

export function listTagsAwaitingBlock(db: Database) {
  return db
    .selectFrom('tags')
    .innerJoin('users', 'users.id', 'tags.userId')
    .select(['number', 'customerRef', 'deactivatedAt', 'lostAt'])
    .where('status', '=', 'blocked_pending')
    .$narrowType<{ deactivatedAt: Date }>()
    .orderBy('deactivatedAt')
    .execute();
}

function lockTag(trx: Database, tagNumber: string) {
  return trx
    .selectFrom('users')
    .innerJoin('tags', 'tags.userId', 'users.id')
    .select(['tags.id', 'number', 'status', 'deactivatedAt', 'lostAt'])
    .select('users.deletedAt')
    .where('number', '=', tagNumber)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new InputError(`No tag has number "${tagNumber}".`)
    );
}

async function reactivateTag(
  trx: Database,
  tag: Awaited<ReturnType<typeof lockTag>>,
  now: Date
): Promise<void> {
  if (tag.deletedAt) {
    throw new InputError(`Tag ${tag.number} belongs to a deleted account.`);
  }
  await trx
    .insertInto('tagInactivePeriods')
    .values({
      tagId: tag.id,
      startedAt: tag.deactivatedAt ?? now,
      endedAt: now,
      wasLost: tag.lostAt !== null,
    })
    .execute();
  await trx
    .updateTable('tags')
    .set({ status: 'active', deactivatedAt: null, lostAt: null })
    .where('id', '=', tag.id)
    .execute();
}

/** Returns false if nothing changed. */
export function setTagStatus(
  { db, getCurrentTime }: ServerContext,
  tagNumber: string,
  { status, isLost = false, lastDay }: TagStatusChange
): Promise<boolean> {
  return db.transaction().execute(async trx => {
    // Before the row locks, which must not be held while a billing run is awaited.
    const firstOpenMonth = isLost ? await lockOpenMonths(trx) : null;
    const tag = await lockTag(trx, tagNumber);
    const isNewLoss = isLost && tag.lostAt === null;
    const now = getCurrentTime();
    const { deactivatedAt, isBackdated } = resolveDeactivation(
      tag.deactivatedAt,
      lastDay,
      now
    );
    if (tag.status === status && !isNewLoss && !isBackdated) return false;
    if (tag.status === 'returned' && status === 'blocked') {
      throw new InputError(`Tag ${tagNumber} has been returned.`);
    }

    if (status === 'active') {
      await reactivateTag(trx, tag, now);
    } else {
      const lostAt = isNewLoss ? deactivatedAt : tag.lostAt;
      await trx
        .updateTable('tags')
        .set({ status, deactivatedAt, lostAt })
        .where('id', '=', tag.id)
        .execute();
    }
    if (firstOpenMonth) await holdPassagesOfLostTags(trx, firstOpenMonth);
    return true;
  });
}
