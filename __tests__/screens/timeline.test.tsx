import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../fakes/services';
import { getControl, launchApp, press } from '../support/app';
import { emulateScrollViews, getBarBox, getChart, getViewportWidth, layOutChart } from '../support/gantt';
import { createEntries, createPlan } from '../support/plans';

const WEEK_SCALE_DAY_WIDTH = 12;

const kitchen = createPlan([
  { title: 'Design', subtasks: [{ title: 'Sketch', startDate: '2026-05-01', endDate: '2026-05-05' }] },
  { title: 'Build', startDate: '2026-11-02', endDate: '2026-11-06' },
]);
const trip = createPlan([{ title: 'Fly', startDate: '2026-05-04', endDate: '2026-05-06' }], { name: 'Trip' });
const garden = createPlan([{ title: 'Dig' }], { name: 'Garden' });

async function launchTimeline(plans = [kitchen, trip, garden]) {
  const services = await launchApp({ services: createFakeServices({ entries: createEntries(plans) }) });
  emulateScrollViews();
  await press('Timeline', 'tab');
  await layOutChart();
  return services;
}

test('each dated project has one summary bar', async () => {
  await launchTimeline();

  expect(screen.getAllByTestId(/^gantt-bar-/)).toHaveLength(2);
  expect(getBarBox(trip.project.id).width).toBe(3 * WEEK_SCALE_DAY_WIDTH);
});

test('an undated project is unscheduled', async () => {
  await launchTimeline();

  expect(getChart().getByText('Unscheduled · 1')).toBeOnTheScreen();
  expect(getChart().getByRole('button', { name: /^Garden/ })).toBeOnTheScreen();
});

test('a project expands to its parent tasks, not to their subtasks', async () => {
  await launchTimeline();

  await press('Expand Kitchen renovation');

  expect(getBarBox(kitchen.ids.Design).width).toBe(5 * WEEK_SCALE_DAY_WIDTH);
  expect(getChart().queryByText('Sketch')).toBeNull();
});

test('a tap on a project opens its chart', async () => {
  await launchTimeline();

  await press(screen.getByTestId(`gantt-bar-${trip.project.id}`));

  expect(screen.getByTestId(`gantt-bar-${trip.ids.Fly}`)).toBeOnTheScreen();
});

test("Back from a project's chart returns to the timeline", async () => {
  await launchTimeline();
  await press(screen.getByTestId(`gantt-bar-${trip.project.id}`));

  await press('Back');

  expect(getControl('Timeline', 'tab')).toBeSelected();
});

test('a tap on a task opens the chart of its project at that task', async () => {
  await launchTimeline();
  await press('Expand Kitchen renovation');

  await press(getChart().getByText('Build'));
  await layOutChart();

  const { left } = getBarBox(kitchen.ids.Build);
  expect(left).toBeGreaterThan(0);
  expect(left).toBeLessThan(getViewportWidth());
});

test('a change of scale stores nothing', async () => {
  const services = await launchTimeline();

  await press('Day', 'tab');

  expect(getControl('Day', 'tab')).toBeSelected();
  expect(services.keyValueStore.writes).toEqual([]);
});

test('the timeline is read-only', async () => {
  await launchTimeline();

  expect(getByGestureTestId('gantt-lift').config.enabled).toBe(false);
  expect(getChart().getByRole('button', { name: /^Trip, Not Started/ }).props.accessibilityActions).toBeUndefined();
});

test('of 200 projects only those near the viewport are mounted', async () => {
  await launchTimeline(Array.from({ length: 200 }, () => createPlan([{ title: 'Task', startDate: '2026-05-01' }])));

  expect(screen.getAllByTestId(/^gantt-bar-/).length).toBeLessThan(40);
});
