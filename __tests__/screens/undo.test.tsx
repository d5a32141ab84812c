import { screen } from '@testing-library/react-native';

import { advanceTime, launchProject, listRowIds, press } from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredTask } from '../support/store';

const plan = createPlan([
  { title: 'Design', subtasks: [{ title: 'Measure', startDate: '2026-05-04' }, { title: 'Sketch' }] },
  { title: 'Build', startDate: '2026-05-11' },
]);

async function launchAndShift() {
  const services = await launchProject(plan);
  await press('Project menu');
  await press('Shift dates', 'menuitem');
  await press('Apply');
  return services;
}

function queryUndoButton() {
  return screen.queryByRole('button', { name: 'Undo' });
}

test('one tap undoes a shift', async () => {
  const services = await launchAndShift();
  await press('Undo');
  expect(readStoredTask(services, 'Measure').startDate).toBe('2026-05-04');
  expect(readStoredTask(services, 'Build').startDate).toBe('2026-05-11');
});

test('undoing a move returns the task to its parent and position', async () => {
  const services = await launchProject(plan);
  await press('Menu for Measure');
  await press('Make parent task', 'menuitem');
  await press('Undo');
  expect(listRowIds()).toEqual(plan.tasks.map((task) => task.id));
  expect(readStoredTask(services, 'Measure').parentId).toBe(plan.ids.Design);
});

test('a later change to a task dismisses Undo', async () => {
  await launchAndShift();
  await press(screen.getByTestId(`status-badge-${plan.ids.Build}`));
  expect(queryUndoButton()).toBeNull();
});

test('collapsing a row keeps Undo', async () => {
  await launchAndShift();
  await press('Collapse Design');
  expect(queryUndoButton()).toBeOnTheScreen();
});

test('Undo is dismissed after five seconds', async () => {
  await launchAndShift();
  await advanceTime(5_000);
  expect(queryUndoButton()).toBeNull();
});
