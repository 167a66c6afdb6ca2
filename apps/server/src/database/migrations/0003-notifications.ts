import { type Kysely, sql } from 'kysely';

export async function createNotificationTables(database: Kysely<unknown>): Promise<void> {
  // With a wildcard for "every value", one index scan intersects all four criteria. Without `fastupdate`,
  // no request to save an alert has to merge the index's pending list.
  await sql`
    create function wildcard_if_empty(selected_values text[]) returns text[] immutable parallel safe
    return case when selected_values = '{}' then '{*}' else selected_values end;

    create index alerts_criteria_index on alerts using gin (
      wildcard_if_empty(tent_ids),
      wildcard_if_empty(dates),
      wildcard_if_empty(slots),
      wildcard_if_empty(booking_types)
    ) with (fastupdate = off) where enabled;
  `.execute(database);

  // No foreign key refers to `alerts`: its row locks would make the Alert API wait for a fan-out, and
  // deadlock with a user's deletion. deleteObsoleteRecords removes the rows of deleted alerts instead.
  // The low fillfactor leaves room to update a row within its page, without an index write.
  await sql`
    create table alert_activity (
      user_id uuid not null,
      alert_id uuid not null,
      alert_key bigint generated always as identity,
      last_triggered_at timestamptz not null,
      window_ends_at timestamptz not null,
      window_match_count integer not null,
      primary key (user_id, alert_id)
    ) with (fillfactor = 70);

    create table openings (
      id integer generated always as identity primary key,
      alert_keys bigint[] not null
    );

    create table opening_listings (
      opening_id integer not null references openings on delete cascade,
      listing_id text not null,
      first_seen_at timestamptz not null,
      primary key (opening_id, listing_id)
    );
    create index on opening_listings (listing_id);

    create table pending_summaries (
      due_at timestamptz not null,
      user_id uuid not null,
      alert_id uuid not null,
      opening_ids integer[] not null,
      primary key (due_at, user_id, alert_id)
    ) with (fillfactor = 70);
  `.execute(database);
}
