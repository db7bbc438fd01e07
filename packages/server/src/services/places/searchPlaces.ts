import type { PlaceKind, PlaceSearchQuery } from '@voiela/shared';
import type { ServerContext } from '../../context';
import {
  buildFilterSql,
  buildPlaceJsonSql,
  getFilterValues,
  getStatusCutoff,
} from './placeSql';

// The bounding box ends the index scan where few places match. The radius is
// applied outside the nearest-first scan, which then needs no sort.
function buildSearchSql(kind: PlaceKind, isCheapestFirst: boolean): string {
  const center = '(select to_sphere_point($5, $6))';
  const candidates = `
    select places.*, position <-> ${center} as chord from places
    where ${buildFilterSql(kind)}
      and position <@ (select cube_enlarge(to_sphere_point($5, $6), $7, 3))`;
  const rankedCandidates = isCheapestFirst
    ? `${candidates} and chord_to_distance_m(position <-> ${center}) <= $7
       order by (offers -> $1::text)::integer, chord`
    : `${candidates} order by chord`;
  return `
    select ${buildPlaceJsonSql('$9', { distanceM: 'chord_to_distance_m(chord)::integer' })} as json
    from (${rankedCandidates} limit (select $8::integer)) as place
    where chord_to_distance_m(chord) <= $7`;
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
  const isCheapestFirst = kind === 'fuel' && query.sort === 'price';
  const { rows } = await pool.query<{ json: string }>({
    name: `search_${kind}_by_${isCheapestFirst ? 'price' : 'distance'}`,
    text: buildSearchSql(kind, isCheapestFirst),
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
