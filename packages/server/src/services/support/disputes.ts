import {
  ApiError,
  type DisputedCharge,
  type TicketRequest,
} from '@voiela/shared';
import type { Database } from '../../db/database';

/** Returns null without `chargeId`. Another user's charge is `not_found`. */
export async function getDisputedCharge(
  db: Database,
  userId: string | null,
  { chargeId, chargeKind }: TicketRequest
): Promise<DisputedCharge | null> {
  if (chargeId === undefined) return null;
  if (userId === null) {
    throw new ApiError('unauthorized', 'chargeId requires an access token.');
  }
  const row = await db
    .selectFrom('charges')
    .innerJoin('tags', 'tags.id', 'tagId')
    .selectAll('charges')
    .where('charges.id', '=', chargeId)
    .where('kind', '=', chargeKind)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'Charge not found.')
    );
  return {
    id: row.id,
    kind: row.kind,
    label:
      row.carParkName ??
      [row.entryStation, row.exitStation].filter(Boolean).join(' → '),
    occurredAt: row.occurredAt.toISOString(),
    amountCents: row.amountCents,
  };
}
