import type { DisputedCharge } from '@voiela/shared';
import type { Generated } from 'kysely';

export interface SupportTables {
  tickets: {
    id: string;
    reference: Generated<string>;
    userId: string | null;
    authorKeyHash: Buffer;
    email: string;
    subject: string;
    message: string;
    charge: DisputedCharge | null;
    createdAt: Date;
    mailedAt: Date | null;
  };
  ticketAttachments: {
    ticketId: string;
    mimeType: string;
    extension: string;
    content: Buffer;
  };
  suggestions: {
    id: string;
    userId: string | null;
    authorKeyHash: Buffer;
    text: string;
    createdAt: Date;
  };
}
