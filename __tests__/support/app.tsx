import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { App } from '@/App';

import { createEntries } from './plans';
import { createFakeServices } from '../fakes/services';

export const TABLET = { width: 1194, height: 834 };
export const TABLET_PORTRAIT = { width: 834, height: 1194 };
export const PHONE = { width: 390, height: 844 };
export const PHONE_LANDSCAPE = { width: 844, height: 390 };

/** Runs pending promises, and the timers that are due within `milliseconds`. */
export function advanceTime(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setWindowSize(size) {
  const dimensions = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Renders the whole app under fake timers. `now` is a local time. */
export async function launchApp({ services = createFakeServices(), size = TABLET, now = '2026-05-01T09:00' } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  setWindowSize(size);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  render(<App services={services} />);
  await advanceTime();
}

/** On iOS, tabs and menu items have the button role. */
export function getControl(name, role = 'button') {
  return screen.getByRole(Platform.OS === 'ios' && ['tab', 'menuitem'].includes(role) ? 'button' : role, { name });
}

/** `target` is an element, or the accessible name of a control with `role`. */
export async function press(target, role = 'button') {
  const isName = typeof target === 'string' || target instanceof RegExp;
  fireEvent.press(isName ? getControl(target, role) : target);
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

/** Calls every AppState listener that has not been removed. */
export async function setAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => activeCalls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}

/** Launches the app with `plan` stored, and opens its project on the List tab. */
export async function launchProject(plan, { settings, attachments, ...launchOptions } = {}) {
  const services = createFakeServices({ entries: createEntries([plan], { settings, attachments }) });
  await launchApp({ services, ...launchOptions });
  await press(screen.getByTestId(`project-card-${plan.project.id}`));
  return services;
}

/** Opens a task's detail from its row in the List tab or the Agenda. */
export function openTask(taskId) {
  return press(within(screen.getByTestId(`task-row-${taskId}`)).getByRole('button', { name: /, / }));
}

export function getDetail() {
  return within(screen.getByTestId('task-detail'));
}

/** Returns the ids of the mounted task rows, from top to bottom. */
export function listRowIds() {
  return screen.queryAllByTestId(/^task-row-/).map((row) => row.props.testID.replace('task-row-', ''));
}
