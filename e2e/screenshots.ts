import { test } from '@playwright/test';

import { SCENES } from './scenes';
import { createDriver } from './support/scene-driver';

const OUTPUT_DIRECTORY = 'screenshots';
/** Each window has the safe-area insets of a device of its size. */
const WINDOWS = [
  { width: 1194, height: 834, insets: { top: 24, bottom: 20 } },
  { width: 834, height: 1194, insets: { top: 24, bottom: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 320, height: 700, insets: { top: 24, bottom: 16 } },
];
const LOCALES = { en: 'en-US', ja: 'ja-JP' };
const COLOR_SCHEMES = ['light', 'dark'];
const SETTLE_DELAY_MS = 350;
/** The timeout of a toast with an action or an error. */
const TOAST_TIMEOUT_MS = 5_000;
const SHEET_SCALE = 0.55;

/** Reaches the scene once, then resizes the window and switches the theme, as a user can. */
async function captureLanguage(browser, name, language) {
  const page = await browser.newPage({ locale: LOCALES[language] });
  // A toast stays for the whole series. The clock replaces setTimeout too, so it is installed first.
  await page.clock.install();
  await page.addInitScript((toastTimeout) => {
    const originalSetTimeout = window.setTimeout;
    window.setTimeout = (callback, delay, ...args) =>
      originalSetTimeout(callback, delay === toastTimeout ? 600_000 : delay, ...args);
  }, TOAST_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  const setInsets = (insets) => session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await setInsets(WINDOWS[0].insets);
  await SCENES[name](createDriver(page, language));
  await page.getByRole('main', { includeHidden: true }).first().waitFor({ state: 'attached' });
  const rows = COLOR_SCHEMES.map(() => []);
  for (const { width, height, insets } of WINDOWS) {
    await setInsets(insets);
    await page.setViewportSize({ width, height });
    for (const [index, colorScheme] of COLOR_SCHEMES.entries()) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      rows[index].push(
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${name}/${language}-${colorScheme}-${width}x${height}.png`,
        }),
      );
    }
  }
  await page.close();
  return rows;
}

async function writeContactSheet(page, name, rows) {
  const toImageTag = (image) =>
    `<img style="zoom:${SHEET_SCALE};margin:8px;vertical-align:top" src="data:image/png;base64,${image.toString('base64')}">`;
  await page.setContent(
    `<body style="margin:0;width:max-content;background:#888">${rows.map((row) => row.map(toImageTag).join('')).join('<br>')}`,
  );
  await page.locator('body').screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

for (const name of Object.keys(SCENES)) {
  test(name, async ({ browser, page }) => {
    const rows = await Promise.all(Object.keys(LOCALES).map((language) => captureLanguage(browser, name, language)));
    await writeContactSheet(page, name, rows.flat());
  });
}
