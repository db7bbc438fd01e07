// Turns charge points in any order into staged places. PostgreSQL removes the
// repeated ids and sorts, so memory does not grow with the file.

import { sql } from 'kysely';
import type { CopyRow } from '../../../db/bulkTransaction';
import type { Database } from '../../../db/database';
import { readBatches } from '../../../db/readBatches';
import { groupIntoBatches } from '../../imports/groupIntoBatches';
import type { Counts, Reporter } from '../../imports/reporter';
import type { PlaceStaging } from '../pipeline/importPlaces';
import type { PlaceInput } from '../pipeline/placeInput';
import type { ChargePoint } from './chargePoint';
import { groupIntoSpots, type Spot } from './groupIntoSpots';

async function* buildPointRows(
  points: AsyncIterable<ChargePoint>
): AsyncGenerator<CopyRow> {
  for await (const point of points) {
    const { source, networkKey, lat, lng, uniqueKey } = point;
    yield [
      source,
      networkKey,
      lat,
      lng,
      uniqueKey,
      `${point.updatedAt} ${point.publishedAt}`,
      JSON.stringify(point),
    ];
  }
}

// Ties are broken by content, so the result does not depend on the row order.
async function* readSortedPoints(db: Database): AsyncGenerator<ChargePoint> {
  await sql`
    analyze staged_points (source, unique_key);
    delete from staged_points where ctid = any(array(
      select unnest((array_agg(ctid order by revision desc, point))[2:])
      from staged_points
      where (source, unique_key) in (
        select source, unique_key from staged_points
        group by source, unique_key having count(*) > 1
      )
      group by source, unique_key
    ))`.execute(db);

  const sortedPoints = sql<{ point: ChargePoint }>`
    select point::json from staged_points as staged
    order by source, network_key, lat, lng, unique_key, staged.point`;
  for await (const rows of readBatches(db, sortedPoints)) {
    for (const row of rows) yield row.point;
  }
}

/** Leaves each point's JSON in the temporary table `staged_points`. */
export async function stageChargePoints(
  { db, copyRows, stagePlaces }: PlaceStaging,
  points: AsyncIterable<ChargePoint>,
  buildPlace: (spot: Spot) => PlaceInput,
  reporter: Reporter
): Promise<Counts> {
  await sql`
    create temp table staged_points (
      source text collate "C", network_key text collate "C", lat float8,
      lng float8, unique_key text collate "C", revision text collate "C",
      point text collate "C"
    ) on commit drop`.execute(db);
  const rowCount = await copyRows('staged_points', buildPointRows(points));

  const spots = groupIntoSpots(readSortedPoints(db));
  let pointCount = 0;
  for await (const batch of groupIntoBatches(spots)) {
    await stagePlaces(batch.map(buildPlace));
    for (const spot of batch) pointCount += spot.points.length;
    reporter.reportProgress(pointCount, 'charge points grouped');
  }
  return {
    'charge points': pointCount,
    'repeated points': rowCount - pointCount,
  };
}
