import { expect, test } from '@playwright/test';

import { getButton, openPreview } from './support/preview';

async function addTask(page, title, duration) {
  await page.getByLabel('Title of the new task').fill(title);
  if (duration) await getButton(page, duration).click();
  await getButton(page, 'Add').click();
  await expect(page.getByLabel('Title of the new task')).toHaveValue('');
}

test('a project is planned from first launch to Gantt chart, with a reload in the middle', async ({ page }) => {
  const consoleProblems = [];
  page.on(
    'console',
    (message) => ['warning', 'error'].includes(message.type()) && consoleProblems.push(message.text()),
  );
  page.on('pageerror', (error) => consoleProblems.push(error.message));
  await openPreview(page, { now: '2026-06-01T09:00' });

  await getButton(page, 'Create project').click();
  await page.getByLabel('Name').fill('Kitchen renovation');
  await getButton(page, 'Save').click();
  await page.getByTestId(/^project-card-/).click();
  await getButton(page, 'Add task').click();
  await addTask(page, 'Design');
  await getButton(page, 'Add subtask to Design').click();
  await addTask(page, 'Sketch', '3 days');
  await addTask(page, 'Review', '1 week');
  await getButton(page, 'Sketch: Not Started').click();
  await expect(getButton(page, 'Design: In Progress')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId(/^project-card-/)).toContainText('Jun 1 – Jun 10, 2026');
  await page.getByTestId(/^project-card-/).click();
  await expect(getButton(page, 'Sketch: In Progress')).toBeVisible();
  await page.getByTestId('tab-gantt').click();
  const bars = page.getByTestId(/^gantt-bar-/);
  await expect(bars).toHaveCount(3);
  const dayCounts = await bars.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().width / 36),
  );
  expect(dayCounts).toEqual([10, 3, 7]);
  expect(consoleProblems).toEqual([]);
});
