import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import {
  enterText,
  getDetail,
  launchProject,
  listRowIds,
  openTask,
  PHONE,
  PHONE_LANDSCAPE,
  press,
  pressAndroidBack,
  setWindowSize,
  TABLET,
} from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredRecords, readStoredTask } from '../support/store';

const plan = createPlan([
  {
    title: 'Design',
    startDate: '2026-01-05',
    subtasks: [{ title: 'Sketch', startDate: '2026-06-01', endDate: '2026-06-03' }, { title: 'Review' }],
  },
  { title: 'Build' },
]);

async function launchDetail(title, options) {
  const services = await launchProject(plan, options);
  await openTask(plan.ids[title]);
  return services;
}

describe('saving', () => {
  test('Save writes the edits and closes the detail', async () => {
    const services = await launchDetail('Build');

    await enterText('Title', ' Build\nshelves\u3000');
    await press('In Progress', 'radio');
    await enterText('Memo', 'Oak\n18 mm');
    await press('Save');

    expect(readStoredTask(services, 'Build shelves')).toMatchObject({ status: 'inProgress', memo: 'Oak\n18 mm' });
    expect(screen.queryByTestId('task-detail')).toBeNull();
  });

  test('Save keeps a status that the badge changed while the detail was open', async () => {
    const services = await launchDetail('Build');

    await enterText('Memo', 'Oak');
    await press('Build: Not Started');
    await press('Save');

    expect(readStoredTask(services, 'Build')).toMatchObject({ status: 'inProgress', memo: 'Oak' });
  });

  test('a double tap on Save writes once', async () => {
    const services = await launchDetail('Build');
    await enterText('Memo', 'Oak');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    await press(saveButton);

    expect(services.keyValueStore.writes).toHaveLength(1);
  });

  test.each([
    ['Title', '', 'Enter a title.'],
    ['Title', '𠮷'.repeat(121), 'Use 120 characters or fewer.'],
    ['Memo', 'a'.repeat(10_001), 'Use 10,000 characters or fewer.'],
  ])('an invalid %s shows its error (case %#)', async (label, text, expectedMessage) => {
    await launchDetail('Build');

    await enterText(label, text);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a full disk shows the message and keeps the draft', async () => {
    const services = await launchDetail('Build');
    await enterText('Memo', 'Oak');
    services.keyValueStore.writeError = DISK_FULL_ERROR;

    await press('Save');

    expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Oak');
  });
});

describe('leaving with unsaved edits', () => {
  test('Discard closes without a write', async () => {
    const services = await launchDetail('Build');
    await enterText('Memo', 'Oak');

    await press('Close');
    await press('Discard');

    expect(screen.queryByTestId('task-detail')).toBeNull();
    expect(services.keyValueStore.writes).toEqual([]);
  });

  test('Save in the prompt writes the edits and opens the other row', async () => {
    const services = await launchDetail('Build');
    await enterText('Memo', 'Oak');

    await openTask(plan.ids.Sketch);
    await press('Save');

    expect(readStoredTask(services, 'Build').memo).toBe('Oak');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sketch');
  });

  test('"Keep editing" cancels leaving the project', async () => {
    await launchDetail('Build');
    await enterText('Memo', 'Oak');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Oak');
  });

  test('the draft survives rotation and a tab change', async () => {
    const services = await launchDetail('Build', { size: PHONE });
    await enterText('Memo', 'Oak');

    setWindowSize(PHONE_LANDSCAPE);
    await press('Gantt', 'tab');
    await press('Save');

    expect(readStoredTask(services, 'Build').memo).toBe('Oak');
  });
});

describe('a parent with subtasks', () => {
  test('shows its derived status and dates read-only, with the reason', async () => {
    await launchDetail('Design');

    expect(getDetail().getByText('This task’s status follows its subtasks.')).toBeOnTheScreen();
    expect(getDetail().getByText('3 days · Dates follow the subtasks.')).toBeOnTheScreen();
    expect(getDetail().queryByRole('radio')).toBeNull();
    expect(getDetail().queryByRole('button', { name: /^Start date/ })).toBeNull();
  });

  test('adds a subtask at once, without Save', async () => {
    await launchDetail('Design', { size: PHONE });

    await press('Add subtask');
    await enterText('Title of the new task', 'Approve');
    await press('Add');

    expect(getDetail().getByText('Approve')).toBeOnTheScreen();
  });

  test('is deleted with its subtasks after a prompt that says so', async () => {
    const services = await launchDetail('Design');

    await press('Delete');
    expect(screen.getByText(/^Its 2 subtasks will also be deleted/)).toBeOnTheScreen();
    await press('Delete');

    expect(readStoredRecords(services, 'tasks')).toMatchObject([{ title: 'Build' }]);
    expect(screen.queryByTestId('task-detail')).toBeNull();
  });
});

