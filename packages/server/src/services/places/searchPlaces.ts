import {
  EARTH_RADIUS_M,
  type FuelGrade,
  type PlaceKind,
  type PlaceSearchQuery,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import {
  buildFilterSql,
  buildPlaceJsonSql,
  getFilterValues,
  getStatusCutoff,
} from './placeSql';

// A subquery is evaluated once, and hides its value from the planner. Every
// execution of a statement therefore has the same cached plan.
const LAT = '(select $5::float8)';
const LNG = '(select $6::float8)';
const RADIUS = '(select $7::float8)';
const LIMIT = '(select $8::integer)';
// With subqueries as arguments, the function would be planned at each execution.
const CENTER = '(select to_sphere_point($5, $6))';
const CHORD = `position <-> ${CENTER}`;

/** The bounding box ends the nearest-first index scan where few places match. */
function buildNearestSql(kind: PlaceKind): string {
  return `
    select *, ${CHORD} as chord from places
    where ${buildFilterSql(kind)} and position <@
      (select cube_enlarge(${CENTER}, ${RADIUS}, 3))
    order by chord limit ${LIMIT}`;
}

/**
 * Scans the grade's price index within one degree of latitude. The index holds
 * lat and lng, so distant stations cost no table access.
 */
function buildBandScanSql(grade: FuelGrade, bandOffset: number): string {
  const latSpan = `(select degrees((${RADIUS} + 1) / ${EARTH_RADIUS_M}))`;
  const lngSpan = `(select ${latSpan} / cosd(least(89, abs(${LAT}) + 1)))`;
  return `
    select ctid as row_id, ${CHORD} as chord, (offers -> '${grade}')::integer as price
    from places
    where ${buildFilterSql('fuel')} and offers ? '${grade}'
      and floor(lat) = floor(${LAT} - ${latSpan}) + ${bandOffset}
      and lat between ${LAT} - ${latSpan} and ${LAT} + ${latSpan}
      and lng between ${LNG} - ${lngSpan} and ${LNG} + ${lngSpan}
      and chord_to_distance_m(${CHORD}) <= ${RADIUS}
    order by price`;
}

/**
 * The largest search spans under a degree of latitude, so it merges two scans.
 * Hundreds of stations can share a price, so whole rows are read after the sort.
 */
function buildCheapestSql(grade: FuelGrade): string {
  return `
    select places.*, chord from (
      select * from (
        (${buildBandScanSql(grade, 0)}) union all (${buildBandScanSql(grade, 1)})
        order by price fetch first ${LIMIT} rows with ties
      ) as candidates
      order by price, chord limit ${LIMIT}
    ) as cheapest,
      lateral (select * from places where ctid = row_id offset 0) as places
    order by price, chord`;
}

/**
 * Returns a PlaceSearchResponse as JSON text. PostgreSQL writes each place, so
 * the server neither parses nor serializes it.
 */
export async function searchPlacesAsJson(
  { pool, getCurrentTime }: ServerContext,
  query: PlaceSearchQuery
): Promise<string> {
  const { kind, lat, lng, radius, limit } = query;
  const sortGrade =
    kind === 'fuel' && query.sort === 'price' ? query.grade : undefined;
  const placeJson = buildPlaceJsonSql('$9', {
    distanceM: 'chord_to_distance_m(chord)::integer',
  });
  const { rows } = await pool.query<{ json: string }>({
    name: `search_${kind}_by_${sortGrade ?? 'distance'}`,
    text: `
      select ${placeJson} as json
      from (${sortGrade ? buildCheapestSql(sortGrade) : buildNearestSql(kind)}) as place
      where chord_to_distance_m(chord) <= ${RADIUS}`,
    values: [
      ...getFilterValues(kind, query),
      lat,
      lng,
      radius,
      limit + 1,
      getStatusCutoff(getCurrentTime()),
    ],
  });
  const items = rows.slice(0, limit).map(row => row.json);
  return `{"items":[${items.join(',')}],"truncated":${rows.length > limit}}`;
}
