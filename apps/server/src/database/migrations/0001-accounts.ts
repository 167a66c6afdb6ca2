import { type Kysely, sql } from 'kysely';

export async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      refresh_token_hash text not null unique,
      last_active_at timestamptz not null
    );

    create table devices (
      user_id uuid primary key references users on delete cascade,
      push_token text not null unique,
      platform text not null check (platform in ('ios', 'android')),
      language text not null,
      registered_at timestamptz not null
    );

    create table alerts (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      tent_ids text[] not null,
      dates text[] not null,
      slots text[] not null,
      booking_types text[] not null,
      enabled boolean not null,
      primary key (user_id, id)
    );
  `.execute(database);
}
