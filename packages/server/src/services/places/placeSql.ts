// SQL fragments shared by the place queries. They are plain text because the
// searches are named prepared statements, which Kysely does not issue. Every
// argument is trusted SQL.

import {
  EV_STATUS_MAX_AGE_MS,
  type PlaceFilters,
  type PlaceKind,
} from '@voiela/shared';

export function getStatusCutoff(now: Date): Date {
  return new Date(now.getTime() - EV_STATUS_MAX_AGE_MS);
}

/**
 * Builds the JSON text of the Place in row `place`, with the numeric
 * `extraFields`. `statusCutoffParameter` holds getStatusCutoff's time.
 */
export function buildPlaceJsonSql(
  statusCutoffParameter: string,
  extraFields: Record<string, string> = {}
): string {
  const extraArguments = Object.entries(extraFields)
    .map(([name, expression]) => `',"${name}":', ${expression},`)
    .join(' ');
  return `concat(
    '{"id":"', place.id, '","kind":"', place.kind,
    '","name":', to_json(place.name), ',"address":', to_json(place.address),
    ',"lat":', place.lat, ',"lng":', place.lng,
    ',"tagCompatible":', place.tag_compatible::text, ${extraArguments}
    ',"details":', place.details,
    case when place.kind = 'ev' then (
      select case when count(*) = 0 then ',"availability":null' else concat(
        ',"availability":{"availablePoints":', count(*) filter (where is_available),
        ',"reportingPoints":', count(*), ',"updatedAt":"',
        to_char(min(observed_at) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS'),
        'Z"}'
      ) end
      from charge_point_statuses
      where point_id = any(place.charge_point_ids)
        and observed_at > ${statusCutoffParameter} and is_available is not null
    ) end,
    '}'
  )`;
}

/**
 * Builds the condition on table `places` whose parameters $1 to $4 are
 * getFilterValues. `kind` is a literal, which selects its partial index.
 */
export function buildFilterSql(kind: PlaceKind): string {
  return `kind = '${kind}' and not is_duplicate
    and ($1::text is null or (offers -> $1::text)::numeric >= $2::numeric)
    and (tag_compatible or not $3::boolean)
    and (max_height_cm is null or max_height_cm >= $4::integer)`;
}

export function getFilterValues(
  kind: PlaceKind,
  {
    grade,
    connector,
    minPowerKw = 0,
    tagAccepted = false,
    heightCm = 0,
  }: PlaceFilters
): unknown[] {
  if (kind === 'ev' && (connector || minPowerKw > 0)) {
    return [connector ?? 'anyConnector', minPowerKw, tagAccepted, heightCm];
  }
  return [kind === 'fuel' ? grade : null, 0, tagAccepted, heightCm];
}
