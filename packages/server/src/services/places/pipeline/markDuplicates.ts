// Two sources may describe one place. Both rows are kept, so that each import
// owns only its own, and searches skip the row of lower precedence.

import type { PlaceKind } from '@voiela/shared';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';

// The fuel feed rounds many positions to 0.001 degrees, which is up to 70 m off.
const SAME_KEY_DISTANCE_M = 75;
const SAME_CHARGE_POINT_DISTANCE_M = 500;

async function listKindsToCheck(db: Database): Promise<PlaceKind[]> {
  const { rows } = await sql<{ kind: PlaceKind }>`
    select kind from places
    where kind in (select distinct kind from changed_places)
    group by kind having min(source) <> max(source) or bool_or(is_duplicate)`.execute(
    db
  );
  return rows.map(row => row.kind);
}

/** Recomputes `is_duplicate` for `changed_places` and the places that they match. */
export async function markDuplicates(db: Database): Promise<void> {
  for (const kind of await listKindsToCheck(db)) {
    const radiusM =
      kind === 'ev' ? SAME_CHARGE_POINT_DISTANCE_M : SAME_KEY_DISTANCE_M;
    // `offset 0` keeps the subquery as one index scan per changed place.
    await sql`
      with affected as materialized (
        select distinct on (neighbor.id) neighbor.*
        from changed_places as changed, lateral (
          select id, position, source, precedence, match_key, charge_point_ids,
            is_duplicate
          from places
          where kind = ${sql.lit(kind)} and position <@ cube_enlarge(
            to_sphere_point(changed.lat, changed.lng), ${radiusM}, 3
          ) and (
            id = changed.id or match_key = changed.match_key
            or charge_point_ids && changed.charge_point_ids
          )
          offset 0
        ) as neighbor
        where changed.kind = ${kind}
      ), mismarked as materialized (
        select id from affected as place where is_duplicate <> exists (
          select from places as other
          where other.kind = ${sql.lit(kind)}
            and other.position <@ cube_enlarge(place.position, ${radiusM}, 3)
            and other.source <> place.source
            and (other.precedence, other.source) > (place.precedence, place.source)
            and (
              other.charge_point_ids && place.charge_point_ids
              or other.match_key = place.match_key
                and other.position <-> place.position <= ${SAME_KEY_DISTANCE_M}
            )
        )
      )
      update places set is_duplicate = not is_duplicate
      where id in (select id from mismarked)`.execute(db);
  }
}
