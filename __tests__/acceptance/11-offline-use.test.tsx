import { screen } from '@testing-library/react-native';
import { Socket } from 'node:net';

import { PNG_FILE } from '../fakes/picked-files';
import { enterText, launchApp, press } from '../support/app';
import { attachImages, readViewedImage, restartAndOpenTask } from '../support/attachment-app';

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
