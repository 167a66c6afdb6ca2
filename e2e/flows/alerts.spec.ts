import { expect } from '@playwright/test';

import {
  completeOnboarding,
  createAlert,
  findText,
  openTab,
  pressButton,
  selectCriteria,
  test,
} from './fixtures.ts';

test('a filter saved as an alert reaches the server', async ({ page, backend }) => {
  await pressButton(page, 'Filters');
  await selectCriteria(page, ['Friday 25 September', 'Evening', 'Marstall']);

  await pressButton(page, 'Save as alert');

  await expect
    .poll(backend.listAlerts)
    .toMatchObject([{ tentIds: ['marstall'], dates: ['2026-09-25'], slots: ['evening'], enabled: true }]);
});

test('an alert saved offline syncs when the connection returns', async ({ page, context, backend }) => {
  await context.setOffline(true);
  await createAlert(page, ['Marstall']);
  await expect(findText(page, 'Waiting to sync')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(backend.listAlerts).toMatchObject([{ tentIds: ['marstall'] }]);
});

test('a deleted alert leaves the server', async ({ page, backend }) => {
  await createAlert(page, ['Marstall']);
  await expect.poll(backend.listAlerts).toHaveLength(1);

  await pressButton(page, /^Marstall.*any time of day/);
  await pressButton(page, /^Delete/);

  await expect.poll(backend.listAlerts).toEqual([]);
});

test('a backup restores the alerts on a new installation', async ({ page, backend }, testInfo) => {
  await createAlert(page, ['Marstall']);
  await openTab(page, 'Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export alerts')]);
  await download.saveAs(testInfo.outputPath('backup.json'));
  await expect.poll(backend.listAlerts).toHaveLength(1);
  await page.evaluate(() => localStorage.clear());
  await completeOnboarding(page);
  await openTab(page, 'Settings');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import alerts')]);
  await chooser.setFiles(testInfo.outputPath('backup.json'));

  await expect(findText(page, 'Imported 1, skipped 0')).toBeVisible();
  await expect.poll(backend.listAlerts).toHaveLength(2);
});

test('"Delete my data" removes the user from the server', async ({ page, backend }) => {
  await createAlert(page, ['Marstall']);
  await expect.poll(backend.listAlerts).toHaveLength(1);
  await openTab(page, 'Settings');

  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete everything');

  await expect(findText(page, 'Your data is deleted')).toBeVisible();
  expect(await backend.listUsers()).toEqual([]);
});
