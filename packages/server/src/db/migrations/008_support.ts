import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence ticket_numbers start 100001;

    create table tickets (
      id uuid primary key,
      reference text not null unique default 'SC-' || nextval('ticket_numbers'),
      -- Null for a visitor.
      user_id uuid references users,
      -- SHA-256 of buildAuthorKey.
      author_key_hash bytea not null,
      email text not null,
      subject text not null,
      message text not null,
      charge jsonb,
      created_at timestamptz not null,
      mailed_at timestamptz
    );
    create index on tickets (user_id, created_at);
    create index on tickets (created_at);
    create index on tickets (created_at) where mailed_at is null;
    create index on tickets (email) where user_id is null;

    create table ticket_attachments (
      ticket_id uuid primary key references tickets on delete cascade,
      mime_type text not null,
      extension text not null,
      content bytea not null
    );
    -- Photos and PDFs are compressed already.
    alter table ticket_attachments alter content set storage external;

    create table suggestions (
      id uuid primary key,
      user_id uuid references users,
      author_key_hash bytea not null,
      text text not null,
      created_at timestamptz not null
    );
    create index on suggestions (user_id);
    create index on suggestions (created_at);
  `.execute(db);
}
