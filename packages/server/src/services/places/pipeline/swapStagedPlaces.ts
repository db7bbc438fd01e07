import { sql } from 'kysely';
import { countAffectedRows } from '../../../db/countAffectedRows';
import type { Database } from '../../../db/database';
import type { Counts } from '../../imports/reporter';
import { STAGED_COLUMNS } from './placeInput';

const MIN_ROWS_FOR_ANALYZE = 1_000;

function qualifyColumns(table: string) {
  return sql.raw(STAGED_COLUMNS.replace(/\w+/g, `${table}.$&`));
}

/**
 * Applies `staged_places` and `removed_places`, writing only the rows that
 * differ. Records their old and new versions in `changed_places`.
 */
export async function swapStagedPlaces(db: Database): Promise<Counts> {
  const columns = sql.raw(STAGED_COLUMNS);
  // Compared as text, because the json type has no equality operator.
  const unchanged = await countAffectedRows(
    db,
    sql`
      delete from staged_places as staged using places
      where places.id = staged.id
        and (${qualifyColumns('places')})::text = (${qualifyColumns('staged')})::text`
  );
  await sql`
    analyze staged_places (id), removed_places (id);
    create temp table changed_places on commit drop as
      select id, kind, lat, lng, match_key, charge_point_ids from staged_places
      union
      select id, kind, lat, lng, match_key, charge_point_ids from places
      where id in (
        select id from staged_places union all select id from removed_places
      )`.execute(db);

  const removed = await countAffectedRows(
    db,
    sql`delete from places where id in (select id from removed_places)`
  );
  const updated = await countAffectedRows(
    db,
    sql`
      update places set (${columns}) = (${qualifyColumns('staged')})
      from staged_places as staged where staged.id = places.id`
  );
  // Grouped by grid cell, so that neighbouring places share heap pages. The
  // cells are shuffled, because sorted positions double a GiST index's size.
  const added = await countAffectedRows(
    db,
    sql`
      insert into places (${columns})
      select ${columns} from staged_places as staged
      where not exists (select from places where id = staged.id)
      order by kind, hashtext(floor(lat * 20) || ',' || floor(lng * 20)), id`
  );
  if (added + removed >= MIN_ROWS_FOR_ANALYZE) {
    await sql`analyze places (id, kind, source, is_duplicate)`.execute(db);
  }
  return { added, updated, unchanged, removed };
}
