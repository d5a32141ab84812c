import { expect, test } from '@playwright/test';

import { getButton, openPreview } from './support/preview';
import { createEntries, createPlan } from '../__tests__/support/plans';

test('a memo that is too long scrolls its error into view', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openPreview(page, { entries: createEntries([createPlan([{ title: 'Design' }])]) });
  await page.getByTestId(/^project-card-/).click();
  await getButton(page, 'Design, No dates').click();
  await page.getByRole('textbox', { name: 'Memo' }).fill('Oak. '.repeat(2001));
  await page.getByRole('textbox', { name: 'Title' }).click();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
