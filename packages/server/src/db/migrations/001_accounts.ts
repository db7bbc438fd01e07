import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The layout that rate-limiter-flexible requires. Unlogged, so that a
    -- request never waits for a WAL flush.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    ) with (fillfactor = 50);

    create table audit_log (
      id bigint primary key generated always as identity,
      actor text not null,
      arguments text[] not null,
      started_at timestamptz not null,
      status text not null check (status in ('started', 'succeeded', 'failed')),
      counts jsonb
    );

    create table operator (
      is_singleton boolean primary key default true check (is_singleton),
      seller jsonb not null,
      support_email text not null,
      support_phone text not null,
      sign_up_url text not null,
      termination_url text not null,
      privacy_url text not null
    );

    create table plans (
      code text primary key,
      name jsonb not null,
      description jsonb not null,
      fee_cents integer not null check (fee_cents >= 0),
      fee_kind text not null check (fee_kind in ('monthly', 'month_used')),
      -- Null once the plan is no longer offered to new customers.
      display_order integer
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      customer_ref text not null unique,
      email text not null unique,
      password_hash text,
      first_name text not null,
      last_name text not null,
      phone text not null,
      address jsonb not null,
      -- Fields changed in the app, which an import must not overwrite.
      edited_fields text[] not null default '{}',
      invited_at timestamptz,
      deleted_at timestamptz
    );

    create table subscriptions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users,
      plan_code text not null references plans,
      start_date date not null,
      status text not null default 'active'
        check (status in ('active', 'suspended', 'closed')),
      -- When status last stopped being 'active'.
      deactivated_at timestamptz,
      payment_last4 text not null,
      check ((status = 'active') = (deactivated_at is null))
    );

    -- Append-only histories. For a month, the last row whose from_month is not
    -- later applies.
    create table plan_fee_history (
      id bigint generated always as identity,
      plan_code text not null references plans,
      from_month text collate "C" not null,
      fee_kind text not null,
      fee_cents integer not null,
      primary key (plan_code, id)
    );
    create table subscription_plan_history (
      id bigint generated always as identity,
      user_id uuid not null references users,
      from_month text collate "C" not null,
      plan_code text not null,
      primary key (user_id, id)
    );

    create table tags (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      number text not null unique,
      plate text not null,
      is_plate_edited boolean not null default false,
      vehicle_class smallint not null check (vehicle_class between 1 and 5),
      nickname text,
      start_date date not null,
      status text not null default 'active'
        check (status in ('active', 'blocked_pending', 'blocked', 'returned')),
      deactivated_at timestamptz,
      -- When the holder declared the tag lost.
      lost_at timestamptz,
      check ((status = 'active') = (deactivated_at is null))
    );
    create index on tags (user_id);

    -- Finished losses, blocks and suspensions. Billing needs them, since a
    -- reactivation clears deactivated_at and lost_at.
    create table tag_inactive_periods (
      tag_id uuid not null references tags on delete cascade,
      started_at timestamptz not null,
      ended_at timestamptz not null check (ended_at >= started_at),
      was_lost boolean not null
    );
    create index on tag_inactive_periods (tag_id);

    create table auth_sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      generation integer not null,
      rotated_at timestamptz not null,
      refresh_id_hash bytea
    );
    create index on auth_sessions (user_id);

    create table auth_tokens (
      access_token_hash bytea primary key,
      refresh_token_hash bytea not null unique,
      session_id uuid not null references auth_sessions on delete cascade,
      -- Copied from the session, so that a token check reads one row.
      user_id uuid not null,
      generation integer not null,
      issued_at timestamptz not null
    );
    create index on auth_tokens (session_id);

    create table login_attempts (
      email_hash bytea primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table password_links (
      token_hash bytea primary key,
      user_id uuid not null references users,
      -- The recipient. The link is invalid once the user's email differs.
      email text not null,
      expires_at timestamptz not null
    );
    create index on password_links (user_id);

    create table email_changes (
      user_id uuid primary key references users,
      new_email text not null,
      language text not null,
      -- Null until the job mails the link.
      token_hash bytea unique,
      expires_at timestamptz not null
    );

    -- A row is deleted once it is mailed.
    create table security_notices (
      id uuid primary key default gen_random_uuid(),
      kind text not null
        check (kind in ('password_changed', 'email_changed', 'account_deleted')),
      email text not null,
      language text not null,
      created_at timestamptz not null
    );
  `.execute(db);
}
