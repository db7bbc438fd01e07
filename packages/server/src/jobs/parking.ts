import type { Job } from './job';

export const PARKING_JOBS: Job[] = [];
