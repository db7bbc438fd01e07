import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table parking_sessions (
      -- The app's UUID, and the gateway's stayId.
      id uuid primary key,
      sequence_number bigint not null generated always as identity,
      user_id uuid not null references users,
      tag_id uuid not null references tags,
      -- Snapshots: an import may change or remove the place during the stay.
      tag_number text not null,
      plate text not null,
      car_park_id uuid not null,
      car_park jsonb not null,
      barrier_ref text not null,
      state text not null
        check (state in ('starting', 'active', 'ending', 'closed', 'failed')),
      failed_step text check (failed_step in ('entry', 'exit')),
      failure_reason text
        check (failure_reason in ('no_response', 'refused', 'not_entered')),
      is_unsettled boolean not null generated always as
        (state <> 'closed' and failed_step is distinct from 'entry') stored,
      requested_at timestamptz not null,
      started_at timestamptz not null,
      ended_at timestamptz check (ended_at >= started_at),
      amount_cents integer check (amount_cents >= 0),
      -- The command in flight.
      command_id uuid,
      -- The expiry of the latest command.
      command_expires_at timestamptz not null,
      -- The gateway's record has shown the entry at least once.
      is_entry_recorded boolean not null default false,
      -- The gateway had no record of the stay after the entry command expired.
      was_reported_absent boolean not null default false,
      -- When the job reads the gateway's record. Null once the session is final.
      next_check_at timestamptz,
      revision integer not null default 1,
      check ((state = 'failed') = (failed_step is not null)),
      check ((state = 'failed') = (failure_reason is not null)),
      check ((state = 'closed') = (ended_at is not null)),
      check ((state = 'closed') = (amount_cents is not null)),
      check ((state in ('starting', 'ending')) = (command_id is not null))
    );
    create unique index parking_sessions_unsettled_tag_index
      on parking_sessions (tag_id) where is_unsettled;
    create index on parking_sessions (tag_id, sequence_number);
    create index on parking_sessions (user_id, is_unsettled);
    create index on parking_sessions (next_check_at)
      where next_check_at is not null;

    -- One row per press of Enter or Exit, so that a repeat sends nothing.
    create table barrier_presses (
      session_id uuid not null references parking_sessions,
      direction text not null check (direction in ('entry', 'exit')),
      id uuid not null,
      received_at timestamptz not null,
      -- Null if the press sent no command.
      command_id uuid unique,
      -- Null until the gateway's answer, or the lack of one, is committed.
      outcome text check (outcome in ('opened', 'no_response', 'refused')),
      primary key (session_id, direction, id)
    );
  `.execute(db);
}
