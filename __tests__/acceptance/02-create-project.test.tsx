import { screen } from '@testing-library/react-native';

import { enterText, launchApp, press } from '../support/app';

test('a new project appears as one card with 0% progress and "No dates"', async () => {
  await launchApp();

  await press('Create project');
  await enterText('Name', 'Kitchen renovation');
  await press('Save');

  const card = screen.getByTestId(/^project-card-/);
  expect(card).toHaveTextContent(/Kitchen renovation.*No dates.*No tasks0%/);
});
