import type {
  BarrierDirection,
  BarrierFailureReason,
  CarParkSnapshot,
  ParkingSessionState,
  SessionFailureReason,
} from '@voiela/shared';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ParkingTables {
  parkingSessions: {
    id: string;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    tagId: string;
    tagNumber: string;
    plate: string;
    carParkId: string;
    carPark: CarParkSnapshot;
    barrierRef: string;
    state: ParkingSessionState;
    failedStep: BarrierDirection | null;
    failureReason: SessionFailureReason | null;
    isUnsettled: GeneratedAlways<boolean>;
    requestedAt: Date;
    startedAt: Date;
    endedAt: Date | null;
    amountCents: number | null;
    commandId: string | null;
    commandExpiresAt: Date;
    isEntryRecorded: Generated<boolean>;
    wasReportedAbsent: Generated<boolean>;
    nextCheckAt: Date | null;
    revision: Generated<number>;
  };
  barrierPresses: {
    sessionId: string;
    direction: BarrierDirection;
    id: string;
    receivedAt: Date;
    commandId: string | null;
    outcome: 'opened' | BarrierFailureReason | null;
  };
}
