import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table toll_stations (
      id uuid primary key,
      name text not null,
      osm_name text not null,
      operator_ref text not null,
      kind text not null check (kind in ('closed', 'open')),
      matches_osm_name boolean not null
    );

    -- A booth is an OpenStreetMap node. Several stations may list the same one.
    create table toll_booths (
      node_id bigint,
      station_id uuid references toll_stations,
      primary key (node_id, station_id)
    );

    -- An open barrier's tariff has the same station as its entry and exit.
    create table toll_tariffs (
      entry_station_id uuid references toll_stations,
      exit_station_id uuid references toll_stations,
      valid_from date,
      prices_cents integer[] not null check (cardinality(prices_cents) = 5),
      primary key (entry_station_id, exit_station_id, valid_from)
    );
  `.execute(db);
}
