import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, type BrowserContext, chromium } from '@playwright/test';

import type { ScenarioStep } from '../../apps/mobile/dev/scenarios/scenario.ts';
import { getChromiumLaunchOptions } from '../support/chromium.ts';
import { startPreviewServer } from '../support/preview-server.ts';
import { captureVariant, DEVICES, type Screenshot, type Variant } from './capture-scenario.ts';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const LANGUAGES = ['en', 'de'];
const WORKER_COUNT = 2;

declare function describeScenarios(language: string): { name: string; steps: ScenarioStep[] }[];

const { positionals: filters } = parseArgs({ allowPositionals: true });
const server = await startPreviewServer({ EXPO_PUBLIC_DEV_MODE: 'scenarios' });
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const scenarios = await listScenarios(browser);
  if (scenarios.size === 0) throw new Error(`No scenario name contains ${filters.join(' or ')}`);
  // The workers share one iterator, so each scenario goes to one of them.
  const queue = scenarios.entries();
  await Promise.all(Array.from({ length: WORKER_COUNT }, () => captureScenarios(queue)));
} finally {
  await browser.close();
  server.stop();
}

/** Returns the variants of each scenario whose name contains one of `filters`. */
async function listScenarios(browser: Browser): Promise<Map<string, Variant[]>> {
  const page = await browser.newPage();
  page.on('pageerror', (error) => console.error(error));
  await page.goto(server.url);
  await page.getByRole('heading', { name: 'Scenarios' }).waitFor();

  const scenarios = new Map<string, Variant[]>();
  for (const device of DEVICES) {
    for (const language of LANGUAGES) {
      for (const { name, steps } of await page.evaluate((code) => describeScenarios(code), language)) {
        if (filters.length > 0 && !filters.some((filter) => name.includes(filter))) continue;
        scenarios.set(name, [...(scenarios.get(name) ?? []), { language, device, steps }]);
      }
    }
  }
  await page.close();
  return scenarios;
}

async function captureScenarios(queue: Iterable<[string, Variant[]]>): Promise<void> {
  const context = await browser.newContext({ deviceScaleFactor: 2 });
  // Time stands still between steps, so a toast or countdown looks the same on any machine.
  await context.clock.install({ time: 0 });
  await context.clock.pauseAt(60_000);

  for (const [name, variants] of queue) {
    try {
      const screenshots: Screenshot[] = [];
      for (const variant of variants) {
        screenshots.push(...(await captureVariant(context, `${server.url}/?scenario=${name}`, variant)));
      }
      await writeScreenshots(context, name, screenshots);
      console.log(`screenshots/${name}.png`);
    } catch (error) {
      console.error(`Scenario ${name} failed:`, error);
      process.exitCode = 1;
    }
  }
}

/** Writes each variant to `<name>/`, and a contact sheet of all of them to `<name>.png`. */
async function writeScreenshots(
  context: BrowserContext,
  name: string,
  screenshots: Screenshot[],
): Promise<void> {
  await mkdir(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  for (const screenshot of screenshots) {
    await writeFile(path.join(OUTPUT_DIRECTORY, name, `${screenshot.name}.png`), screenshot.png);
  }

  const images = screenshots.map(
    ({ width, png }) => `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const style = 'display: inline-grid; grid-template-columns: repeat(4, auto); gap: 12px; padding: 12px';
  const page = await context.newPage();
  await page.setContent(`<main style="${style}; background: #889">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), scale: 'css' });
  await page.close();
}
