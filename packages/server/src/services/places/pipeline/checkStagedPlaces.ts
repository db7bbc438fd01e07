import { sql } from 'kysely';
import { countAffectedRows } from '../../../db/countAffectedRows';
import type { Database } from '../../../db/database';
import { InputError } from '../../imports/errors';
import type { Counts } from '../../imports/reporter';

function deleteRepeatedPlaces(db: Database): Promise<number> {
  return countAffectedRows(
    db,
    sql`
      delete from staged_places as staged using (
        select id, max(row_number) as last_row_number from staged_places
        group by id having count(*) > 1
      ) as repeated
      where staged.id = repeated.id and staged.row_number < last_row_number`
  );
}

/**
 * A charging place is keyed by network and position, which publishers correct.
 * A new key takes over the id of a removed place that had one of its points.
 */
async function reuseChargingPlaceIds(db: Database): Promise<void> {
  await sql`
    with old_points as (
      select id as old_id, unnest(charge_point_ids) as point_id
      from removed_places
    ), new_points as (
      select id as new_id, unnest(charge_point_ids) as point_id
      from staged_places as staged
      where not exists (select from places where id = staged.id)
    ), candidates as (
      select distinct on (old_id) old_id, new_id
      from old_points join new_points using (point_id) order by old_id, new_id
    ), pairs as (
      select distinct on (new_id) * from candidates order by new_id, old_id
    ), kept as (
      delete from removed_places using pairs where id = old_id
    )
    update staged_places set id = old_id from pairs where id = new_id`.execute(
    db
  );
}

async function assertMostPlacesRemain(
  db: Database,
  replacedSources: string[]
): Promise<void> {
  const { rows } = await sql<{ removedCount: number; existingCount: number }>`
    select (select count(*) from removed_places) as removed_count,
      count(*) as existing_count
    from places where source = any(${replacedSources})`.execute(db);
  const [counts] = rows;
  if (counts && counts.removedCount > counts.existingCount / 2) {
    throw new InputError(
      `The import would remove ${counts.removedCount} of the ${counts.existingCount} places of its source. If the file is complete, run it again with --replace.`
    );
  }
}

/** Throws InputError, or lists the places to delete in `removed_places`. */
export async function checkStagedPlaces(
  db: Database,
  replacedSources: string[],
  allowsMassRemoval: boolean
): Promise<Counts> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from staged_places`.execute(db);
  const stagedCount = rows[0]?.count;
  if (!stagedCount) throw new InputError('The input holds no usable place.');

  await sql`analyze staged_places (id)`.execute(db);
  const repeatedCount = await deleteRepeatedPlaces(db);
  await sql`
    create temp table removed_places on commit drop as
      select id, charge_point_ids from places with no data`.execute(db);
  const missingCount = await countAffectedRows(
    db,
    sql`
      insert into removed_places select id, charge_point_ids from places
      where source = any(${replacedSources})
        and not exists (select from staged_places where id = places.id)`
  );
  if (missingCount > 0) {
    await reuseChargingPlaceIds(db);
    if (!allowsMassRemoval) await assertMostPlacesRemain(db, replacedSources);
  }
  return {
    ...(repeatedCount > 0 && { 'repeated ids': repeatedCount }),
    places: stagedCount - repeatedCount,
  };
}
