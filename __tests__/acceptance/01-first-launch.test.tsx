import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app';

test('a fresh install shows "No projects yet" and a create button', async () => {
  await launchApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create project' })).toBeOnTheScreen();
});
