import { screen } from '@testing-library/react-native';

import { PDF_FILE, resizeFile } from '../fakes/picked-files';
import { createFakeServices } from '../fakes/services';
import { launchApp, press } from '../support/app';
import { createEntries, createPlan } from '../support/plans';
import { loadStore } from '../support/store';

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
    await actions.importAttachments({ taskId, kind: 'pdf', onProgress: () => {} });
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
