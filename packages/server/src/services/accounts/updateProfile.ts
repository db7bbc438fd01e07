import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  type Profile,
  type User,
  type UserUpdateRequest,
} from '@voiela/shared';
import type { Database } from '../../db/database';
import type { EditedField } from '../../db/tables/accounts';
import { lockUserRow, toUser, type UserRow } from './users';

export function addEditedFields(
  user: UserRow,
  fields: EditedField[]
): EditedField[] {
  return [...new Set([...user.editedFields, ...fields])];
}

function listChangedFields(stored: Profile, updated: Profile): EditedField[] {
  const fields: EditedField[] = [];
  if (
    stored.firstName !== updated.firstName ||
    stored.lastName !== updated.lastName
  ) {
    fields.push('name');
  }
  if (stored.phone !== updated.phone) fields.push('phone');
  if (!isDeepStrictEqual(stored.address, updated.address)) {
    fields.push('address');
  }
  return fields;
}

/** Imports stop updating the fields that this changes, and only those. */
export function updateProfile(
  db: Database,
  userId: string,
  { email, ...profile }: UserUpdateRequest
): Promise<User> {
  return db.transaction().execute(async trx => {
    const user = await lockUserRow(trx, userId);
    if (email !== undefined && email !== user.email) {
      throw new ApiError(
        'email_change_requires_link',
        'email differs from the current address. Change it with POST /me/email.'
      );
    }
    const changedFields = listChangedFields(user, profile);
    await trx
      .updateTable('users')
      .set({ ...profile, editedFields: addEditedFields(user, changedFields) })
      .where('id', '=', userId)
      .execute();
    return toUser({ ...user, ...profile });
  });
}
