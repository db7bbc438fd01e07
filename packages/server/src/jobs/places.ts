import type { Job } from './job';

export const PLACES_JOBS: Job[] = [];
