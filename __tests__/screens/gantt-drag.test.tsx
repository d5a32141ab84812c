import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { advanceTime, enterText, press, TABLET_PORTRAIT } from '../support/app';
import {
  DAY_WIDTH,
  dragBar,
  getBarBox,
  launchChart,
  liftBar,
  longPressAt,
  openChart,
  readDates,
  rotateChart,
  ROW_HEIGHT,
  scrollChartBy,
  selectScale,
} from '../support/gantt';
import { createPlan } from '../support/plans';

const plan = createPlan([
  {
    title: 'Design',
    subtasks: [
      { title: 'Measure', startDate: '2026-04-28', endDate: '2026-04-30', status: 'completed' },
      { title: 'Sketch', startDate: '2026-05-01', endDate: '2026-05-05' },
      { title: 'Approve', endDate: '2026-05-07' },
    ],
  },
]);

function queryLiftedBar() {
  return screen.queryByTestId('gantt-lifted-bar', { includeHiddenElements: true });
}

describe('moving', () => {
  test.each(['day', 'week', 'fit'])('a drag in the %s scale moves a bar by whole days in one write', async (scale) => {
    const services = await launchChart(plan);
    await selectScale(scale);
    const writeCount = services.keyValueStore.writes.length;
    const dayWidth = getBarBox(plan.ids.Sketch).width / 5;

    await dragBar(plan.ids.Sketch, 2.4 * dayWidth);

    expect(readDates(services, 'Sketch')).toEqual(['2026-05-03', '2026-05-07']);
    expect(services.keyValueStore.writes).toHaveLength(writeCount + 1);
  });

  test('a label shows the new dates and the difference before anything is written', async () => {
    const services = await launchChart(plan);

    const finger = await liftBar(plan.ids.Sketch);
    await finger.moveBy(-2 * DAY_WIDTH);

    expect(screen.getByText('Apr 29 – May 3 · −2 days')).toBeOnTheScreen();
    expect(services.keyValueStore.writes).toEqual([]);
  });

  test('a drag on a scrolled chart picks the bar under the finger', async () => {
    const services = await launchChart(plan);
    await scrollChartBy({ x: 4 * DAY_WIDTH, y: ROW_HEIGHT });

    await dragBar(plan.ids.Approve, DAY_WIDTH);

    expect(readDates(services, 'Approve')).toEqual([null, '2026-05-08']);
  });

  test('a parent moves its unfinished subtasks and leaves the completed one', async () => {
    const services = await launchChart(plan);

    await dragBar(plan.ids.Design, 3 * DAY_WIDTH);

    expect(readDates(services, 'Measure')).toEqual(['2026-04-28', '2026-04-30']);
    expect(readDates(services, 'Sketch')).toEqual(['2026-05-04', '2026-05-08']);
  });

  test('a cancelled drag writes nothing', async () => {
    const services = await launchChart(plan);
    const finger = await liftBar(plan.ids.Sketch);
    await finger.moveBy(2 * DAY_WIDTH);

    await finger.cancel();

    expect(queryLiftedBar()).toBeNull();
    expect(services.keyValueStore.writes).toEqual([]);
  });

  test('a rotation cancels the drag', async () => {
    const services = await launchChart(plan);
    const finger = await liftBar(plan.ids.Sketch);
    await finger.moveBy(2 * DAY_WIDTH);

    await rotateChart(TABLET_PORTRAIT);
    await finger.drop();

    expect(queryLiftedBar()).toBeNull();
    expect(services.keyValueStore.writes).toEqual([]);
  });

  test('a long press beside a bar lifts nothing', async () => {
    await launchChart(plan);
    const { left, top } = getBarBox(plan.ids.Sketch);

    await longPressAt(left - DAY_WIDTH, top + ROW_HEIGHT / 2);

    expect(queryLiftedBar()).toBeNull();
  });

  test('the lift and each snapped day play a haptic, and so does the drop', async () => {
    const { haptics } = await launchChart(plan);
    const finger = await liftBar(plan.ids.Sketch);

    for (const distance of [5, 30, 40, 70]) await finger.moveBy(distance);
    await finger.drop();

    expect(haptics.play.mock.calls.flat()).toEqual(['selection', 'selection', 'selection', 'light']);
  });

  test('React renders once per snapped day', async () => {
    const services = await launchChart(plan);
    const onRender = jest.fn();
    screen.unmount();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await advanceTime();
    await press(screen.getByTestId(`project-card-${plan.project.id}`));
    await openChart();
    const finger = await liftBar(plan.ids.Sketch);
    onRender.mockClear();

    for (let distance = 0; distance <= 3 * DAY_WIDTH; distance += 4) await finger.moveBy(distance);

    expect(onRender).toHaveBeenCalledTimes(3);
  });

  test('an open task detail shows the new dates and keeps its unsaved title', async () => {
    await launchChart(plan);
    await press(screen.getByTestId(`gantt-bar-${plan.ids.Sketch}`));
    await enterText('Title', 'Sketch layouts');

    await dragBar(plan.ids.Sketch, DAY_WIDTH);

    expect(screen.getByRole('button', { name: 'Start date, May 2, 2026 (Sat)' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sketch layouts');
  });
});

describe('dropping', () => {
  test('the bar stays where it was dropped until the write resolves', async () => {
    const { keyValueStore } = await launchChart(plan);
    const { left } = getBarBox(plan.ids.Sketch);
    let finishWrite;
    keyValueStore.setMany = () => new Promise((resolve) => (finishWrite = resolve));

    await dragBar(plan.ids.Sketch, 2.2 * DAY_WIDTH);
    expect(screen.getByText('May 3 – May 7 · +2 days')).toBeOnTheScreen();
    finishWrite();
    await advanceTime();

    expect(queryLiftedBar()).toBeNull();
    expect(getBarBox(plan.ids.Sketch).left).toBe(left + 2 * DAY_WIDTH);
  });

  test('the bar returns when the disk is full', async () => {
    const { keyValueStore } = await launchChart(plan);
    const box = getBarBox(plan.ids.Sketch);
    keyValueStore.writeError = DISK_FULL_ERROR;

    await dragBar(plan.ids.Sketch, 2 * DAY_WIDTH);

    expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
    expect(queryLiftedBar()).toBeNull();
    expect(getBarBox(plan.ids.Sketch)).toEqual(box);
  });

  test('the bar returns when it would pass the last allowed date', async () => {
    const lastPlan = createPlan([{ title: 'Last', startDate: '2100-12-30' }]);
    await launchChart(lastPlan);
    await selectScale('fit');
    const box = getBarBox(lastPlan.ids.Last);

    await dragBar(lastPlan.ids.Last, 2 * box.width);

    expect(screen.getByText('Dates must be between Jan 1, 1900 and Dec 31, 2100.')).toBeOnTheScreen();
    expect(getBarBox(lastPlan.ids.Last)).toEqual(box);
  });
});
