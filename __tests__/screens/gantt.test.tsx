import { screen } from '@testing-library/react-native';

import { enterText, launchProject, PHONE, press, restartApp, setAppState } from '../support/app';
import {
  DAY_WIDTH,
  getBarBox,
  getBox,
  getChart,
  getHeaderText,
  getStyle,
  getTitleWidth,
  getTodayX,
  launchChart,
  openChart,
  ROW_HEIGHT,
  selectScale,
} from '../support/gantt';
import { createPlan } from '../support/plans';

const EMPTY_TEXT = 'Add dates to tasks to see them here.';

const plan = createPlan([
  {
    title: 'Design',
    subtasks: [
      { title: 'Sketch', startDate: '2026-05-01', endDate: '2026-05-07' },
      { title: 'Review', startDate: '2026-05-08', endDate: '2026-05-09' },
    ],
  },
  { title: 'Build', startDate: '2026-05-11', endDate: '2026-05-12' },
]);

function queryBar(id) {
  return screen.queryByTestId(`gantt-bar-${id}`);
}

test('the first commit has bars, before any layout event', async () => {
  await launchProject(plan);

  await press(screen.getByTestId('tab-gantt'));

  expect(queryBar(plan.ids.Sketch)).toBeOnTheScreen();
});

test.each(['Sketch', 'Sketch, Not Started, May 1 – May 7, 2026'])('a tap on "%s" opens the task', async (name) => {
  await launchChart(plan);

  await press(getChart().getByLabelText(name));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sketch');
});

describe('subtasks with missing dates', () => {
  const subtasks = [
    { title: 'End', endDate: '2026-06-09' },
    { title: 'Start', startDate: '2026-06-01' },
    { title: 'Neither' },
  ];
  const partialPlan = createPlan([{ title: 'Design', subtasks }]);

  test('one date makes a one-day bar, which its parent spans', async () => {
    await launchChart(partialPlan);

    const { left, width } = getBarBox(partialPlan.ids.Design);
    expect(width).toBe(9 * DAY_WIDTH);
    expect(getBarBox(partialPlan.ids.Start)).toMatchObject({ left, width: DAY_WIDTH });
    expect(getBarBox(partialPlan.ids.End)).toMatchObject({ left: left + 8 * DAY_WIDTH, width: DAY_WIDTH });
  });

  test('no date makes an unscheduled row that names its parent', async () => {
    await launchChart(partialPlan);

    expect(getChart().getByText('Unscheduled · 1')).toBeOnTheScreen();
    expect(getChart().getByRole('button', { name: 'Neither, Subtask of Design' })).toBeOnTheScreen();
  });
});

