import { ApiError, type OperatorContacts } from '@voiela/shared';
import type { Database } from '../../db/database';

/** Throws `not_configured` until the operator file has been imported. */
export function getOperator(db: Database) {
  return db
    .selectFrom('operator')
    .select([
      'seller',
      'supportEmail',
      'supportPhone',
      'signUpUrl',
      'terminationUrl',
      'privacyUrl',
    ])
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'not_configured',
          'No operator is loaded. Run "ops import operator".'
        )
    );
}

export async function getOperatorContacts(
  db: Database
): Promise<OperatorContacts> {
  const { seller, ...contacts } = await getOperator(db);
  return { name: seller.name, ...contacts };
}
