import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Booking a quote deletes it, so that one quote holds one space.
    create table reservation_quotes (
      id uuid primary key default gen_random_uuid(),
      place_id uuid not null,
      place jsonb not null,
      partner_car_park_id text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      price_cents integer not null,
      public_price_cents integer not null,
      expires_at timestamptz not null
    );

    create table reservations (
      -- The app's UUID, and the partner's booking id.
      id uuid primary key,
      user_id uuid references users,
      secret_hash bytea,
      email text not null,
      language text not null check (language in ('fr', 'en')),
      plate text not null,
      -- Snapshots: an import may change or remove the place.
      place_id uuid not null,
      place jsonb not null,
      partner_car_park_id text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null check (ends_at > starts_at),
      price_cents integer not null check (price_cents >= 0),
      public_price_cents integer not null check (public_price_cents >= 0),
      -- 'completed' is derived from ends_at when the row is read.
      state text not null default 'pending'
        check (state in ('pending', 'confirmed', 'cancelled')),
      access_code text,
      cancellation_reason text check
        (cancellation_reason in ('user', 'refused', 'price_changed', 'no_response')),
      refusal_message text,
      -- False if the request that created the row was answered with a refusal.
      is_listed boolean not null default true,
      -- The partner has not yet acknowledged a cancellation.
      is_release_due boolean not null default false,
      created_at timestamptz not null,
      check ((user_id is null) <> (secret_hash is null)),
      check ((state = 'confirmed') = (access_code is not null)),
      check ((state = 'cancelled') = (cancellation_reason is not null))
    );
    create index on reservations (user_id, ends_at);
    create index on reservations (email) where user_id is null;
  `.execute(db);
}
