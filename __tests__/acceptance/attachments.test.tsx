import { screen } from '@testing-library/react-native';
import { Socket } from 'node:net';

import { PDF_FILE, PNG_FILE, resizeFile } from '../fakes/picked-files';
import { createFakeServices } from '../fakes/services';
import { enterText, launchApp, press } from '../support/app';
import { attachImages, attachPdfs, launchTask, readViewedImage, restartAndOpenTask } from '../support/attachment-app';
import { createEntries, createPlan } from '../support/plans';
import { loadStore } from '../support/store';

describe('check 8: attachments survive cache clearing', () => {
  test('an image and a PDF open after the cache is cleared and the app is restarted', async () => {
    const services = await launchTask();
    await attachImages(services, PNG_FILE);
    await attachPdfs(services, PDF_FILE);

    services.fileStore.clearCache();
    await restartAndOpenTask(services);

    await press('Image, north-wall.png');
    expect(readViewedImage('north-wall.png')).toEqual(PNG_FILE.bytes);
    await press('Back');
    await press('PDF, permit.pdf');
    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });
});

describe('check 9: photo permission refused', () => {
  async function launchWithDeniedAccess() {
    const services = await launchTask();
    services.imagePicker.access = 'denied';
    await press('Add image');
    return services;
  }

  test('denied access shows an explanation with "Open Settings" instead of the picker', async () => {
    const services = await launchWithDeniedAccess();

    expect(screen.getByText(/allow Nidan to access your photos in Settings/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(services.imagePicker.pickImages).not.toHaveBeenCalled();
  });

  test('"Open Settings" opens the system settings', async () => {
    const services = await launchWithDeniedAccess();
    await press('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('"Add image" works once the user has allowed access', async () => {
    const services = await launchWithDeniedAccess();
    await press('Open Settings');
    services.imagePicker.access = 'granted';

    await attachImages(services, PNG_FILE);

    expect(screen.getByRole('button', { name: 'Image, north-wall.png' })).toBeOnTheScreen();
  });
});

describe('check 11: offline use', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

  /** Makes every network API throw. The returned mock also records a call whose error the app catches. */
  function disableNetwork() {
    const networkCall = jest.fn(() => {
      throw new Error('Network is disabled');
    });
    for (const name of NETWORK_GLOBALS) Object.defineProperty(globalThis, name, { value: networkCall });
    jest.spyOn(Socket.prototype, 'connect').mockImplementation(networkCall);
    return networkCall;
  }

  afterEach(() => jest.restoreAllMocks());

  test('a project, a task and an attachment are created and persist without a network call', async () => {
    const networkCall = disableNetwork();
    const services = await launchApp();

    await press('Create project');
    await enterText('Name', 'Kitchen renovation');
    await press('Save');
    await press(/^Kitchen renovation, /);
    await press(screen.getAllByRole('button', { name: 'Add task' })[0]);
    await enterText('Title of the new task', 'Demolition');
    await press('Add');
    await press(/^Demolition, /);
    await attachImages(services, PNG_FILE);
    await restartAndOpenTask(services);
    await press('Image, north-wall.png');

    expect(readViewedImage('north-wall.png')).toEqual(PNG_FILE.bytes);
    expect(networkCall).not.toHaveBeenCalled();
  });
});

describe('check 12: cascade delete', () => {
  const MEGABYTE = 1024 * 1024;

  /** Stores two projects: 1 MB and 2 MB are attached in "Kitchen renovation", and 4 MB in "Garden". */
  async function createServicesWithAttachments() {
    const kitchen = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }]);
    const garden = createPlan([{ title: 'Planting' }], { name: 'Garden' });
    const services = createFakeServices({ entries: createEntries([kitchen, garden]) });
    const { actions } = await loadStore(services);
    const megabytesByTaskId = { [kitchen.ids.Design]: 1, [kitchen.ids.Sketch]: 2, [garden.ids.Planting]: 4 };
    for (const [taskId, megabytes] of Object.entries(megabytesByTaskId)) {
      services.documentPicker.selection = [resizeFile(PDF_FILE, megabytes * MEGABYTE)];
      await actions.importAttachments({ taskId, kind: 'pdf' });
    }
    return services;
  }

  test('deleting a project removes its card, its files and its share of the storage figure', async () => {
    const services = await launchApp({ services: await createServicesWithAttachments() });
    await press('Settings');
    expect(screen.getByText('7 MB')).toBeOnTheScreen();
    await press('Back');

    await press('Menu for Kitchen renovation');
    await press('Delete project', 'menuitem');
    await press('Delete');

    expect(screen.queryByText('Kitchen renovation')).not.toBeOnTheScreen();
    expect(await services.fileStore.listFiles()).toHaveLength(1);
    await press('Settings');
    expect(screen.getByText('4 MB')).toBeOnTheScreen();
  });
});
