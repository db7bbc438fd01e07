import {
  ApiError,
  buildAuthorKey,
  type Suggestion,
  type SuggestionRequest,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { hashSecret } from '../auth/secrets';
import { consumeInTransaction, type Sender } from '../rateLimits/rateLimiter';

const SUGGESTION_RATE_LIMIT = {
  name: 'suggestions',
  maxCount: 10,
  windowSeconds: 3600,
};

export function selectSuggestions(db: Database) {
  return db
    .selectFrom('suggestions')
    .selectAll('suggestions')
    .orderBy('createdAt', 'desc');
}

export function toSuggestion({
  id,
  text,
  createdAt,
}: Tables['suggestions']): Suggestion {
  return { id, text, createdAt: createdAt.toISOString() };
}

/** A repeat by its author returns the stored suggestion and uses no rate limit. */
export async function createSuggestion(
  { db, getCurrentTime }: ServerContext,
  { userId, rateLimitKey }: Sender,
  { id, text, secret }: SuggestionRequest
): Promise<Suggestion> {
  const authorKeyHash = hashSecret(buildAuthorKey(userId, secret, [text]));
  await db.transaction().execute(async trx => {
    const insertedRow = await trx
      .insertInto('suggestions')
      .values({ id, userId, authorKeyHash, text, createdAt: getCurrentTime() })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) {
      await consumeInTransaction(trx, SUGGESTION_RATE_LIMIT, rateLimitKey);
    }
  });

  const row = await selectSuggestions(db)
    .where('id', '=', id)
    .where('authorKeyHash', '=', authorKeyHash)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('id_conflict', `Suggestion id ${id} is already in use.`)
    );
  return toSuggestion(row);
}

/** Lists every author's suggestions, for the operator. */
export function listRecentSuggestions(
  db: Database,
  since: Date,
  limit: number
) {
  return selectSuggestions(db)
    .leftJoin('users', 'users.id', 'userId')
    .select('customerRef')
    .where('createdAt', '>=', since)
    .limit(limit)
    .execute();
}