test('a change of font size gives the input its current text, which React Native writes back', async () => {
  await launchDetail('Build');
  await enterText('Title', 'Build shelves');
  expect(screen.getByLabelText('Title')).toHaveProp('defaultValue', 'Build');

  setWindowSize({ ...TABLET, fontScale: 2 });

  expect(screen.getByLabelText('Title')).toHaveProp('defaultValue', 'Build shelves');
});

test('an invalid date edit stops blocking Save once a subtask makes the dates derived', async () => {
  const services = await launchDetail('Build');
  await enterText('Memo', 'Oak');
  await press('Start date, Not set');
  for (const name of ['Sunday, May 10, 2026', 'Friday, May 8, 2026', 'Done', 'Add subtask', '1 day']) await press(name);
  await enterText('Title of the new task', 'Cut');
  await press('Add');

  await press('Save');

  expect(readStoredTask(services, 'Build')).toMatchObject({ memo: 'Oak', startDate: null });
});

test('duplicating the project with unsaved edits opens the copy after the prompt', async () => {
  await launchDetail('Build');
  await enterText('Memo', 'Oak');
  await press('Project menu');
  await press('Duplicate project', 'menuitem');

  await press('Duplicate');
  await press('Discard');

  expect(screen.getByRole('heading', { name: 'Kitchen renovation (copy)' })).toBeOnTheScreen();
});

test.each([
  ['2026-05-01', 'May 1, 2026 (Fri)'],
  ['2026-05-04', 'May 4, 2026 (Mon, holiday)'],
])('the start date %s is shown as %j', async (startDate, expectedText) => {
  const datedPlan = createPlan([{ title: 'Build', startDate }]);
  await launchProject(datedPlan, { settings: { showJapaneseHolidays: true } });

  await openTask(datedPlan.ids.Build);

  expect(getDetail().getByText(expectedText)).toBeOnTheScreen();
});

describe('the date dialog', () => {
  test('keeps its month through a rotation', async () => {
    await launchDetail('Build', { size: PHONE });
    await press('Start date, Not set');
    await press('Next month');

    setWindowSize(PHONE_LANDSCAPE);

    expect(screen.getByText('June 2026')).toBeOnTheScreen();
  });

  test('offers the day after the previous sibling and a duration', async () => {
    const services = await launchDetail('Review');

    await press('Start date, Not set');
    await press('After previous task');
    await press('3 days');
    await press('Done');
    await press('Save');

    expect(readStoredTask(services, 'Review')).toMatchObject({ startDate: '2026-06-04', endDate: '2026-06-06' });
  });

  test('Clear removes only the chosen date', async () => {
    const services = await launchDetail('Sketch');

    await press('End date, Jun 3, 2026 (Wed)');
    await press('Clear');
    await press('Done');
    await press('Save');

    expect(readStoredTask(services, 'Sketch')).toMatchObject({ startDate: '2026-06-01', endDate: null });
  });

  test('jumps to another year and month', async () => {
    await launchDetail('Build');
    await press('Start date, Not set');

    await press('May 2026, choose a year');
    await press('2029', 'radio');
    await press('Mar', 'radio');

    expect(screen.getByRole('button', { name: 'Thursday, March 1, 2029' })).toBeOnTheScreen();
  });

  test('names a Japanese holiday on a tap', async () => {
    await launchDetail('Build', { settings: { showJapaneseHolidays: true } });
    await press('Start date, Not set');

    await press("Tuesday, May 5, 2026, Children's Day");

    expect(screen.getByText("May 5 · Children's Day")).toBeOnTheScreen();
  });
});

test('the detail is docked beside the list on a tablet and covers it on a phone', async () => {
  await launchDetail('Build');
  expect(listRowIds()).toHaveLength(4);

  setWindowSize(PHONE);

  expect(listRowIds()).toHaveLength(0);
});

if (Platform.OS === 'android') {
  test('back closes the dialog, then the detail, then the project', async () => {
    await launchDetail('Build', { size: PHONE });
    await press('Start date, Not set');

    await pressAndroidBack();
    expect(screen.getByTestId('task-detail')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(listRowIds()).toHaveLength(4);
    await pressAndroidBack();
    expect(screen.getByTestId(/^project-card-/)).toBeOnTheScreen();
  });
}
