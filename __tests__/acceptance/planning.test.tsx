import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import {
  enterText,
  getDetail,
  launchApp,
  launchProject,
  openTask,
  press,
  restartApp,
  TABLET,
  TABLET_PORTRAIT,
} from '../support/app';
import { DAY_WIDTH, getBarBox, getViewportWidth, launchChart, rotateChart } from '../support/gantt';
import { createEntries, createPlan } from '../support/plans';

describe('check 1: first launch', () => {
  test('a fresh install shows "No projects yet" and a create button', async () => {
    await launchApp();

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create project' })).toBeOnTheScreen();
  });
});

describe('check 2: create project', () => {
  test('a new project appears as one card with 0% progress and "No dates"', async () => {
    await launchApp();

    await press('Create project');
    await enterText('Name', 'Kitchen renovation');
    await press('Save');

    const card = screen.getByTestId(/^project-card-/);
    expect(card).toHaveTextContent(/Kitchen renovation.*No dates.*No tasks0%/);
  });
});

describe('check 3: subtask limit', () => {
  test('only the detail of a parent task offers "Add subtask"', async () => {
    const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }]);
    await launchProject(plan);

    await openTask(plan.ids.Design);
    expect(getDetail().getByRole('button', { name: 'Add subtask' })).toBeOnTheScreen();

    await openTask(plan.ids.Sketch);
    expect(getDetail().getByLabelText('Title')).toHaveDisplayValue('Sketch');
    expect(getDetail().queryByRole('button', { name: /Add subtask/ })).toBeNull();
  });
});

describe('check 4: status cycle', () => {
  test('each tap on the badge moves to the next status, which survives a restart', async () => {
    const plan = createPlan([{ title: 'Design' }]);
    const services = await launchProject(plan);
    const badgeId = `status-badge-${plan.ids.Design}`;

    for (const expectedStatus of [/In Progress/, /Completed/, /Not Started/]) {
      await press(screen.getByTestId(badgeId));
      expect(screen.getByTestId(badgeId)).toHaveTextContent(expectedStatus);

      await restartApp(services);
      await press(/^Kitchen renovation/);
      expect(screen.getByTestId(badgeId)).toHaveTextContent(expectedStatus);
    }
  });
});

describe('check 5: derived parent status', () => {
  async function completeTask(title) {
    await press(`${title}: Not Started`);
    await press(`${title}: In Progress`);
  }

  test('a parent and the project progress follow the subtasks', async () => {
    const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }, { title: 'Review' }] }]);
    await launchProject(plan);
    const parentRowId = `task-row-${plan.ids.Design}`;

    await completeTask('Sketch');
    expect(screen.getByTestId(parentRowId)).toHaveTextContent(/1\/2.*In Progress/);

    await completeTask('Review');
    expect(screen.getByTestId(parentRowId)).toHaveTextContent(/2\/2.*Completed/);
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });
});

describe('check 6: date validation', () => {
  test('an end date before the start date blocks Save', async () => {
    const plan = createPlan([{ title: 'Design' }]);
    const services = await launchProject(plan);
    await openTask(plan.ids.Design);

    await press('Start date, Not set');
    await press('Sunday, May 10, 2026');
    await press('Friday, May 8, 2026');
    await press('Done');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('End date must be on or after start date.');
    expect(services.keyValueStore.writes).toEqual([]);
  });
});

describe('check 7: Gantt bars', () => {
  const plan = createPlan([
    {
      title: 'Design',
      subtasks: [
        { title: 'Sketch', startDate: '2026-06-01', endDate: '2026-06-03' },
        { title: 'Review', startDate: '2026-06-05', endDate: '2026-06-09' },
      ],
    },
  ]);

  test('subtasks have bars of 3 and 5 days, and the parent bar spans both', async () => {
    await launchChart(plan, { size: TABLET_PORTRAIT });

    const { left } = getBarBox(plan.ids.Sketch);
    expect(getBarBox(plan.ids.Sketch).width).toBe(3 * DAY_WIDTH);
    expect(getBarBox(plan.ids.Review)).toMatchObject({ left: left + 4 * DAY_WIDTH, width: 5 * DAY_WIDTH });
    expect(getBarBox(plan.ids.Design)).toMatchObject({ left, width: 9 * DAY_WIDTH });
  });

  test('rotating to landscape widens the timeline', async () => {
    await launchChart(plan, { size: TABLET_PORTRAIT });
    const portraitWidth = getViewportWidth();

    await rotateChart(TABLET);

    expect(getViewportWidth()).toBe(portraitWidth + TABLET.width - TABLET_PORTRAIT.width);
  });
});

describe('check 10: language switch', () => {
  test('the JA toggle translates labels and dates at once, and leaves titles unchanged', async () => {
    const plan = createPlan([{ title: 'Design', startDate: '2025-03-04' }]);
    await launchApp({ services: createFakeServices({ entries: createEntries([plan]) }) });
    expect(screen.getByText('Mar 4, 2025')).toBeOnTheScreen();

    await press(screen.getByTestId('language-toggle'));

    expect(screen.getByRole('button', { name: '新規プロジェクト' })).toBeOnTheScreen();
    expect(screen.getByText('2025年3月4日')).toBeOnTheScreen();
    await press(screen.getByTestId(`project-card-${plan.project.id}`));
    expect(screen.getByTestId(`task-row-${plan.ids.Design}`)).toHaveTextContent(/^Design2025年3月4日.*未着手/);
  });
});
