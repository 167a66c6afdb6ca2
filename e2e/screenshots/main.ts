import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import type { ScenarioStep } from '../../apps/mobile/dev/scenarios/scenario-step.ts';
import { getChromiumLaunchOptions } from '../support/chromium.ts';
import { startPreviewServer } from '../support/preview-server.ts';
import { captureScenario, DEVICES, type ScenarioImages, type Variant } from './capture-scenario.ts';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const LANGUAGES = ['en', 'de'];
const WORKER_COUNT = Math.min(4, availableParallelism());

declare function describeScenarios(language: string): { name: string; steps: ScenarioStep[] }[];

const { positionals: filters } = parseArgs({ allowPositionals: true });
const server = await startPreviewServer({ EXPO_PUBLIC_DEV_MODE: 'scenarios' });
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const scenarios = await listScenarios();
  if (scenarios.size === 0) throw new Error(`No scenario name contains ${filters.join(' or ')}`);
  // The workers share one iterator, so each scenario goes to one of them.
  const queue = scenarios.entries();
  await Promise.all(Array.from({ length: WORKER_COUNT }, () => captureScenarios(queue)));
} finally {
  await browser.close();
  server.stop();
}

/** Returns the variants of each scenario whose name contains one of `filters`. */
async function listScenarios(): Promise<Map<string, Variant[]>> {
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
  for (const [name, variants] of queue) {
    try {
      await writeImages(name, await captureScenario(browser, `${server.url}/?scenario=${name}`, variants));
      console.log(`screenshots/${name}.png`);
    } catch (error) {
      console.error(`Scenario ${name} failed:`, error);
      process.exitCode = 1;
    }
  }
}

/** Writes each screenshot to `<name>/`, and the contact sheet to `<name>.png`. */
async function writeImages(name: string, { screenshots, contactSheet }: ScenarioImages): Promise<void> {
  await mkdir(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  for (const screenshot of screenshots) {
    await writeFile(path.join(OUTPUT_DIRECTORY, name, `${screenshot.name}.png`), screenshot.png);
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), contactSheet);
}
