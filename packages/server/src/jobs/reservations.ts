import type { Job } from './job';

export const RESERVATIONS_JOBS: Job[] = [];
