import { screen } from '@testing-library/react-native';

import { enterText, launchProject, listRowIds, openTask, PHONE, press } from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredTask } from '../support/store';

const plan = createPlan([
  { title: 'Design', subtasks: [{ title: 'Measure', memo: '3.2 m', startDate: '2026-05-04' }] },
  { title: 'Build', subtasks: [{ title: 'Paint' }] },
  { title: 'カタログ' },
]);
const { ids } = plan;

test.each([
  ['Design', ['Shift dates', 'Duplicate', 'Delete']],
  ['Measure', ['Shift dates', 'Move to another parent', 'Make parent task', 'Duplicate', 'Delete']],
  ['カタログ', ['Make subtask of…', 'Duplicate', 'Delete']],
])('the menu of %s has only the commands that apply', async (title, labels) => {
  await launchProject(plan);
  await press(`Menu for ${title}`);
  const items = screen
    .getAllByLabelText(/./)
    .filter((element) => element.props.accessible && element.props.accessibilityLabel !== 'Close');
  expect(items.map((item) => item.props.accessibilityLabel)).toEqual(labels);
});

test('a subtask moves to the end of a collapsed parent, which expands', async () => {
  await launchProject(plan, { settings: { expandedTaskIds: [ids.Design] } });
  await press('Menu for Measure');
  await press('Move to another parent', 'menuitem');
  await press(/^Build/);
  expect(listRowIds()).toEqual([ids.Design, ids.Build, ids.Paint, ids.Measure, ids.カタログ]);
});

test('from the detail on a phone, a subtask becomes a parent and keeps its memo', async () => {
  const services = await launchProject(plan, { size: PHONE });
  await openTask(ids.Measure);
  await press('Task menu');
  await press('Make parent task', 'menuitem');
  expect(readStoredTask(services, 'Measure')).toMatchObject({ id: ids.Measure, parentId: null, memo: '3.2 m' });
});

test('a parent without subtasks becomes a subtask, in Japanese', async () => {
  const services = await launchProject(plan, { settings: { language: 'ja' } });
  await press('カタログのメニュー');
  await press('サブタスクにする…', 'menuitem');
  await press(/^Design/);
  expect(readStoredTask(services, 'カタログ').parentId).toBe(ids.Design);
});

describe('the parent search', () => {
  async function searchParents(query) {
    await launchProject(plan);
    await press('Menu for Measure');
    await press('Move to another parent', 'menuitem');
    await enterText('Search parent tasks', query);
  }

  test('matches hiragana to katakana', async () => {
    await searchParents('かたろぐ');
    expect(screen.getByText('カタログ')).toBeOnTheScreen();
    expect(screen.queryByText('Build')).toBeNull();
  });

  test('does not offer the current parent', async () => {
    await searchParents('Design');
    expect(screen.getByText('No parent task matches. Try other words.')).toBeOnTheScreen();
  });
});
