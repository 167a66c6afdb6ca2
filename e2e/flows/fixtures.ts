import { expect, test as baseTest } from '@playwright/test';

import { createTemporaryDatabase } from '../../apps/server/dev/database-admin.ts';
import { startDevServer } from '../../apps/server/dev/dev-server.ts';
import { createDatabase } from '../../apps/server/src/database/database.ts';
import { createSilentLogger } from '../../apps/server/test/support/silent-logger.ts';

export const API_PORT = 23_000;

/** Gives each test the real server on its own database, and a page that has finished onboarding. */
export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,

  async backend({ request }, use) {
    const logger = createSilentLogger();
    const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
    const database = createDatabase(databaseUrl, logger);
    const options = { databaseUrl, host: '127.0.0.1', port: API_PORT, logger };
    let server = await startDevServer(options);

    await use({
      listAlerts: () => database.selectFrom('alerts').selectAll().execute(),
      listDevices: () => database.selectFrom('devices').selectAll().execute(),
      listUsers: () => database.selectFrom('users').selectAll().execute(),
      async changeTable(change) {
        await expect(await request.post(`${server.url}/simulator/tables`, { data: change })).toBeOK();
      },
      stopServer: () => server.stop(),
      async restartServer(festivalFile) {
        await server.stop();
        server = await startDevServer({ ...options, festivalFile });
      },
    });

    await server.stop();
    await database.destroy();
    await dropDatabase();
  },

  async page({ page, backend: _backend }, use) {
    await completeOnboarding(page);
    await use(page);
  },
});

export async function completeOnboarding(page) {
  await page.goto('/');
  for (let panelIndex = 0; panelIndex < 3; panelIndex++) await pressButton(page, 'Continue');
  await pressButton(page, 'Allow notifications');
  await expect(findText(page, 'tables free')).toBeVisible();
}

/** The preview keeps the screens below the current one in the page. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function selectCriteria(page, names) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function createAlert(page, criteriaNames) {
  await openTab(page, 'Alerts');
  await pressButton(page, 'New alert');
  await selectCriteria(page, criteriaNames);
  await pressButton(page, 'Save');
  await expect(findText(page, 'of 50 alerts')).toBeVisible();
}
