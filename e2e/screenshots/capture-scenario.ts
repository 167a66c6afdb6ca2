import type { BrowserContext } from '@playwright/test';

import type { ScenarioStep } from '../../apps/mobile/dev/scenarios/scenario.ts';
import { performStep } from './perform-step.ts';

const STEP_TIMEOUT_MS = 15_000;
/** Longer than any transition and shorter than any toast. */
const SETTLE_DURATION_MS = 800;

export const THEMES = ['light', 'dark'] as const;

export const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

export interface Variant {
  language: string;
  device: (typeof DEVICES)[number];
  steps: ScenarioStep[];
}

export interface Screenshot {
  name: string;
  width: number;
  png: Buffer;
}

/** Loads the scenario at `url`, performs its steps and captures the result in each theme. */
export async function captureVariant(
  context: BrowserContext,
  url: string,
  { language, device, steps }: Variant,
): Promise<Screenshot[]> {
  const page = await context.newPage();
  try {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    await page.setViewportSize({ width: device.width, height: device.height });
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });

    await page.goto(`${url}&language=${language}`);
    await page.locator('#root').getByText(/\S/).first().waitFor({ state: 'attached' });
    await page.clock.runFor(SETTLE_DURATION_MS);
    for (const step of steps) {
      await performStep(page, step);
      await page.clock.runFor(SETTLE_DURATION_MS);
    }

    const screenshots: Screenshot[] = [];
    for (const theme of THEMES) {
      await page.emulateMedia({ colorScheme: theme });
      const png = await page.screenshot({ animations: 'disabled' });
      screenshots.push({ name: `${device.width}-${language}-${theme}`, width: device.width, png });
    }
    if (pageErrors[0]) throw pageErrors[0];
    return screenshots;
  } finally {
    await page.close();
  }
}
