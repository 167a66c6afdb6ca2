import type { Page } from '@playwright/test';

import type { ScenarioStep } from '../../apps/mobile/dev/scenarios/scenario-step.ts';

const DRAG_STEP_COUNT = 10;

export async function performStep(page: Page, step: ScenarioStep): Promise<void> {
  if (step.action === 'waitForText')
    return page.getByText(step.text).filter({ visible: true }).first().waitFor();

  const element = page.getByRole(step.role, { name: step.name }).first();
  switch (step.action) {
    case 'press':
      return element.click();
    case 'type':
      return element.fill(step.text);
    case 'scrollTo':
      return element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    case 'drag': {
      await element.scrollIntoViewIfNeeded();
      const box = await element.boundingBox();
      if (!box) throw new Error(`The ${step.role} "${step.name}" is not visible`);
      const x = box.x + box.width / 2;
      const y = box.y + box.height / 2;
      await page.mouse.move(x, y);
      await page.mouse.down();
      return page.mouse.move(x + step.distance, y, { steps: DRAG_STEP_COUNT });
    }
  }
}
