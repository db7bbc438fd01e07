import type {
  CancellationReason,
  Language,
  ReservationPrices,
  ReservationState,
  ReservedPlace,
} from '@voiela/shared';
import type { Generated } from 'kysely';

interface TermsColumns extends ReservationPrices {
  placeId: string;
  place: ReservedPlace;
  partnerCarParkId: string;
  startsAt: Date;
  endsAt: Date;
}

export interface ReservationsTables {
  reservationQuotes: TermsColumns & { id: Generated<string>; expiresAt: Date };
  reservations: TermsColumns & {
    id: string;
    userId: string | null;
    secretHash: Buffer | null;
    email: string;
    language: Language;
    plate: string;
    state: Generated<Exclude<ReservationState, 'completed'>>;
    accessCode: string | null;
    cancellationReason: CancellationReason | null;
    refusalMessage: string | null;
    isListed: Generated<boolean>;
    isReleaseDue: Generated<boolean>;
    createdAt: Date;
  };
}
