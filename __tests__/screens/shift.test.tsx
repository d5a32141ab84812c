import { screen } from '@testing-library/react-native';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { enterText, launchProject, press } from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredTask } from '../support/store';

const plan = createPlan([
  { title: 'Measure', startDate: '2026-05-01', endDate: '2026-05-02' },
  { title: 'Sketch', startDate: '2026-05-04', endDate: '2026-05-08' },
  { title: 'Permit', startDate: '2026-05-09', status: 'completed' },
  { title: 'Build', startDate: '2026-05-11', endDate: '2026-05-20' },
]);

function readStartDates(services) {
  return plan.tasks.map(({ title }) => readStoredTask(services, title).startDate);
}

async function openShiftDialog(menuLabel) {
  const services = await launchProject(plan);
  await press(menuLabel);
  await press('Shift dates', 'menuitem');
  return services;
}

test('the dialog shows the number of tasks that move and the new project end', async () => {
  await openShiftDialog('Menu for Sketch');
  expect(screen.getByText('2 tasks will move')).toBeOnTheScreen();
  expect(screen.getByText('New project end: May 27, 2026')).toBeOnTheScreen();
});

test('the dialog shows the new dates of its task, with their weekdays', async () => {
  await openShiftDialog('Menu for Sketch');
  expect(screen.getByText('This task: May 11 (Mon) – May 15 (Fri)')).toBeOnTheScreen();
});

test('without a choice, the task and the unfinished tasks after it move one week later', async () => {
  const services = await openShiftDialog('Menu for Sketch');
  await press('Apply');
  expect(readStartDates(services)).toEqual(['2026-05-01', '2026-05-11', '2026-05-09', '2026-05-18']);
  expect(screen.getByText('2 tasks moved 7 days later')).toBeOnTheScreen();
});

test('one task moves earlier by a typed number of weeks', async () => {
  const services = await openShiftDialog('Menu for Sketch');
  for (const choice of ['This task', 'Earlier', 'Other', 'Weeks']) await press(choice, 'radio');
  await enterText('Number of weeks', '3');
  await press('Apply');
  expect(readStartDates(services)).toEqual(['2026-05-01', '2026-04-13', '2026-05-09', '2026-05-11']);
});

test('the project menu shifts every task, with Completed tasks on request', async () => {
  const services = await openShiftDialog('Project menu');
  await press('1 day', 'radio');
  await press('Include Completed tasks', 'switch');
  await press('Apply');
  expect(readStartDates(services)).toEqual(['2026-05-02', '2026-05-05', '2026-05-10', '2026-05-12']);
});

test.each([
  ['1.5', 'Enter a whole number from 1 to 9,999.'],
  ['9000', 'Dates must be between Jan 1, 1900 and Dec 31, 2100.'],
])('%s weeks cannot be applied, and the dialog says why', async (count, message) => {
  await openShiftDialog('Project menu');
  for (const choice of ['Other', 'Weeks']) await press(choice, 'radio');
  await enterText('Number of weeks', count);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('on a full disk the dialog stays open and shows the cause', async () => {
  const services = await openShiftDialog('Project menu');
  services.keyValueStore.writeError = DISK_FULL_ERROR;
  await press('Apply');
  expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
});

test('the preview is in Japanese', async () => {
  await launchProject(plan, { settings: { language: 'ja' } });
  await press('Sketchのメニュー');
  await press('日程をずらす', 'menuitem');
  expect(screen.getByText('全体の終了日：2026年5月27日')).toBeOnTheScreen();
});
