import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import {
  advanceTime,
  enterText,
  getControl,
  getDetail,
  launchApp,
  listRowIds,
  openTask,
  PHONE,
  press,
} from '../support/app';
import { createEntries, createPlan } from '../support/plans';

/** Today is 2026-05-01. */
async function launchAgenda(plans, options) {
  await launchApp({ services: createFakeServices({ entries: createEntries(plans) }), ...options });
  await press('Agenda', 'tab');
}

function listSectionNames() {
  return ['Overdue', 'Today', 'Next 7 days'].filter((name) => screen.queryByRole('heading', { name }));
}

test.each([
  ['ended yesterday', { startDate: '2026-04-20', endDate: '2026-04-30' }, ['Overdue']],
  ['ends today', { startDate: '2026-04-20', endDate: '2026-05-01' }, ['Today']],
  ['starts today', { startDate: '2026-05-01', endDate: '2026-06-01' }, ['Today']],
  ['has only a start, in the past', { startDate: '2026-04-01' }, ['Today']],
  ['has only an end, yesterday', { endDate: '2026-04-30' }, ['Overdue']],
  ['starts tomorrow', { startDate: '2026-05-02' }, ['Next 7 days']],
  ['starts on the seventh day', { startDate: '2026-05-08', endDate: '2026-06-01' }, ['Next 7 days']],
  ['has only an end, on the seventh day', { endDate: '2026-05-08' }, ['Next 7 days']],
  ['starts on the eighth day', { startDate: '2026-05-09' }, []],
  ['is Completed', { endDate: '2026-05-01', status: 'completed' }, []],
  ['has no dates', {}, []],
])('the section of a task that %s', async (_case, fields, expectedSections) => {
  await launchAgenda([createPlan([{ title: 'Report', ...fields }])]);

  expect(listSectionNames()).toEqual(expectedSections);
});

test('rows are the leaf tasks of all projects, each with its project and parent', async () => {
  const kitchen = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch', endDate: '2026-05-03' }] }]);
  const thesis = createPlan([{ title: 'Outline', endDate: '2026-05-02' }], { name: 'Thesis' });
  await launchAgenda([kitchen, thesis]);

  expect(listRowIds()).toEqual([thesis.ids.Outline, kitchen.ids.Sketch]);
  expect(screen.getByText('Kitchen renovation › Design')).toBeOnTheScreen();
});

test('the detail of a subtask names its project', async () => {
  const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch', endDate: '2026-05-03' }] }]);
  await launchAgenda([plan]);

  await openTask(plan.ids.Sketch);

  expect(getDetail().getByText('Kitchen renovation › Design')).toBeOnTheScreen();
});

test('a task that ends on a Japanese holiday is marked', async () => {
  const plan = createPlan([
    { title: 'Report', endDate: '2026-05-05' },
    { title: 'Review', endDate: '2026-05-07' },
  ]);
  const entries = createEntries([plan], { settings: { showJapaneseHolidays: true } });

  await launchAgenda([], { services: createFakeServices({ entries }) });

  expect(screen.getByRole('button', { name: /holiday/ })).toHaveTextContent(/Report/);
});

test('a completed task stays until the tab is left', async () => {
  const plan = createPlan([{ title: 'Report', endDate: '2026-04-30', status: 'inProgress' }]);
  await launchAgenda([plan]);

  await press('Report: In Progress');
  expect(listRowIds()).toEqual([plan.ids.Report]);

  await press('Projects', 'tab');
  await press('Agenda', 'tab');
  expect(screen.getByText('Nothing planned for the next 7 days')).toBeOnTheScreen();
});

test('closing a task returns to the Agenda', async () => {
  const plan = createPlan([{ title: 'Report', endDate: '2026-05-01' }]);
  await launchAgenda([plan], { size: PHONE });

  await openTask(plan.ids.Report);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Report');
  await press('Close');

  expect(getControl('Agenda', 'tab')).toBeSelected();
});

test('the sections change at midnight', async () => {
  await launchAgenda([createPlan([{ title: 'Report', endDate: '2026-05-01' }])], { now: '2026-05-01T23:59' });

  await advanceTime(60_000);

  expect(listSectionNames()).toEqual(['Overdue']);
});

test('the counters equal the sections, and a tap opens the Agenda', async () => {
  const dueDates = ['2026-04-29', '2026-04-30', '2026-05-01'];
  await launchAgenda([createPlan(dueDates.map((endDate) => ({ title: endDate, endDate })))]);
  await press('Projects', 'tab');
  expect(screen.getByRole('button', { name: '1 Today' })).toBeOnTheScreen();

  await press('2 Overdue');

  expect(screen.getByRole('heading', { name: 'Overdue' })).toHaveTextContent('Overdue2');
});

test('"Keep editing" stays on the Agenda', async () => {
  const plan = createPlan([{ title: 'Report', endDate: '2026-05-01' }]);
  await launchAgenda([plan]);
  await openTask(plan.ids.Report);
  await enterText('Memo', 'Draft');

  await press('Projects', 'tab');
  await press('Keep editing');

  expect(getControl('Agenda', 'tab')).toBeSelected();
});
