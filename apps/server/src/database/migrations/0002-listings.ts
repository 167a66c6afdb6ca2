import { type Kysely, sql } from 'kysely';

export async function createListingTables(database: Kysely<unknown>): Promise<void> {
  // `date` and the times are text: they are wall-clock values, and pg would parse a date as local midnight.
  await sql`
    create table listings (
      id text primary key,
      tent_id text not null,
      entry_id text not null,
      shift_id text not null,
      area_id text not null,
      date text not null,
      slot text not null check (slot in ('midday', 'afternoon', 'evening')),
      shift_label text not null,
      start_time text not null,
      end_time text not null,
      is_time_estimated boolean not null,
      seats integer,
      area text,
      booking_type text not null check (booking_type in ('instant', 'request')),
      first_seen_at timestamptz not null,
      last_seen_at timestamptz not null,
      status text not null check (status in ('open', 'gone')),
      missed_poll_count integer not null,
      gone_at timestamptz,
      check ((status = 'gone') = (gone_at is not null))
    );
    create index on listings (tent_id, entry_id);

    create table tent_states (
      tent_id text primary key,
      status text not null,
      last_successful_read_at timestamptz,
      paused_until timestamptz
    );
  `.execute(database);
}
