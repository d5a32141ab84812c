import { fireEvent, screen } from '@testing-library/react-native';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { advanceTime, launchProject, listRowIds, PHONE, press, restartApp, setAppState } from '../support/app';
import { createPlan } from '../support/plans';

const plan = createPlan([
  { title: 'Design', subtasks: [{ title: 'Sketch' }, { title: 'Review' }] },
  { title: 'Build' },
]);

test('an empty project shows the empty state', async () => {
  await launchProject(createPlan());

  expect(screen.getByText('No tasks yet – add your first task.')).toBeOnTheScreen();
});

test('a collapsed parent stays collapsed after a restart', async () => {
  const services = await launchProject(plan);

  await press('Collapse Design');
  await restartApp(services);
  await press(/^Kitchen renovation/);

  expect(listRowIds()).toEqual([plan.ids.Design, plan.ids.Build]);
});

test('"Collapse all" and "Expand all" apply to every parent', async () => {
  await launchProject(plan);

  await press('Project menu');
  await press('Collapse all', 'menuitem');
  expect(listRowIds()).toHaveLength(2);

  await press('Project menu');
  await press('Expand all', 'menuitem');
  expect(listRowIds()).toHaveLength(4);
});

test('a row names its memo and its overdue days', async () => {
  await launchProject(createPlan([{ title: 'Quotes', endDate: '2026-04-30', memo: 'Two so far' }]));

  expect(screen.getByRole('button', { name: 'Quotes, Apr 30, 2026, 1 day overdue, Has a memo' })).toBeOnTheScreen();
});

test('a narrow row shortens a range over New Year, and its label keeps both years', async () => {
  await launchProject(createPlan([{ title: 'Move', startDate: '2026-12-28', endDate: '2027-01-03' }]), { size: PHONE });

  const row = screen.getByRole('button', { name: 'Move, Dec 28, 2026 – Jan 3, 2027' });
  expect(row).toHaveTextContent(/Dec 28 – Jan 3, 2027/);
});

test('a tap on a derived badge shows a note and writes nothing', async () => {
  const services = await launchProject(plan);

  await press('Design: Not Started');

  expect(screen.getByText('This task’s status follows its subtasks.')).toBeOnTheScreen();
  expect(services.keyValueStore.writes).toEqual([]);
});

test('twenty fast taps on a badge make twenty steps', async () => {
  const services = await launchProject(plan);
  const badge = screen.getByTestId(`status-badge-${plan.ids.Build}`);

  for (let tapCount = 0; tapCount < 20; tapCount += 1) fireEvent.press(badge);
  await advanceTime();

  expect(services.keyValueStore.writes).toHaveLength(20);
  expect(badge).toHaveTextContent(/Completed/);
});

test('a full disk shows the message and keeps the old status', async () => {
  const services = await launchProject(plan);
  services.keyValueStore.writeError = DISK_FULL_ERROR;

  await press('Build: Not Started');

  expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Build: Not Started' })).toBeOnTheScreen();
});

test('a plan of 10,000 tasks mounts only the rows near the viewport', async () => {
  await launchProject(createPlan(Array.from({ length: 10_000 }, (_, index) => ({ title: `Task ${index}` }))));

  expect(listRowIds().length).toBeLessThan(30);
});

describe('when the date changes', () => {
  const duePlan = createPlan([{ title: 'Report', endDate: '2026-12-31' }]);

  test('a task becomes overdue at midnight', async () => {
    await launchProject(duePlan, { now: '2026-12-31T23:59' });
    expect(screen.queryByText(/1 day overdue/)).toBeNull();

    await advanceTime(60_000);

    expect(screen.getByText(/1 day overdue/)).toBeOnTheScreen();
  });

  test('a task becomes overdue on return to the foreground', async () => {
    await launchProject(duePlan, { now: '2026-12-31T23:59' });

    jest.setSystemTime(new Date('2027-01-01T08:00'));
    await setAppState('active');

    expect(screen.getByText(/1 day overdue/)).toBeOnTheScreen();
  });
});
