import { SECOND_MS } from '@voiela/shared';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** A cached response younger than this is shown without being fetched again. */
export const QUERY_STALE_TIME_MS = 30 * SECOND_MS;
export const TOAST_DURATION_MS = 6 * SECOND_MS;
