import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCENES } from './scenes';
import { createDriver } from './support/scene-driver';

/** Each scene is checked once per row, which together cover both layouts and both themes. */
const VARIANTS = [
  { viewport: { width: 1194, height: 834 }, colorScheme: 'light' },
  { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
];
const SETTLE_DELAY_MS = 400;

for (const [name, reachScene] of Object.entries(SCENES)) {
  test(`axe finds no violation in ${name}`, async ({ page }) => {
    await reachScene(createDriver(page, 'en'));
    await page.getByRole('main', { includeHidden: true }).first().waitFor({ state: 'attached' });

    for (const { viewport, colorScheme } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect
        .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`)))
        .toEqual([]);
    }
  });
}
