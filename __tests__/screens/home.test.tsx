import { fireEvent, screen } from '@testing-library/react-native';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { createFakeServices } from '../fakes/services';
import { enterText, launchApp, press } from '../support/app';
import { createEntries, createPlan } from '../support/plans';
import { readStoredRecords } from '../support/store';

function launchHome(...plans) {
  return launchApp({ services: createFakeServices({ entries: createEntries(plans) }) });
}

function listCardNames() {
  return screen.getAllByTestId(/^project-card-/).map((card) => card.props.accessibilityLabel.split(',')[0]);
}

describe('project cards', () => {
  test('a change to a task moves its project to the front', async () => {
    await launchHome(
      createPlan([{ title: 'Design' }], { name: 'Older' }),
      createPlan([], { name: 'Newer', updatedAt: '2026-02-01T00:00:00.000Z' }),
    );
    expect(listCardNames()).toEqual(['Newer', 'Older']);

    await press(/^Older/);
    await press('Design: Not Started');
    await press('Back');

    expect(listCardNames()).toEqual(['Older', 'Newer']);
  });

  test('a card shows the date range, the counts and the progress', async () => {
    await launchHome(
      createPlan([
        { title: 'Done', status: 'completed', startDate: '2026-04-20' },
        { title: 'Late', endDate: '2026-04-30' },
        { title: 'Next', endDate: '2026-05-23' },
      ]),
    );

    expect(screen.getByTestId(/^project-card-/)).toHaveTextContent(
      /Apr 20 – May 23, 20261 of 3 completed · 1 overdue33%/,
    );
  });

  test('a long press offers Rename', async () => {
    await launchHome(createPlan());

    fireEvent(screen.getByTestId(/^project-card-/), 'longPress');
    await press('Rename', 'menuitem');
    await enterText('Name', 'Bathroom');
    await press('Save');

    expect(listCardNames()).toEqual(['Bathroom']);
  });

  test('a cancelled deletion keeps the project', async () => {
    await launchHome(createPlan());

    await press('Menu for Kitchen renovation');
    await press('Delete project', 'menuitem');
    await press('Cancel');

    expect(listCardNames()).toEqual(['Kitchen renovation']);
  });

  test('a double tap on a card opens the project once', async () => {
    await launchHome(createPlan());
    const card = screen.getByTestId(/^project-card-/);

    fireEvent.press(card);
    await press(card);
    await press('Back');

    expect(listCardNames()).toEqual(['Kitchen renovation']);
  });
});

describe('project editor', () => {
  async function enterNewProject(name) {
    const services = await launchApp();
    await press('New project');
    await enterText('Name', name);
    return services;
  }

  test.each([
    ['a blank name', ' \u3000', 'Enter a name.'],
    ['a name of 81 characters', 'a'.repeat(81), 'Use 80 characters or fewer.'],
  ])('rejects %s', async (_case, name, expectedMessage) => {
    await enterNewProject(name);

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a double tap on Save creates one project', async () => {
    const services = await enterNewProject('Garden');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    await press(saveButton);

    expect(readStoredRecords(services, 'projects')).toHaveLength(1);
  });

  test('a full disk shows the message and keeps the draft', async () => {
    const services = await enterNewProject('Garden');
    services.keyValueStore.writeError = DISK_FULL_ERROR;

    await press('Save');

    expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
  });

  test('a tap outside asks before it discards typed text', async () => {
    await enterNewProject('Garden');

    await press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
  });

  test('Delete removes the open project with its tasks and returns home', async () => {
    const services = await launchHome(createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }]));
    await press(/^Kitchen renovation/);
    await press('Project menu');
    await press('Rename', 'menuitem');

    await press('Delete');
    await press('Delete');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'tasks')).toEqual([]);
  });
});

describe('launch', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());

  test('the language defaults to the device locale', async () => {
    await launchApp({ services: createFakeServices({ deviceLocale: { languageCode: 'ja', regionCode: 'JP' } }) });

    expect(screen.getByText('プロジェクトはまだありません')).toBeOnTheScreen();
  });

  test('after a failed read, Retry loads everything', async () => {
    const services = createFakeServices({ entries: createEntries([createPlan()]) });
    services.keyValueStore.readError = new Error('disk I/O error');
    await launchApp({ services });
    services.keyValueStore.readError = null;

    await press('Retry');

    expect(listCardNames()).toEqual(['Kitchen renovation']);
  });

  test('data from a newer release asks for an update', async () => {
    await launchApp({ services: createFakeServices({ entries: { schemaVersion: '2' } }) });

    expect(screen.getByText('Update Nidan to continue')).toBeOnTheScreen();
  });

  test('a notice counts the skipped records', async () => {
    await launchHome(createPlan([{ title: 'Design', status: 'paused' }]));

    expect(screen.getByText(/^1 damaged item could not be opened/)).toBeOnTheScreen();
  });
});
