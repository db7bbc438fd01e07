import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table charges (
      -- The time of a passage, or the exit time of a stay.
      occurred_at timestamptz not null,
      tag_id uuid not null references tags,
      amount_cents integer not null check (amount_cents >= 0),
      is_business boolean not null default false,
      -- The operator's passage_id, or the parking session's id.
      id text collate "C" not null,
      kind text collate "C" not null check (kind in ('toll', 'parking')),
      status text not null default 'billable'
        check (status in ('billable', 'released', 'held', 'cancelled')),
      -- The charge is on its holder's first invoice for this month or a later
      -- one, so it cannot be on two, and a billing run rewrites no charge.
      billing_month text collate "C",
      entry_station text,
      exit_station text,
      vehicle_class smallint,
      car_park_id text,
      car_park_name text,
      started_at timestamptz,
      primary key (id, kind),
      check ((billing_month is null) = (status in ('held', 'cancelled'))),
      check (case kind
        when 'toll' then num_nulls(entry_station, exit_station, vehicle_class) = 0
        else num_nulls(car_park_id, car_park_name, started_at) = 0
      end)
    );
    create index on charges (tag_id, occurred_at);
    create index on charges using brin (billing_month) with (autosummarize = on);
    create index on charges (occurred_at) where status = 'held';

    create table billing_runs (
      month text collate "C" primary key,
      issued_at date not null,
      due_at date not null,
      seller jsonb not null
    );

    create table invoices (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer not null unique,
      user_id uuid not null references users,
      period_month text collate "C" not null references billing_runs,
      total_cents bigint not null check (total_cents > 0),
      -- The only columns that change: the sums of payments and credit notes.
      paid_cents bigint not null default 0 check (paid_cents >= 0),
      credited_cents bigint not null default 0
        check (credited_cents between 0 and total_cents),
      buyer jsonb not null,
      unique (user_id, period_month)
    );

    create table payments (
      invoice_id uuid not null references invoices,
      reference text not null,
      paid_at date not null,
      -- Negative for a rejected debit or a refund.
      amount_cents bigint not null check (amount_cents <> 0),
      primary key (invoice_id, reference)
    );

    create table credit_notes (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer not null unique,
      invoice_id uuid not null references invoices,
      -- Null for a credit of plan fees.
      charge_id text collate "C",
      charge_kind text collate "C",
      issued_at date not null,
      total_cents integer not null check (total_cents > 0),
      reason text,
      seller jsonb not null,
      unique (charge_id, charge_kind),
      foreign key (charge_id, charge_kind) references charges match full
    );
    create index on credit_notes (invoice_id);

    create table invoice_fees (
      tag_id uuid not null references tags,
      month text collate "C" not null,
      invoice_id uuid not null references invoices,
      amount_cents integer not null check (amount_cents >= 0),
      plan_name text not null,
      credit_note_id uuid references credit_notes,
      primary key (tag_id, month)
    );
  `.execute(db);
}
