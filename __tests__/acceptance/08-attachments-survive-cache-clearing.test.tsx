import { screen } from '@testing-library/react-native';

import { PDF_FILE, PNG_FILE } from '../fakes/picked-files';
import { press } from '../support/app';
import { attachImages, attachPdfs, launchTask, readViewedImage, restartAndOpenTask } from '../support/attachment-app';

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
