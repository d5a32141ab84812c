import { screen } from '@testing-library/react-native';

import { PNG_FILE } from '../fakes/picked-files';
import { press } from '../support/app';
import { attachImages, launchTask } from '../support/attachment-app';

async function launchWithDeniedAccess() {
  const services = await launchTask();
  services.imagePicker.access = 'denied';
  await press('Add image');
  return services;
}

test('denied access shows an explanation with "Open Settings" instead of the picker', async () => {
  const services = await launchWithDeniedAccess();

  expect(screen.getByText(/allow Nidan to access your photos in Settings/)).toBeOnTheScreen();
  expect(services.imagePicker.pickImages).not.toHaveBeenCalled();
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
