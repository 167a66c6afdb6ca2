import { randomUUID } from 'node:crypto';

import { type AlertUpload, type DeviceRegistration, EMPTY_CRITERIA } from '@festival-tables/domain';

import type { Database } from '../src/database/database.ts';

interface UserOptions {
  /** When the users were last active and registered their devices. */
  nowMs: number;
  /** Null for no device. The default is an English iPhone whose push token is the user's id. */
  device?: Partial<DeviceRegistration> | null;
}

/** Returns the new users' ids. */
export async function insertUsers(
  database: Database,
  userCount: number,
  { nowMs, device }: UserOptions,
): Promise<string[]> {
  const now = new Date(nowMs);
  const userIds = Array.from({ length: userCount }, () => randomUUID());
  const users = userIds.map((id) => ({ id, refreshTokenHash: id, lastActiveAt: now }));
  await database.insertInto('users').values(users).execute();
  if (device === null) return userIds;

  await database
    .insertInto('devices')
    .values(
      userIds.map((userId) => ({
        userId,
        pushToken: userId,
        platform: 'ios',
        language: 'en',
        registeredAt: now,
        ...device,
      })),
    )
    .execute();
  return userIds;
}

/** Gives each user each of `alerts`, which are enabled by default. Returns the new alerts' ids. */
export async function insertAlerts(
  database: Database,
  userIds: readonly string[],
  alerts: readonly Partial<AlertUpload>[],
): Promise<string[]> {
  const rows = userIds.flatMap((userId) =>
    alerts.map((alert) => ({ ...EMPTY_CRITERIA, enabled: true, ...alert, userId, id: randomUUID() })),
  );
  await database.insertInto('alerts').values(rows).execute();
  return rows.map(({ id }) => id);
}
