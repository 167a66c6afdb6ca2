import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { DEFAULT_FESTIVAL_FILE, loadFestival } from '../../apps/server/src/configuration/festival.ts';
import { createAlert, findText, openTab, test } from './fixtures.ts';

test('a new festival file moves the app to 2027 and keeps the old alert', async ({
  page,
  backend,
}, testInfo) => {
  await createAlert(page, ['Friday 25 September', 'Marstall']);
  await expect.poll(backend.listAlerts).toHaveLength(1);
  const festival = await loadFestival(DEFAULT_FESTIVAL_FILE);
  const season = { ...festival.season, startDate: '2027-09-18', endDate: '2027-10-03' };
  await writeFile(testInfo.outputPath('festival.json'), JSON.stringify({ ...festival, season }));

  await backend.restartServer(testInfo.outputPath('festival.json'));
  await page.goto('/');

  await expect(findText(page, 'Sat 18 Sep').first()).toBeVisible();
  await openTab(page, 'Alerts');
  await expect(findText(page, 'Season over')).toBeVisible();
  await expect(findText(page, 'Marstall · 25 Sep')).toBeVisible();
});
