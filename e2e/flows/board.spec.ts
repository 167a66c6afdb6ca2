import { expect } from '@playwright/test';

import { findText, pressButton, selectCriteria, test } from './fixtures.ts';

const TABLE = { tentId: 'schottenhamel', date: '2026-09-26', shift: 'Abend', area: 'Galerie' };

async function filterToTable(page) {
  await pressButton(page, 'Filters');
  await selectCriteria(page, ['Saturday 26 September', 'Evening', 'Schottenhamel']);
  await pressButton(page, 'Apply');
  await expect(findText(page, 'No open tables right now — set an alert')).toBeVisible();
  return page.getByRole('button', { name: /Schottenhamel.*Galerie/ });
}

test('shows that all 19 tents are checked', async ({ page }) => {
  await expect(findText(page, '19 of 19 tents checked')).toBeVisible();
});

test('shows a table that opens without waiting for the 60 s poll', async ({ page, backend }) => {
  const card = await filterToTable(page);

  await backend.changeTable(TABLE);

  await expect(card).toBeVisible();
});

test('says in Table detail that a table may be gone once the portal drops it', async ({ page, backend }) => {
  const card = await filterToTable(page);
  await backend.changeTable(TABLE);
  await card.click();

  await backend.changeTable({ ...TABLE, action: 'remove' });

  await expect(findText(page, 'This table may be gone')).toBeVisible();
});

test('shows the cached board after a relaunch while the server is down', async ({ page, backend }) => {
  await backend.stopServer();

  await page.reload();

  await expect(findText(page, 'Couldn’t update the board')).toBeVisible();
  await expect(findText(page, 'Sat 19 Sep').first()).toBeVisible();
});
