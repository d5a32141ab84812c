import { screen } from '@testing-library/react-native';

import { launchProject, openTask, press } from '../support/app';
import { createPlan } from '../support/plans';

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
