import { fireEvent, screen } from '@testing-library/react-native';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { enterText, launchProject, listRowIds, openTask, PHONE, press } from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredRecords, readStoredTask } from '../support/store';

const TITLE_FIELD = 'Title of the new task';

async function enterNewTask(title, outlines = []) {
  const services = await launchProject(createPlan(outlines), { size: PHONE });
  await press('Add task');
  await enterText(TITLE_FIELD, title);
  return services;
}

test('the composer stays open and appends each task', async () => {
  const services = await enterNewTask('Design');

  await press('Add');
  await enterText(TITLE_FIELD, 'Build');
  await press('Add');

  expect(readStoredRecords(services, 'tasks')).toMatchObject([
    { title: 'Design', sortIndex: 10, parentId: null },
    { title: 'Build', sortIndex: 20, parentId: null },
  ]);
});

test('adding a subtask expands its parent', async () => {
  const plan = createPlan([{ title: 'Design' }]);
  const services = await launchProject(plan);

  await press('Add subtask to Design');
  await enterText(TITLE_FIELD, 'Sketch');
  await press('Add');

  expect(listRowIds()).toEqual([plan.ids.Design, readStoredTask(services, 'Sketch').id]);
});

test('a double tap on Add creates one task', async () => {
  const services = await enterNewTask('Design');
  const addButton = screen.getByRole('button', { name: 'Add' });

  fireEvent.press(addButton);
  await press(addButton);

  expect(readStoredRecords(services, 'tasks')).toHaveLength(1);
});

test('text that exceeds the limit during Japanese input is saved whole after conversion', async () => {
  const prefix = 'あ'.repeat(118);
  const services = await enterNewTask(`${prefix}せっけい`);
  expect(screen.getByLabelText(TITLE_FIELD)).not.toHaveProp('maxLength');

  await enterText(TITLE_FIELD, `${prefix}設計`);
  await press('Add');

  expect(readStoredRecords(services, 'tasks')[0].title).toBe(`${prefix}設計`);
});

test('a duration chip schedules the task after the previous sibling', async () => {
  const services = await enterNewTask('Build', [{ title: 'Design', endDate: '2026-06-09' }]);

  await press('1 week');
  await press('Add');

  expect(readStoredTask(services, 'Build')).toMatchObject({ startDate: '2026-06-10', endDate: '2026-06-16' });
});

test('without a dated sibling, a duration starts today', async () => {
  const services = await enterNewTask('Design');

  await press('3 days');
  await press('Add');

  expect(readStoredTask(services, 'Design')).toMatchObject({ startDate: '2026-05-01', endDate: '2026-05-03' });
});

test('a full disk keeps the typed title for another try', async () => {
  const services = await enterNewTask('Design');
  services.keyValueStore.writeError = DISK_FULL_ERROR;
  await press('Add');
  services.keyValueStore.writeError = null;

  await press('Add');

  expect(readStoredRecords(services, 'tasks')).toMatchObject([{ title: 'Design' }]);
});

test('leaving the project offers to save a typed title', async () => {
  const services = await enterNewTask('Design');

  await press('Back');
  await press('Save');

  expect(readStoredRecords(services, 'tasks')).toMatchObject([{ title: 'Design' }]);
  expect(screen.getByTestId(/^project-card-/)).toBeOnTheScreen();
});

test('an empty composer closes when a task is opened', async () => {
  const services = await enterNewTask('', [{ title: 'Design' }]);

  await openTask(readStoredTask(services, 'Design').id);

  expect(screen.queryByLabelText(TITLE_FIELD)).toBeNull();
});

test('"After previous task" keeps the chosen duration', async () => {
  const services = await enterNewTask('Build', [{ title: 'Design', endDate: '2026-06-09' }]);

  await press('3 days');
  await press('After previous task');
  await press('Add');

  expect(readStoredTask(services, 'Build')).toMatchObject({ startDate: '2026-06-10', endDate: '2026-06-12' });
});

test('the first subtask of a parent follows the previous parent', async () => {
  const services = await enterNewTask('Cut', [{ title: 'Design', endDate: '2026-06-09' }, { title: 'Build' }]);

  await press('Add subtask to Build');
  await press('1 day');
  await press('Add');

  expect(readStoredTask(services, 'Cut').startDate).toBe('2026-06-10');
});
