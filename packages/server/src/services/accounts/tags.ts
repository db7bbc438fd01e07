import { ApiError, type Tag } from '@voiela/shared';
import type { Database } from '../../db/database';

function selectTags(db: Database, userId: string) {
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
