import { formatChargeTitle, getChargeTime, type Charge } from '../billing';
import type { DisputedCharge } from './types';

export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

/**
 * Identifies who may repeat a creation: the same user, or a visitor with the
 * same secret. Without a secret, `content` takes its role, so a repeat reveals
 * only what its caller has sent.
 */
export function buildAuthorKey(
  userId: string | null,
  secret: string | undefined,
  content: string[]
): string {
  if (userId !== null) return `user:${userId}`;
  if (secret !== undefined) return `secret:${secret}`;
  return `content:${JSON.stringify(content)}`;
}

export function toDisputedCharge(charge: Charge): DisputedCharge {
  return {
    id: charge.id,
    kind: charge.kind,
    label: formatChargeTitle(charge),
    occurredAt: getChargeTime(charge),
    amountCents: charge.amountCents,
  };
}
