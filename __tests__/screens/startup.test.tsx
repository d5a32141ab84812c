import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { launchApp, press } from '../support/app';
import { createEntries, createPlan } from '../support/plans';
import { captureWarnings, createServicesWith } from '../support/storage';

const plan = createPlan([{ title: 'Design' }]);
const createServices = (values = {}) => createServicesWith({ ...createEntries([plan]), ...values });

captureWarnings();

test('the splash screen stays until the data has loaded', async () => {
  const services = createServices();
  services.keyValueStore.getAllKeys = () => new Promise(() => {});
  await launchApp({ services });
  expect(services.hideSplashScreen).not.toHaveBeenCalled();
});

test('a failed read shows an error, and Retry loads everything', async () => {
  const services = createServices();
  services.keyValueStore.readError = new Error('database is locked');
  await launchApp({ services });
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  expect(services.hideSplashScreen).toHaveBeenCalled();

  services.keyValueStore.readError = null;
  await press('Retry');

  expect(screen.getByText('Kitchen renovation')).toBeOnTheScreen();
});

test('data from a newer release asks for an update', async () => {
  await launchApp({ services: createServices({ schemaVersion: 2 }) });
  expect(screen.getByText('Update Nidan to continue')).toBeOnTheScreen();
});

test('damaged data opens the valid projects with a notice', async () => {
  await launchApp({ services: createServices({ 'tasks:1': '[{"id"', 'tasks:2': [null] }) });
  expect(screen.getByText('Kitchen renovation')).toBeOnTheScreen();
  expect(screen.getByText(/^2 damaged items could not be opened/)).toBeOnTheScreen();
});

describe('an error inside a component', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  function launchWithError(services) {
    jest.spyOn(AppState, 'addEventListener').mockImplementationOnce(() => {
      throw new Error('Injected failure of AppState.addEventListener');
    });
    return launchApp({ services });
  }

  test('hides the splash screen', async () => {
    const services = await launchWithError(createServices());
    expect(services.hideSplashScreen).toHaveBeenCalled();
  });

  test("shows a screen in the user's language", async () => {
    await launchWithError(createServices({ settings: { language: 'ja' } }));
    expect(screen.getByText('問題が発生しました')).toBeOnTheScreen();
  });

  test('is left with Retry', async () => {
    await launchWithError(createServices());
    await press('Retry');
    expect(screen.getByText('Kitchen renovation')).toBeOnTheScreen();
  });
});
