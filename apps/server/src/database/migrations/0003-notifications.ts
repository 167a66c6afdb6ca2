import { type Kysely, sql } from 'kysely';

export async function createNotificationTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table alert_activity (
      user_id uuid not null,
      alert_id uuid not null,
      last_triggered_at timestamptz not null,
      primary key (user_id, alert_id),
      foreign key (user_id, alert_id) references alerts on delete cascade
    );
  `.execute(database);
}
