import type {
  FeeKind,
  Language,
  LocalizedText,
  PostalAddress,
  SubscriptionStatus,
  TagStatus,
  VehicleClass,
} from '@voiela/shared';
import type { Generated } from 'kysely';

export interface Seller {
  name: string;
  address: PostalAddress;
  siren: string;
  vatNumber: string;
  registry: string;
  capitalCents: number;
}

export type EditedField = 'email' | 'name' | 'phone' | 'address';

export interface AccountsTables {
  rateLimits: { key: string; points: number; expire: number | null };
  auditLog: {
    id: Generated<number>;
    actor: string;
    arguments: string[];
    startedAt: Date;
    status: 'started' | 'succeeded' | 'failed';
    counts: Record<string, number | string> | null;
  };
  operator: {
    isSingleton: Generated<boolean>;
    seller: Seller;
    supportEmail: string;
    supportPhone: string;
    signUpUrl: string;
    terminationUrl: string;
    privacyUrl: string;
  };
  plans: {
    code: string;
    name: LocalizedText;
    description: LocalizedText;
    feeCents: number;
    feeKind: FeeKind;
    displayOrder: number | null;
  };
  users: {
    id: Generated<string>;
    customerRef: string;
    email: string;
    passwordHash: string | null;
    firstName: string;
    lastName: string;
    phone: string;
    address: PostalAddress;
    editedFields: Generated<EditedField[]>;
    invitedAt: Date | null;
    deletedAt: Date | null;
  };
  subscriptions: {
    id: Generated<string>;
    userId: string;
    planCode: string;
    startDate: string;
    status: Generated<SubscriptionStatus>;
    deactivatedAt: Date | null;
    paymentLast4: string;
  };
  subscriptionPlanHistory: {
    id: Generated<number>;
    userId: string;
    fromMonth: string;
    planCode: string;
  };
  tags: {
    id: Generated<string>;
    userId: string;
    number: string;
    plate: string;
    isPlateEdited: Generated<boolean>;
    vehicleClass: VehicleClass;
    nickname: string | null;
    startDate: string;
    status: Generated<TagStatus>;
    deactivatedAt: Date | null;
    lostAt: Date | null;
  };
  tagInactivePeriods: {
    tagId: string;
    startedAt: Date;
    endedAt: Date;
    wasLost: boolean;
  };
  authSessions: {
    id: Generated<string>;
    userId: string;
    generation: number;
    rotatedAt: Date;
    /** Of the request that made the last rotation, if it had an id. */
    refreshIdHash: Buffer | null;
  };
  authTokens: {
    accessTokenHash: Buffer;
    refreshTokenHash: Buffer;
    sessionId: string;
    userId: string;
    generation: number;
    issuedAt: Date;
  };
  loginAttempts: { emailHash: Buffer; attemptCount: number; expiresAt: Date };
  emailChanges: {
    userId: string;
    newEmail: string;
    language: Language;
    tokenHash: Buffer | null;
    expiresAt: Date;
  };
  securityNotices: {
    id: Generated<string>;
    kind: 'password_changed' | 'email_changed' | 'account_deleted';
    email: string;
    language: Language;
    createdAt: Date;
  };
  passwordLinks: {
    tokenHash: Buffer;
    userId: string;
    email: string;
    expiresAt: Date;
  };
}
