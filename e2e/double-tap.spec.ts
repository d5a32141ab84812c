import { expect, test } from '@playwright/test';

import { getButton, getCenter, openPreview } from './support/preview';
import { createEntries, createPlan } from '../__tests__/support/plans';

const plan = createPlan([{ title: 'Design' }, { title: 'Build' }]);

/** Runs in the page. Taps within the page, because the driver's own delays could exceed the double-tap interval. */
async function tapTwice(point) {
  document.elementFromPoint(point.x, point.y).click();
  await new Promise(requestAnimationFrame);
  document.elementFromPoint(point.x, point.y).click();
}

async function doubleTap(page, locator) {
  await locator.click({ trial: true });
  await page.evaluate(tapTwice, await getCenter(locator));
}

test.beforeEach(({ page }) => openPreview(page, { entries: createEntries([plan]) }));

test('a double tap on "New project" leaves the sheet open', async ({ page }) => {
  await doubleTap(page, getButton(page, 'New project'));

  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap on a card opens no task', async ({ page }) => {
  await doubleTap(page, page.getByTestId(/^project-card-/));

  await getButton(page, 'Add task').click({ trial: true });
  await expect(page.getByTestId('task-detail')).toBeHidden();
});
