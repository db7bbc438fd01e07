import {
  ApiError,
  formatCents,
  toDisputedCharge,
  type DisputedCharge,
} from '@voiela/shared';
import type { Database } from '../../db/database';
import { getTag } from '../accounts/tags';
import { getCharge } from '../billing/charges';
import { formatParisDateTime } from './formatParisDateTime';

/** Returns null without `chargeId`. Another user's charge is `not_found`. */
export async function getDisputedCharge(
  db: Database,
  userId: string | null,
  chargeId: string | undefined
): Promise<DisputedCharge | null> {
  if (chargeId === undefined) return null;
  if (userId === null) {
    throw new ApiError('unauthorized', 'chargeId requires an access token.');
  }
  return toDisputedCharge(await getCharge(db, userId, chargeId));
}

/** Returns the mail paragraph that lets customer service check and credit a charge. */
export async function describeDispute(
  db: Database,
  userId: string,
  chargeId: string
): Promise<string> {
  const charge = await getCharge(db, userId, chargeId);
  const tag = await getTag(db, userId, charge.tagId);
  const { label, occurredAt, amountCents } = toDisputedCharge(charge);
  return [
    `Montant contesté de ${formatCents(amountCents, 'fr')}`,
    `${label}, le ${formatParisDateTime(occurredAt)}`,
    `Badge ${tag.number}, ${tag.plate}`,
    charge.invoice ? `Facture ${charge.invoice.number}` : 'Non facturé',
    'Pour créditer ce montant\u00a0:',
    `npm run ops -- credit ${charge.id}`,
  ].join('\n');
}
