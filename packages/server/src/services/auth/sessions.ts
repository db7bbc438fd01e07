// Sign-in sessions. Tokens are opaque and stored hashed, so deleting a session
// revokes them on every server at once.

import {
  ApiError,
  DAY_MS,
  MINUTE_MS,
  type RefreshRequest,
  type TokenPair,
} from '@voiela/shared';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { generateToken, hashSecret } from './secrets';

export const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_TTL_MS = 90 * DAY_MS;
/** How long the previous refresh token still works without its request's id. */
const REFRESH_GRACE_MS = MINUTE_MS;

type AuthSession = Selectable<Tables['authSessions']>;

export interface Caller {
  userId: string;
  sessionId: string;
}

async function issueTokens(
  db: Database,
  session: AuthSession,
  now: Date
): Promise<TokenPair> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await db
    .insertInto('authTokens')
    .values({
      accessTokenHash: hashSecret(accessToken),
      refreshTokenHash: hashSecret(refreshToken),
      sessionId: session.id,
      userId: session.userId,
      generation: session.generation,
      issuedAt: now,
    })
    .execute();
  return { accessToken, refreshToken };
}

export async function createSession(
  db: Database,
  userId: string,
  now: Date
): Promise<TokenPair> {
  const session = await db
    .insertInto('authSessions')
    .values({ userId, generation: 0, rotatedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return issueTokens(db, session, now);
}

// A prepared statement, because it runs on every authenticated request.
export async function findCaller(
  { pool, getCurrentTime }: ServerContext,
  accessToken: string
): Promise<Caller | undefined> {
  const { rows } = await pool.query<Caller>({
    name: 'find_caller',
    text: `select user_id as "userId", session_id as "sessionId"
      from auth_tokens where access_token_hash = $1 and issued_at > $2`,
    values: [
      hashSecret(accessToken),
      new Date(getCurrentTime().getTime() - ACCESS_TOKEN_TTL_MS),
    ],
  });
  return rows[0];
}

/** Returns null for an unknown token, and ends the session of a reused one. */
async function rotateTokens(
  db: Database,
  { refreshToken, id }: RefreshRequest,
  now: Date
): Promise<TokenPair | null> {
  const refreshIdHash = id ? hashSecret(id) : null;
  const session = await db
    .selectFrom('authTokens as token')
    .innerJoin('authSessions as session', 'session.id', 'token.sessionId')
    .selectAll('session')
    .select('token.generation as tokenGeneration')
    .where('token.refreshTokenHash', '=', hashSecret(refreshToken))
    .where(
      'token.issuedAt',
      '>',
      new Date(now.getTime() - REFRESH_TOKEN_TTL_MS)
    )
    .forUpdate('session')
    .executeTakeFirst();
  if (!session) return null;

  if (session.tokenGeneration === session.generation) {
    const rotatedSession = await db
      .updateTable('authSessions')
      .set({
        generation: session.generation + 1,
        rotatedAt: now,
        refreshIdHash,
      })
      .where('id', '=', session.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return issueTokens(db, rotatedSession, now);
  }

  const isPreviousToken = session.tokenGeneration === session.generation - 1;
  const isRetry = refreshIdHash && session.refreshIdHash?.equals(refreshIdHash);
  const isWithinGrace =
    now.getTime() - session.rotatedAt.getTime() <= REFRESH_GRACE_MS;
  if (isPreviousToken && (isRetry || isWithinGrace)) {
    return issueTokens(db, session, now);
  }

  await db.deleteFrom('authSessions').where('id', '=', session.id).execute();
  return null;
}

export async function refreshSession(
  { db, getCurrentTime }: ServerContext,
  request: RefreshRequest
): Promise<TokenPair> {
  const tokens = await db
    .transaction()
    .execute(trx => rotateTokens(trx, request, getCurrentTime()));
  if (!tokens) {
    throw new ApiError('unauthorized', 'refreshToken is expired or revoked.');
  }
  return tokens;
}

export async function endSession(
  db: Database,
  refreshToken: string
): Promise<void> {
  const sessionIdQuery = db
    .selectFrom('authTokens')
    .select('sessionId')
    .where('refreshTokenHash', '=', hashSecret(refreshToken));
  await db
    .deleteFrom('authSessions')
    .where('id', 'in', sessionIdQuery)
    .execute();
}
