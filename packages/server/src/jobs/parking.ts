import { isGatewayConfigured } from '../services/parking/gatewayClient';
import {
  SETTLE_TAG_JOB,
  settleDueSessions,
  settleTagSessions,
} from '../services/parking/settleSessions';
import type { Job } from './job';

export const PARKING_JOBS: Job[] = [
  {
    name: SETTLE_TAG_JOB,
    isEnabled: isGatewayConfigured,
    run: (context, { tagId }: { tagId: string }) =>
      settleTagSessions(context, tagId),
  },
  {
    name: 'settle_parking_sessions',
    schedule: '* * * * *',
    isEnabled: isGatewayConfigured,
    run: settleDueSessions,
  },
];
