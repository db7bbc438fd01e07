import type { ChargeKind } from '../billing';

/** A charge as it was when it was disputed. */
export interface DisputedCharge {
  id: string;
  kind: ChargeKind;
  /** The toll stations, or the car park. */
  label: string;
  occurredAt: string;
  amountCents: number;
}

/** A stored ticket. The states `draft` and `failed` exist on the phone only. */
export interface Ticket {
  id: string;
  reference: string;
  subject: string;
  message: string;
  /** The address that customer service replies to. */
  email: string;
  /** An API path that only the author can read. */
  attachmentUri: string | null;
  attachmentMimeType: string | null;
  charge: DisputedCharge | null;
  createdAt: string;
  state: 'sent';
}

export interface Suggestion {
  id: string;
  text: string;
  createdAt: string;
}
