import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { SCENES } from './scenes';
import { createDriver } from './support/scene-driver';

/** Together these cover both layouts and both themes. */
const VARIANTS = [
  { viewport: { width: 1194, height: 834 }, colorScheme: 'light' },
  { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
];
/** Longer than an overlay's fade, during which axe would measure the wrong contrast. */
const SETTLE_DELAY_MS = 250;

/** `npm test` checks these, one for each screen and form. `npm run test:accessibility` checks every scene. */
const MAIN_SCENES = [
  'home-projects',
  'home-agenda',
  'home-timeline',
  'project-editor-errors',
  'list-composer',
  'list-menu',
  'detail-parent',
  'date-dialog',
  'gantt-moved-bar',
  'outline-errors',
  'shift',
  'viewer-image',
  'viewer-pdf',
  'settings',
];

/** The scenes of one worker share a browser context, whose cache then holds the fonts and the compiled bundle. */
const test = base.extend({
  sharedContext: [({ browser }, provide) => browser.newContext().then(provide), { scope: 'worker' }],
  async page({ sharedContext, baseURL }, provide) {
    const page = await sharedContext.newPage();
    const session = await sharedContext.newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'indexeddb,file_systems' });
    await provide(page);
    await page.close();
  },
});

for (const [name, reachScene] of Object.entries(SCENES)) {
  test(
    `axe finds no violation in ${name}`,
    { tag: MAIN_SCENES.includes(name) ? [] : '@extended' },
    async ({ page }) => {
      await reachScene(createDriver(page, 'en'));
      await page.getByRole('main', { includeHidden: true }).first().waitFor({ state: 'attached' });

      for (const { viewport, colorScheme } of VARIANTS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        const { violations } = await new AxeBuilder({ page })
          .options({ resultTypes: ['violations'] })
          .setLegacyMode()
          .analyze();
        expect
          .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`)))
          .toEqual([]);
      }
    },
  );
}
