import { screen } from '@testing-library/react-native';

import { enterText, launchProject, listRowIds, press } from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredRecords, readStoredTask } from '../support/store';

const plan = createPlan([
  { title: 'Design', subtasks: [{ title: 'Measure', startDate: '2026-04-01', endDate: '2026-04-03' }] },
  { title: 'Build' },
]);

async function openDuplicateDialog() {
  const services = await launchProject(plan);
  await press('Project menu');
  await press('Duplicate project', 'menuitem');
  return services;
}

test('a parent is copied with its subtasks, below the original', async () => {
  const services = await launchProject(plan);
  await press('Menu for Design');
  await press('Duplicate', 'menuitem');

  const titlesById = new Map(readStoredRecords(services, 'tasks').map((task) => [task.id, task.title]));
  const rowTitles = listRowIds().map((id) => titlesById.get(id));
  expect(rowTitles).toEqual(['Design', 'Measure', 'Design (copy)', 'Measure', 'Build']);
});

test('a copy made in Japanese has a Japanese suffix', async () => {
  const services = await launchProject(plan, { settings: { language: 'ja' } });
  await press('Buildのメニュー');
  await press('複製', 'menuitem');
  expect(readStoredTask(services, 'Buildのコピー')).toBeDefined();
});

test('the project dialog says that attachments are not copied', async () => {
  await openDuplicateDialog();
  expect(screen.getByText(/Attachments are not copied\./)).toBeOnTheScreen();
});

test('a project is copied with a new name and start date, and opens', async () => {
  const services = await openDuplicateDialog();
  await enterText('Name', 'Second kitchen');
  await press(/^New start date/);
  await press('Tomorrow');
  await press('Done');
  expect(screen.getByText('The copy runs May 2 – May 4, 2026.')).toBeOnTheScreen();

  await press('Duplicate');
  expect(screen.getByRole('heading', { name: 'Second kitchen' })).toBeOnTheScreen();
  const startDates = readStoredRecords(services, 'tasks').flatMap((task) => task.startDate ?? []);
  expect(startDates).toEqual(['2026-04-01', '2026-05-02']);
});

test.each([
  ['a blank name', '　', 'Enter a name.'],
  ['a name past the limit', 'a'.repeat(81), 'Use 80 characters or fewer.'],
])('%s shows its error and copies nothing', async (_name, text, message) => {
  const services = await openDuplicateDialog();
  await enterText('Name', text);
  await press('Duplicate');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readStoredRecords(services, 'projects')).toHaveLength(1);
});
