import {
  MAX_PLACE_LIMIT,
  type Coordinates,
  type PlaceFilters,
  type PlaceKind,
  type PlaceOfKind,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import {
  buildFilterSql,
  buildPlaceJsonSql,
  getFilterValues,
  getStatusCutoff,
} from './placeSql';
import {
  projectOntoSections,
  splitRoute,
  type RouteProjection,
} from './routeGeometry';

export interface RouteSearch<Kind extends PlaceKind> extends PlaceFilters {
  kind: Kind;
  points: Coordinates[];
  /** The greatest straight distance from the route, on either side. */
  corridorWidthM: number;
  /** Above this count, an evenly spaced sample is returned. */
  limit?: number;
}

export type PlaceAlongRoute<Kind extends PlaceKind> = PlaceOfKind<Kind> &
  RouteProjection;

async function findCorridorMatches(
  { pool }: ServerContext,
  search: RouteSearch<PlaceKind>
): Promise<(RouteProjection & { id: string })[]> {
  const sections = splitRoute(search.points);
  // `offset 0` keeps the subquery as one index scan per section.
  const { rows } = await pool.query<
    Coordinates & { id: string; sectionIndexes: number[] }
  >({
    name: `search_${search.kind}_along_route`,
    text: `
      select place.id, place.lat, place.lng,
        array_agg(section.number::integer - 1) as "sectionIndexes"
      from unnest($5::float8[], $6::float8[], $7::float8[])
        with ordinality as section (center_lat, center_lng, radius, number),
      lateral (
        select id, lat, lng from places
        where ${buildFilterSql(search.kind)} and position <@
          cube_enlarge(to_sphere_point(center_lat, center_lng), radius, 3)
        offset 0
      ) as place
      group by place.id, place.lat, place.lng`,
    values: [
      ...getFilterValues(search.kind, search),
      sections.map(({ center }) => center.lat),
      sections.map(({ center }) => center.lng),
      sections.map(({ radiusM }) => radiusM + search.corridorWidthM),
    ],
  });
  return rows
    .map(row => {
      const nearbySections = row.sectionIndexes.flatMap(
        index => sections[index] ?? []
      );
      return { id: row.id, ...projectOntoSections(row, nearbySections) };
    })
    .filter(match => match.distanceM <= search.corridorWidthM)
    .sort((first, second) => first.routeOffsetM - second.routeOffsetM);
}

function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  return items.filter(
    (_, index) => (index * maxCount) % items.length < maxCount
  );
}

/** Returns the places in a corridor around a route, in driving order. */
export async function searchPlacesAlongRoute<Kind extends PlaceKind>(
  context: ServerContext,
  search: RouteSearch<Kind>
): Promise<PlaceAlongRoute<Kind>[]> {
  const matches = sampleEvenly(
    await findCorridorMatches(context, search),
    search.limit ?? MAX_PLACE_LIMIT
  );
  const placeJson = buildPlaceJsonSql('$4', {
    distanceM: 'distance_m',
    routeOffsetM: 'offset_m',
  });
  const { rows } = await context.pool.query<{ place: PlaceAlongRoute<Kind> }>({
    name: 'get_places_along_route',
    text: `
      select ${placeJson}::json as place
      from unnest($1::uuid[], $2::integer[], $3::integer[])
        as projection (id, distance_m, offset_m)
      join places as place using (id)
      order by offset_m, id`,
    values: [
      matches.map(match => match.id),
      matches.map(match => Math.round(match.distanceM)),
      matches.map(match => Math.round(match.routeOffsetM)),
      getStatusCutoff(context.getCurrentTime()),
    ],
  });
  return rows.map(row => row.place);
}
