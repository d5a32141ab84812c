import { expect, test } from '@playwright/test';

import { getButton, openPreview } from './support/preview';
import { createEntries, createPlan } from '../__tests__/support/plans';

function getField(page, name) {
  return page.getByRole('textbox', { name });
}

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openPreview(page, { entries: createEntries([createPlan([{ title: 'Design' }])]) });
  await page.getByTestId(/^project-card-/).click();
  await getButton(page, 'Design, No dates').click();
});

test('a focused memo stays in view when its form shrinks, as it does above a keyboard', async ({ page }) => {
  await getField(page, 'Memo').click();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(getField(page, 'Memo')).toBeInViewport({ ratio: 1 });
});

test('each Save scrolls the error of a memo into view', async ({ page }) => {
  await getField(page, 'Memo').fill('Oak. '.repeat(2001));
  await page.setViewportSize({ width: 390, height: 500 });
  await getButton(page, 'Save').click();
  await getField(page, 'Title').click();
  await expect(page.getByRole('alert')).not.toBeInViewport();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
