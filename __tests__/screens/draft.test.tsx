import { screen } from '@testing-library/react-native';

import { enterText, launchProject, openTask, press, restartApp, setAppState } from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredTask } from '../support/store';

const plan = createPlan([{ title: 'Literature review' }]);

async function leaveWithUnsavedMemo() {
  const services = await launchProject(plan);
  await openTask(plan.ids['Literature review']);
  await enterText('Memo', 'Köppen, 1918');
  await setAppState('background');
  return services;
}

test('edits that were unsaved when the app ended in the background are back at the next launch', async () => {
  const services = await leaveWithUnsavedMemo();

  await restartApp(services);
  await press('Save');

  expect(readStoredTask(services, 'Literature review').memo).toBe('Köppen, 1918');
});

test('a draft with a date beyond the limit keeps its memo', async () => {
  const services = await launchProject(plan);
  const draft = { taskId: plan.ids['Literature review'], edits: { memo: 'Köppen, 1918', endDate: '2101-01-03' } };
  services.draftStore.entries.set('draft', JSON.stringify(draft));

  await restartApp(services);

  expect(screen.getByDisplayValue('Köppen, 1918')).toBeOnTheScreen();
});

test('a draft is restored only once', async () => {
  const services = await leaveWithUnsavedMemo();
  await restartApp(services);

  await restartApp(services);

  expect(screen.queryByTestId('task-detail')).toBeNull();
});

test('the stored draft is deleted when the app becomes active again', async () => {
  const services = await leaveWithUnsavedMemo();

  await setAppState('active');

  expect(services.draftStore.entries.size).toBe(0);
});