test.each([
  ['no tasks', []],
  ['only undated tasks', [{ title: 'Design' }]],
])('a project with %s shows the empty text', async (_, outlines) => {
  await launchProject(createPlan(outlines));

  await press(screen.getByTestId('tab-gantt'));

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('the empty chart adds the first task', async () => {
  await launchProject(createPlan([]));
  await press(screen.getByTestId('tab-gantt'));

  await press('New task');
  await enterText('Title of the new task', 'Design');
  await press('Add');

  expect(getChart().getByRole('button', { name: 'Design' })).toBeOnTheScreen();
});

test('collapsing a parent writes nothing', async () => {
  const services = await launchChart(plan);

  await press(getChart().getByRole('button', { name: 'Collapse Design' }));

  expect(services.keyValueStore.writes).toEqual([]);
});

test('a collapsed parent stays collapsed while the app runs', async () => {
  await launchChart(plan);

  await press(getChart().getByRole('button', { name: 'Collapse Design' }));
  await press('Back');
  await press(screen.getByTestId(`project-card-${plan.project.id}`));
  await openChart();

  expect(queryBar(plan.ids.Sketch)).toBeNull();
  expect(getBarBox(plan.ids.Build).top).toBe(ROW_HEIGHT);
});

test('a search shows its matches, also under a collapsed parent', async () => {
  await launchChart(plan);
  await press(getChart().getByRole('button', { name: 'Collapse Design' }));

  await press('Search tasks');
  await enterText('Search tasks', 'review');

  expect(queryBar(plan.ids.Review)).toBeOnTheScreen();
  expect(queryBar(plan.ids.Build)).toBeNull();
});

test('a restart restores Week, not the Fit that followed it', async () => {
  const services = await launchChart(plan);
  await selectScale('week');
  await selectScale('fit');

  await restartApp(services);
  await press(screen.getByTestId(`project-card-${plan.project.id}`));
  await openChart();

  expect(getBarBox(plan.ids.Sketch).width).toBe(84);
});

test('a long title is truncated in the narrow column and complete for a screen reader', async () => {
  const title = '設'.repeat(120);
  const longPlan = createPlan([title, 'Next'].map((rowTitle) => ({ title: rowTitle, startDate: '2026-05-01' })));
  await launchChart(longPlan, { size: PHONE });

  const cell = getChart().getByLabelText(title);
  expect(getTitleWidth()).toBe(120);
  expect(getChart().getAllByText(title)[0]).toHaveProp('numberOfLines', 1);
  expect(getBarBox(longPlan.ids.Next).top).toBe(ROW_HEIGHT);
  expect(getStyle(cell).width).toBe(120);
});

test('the language switch moves no week column', async () => {
  const newYearPlan = createPlan([{ title: 'Break', startDate: '2026-12-28', endDate: '2027-01-03' }]);
  await launchChart(newYearPlan, { now: '2027-01-01T09:00', settings: { ganttScale: 'week' } });
  const englishColumn = getBox(getHeaderText('Dec 28'));

  await press('Back');
  await press(screen.getByTestId('language-toggle'));
  await press(screen.getByTestId(`project-card-${newYearPlan.project.id}`));
  await openChart();

  expect(getBox(getHeaderText('12月28日'))).toEqual(englishColumn);
  expect(getBarBox(newYearPlan.ids.Break)).toEqual(englishColumn);
});

test('the today line and the overdue mark move when the app resumes on the next day', async () => {
  const duePlan = createPlan([{ title: 'Report', endDate: '2026-12-31' }]);
  await launchChart(duePlan, { now: '2026-12-31T23:59' });
  const todayX = getTodayX();

  jest.setSystemTime(new Date('2027-01-01T08:00'));
  await setAppState('active');

  expect(getTodayX()).toBe(todayX + DAY_WIDTH);
  expect(getChart().getByRole('button', { name: 'Report, 1 day overdue' })).toBeOnTheScreen();
});

describe('Japanese holidays', () => {
  const settings = { showJapaneseHolidays: true };

  test('include the substitute holiday', async () => {
    await launchChart(plan, { settings });

    const holidayButtons = getChart().getAllByRole('button', { name: /^May \d+: / });
    expect(holidayButtons.map((button) => button.props.accessibilityLabel.split(':')[0])).toEqual([
      'May 3',
      'May 4',
      'May 5',
      'May 6',
    ]);
  });

  test('do not change the length of a bar', async () => {
    await launchChart(plan, { settings });

    expect(getBarBox(plan.ids.Sketch).width).toBe(7 * DAY_WIDTH);
  });

  test('show their name on a tap', async () => {
    await launchChart(plan, { settings });

    await press(/^May 4: /);

    expect(screen.getByText('May 4: Greenery Day')).toBeOnTheScreen();
  });

  test('are absent when the setting is off', async () => {
    await launchChart(plan);

    expect(getChart().queryByRole('button', { name: /^May \d+: / })).toBeNull();
  });
});

test('a status change renders only that row and its parent', async () => {
  await launchChart(plan);
  const listBarProps = () => plan.tasks.map((task) => queryBar(task.id).props);
  const listTitleProps = () =>
    plan.tasks.map(({ title }) => getChart().getAllByRole('button', { name: new RegExp(`^${title}`) })[0].props);
  const [barProps, titleProps] = [listBarProps(), listTitleProps()];

  await press(screen.getByTestId('tab-list'));
  await press(screen.getByTestId(`status-badge-${plan.ids.Sketch}`));
  await press(screen.getByTestId('tab-gantt'));

  const listRenderedTitles = (before, after) =>
    plan.tasks.filter((_, index) => before[index] !== after[index]).map((task) => task.title);
  expect(listRenderedTitles(barProps, listBarProps())).toEqual(['Design', 'Sketch']);
  expect(listRenderedTitles(titleProps, listTitleProps())).toEqual(['Design', 'Sketch']);
});
