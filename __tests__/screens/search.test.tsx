import { screen } from '@testing-library/react-native';

import { enterText, launchProject, listRowIds, PHONE, press } from '../support/app';
import { createPlan } from '../support/plans';

const plan = createPlan([
  {
    title: 'Design',
    subtasks: [
      { title: 'Sketch', status: 'completed' },
      { title: 'Review', memo: 'Ask about the TILES' },
    ],
  },
  { title: 'キャビネット発注', endDate: '2026-04-30' },
]);
const { Design, Sketch, Review, キャビネット発注: Order } = plan.ids;

async function selectFilter(label) {
  await press(/^Filter:/);
  await press(label, 'menuitem');
}

test.each([
  ['a memo in another case', 'tiles', [Design, Review]],
  ['a title in full-width letters', 'ｓｋｅｔｃｈ', [Design, Sketch]],
  ['katakana by hiragana', 'きゃびねっと', [Order]],
  ['two words around a full-width space', ' 発注\u3000ｷｬﾋﾞﾈｯﾄ ', [Order]],
])('search finds %s, and shows a subtask with its parent', async (_case, query, expectedIds) => {
  await launchProject(plan, { settings: { expandedTaskIds: [] } });

  await enterText('Search tasks', query);

  expect(listRowIds()).toEqual(expectedIds);
});

test('the Overdue filter shows only overdue tasks', async () => {
  await launchProject(plan);

  await selectFilter('Overdue');

  expect(listRowIds()).toEqual([Order]);
});

test('a row whose status changes stays until the filter changes', async () => {
  await launchProject(plan);
  await selectFilter('Completed');

  await press('Sketch: Completed');
  expect(listRowIds()).toEqual([Design, Sketch]);

  await selectFilter('Completed');
  expect(listRowIds()).toEqual([]);
});

test('a filter does not change the progress figures', async () => {
  await launchProject(plan);

  await selectFilter('Completed');

  expect(screen.getByText('1/2')).toBeOnTheScreen();
  expect(screen.getByText('33%')).toBeOnTheScreen();
});

test('a filter turns reordering off', async () => {
  await launchProject(plan);

  await selectFilter('Completed');

  expect(screen.getByRole('button', { name: /^Sketch,/ })).not.toHaveProp('accessibilityActions');
});

test('the no-results state clears the filter', async () => {
  await launchProject(plan);
  await enterText('Search tasks', 'roof');

  await press('Show all tasks');

  expect(listRowIds()).toHaveLength(4);
});

test('a search made in the list stays visible and applies on the Gantt tab', async () => {
  await launchProject(plan, { size: PHONE });
  await press('Search tasks');
  await enterText('Search tasks', 'sketch');

  await press('Gantt', 'tab');

  expect(screen.getByLabelText('Search tasks')).toHaveDisplayValue('sketch');
  expect(screen.queryByTestId(`gantt-bar-${Order}`)).toBeNull();
});
