import { expect, test } from '@playwright/test';

import { createTouchscreen, getButton, getCenter, openPreview } from './support/preview';
import { createEntries, createPlan } from '../__tests__/support/plans';

const LONG_PRESS_MS = 600;

const plan = createPlan([
  { title: 'Design', subtasks: [{ title: 'Sketch' }, { title: 'Review' }] },
  { title: 'Build', subtasks: [{ title: 'Paint' }] },
  ...Array.from({ length: 40 }, (_, index) => ({ title: `Task ${index + 1}` })),
]);

async function openList(page, settings) {
  await openPreview(page, { entries: createEntries([plan], { settings }) });
  await page.getByTestId(/^project-card-/).click();
  // A trial click waits until the new screen accepts touches.
  await getButton(page, 'Add task').click({ trial: true });
}

function getRow(page, title) {
  return page.getByTestId(`task-row-${plan.ids[title]}`);
}

async function dragRow(page, title, targetTitle, holdMs) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(await getCenter(getRow(page, title)), await getCenter(getRow(page, targetTitle)), { holdMs });
}

async function expectFirstRows(page, titles) {
  const listTitles = async () =>
    (await page.getByTestId(/^task-row-/).allTextContents()).map((text) => /\w+?(?=No dates)/.exec(text)[0]);
  await expect.poll(async () => (await listTitles()).slice(0, titles.length)).toEqual(titles);
}

test('a long press drags a parent with its subtasks', async ({ page }) => {
  await openList(page);

  await dragRow(page, 'Design', 'Paint', LONG_PRESS_MS);

  await expectFirstRows(page, ['Build', 'Paint', 'Design', 'Sketch', 'Review']);
});

test('a lifted parent shows how many subtasks move with it', async ({ page }) => {
  await openList(page);
  const touchscreen = await createTouchscreen(page);

  await touchscreen.start(await getCenter(getRow(page, 'Design')));

  await expect(getRow(page, 'Design')).toContainText('2 subtasks');
});

test('a drag works on rows that an expansion has moved', async ({ page }) => {
  await openList(page, { expandedTaskIds: [] });
  await getButton(page, 'Expand Design').click();

  await dragRow(page, 'Task 2', 'Build', LONG_PRESS_MS);

  await expectFirstRows(page, ['Design', 'Sketch', 'Review', '2', 'Build']);
});

test('a drop outside the siblings that changes no order returns the row', async ({ page }) => {
  await openList(page);
  const initialCenter = await getCenter(getRow(page, 'Paint'));

  await dragRow(page, 'Paint', 'Sketch', LONG_PRESS_MS);

  // The message follows the drop, which remounts the rows.
  await expect(page.getByText('Move it to “Design”?')).toBeVisible();
  await expect.poll(() => getCenter(getRow(page, 'Paint'))).toEqual(initialCenter);
});

test('a downward drag from the top row does not scroll up', async ({ page }) => {
  await openList(page);
  await getRow(page, 'Paint').evaluate((row) => row.scrollIntoView());
  const { y: initialY } = await getCenter(getRow(page, 'Task 5'));

  await dragRow(page, 'Paint', 'Task 2', LONG_PRESS_MS);

  await expect(page.getByText('Move it to “Task 2”?')).toBeVisible();
  expect((await getCenter(getRow(page, 'Task 5'))).y).toBe(initialY);
});

test('a swipe scrolls the list and reorders nothing', async ({ page }) => {
  await openList(page);

  await dragRow(page, 'Task 2', 'Sketch', 0);

  await expect(getRow(page, 'Design')).not.toBeInViewport();
  await expect(page.getByText('Task reordered')).toBeHidden();
});

test('a new task scrolls into view above the composer', async ({ page }) => {
  await openList(page);

  await getButton(page, 'Add task').click();
  await page.keyboard.type('Celebrate\n');

  const composerTop = (await page.getByRole('form').boundingBox()).y;
  const newRow = page.getByTestId(/^task-row-/).filter({ hasText: 'Celebrate' });
  await expect.poll(async () => (await getCenter(newRow)).y).toBeLessThan(composerTop);
});
