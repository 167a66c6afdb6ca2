import type { Browser, Page } from '@playwright/test';

import type { ScenarioStep } from '../../apps/mobile/dev/scenarios/scenario-step.ts';
import { performStep } from './perform-step.ts';

const STEP_TIMEOUT_MS = 30_000;
/** Longer than any transition and shorter than any toast. */
const SETTLE_DURATION_MS = 800;
const THEMES = ['light', 'dark'] as const;

export const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

export interface Variant {
  language: string;
  device: (typeof DEVICES)[number];
  steps: ScenarioStep[];
}

interface Screenshot {
  name: string;
  width: number;
  png: Buffer;
}

export interface ScenarioImages {
  screenshots: Screenshot[];
  /** All screenshots in one image. */
  contactSheet: Buffer;
}

/** Captures each variant of the scenario at `url` in each theme. Rejects when the app throws. */
export async function captureScenario(
  browser: Browser,
  url: string,
  variants: Variant[],
): Promise<ScenarioImages> {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  try {
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const session = await page.context().newCDPSession(page);
    // Time stands still between steps, so a toast or countdown looks the same on any machine.
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(10 * STEP_TIMEOUT_MS);

    const screenshots: Screenshot[] = [];
    for (const { language, device, steps } of variants) {
      await page.setViewportSize({ width: device.width, height: device.height });
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
      await playScenario(page, `${url}&language=${language}`, steps);
      for (const theme of THEMES) {
        await page.emulateMedia({ colorScheme: theme });
        const png = await page.screenshot({ animations: 'disabled' });
        screenshots.push({ name: `${device.width}-${language}-${theme}`, width: device.width, png });
      }
      // A drag step holds the button, and a press leaves the pointer hovering.
      await page.mouse.move(0, 0);
      await page.mouse.up();
    }
    if (pageErrors[0]) throw pageErrors[0];
    return { screenshots, contactSheet: await renderContactSheet(page, screenshots) };
  } finally {
    await page.close();
  }
}

async function playScenario(page: Page, url: string, steps: ScenarioStep[]): Promise<void> {
  await page.emulateMedia({ colorScheme: THEMES[0] });
  await page.goto(url);
  await page.locator('#root').getByText(/\S/).first().waitFor({ state: 'attached' });
  await page.clock.runFor(SETTLE_DURATION_MS);
  for (const step of steps) {
    await performStep(page, step);
    await page.clock.runFor(SETTLE_DURATION_MS);
  }
}

async function renderContactSheet(page: Page, screenshots: Screenshot[]): Promise<Buffer> {
  const images = screenshots.map(
    ({ width, png }) => `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const style =
    'display: inline-grid; grid-template-columns: repeat(4, max-content); gap: 12px; padding: 12px';
  await page.goto('about:blank');
  await page.setContent(`<main style="${style}; background: #889">${images.join('')}</main>`);
  return page.locator('main').screenshot({ scale: 'css' });
}
