import { ApiError, type User } from '@voiela/shared';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

export type UserRow = Selectable<Tables['users']>;

/** Leaves out deleted accounts. */
export function selectUsers(db: Database) {
  return db.selectFrom('users').selectAll().where('deletedAt', 'is', null);
}

export function toUser(row: UserRow): User {
  const { id, customerRef, email, firstName, lastName, phone, address } = row;
  // Users are only created by the subscriber import.
  return {
    id,
    customerRef,
    email,
    firstName,
    lastName,
    phone,
    address,
    isSubscriber: true,
  };
}

export function findUserByEmail(
  db: Database,
  email: string
): Promise<UserRow | undefined> {
  return selectUsers(db)
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
}

export async function getUserByEmail(
  db: Database,
  email: string
): Promise<UserRow> {
  const row = await findUserByEmail(db, email);
  if (!row) throw new ApiError('not_found', `No user has email "${email}".`);
  return row;
}

function requireUserRow(row: UserRow | undefined): UserRow {
  if (!row) throw new ApiError('not_found', 'User not found.');
  return row;
}

export async function getUserRow(
  db: Database,
  userId: string
): Promise<UserRow> {
  const query = selectUsers(db).where('id', '=', userId);
  return requireUserRow(await query.executeTakeFirst());
}

export async function lockUserRow(
  trx: Database,
  userId: string
): Promise<UserRow> {
  const query = selectUsers(trx).where('id', '=', userId).forNoKeyUpdate();
  return requireUserRow(await query.executeTakeFirst());
}

export async function getUser(db: Database, userId: string): Promise<User> {
  return toUser(await getUserRow(db, userId));
}
