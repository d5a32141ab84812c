import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { advanceTime, enterText, launchProject, listRowIds, PHONE, press, TABLET } from '../support/app';
import { createPlan } from '../support/plans';
import { readStoredRecords, readStoredTask } from '../support/store';

async function pasteOutline(text, launchOptions = {}) {
  const services = await launchProject(createPlan([{ title: 'Existing' }]), launchOptions);
  await press('Project menu');
  await press('Paste outline', 'menuitem');
  await enterText('Outline', text);
  return services;
}

test('a note is added after the existing tasks, expanded, in one write', async () => {
  const services = await pasteOutline('Design\n  - Measure\n  - Sketch\nBuild');
  await press('Add 4 tasks');

  const expectedTitles = ['Existing', 'Design', 'Measure', 'Sketch', 'Build'];
  expect(listRowIds()).toEqual(expectedTitles.map((title) => readStoredTask(services, title).id));
  expect(services.keyValueStore.writes).toHaveLength(1);
});

test('the preview shows the dates and status that a parent will derive', async () => {
  await pasteOutline('Design\tMeasure\t2026/6/1\t2026/6/3\tDone\n\tSketch\t2026/6/5\t2026/6/9', { size: PHONE });
  expect(screen.getByLabelText('Design, In Progress, Jun 1 – Jun 9, 2026')).toBeOnTheScreen();
});

test('the preview says what is left out', async () => {
  await pasteOutline('Kitchen plan\nTask\tOwner\tDue\nOrder\tSam\t2026-06-01');
  expect(screen.getByText(/Not added: line 1\.\sNot used: column “Owner”\./)).toBeOnTheScreen();
});

test('an error names its line and cause', async () => {
  await pasteOutline('Order\t2026-06-01\nBuild\t03/04/2026');
  expect(screen.getByText('Line 2: 03/04/2026')).toBeOnTheScreen();
  expect(screen.getByText(/could be either way round/)).toBeOnTheScreen();
});

test('an error disables the button until it is fixed', async () => {
  await pasteOutline('Order\t2026-06-01\nBuild\t03/04/2026');
  expect(screen.getByTestId('outline-submit')).toBeDisabled();

  await enterText('Outline', 'Order\t2026-06-01\nBuild\t2026-04-03');
  expect(screen.getByTestId('outline-submit')).toBeEnabled();
});

test('one tap gives dates their year, across New Year', async () => {
  const services = await pasteOutline('Order\t12月21日\t1月8日');
  await press('Dec 21, 2026', 'radio');
  expect(screen.getByText('All tasks: Dec 21, 2026 – Jan 8, 2027')).toBeOnTheScreen();

  await press('Add 1 task');
  expect(readStoredTask(services, 'Order')).toMatchObject({ startDate: '2026-12-21', endDate: '2027-01-08' });
});

test('an answer does not apply to a question about another cell', async () => {
  await pasteOutline('Order\t6/1');
  await press('Jun 1, 2026', 'radio');
  await enterText('Outline', 'Order\t1/6\t1/9');
  expect(screen.getByText('Choose a date to continue')).toBeOnTheScreen();
});

test('the title of a sheet is added only on request', async () => {
  const services = await pasteOutline('Kitchen plan\nOrder\t2026-06-01\nBuild\t2026-06-08');
  expect(screen.getByRole('button', { name: 'Add 2 tasks' })).toBeOnTheScreen();

  await press('Add it as a task', 'switch');
  await press('Add 3 tasks');
  expect(readStoredTask(services, 'Kitchen plan')).toBeDefined();
});

test.each([
  ['a tablet', true, TABLET],
  ['a phone', false, PHONE],
])('on %s, autoFocus of the field is %s', async (_name, expected, size) => {
  await pasteOutline('', { size });
  expect(screen.getByTestId('outline-input').props.autoFocus).toBe(expected);
});

test.each([
  ['a paste dismisses', 'Design\nBuild\nPaint', 1],
  ['a typed line break does not dismiss', 'Design\n', 0],
])('on a phone, %s the keyboard', async (_name, text, callCount) => {
  await pasteOutline('Design', { size: PHONE });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await enterText('Outline', text);
  expect(dismissKeyboard).toHaveBeenCalledTimes(callCount);
});

test('a tap on an error selects its text in the field', async () => {
  await pasteOutline('Order\t2026-06-01\r\nBuild\t03/04/2026');
  await press(/^Line 2/);
  expect(screen.getByTestId('outline-input').props.selection).toEqual({ start: 24, end: 34 });
});

test('an edit releases the selection of an error', async () => {
  await pasteOutline('Order\t2026-06-01\r\nBuild\t03/04/2026');
  await press(/^Line 2/);
  await enterText('Outline', 'Order\t2026-06-01\r\nBuild\t2');
  expect(screen.getByTestId('outline-input').props.selection).toBeUndefined();
});

test('the preview of 2,000 lines mounts only its first rows', async () => {
  await pasteOutline('Paint\n'.repeat(2_000));
  expect(screen.getByRole('button', { name: 'Add 2,000 tasks' })).toBeEnabled();
  expect(screen.getAllByText('Paint').length).toBeLessThan(100);
});

test('an edit to a long text is previewed after a pause', async () => {
  await pasteOutline('Paint\n'.repeat(1_000));
  await enterText('Outline', 'Paint\n'.repeat(1_001));
  expect(screen.getByRole('button', { name: 'Add 1,000 tasks' })).toBeOnTheScreen();

  await advanceTime(400);
  expect(screen.getByRole('button', { name: 'Add 1,001 tasks' })).toBeOnTheScreen();
});

test('text past the line limit names the limit', async () => {
  await pasteOutline('Paint\n'.repeat(2_001));
  expect(screen.getByText('Paste up to 2,000 lines at a time.')).toBeOnTheScreen();
});

test('closing with text asks first', async () => {
  await pasteOutline('Design');
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByRole('button', { name: 'Add 1 task' })).toBeOnTheScreen();
});

test('after a full disk, the same text can be added', async () => {
  const services = await pasteOutline('Design');
  services.keyValueStore.writeError = DISK_FULL_ERROR;
  await press('Add 1 task');
  expect(screen.getByText('Not enough storage space')).toBeOnTheScreen();

  services.keyValueStore.writeError = null;
  await press('Add 1 task');
  expect(readStoredRecords(services, 'tasks')).toHaveLength(2);
});

test('the empty list offers the dialog, in Japanese', async () => {
  const services = await launchProject(createPlan(), { settings: { language: 'ja' } });
  await press('貼り付けて一括追加');
  await enterText('アウトライン', '設計\n　採寸');
  await press('2件を追加');
  expect(readStoredTask(services, '採寸').parentId).toBe(readStoredTask(services, '設計').id);
});
