import { fireEvent, screen } from '@testing-library/react-native';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { advanceTime, launchProject, listRowIds, press } from '../support/app';
import { createPlan } from '../support/plans';

const plan = createPlan([
  { title: 'Design', subtasks: [{ title: 'Sketch' }, { title: 'Review' }] },
  { title: 'Build', subtasks: [{ title: 'Paint' }] },
]);

function listRowTitles() {
  return listRowIds().map((id) => plan.tasks.find((task) => task.id === id).title);
}

/** Reports a drop as the list does. The drag itself is tested with touch input in e2e/. */
async function dropRow(from, to) {
  fireEvent(screen.getByTestId('task-list'), 'reorder', { from, to });
  await advanceTime();
}

async function runRowAction(title, actionName) {
  fireEvent(screen.getByRole('button', { name: new RegExp(`^${title},`) }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

test('a dropped parent takes its subtasks along', async () => {
  await launchProject(plan);

  await dropRow(0, 4);

  expect(listRowTitles()).toEqual(['Build', 'Paint', 'Design', 'Sketch', 'Review']);
});

test('a subtask dropped under another parent stays with its own', async () => {
  await launchProject(plan);

  await dropRow(1, 4);

  expect(listRowTitles()).toEqual(['Design', 'Review', 'Sketch', 'Build', 'Paint']);
});

test('a drop under another parent that changes no order offers the move to that position', async () => {
  await launchProject(plan);
  await dropRow(2, 3);

  await press('Move');

  expect(listRowTitles()).toEqual(['Design', 'Sketch', 'Build', 'Review', 'Paint']);
});

test('a dropped row returns if the write fails', async () => {
  const services = await launchProject(plan);
  services.keyValueStore.writeError = DISK_FULL_ERROR;

  await dropRow(1, 2);

  expect(listRowTitles()).toEqual(['Design', 'Sketch', 'Review', 'Build', 'Paint']);
});

test('Undo restores the order', async () => {
  await launchProject(plan);
  await dropRow(1, 2);

  await press('Undo');

  expect(listRowTitles()).toEqual(['Design', 'Sketch', 'Review', 'Build', 'Paint']);
});

test('"Move up" swaps a task with its previous sibling', async () => {
  await launchProject(plan);

  await runRowAction('Build', 'moveUp');

  expect(listRowTitles()).toEqual(['Build', 'Paint', 'Design', 'Sketch', 'Review']);
});

test('"Move down" on the last subtask writes nothing', async () => {
  const services = await launchProject(plan);

  await runRowAction('Review', 'moveDown');

  expect(services.keyValueStore.writes).toEqual([]);
});
