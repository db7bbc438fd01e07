import { MINUTE_MS } from '@voiela/shared';
import { sql, type RawBuilder } from 'kysely';
import { countAffectedRows } from '../../../db/countAffectedRows';
import type { Database } from '../../../db/database';

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** A status from the future would look fresh for too long and block newer ones. */
export function isStatusInFuture(observedAt: Date, now: Date): boolean {
  return observedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS;
}

/**
 * Keeps each point's latest status among the saved one and the
 * `(point_id, is_available, observed_at)` rows of `statusQuery`. Rows are locked
 * in id order, so concurrent imports cannot deadlock.
 */
export function saveStatuses(
  db: Database,
  statusQuery: RawBuilder<unknown>
): Promise<number> {
  return countAffectedRows(
    db,
    sql`
      insert into charge_point_statuses as saved
      select distinct on (point_id) point_id, is_available, observed_at
      from (${statusQuery}) as status (point_id, is_available, observed_at)
      order by point_id, observed_at desc, is_available
      on conflict (point_id) do update
        set is_available = excluded.is_available, observed_at = excluded.observed_at
        where excluded.observed_at >= saved.observed_at
          and saved is distinct from excluded`
  );
}
