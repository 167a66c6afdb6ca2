import { expect } from '@playwright/test';

import { createAlert, findText, openTab, pressButton, test } from './fixtures.ts';

test('acceptance 7: a table that opens notifies within 10 s, and a tap opens Table detail', async ({
  page,
  backend,
}) => {
  await createAlert(page, ['Schottenhamel', 'Evening']);
  await expect.poll(backend.listAlerts).toHaveLength(1);
  await expect.poll(backend.listDevices).toHaveLength(1);

  await backend.changeTable({ tentId: 'schottenhamel', date: '2026-09-26', shift: 'Abend', area: 'Galerie' });

  const notification = page.getByRole('button', {
    name: 'Table free: Schottenhamel, Sat 26 Sep · evening · on request',
  });
  await notification.click({ timeout: 10_000 });
  await expect(findText(page, 'Saturday 26 September · Evening')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Book on the tent.s official page/ })).toBeVisible();
});

test('a test notification arrives', async ({ page }) => {
  await openTab(page, 'Settings');

  await pressButton(page, 'Send a test notification');

  await expect(page.getByRole('button', { name: /^Test notification/ })).toBeVisible();
});
