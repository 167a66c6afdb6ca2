import type { Database } from '../database/database.ts';
import type { AccountTables } from '../database/tables/accounts.ts';

/** Replaces the user's device, and takes the push token from any user who registered it before. */
export async function replaceDevice(transaction: Database, device: AccountTables['devices']): Promise<void> {
  await transaction
    .deleteFrom('devices')
    .where('userId', '=', device.userId)
    .where('pushToken', '!=', device.pushToken)
    .execute();
  await transaction
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(device))
    .execute();
}
