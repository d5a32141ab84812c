import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press } from '../support/app';
import {
  DAY_WIDTH,
  dragBar,
  dragHandle,
  getChart,
  getTodayX,
  launchChart,
  longPressAt,
  readDates,
  ROW_HEIGHT,
} from '../support/gantt';
import { createPlan } from '../support/plans';

const plan = createPlan([
  {
    title: 'Design',
    subtasks: [
      { title: 'Sketch', startDate: '2026-05-01', endDate: '2026-05-05' },
      { title: 'Approve', endDate: '2026-05-07' },
    ],
  },
  { title: 'Party' },
]);
const PARTY_ROW_INDEX = 4;

describe('resizing', () => {
  test.each([
    ['resizeStart', -2, ['2026-04-29', '2026-05-05']],
    ['resizeEnd', 2, ['2026-05-01', '2026-05-07']],
    ['resizeEnd', -9, ['2026-05-01', '2026-05-01']],
  ])('%s by %d days gives %j', async (mode, dayCount, expectedDates) => {
    const services = await launchChart(plan);
    await dragBar(plan.ids.Sketch, 0);

    await dragHandle(mode, dayCount * DAY_WIDTH);

    expect(readDates(services, 'Sketch')).toEqual(expectedDates);
    expect(services.keyValueStore.writes).toHaveLength(1);
  });

  test('a task with one date gets both', async () => {
    const services = await launchChart(plan);
    await dragBar(plan.ids.Approve, 0);

    await dragHandle('resizeStart', -DAY_WIDTH);

    expect(readDates(services, 'Approve')).toEqual(['2026-05-06', '2026-05-07']);
  });

  test('a parent whose dates follow its subtasks has no handles', async () => {
    await launchChart(plan);

    await dragBar(plan.ids.Design, 0);

    expect(screen.queryByTestId('gantt-handle-resizeEnd')).toBeNull();
  });

  test('a tap on the empty timeline removes the handles', async () => {
    await launchChart(plan);
    await dragBar(plan.ids.Sketch, 0);

    await press(screen.getByTestId('gantt-deselect'));

    expect(screen.queryByTestId('gantt-handle-resizeEnd')).toBeNull();
  });
});

test('a long press on a day in an unscheduled row gives the task that date', async () => {
  const services = await launchChart(plan);

  const finger = await longPressAt(getTodayX() + 2 * DAY_WIDTH, (PARTY_ROW_INDEX + 0.5) * ROW_HEIGHT);
  await finger.drop();

  expect(readDates(services, 'Party')).toEqual(['2026-05-03', '2026-05-03']);
});

test.each([
  ['Sketch', 'Move one day later', ['2026-05-02', '2026-05-06']],
  ['Sketch', 'Start one day earlier', ['2026-04-30', '2026-05-05']],
  ['Sketch', 'End one day earlier', ['2026-05-01', '2026-05-04']],
  ['Party', 'Schedule for today', ['2026-05-01', '2026-05-01']],
])('a screen reader can give %s the action "%s"', async (title, actionLabel, expectedDates) => {
  const services = await launchChart(plan);
  const row = getChart().getByLabelText(title);
  const action = row.props.accessibilityActions.find(({ label }) => label === actionLabel);

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime();

  expect(readDates(services, title)).toEqual(expectedDates);
});
