import type { Job } from './job';
import { ACCOUNTS_JOBS } from './accounts';
import { PARKING_JOBS } from './parking';
import { PLACES_JOBS } from './places';
import { RESERVATIONS_JOBS } from './reservations';
import { SUPPORT_JOBS } from './support';

export const JOBS: Job[] = [
  ...ACCOUNTS_JOBS,
  ...PARKING_JOBS,
  ...PLACES_JOBS,
  ...RESERVATIONS_JOBS,
  ...SUPPORT_JOBS,
];
