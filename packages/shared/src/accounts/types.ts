import type { LocalizedText, VehicleClass } from '../core';

export const DATA_EXPORT_FILE_NAME = 'voiela-export.json';

export const COUNTRIES = ['FR', 'BE'] as const;
export type Country = (typeof COUNTRIES)[number];

export interface PostalAddress {
  line1: string;
  postcode: string;
  city: string;
  country: Country;
}

export interface User {
  id: string;
  customerRef: string;
  email: string;
  firstName: string;
  lastName: string;
  /** E.164, or empty when the operator has none on record. */
  phone: string;
  address: PostalAddress;
  isSubscriber: boolean;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface LoginResponse extends TokenPair {
  user: User;
}

/** `monthly`: every month the tag is active. `month_used`: months with a charge. */
export const FEE_KINDS = ['monthly', 'month_used'] as const;
export type FeeKind = (typeof FEE_KINDS)[number];

export interface Plan {
  code: string;
  name: LocalizedText;
  description: LocalizedText;
  /** Per tag and month, VAT included. */
  feeCents: number;
  feeKind: FeeKind;
}

export type SubscriptionStatus = 'active' | 'suspended' | 'closed';

export interface Subscription {
  id: string;
  userId: string;
  planName: string;
  plan: Plan;
  startDate: string;
  status: SubscriptionStatus;
  paymentLast4: string;
}

export type TagStatus = 'active' | 'blocked_pending' | 'blocked' | 'returned';

export interface Tag {
  id: string;
  number: string;
  plate: string;
  vehicleClass: VehicleClass;
  status: TagStatus;
  nickname: string | null;
}

/** The operator's public contacts and links. */
export interface OperatorContacts {
  name: string;
  supportEmail: string;
  supportPhone: string;
  signUpUrl: string;
  terminationUrl: string;
  privacyUrl: string;
}
