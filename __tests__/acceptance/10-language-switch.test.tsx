import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { launchApp, press } from '../support/app';
import { createEntries, createPlan } from '../support/plans';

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
