import type { Job } from './job';

export const SUPPORT_JOBS: Job[] = [];
