import { hash, randomBytes, randomUUID } from 'node:crypto';

import type { Session } from '@festival-tables/domain';

import type { Database } from '../database/database.ts';

const REFRESH_TOKEN_BYTES = 32;

export async function createUser(
  database: Database,
  nowMs: number,
): Promise<Pick<Session, 'userId' | 'refreshToken'>> {
  const userId = randomUUID();
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await database
    .insertInto('users')
    .values({ id: userId, refreshTokenHash: hashRefreshToken(refreshToken), lastActiveAt: new Date(nowMs) })
    .execute();
  return { userId, refreshToken };
}

/** Records activity for the owner of `refreshToken`. Returns the owner's id, or null when there is none. */
export async function redeemRefreshToken(
  database: Database,
  refreshToken: string,
  nowMs: number,
): Promise<string | null> {
  const user = await database
    .updateTable('users')
    .set({ lastActiveAt: new Date(nowMs) })
    .where('refreshTokenHash', '=', hashRefreshToken(refreshToken))
    .returning('id')
    .executeTakeFirst();
  return user?.id ?? null;
}

export async function hasUser(database: Database, userId: string): Promise<boolean> {
  const user = await database.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();
  return user !== undefined;
}

/** Serializes the user's writes until `transaction` ends. Returns false when the user does not exist. */
export async function lockUser(transaction: Database, userId: string): Promise<boolean> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    // Unlike FOR UPDATE, this does not block other transactions' foreign key checks.
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user !== undefined;
}

/** Foreign keys delete the user's alerts and device. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

// The token has 256 random bits, so it needs neither a salt nor a slow hash.
function hashRefreshToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}
