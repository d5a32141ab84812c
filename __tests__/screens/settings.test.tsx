import { fireEvent, screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { advanceTime, enterText, launchApp, press, restartApp } from '../support/app';
import { createEntries, createPlan } from '../support/plans';
import { createPdfRecord, createServicesWith, readValue } from '../support/storage';
import { readStoredRecords } from '../support/store';

const CONFIRMATION_LABEL = 'Type “delete” to confirm';
const plan = createPlan([{ title: 'Design' }]);
const attachments = [1024 ** 2, 512 * 1024].map((sizeBytes) => createPdfRecord(plan.ids.Design, { sizeBytes }));

async function launchSettings() {
  const localUris = attachments.map((attachment) => attachment.localUri);
  const services = await launchApp({ services: createServicesWith(createEntries([plan], { attachments }), localUris) });
  await press('Settings');
  return services;
}

async function launchConfirmation() {
  const services = await launchSettings();
  await press('Delete all data');
  return services;
}

test('shows the attachment storage, the privacy statement and the version', async () => {
  await launchSettings();
  expect(screen.getByText('1.5 MB')).toBeOnTheScreen();
  expect(screen.getByText('2 files')).toBeOnTheScreen();
  expect(screen.getByText('All data stays on this device.')).toBeOnTheScreen();
  expect(screen.getByText(`Nidan version ${version}`)).toBeOnTheScreen();
});

test('choosing a language translates the screen and stores the choice', async () => {
  const services = await launchSettings();
  await press('日本語', 'radio');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
  expect(readValue(services, 'settings').language).toBe('ja');
});

test('the holiday switch is stored', async () => {
  const services = await launchSettings();
  await press('Show Japanese holidays', 'switch');
  expect(screen.getByRole('switch', { name: 'Show Japanese holidays' })).toBeChecked();
  expect(readValue(services, 'settings').showJapaneseHolidays).toBe(true);
});

describe('Delete all data', () => {
  test('is enabled only by the confirmation word, in any case or width', async () => {
    await launchConfirmation();
    const enablingTexts = [];
    for (const text of ['', 'delet', '削除', 'delete all', 'DELETE', ' ｄｅｌｅｔｅ\u3000']) {
      await enterText(CONFIRMATION_LABEL, text);
      if (screen.queryByRole('button', { name: 'Delete', disabled: false })) enablingTexts.push(text);
    }
    expect(enablingTexts).toEqual(['DELETE', ' ｄｅｌｅｔｅ\u3000']);
  });

  test('deletes nothing when cancelled', async () => {
    const services = await launchConfirmation();
    await enterText(CONFIRMATION_LABEL, 'delete');
    await press('Cancel');
    expect(readStoredRecords(services, 'projects')).toHaveLength(1);
  });

  test('removes every project and file', async () => {
    const services = await launchConfirmation();
    await enterText(CONFIRMATION_LABEL, 'delete');
    await press('Delete');

    expect(screen.getByText('All data was deleted')).toBeOnTheScreen();
    expect(screen.getByText('0 KB')).toBeOnTheScreen();
    expect(await services.fileStore.listFiles()).toEqual([]);
    await press('Back');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  test('acts once on a double tap', async () => {
    const services = await launchConfirmation();
    const clear = jest.spyOn(services.keyValueStore, 'clear');
    await enterText(CONFIRMATION_LABEL, 'delete');
    const deleteButton = screen.getByRole('button', { name: 'Delete' });
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);
    await advanceTime();
    expect(clear).toHaveBeenCalledTimes(1);
  });

  test('keeps the dialog and the data if storage fails', async () => {
    const services = await launchConfirmation();
    services.keyValueStore.writeError = DISK_FULL_ERROR;
    await enterText(CONFIRMATION_LABEL, 'delete');
    await press('Delete');

    expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();
    expect(screen.getByLabelText(CONFIRMATION_LABEL)).toBeOnTheScreen();
    expect(readStoredRecords(services, 'projects')).toHaveLength(1);
  });

  test('keeps Japanese on an English device, also after a restart', async () => {
    const services = await launchSettings();
    await press('日本語', 'radio');
    await press('すべてのデータを削除');
    await enterText('確認のため「削除」と入力してください', '削除');
    await press('削除');
    expect(screen.getByText('すべてのデータを削除しました')).toBeOnTheScreen();

    await restartApp(services);

    expect(screen.getByRole('button', { name: '設定' })).toBeOnTheScreen();
  });
});
