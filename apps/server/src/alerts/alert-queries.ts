import type { ServerAlert } from '@festival-tables/domain';

import type { Database } from '../database/database.ts';
import type { AccountTables } from '../database/tables/accounts.ts';

export async function listAlerts(database: Database, userId: string): Promise<ServerAlert[]> {
  const rows = await database
    .selectFrom('alerts')
    .leftJoin('alertActivity', (join) =>
      join
        .onRef('alertActivity.userId', '=', 'alerts.userId')
        .onRef('alertActivity.alertId', '=', 'alerts.id'),
    )
    .select(['id', 'tentIds', 'dates', 'slots', 'bookingTypes', 'enabled', 'lastTriggeredAt'])
    .where('alerts.userId', '=', userId)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, lastTriggeredAt: row.lastTriggeredAt?.toISOString() ?? null }));
}

export async function upsertAlert(database: Database, alert: AccountTables['alerts']): Promise<void> {
  await database
    .insertInto('alerts')
    .values(alert)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(alert))
    .execute();
}

export async function deleteAlert(database: Database, userId: string, id: string): Promise<void> {
  await database.deleteFrom('alerts').where('userId', '=', userId).where('id', '=', id).execute();
}
