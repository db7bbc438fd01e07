import { sql, type Kysely } from 'kysely';

const FUEL_GRADES = ['diesel', 'sp95', 'e10', 'sp98', 'e85', 'lpg'];

function buildPriceIndexSql(grade: string): string {
  return `
    create index places_${grade}_price_index
      on places (floor(lat), ((offers -> '${grade}')::integer), lat, lng)
      where offers ? '${grade}';`;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists cube;

    -- A position on the sphere of radius EARTH_RADIUS_M. The distance between
    -- two such points is a chord, which sorts like the great-circle distance.
    -- The rounding prevents an underflow error for a longitude very near 0.
    create function to_sphere_point(lat float8, lng float8) returns cube
      language sql immutable parallel safe
      return cube(array[
        6371008.8 * cosd(lat) * cosd(lng),
        6371008.8 * cosd(lat) * sind(round(lng * 1e12) / 1e12),
        6371008.8 * sind(lat)
      ]);

    create function chord_to_distance_m(chord float8) returns float8
      language sql immutable parallel safe
      return 2 * 6371008.8 * asin(least(1, chord / (2 * 6371008.8)));

    -- Imports delete rows, so other tables keep snapshots, not foreign keys.
    create table places (
      id uuid primary key,
      lat float8 not null,
      lng float8 not null,
      tag_compatible boolean not null,
      is_duplicate boolean not null default false,
      max_height_cm smallint,
      kind text collate "C" not null check (
        kind in ('car_park', 'partner_parking', 'ev', 'fuel', 'car_wash')
      ),
      position cube not null
        generated always as (to_sphere_point(lat, lng)) stored,
      offers jsonb not null default '{}',
      source text collate "C" not null,
      source_ref text collate "C" not null,
      match_key text collate "C",
      precedence integer not null default 0,
      charge_point_ids text[] collate "C" not null default '{}',
      barrier_ref text,
      name text not null,
      address text not null,
      -- json, not jsonb: a search sends the stored text as it is.
      details json not null
    ) with (fillfactor = 85);

    create index places_source_index on places (source);

    create index places_car_park_index on places using gist (position)
      where kind = 'car_park';
    create index places_partner_parking_index on places using gist (position)
      where kind = 'partner_parking';
    create index places_ev_index on places using gist (position)
      where kind = 'ev';
    create index places_fuel_index on places using gist (position)
      where kind = 'fuel';
    create index places_car_wash_index on places using gist (position)
      where kind = 'car_wash';

    ${sql.raw(FUEL_GRADES.map(buildPriceIndexSql).join(''))}

    create table fuel_station_names (
      station_id text collate "C" primary key,
      name text not null,
      brand text
    );

    create table charge_point_statuses (
      point_id text collate "C" primary key,
      -- Null when the network reports that it does not know the state.
      is_available boolean,
      observed_at timestamptz not null
    ) with (fillfactor = 70);
  `.execute(db);
}
