import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, launchProject, press, setWindowSize } from './app';
import { readStoredTask } from './store';

export const DAY_WIDTH = 36;
export const ROW_HEIGHT = 44;
const PROJECT_HEADER_HEIGHT = 90;
const TOUCHES_MOVE_EVENT_TYPE = 2;

/** What the native scroll views would report. */
const scrollOffset = { x: 0, y: 0 };

export function readDates(services, title) {
  const { startDate, endDate } = readStoredTask(services, title);
  return [startDate, endDate];
}

export function getChart() {
  return within(screen.getByTestId('gantt-chart'));
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

function emitScroll(isHorizontal) {
  const scrollView = screen.queryByTestId(isHorizontal ? 'gantt-timeline' : 'gantt-rows');
  const nativeEvent = { contentOffset: { ...scrollOffset }, layoutMeasurement: Dimensions.get('window') };
  if (scrollView) fireEvent.scroll(scrollView, { nativeEvent });
}

/** Makes the mocked `scrollTo` of the chart's scroll views move them and emit a scroll event, as the native ones do. */
export function emulateScrollViews() {
  Object.assign(scrollOffset, { x: 0, y: 0 });
  ScrollView.prototype.scrollTo.mockImplementation(function ({ x = scrollOffset.x, y = scrollOffset.y }) {
    if (!this.props.testID?.startsWith('gantt-')) return;
    Object.assign(scrollOffset, { x, y });
    setTimeout(() => emitScroll(this.props.horizontal));
  });
}

export async function layOutChart() {
  const layout = { height: Dimensions.get('window').height - PROJECT_HEADER_HEIGHT };
  fireEvent(screen.getByTestId('gantt-chart'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}

/** Opens the Gantt tab of the open project. */
export async function openChart() {
  emulateScrollViews();
  await press(screen.getByTestId('tab-gantt'));
  await layOutChart();
}

export async function launchChart(plan, options) {
  const services = await launchProject(plan, options);
  await openChart();
  return services;
}

export async function rotateChart(size) {
  setWindowSize(size);
  await layOutChart();
}

export function selectScale(scale) {
  return press(screen.getByTestId(`gantt-scale-${scale}`));
}

export async function scrollChartBy({ x = 0, y = 0 }) {
  scrollOffset.x += x;
  scrollOffset.y += y;
  emitScroll(true);
  emitScroll(false);
  await advanceTime();
}

export function getTitleWidth() {
  return getStyle(screen.getByTestId('gantt-timeline')).left;
}

export function getViewportWidth() {
  return getStyle(screen.getByTestId('gantt-chart')).width - getTitleWidth();
}

/** Returns the nearest ancestor, or `element` itself, that is positioned by `left`. */
function findPositionedElement(element) {
  const isPositioned = typeof element.type === 'string' && getStyle(element)?.left !== undefined;
  return isPositioned ? element : findPositionedElement(element.parent);
}

/** Returns the box of a bar, a grid line or a header cell, relative to the timeline's viewport. */
export function getBox(element) {
  const { left, top = 0, width } = getStyle(findPositionedElement(element));
  const { marginLeft = 0, width: ownWidth = width } = getStyle(element);
  return { left: left + marginLeft - scrollOffset.x, top: top - scrollOffset.y, width: ownWidth };
}

export function getBarBox(id) {
  return getBox(screen.getByTestId(`gantt-bar-${id}`));
}

export function getTodayX() {
  const { left, width } = getBox(screen.getByTestId('gantt-today-line'));
  return left + width / 2;
}

export function getHeaderText(text) {
  return getChart().getByText(text, { includeHiddenElements: true });
}

async function emitGestureEvent(testId, eventName, event) {
  const { handlerTag } = getByGestureTestId(testId);
  act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
  await advanceTime(1);
}

/** Activates a gesture and keeps it active, which `fireGestureHandler` cannot do. */
async function startGesture(testId, startEvent) {
  const changeState = (oldState, state) =>
    emitGestureEvent(testId, 'onGestureHandlerStateChange', { ...startEvent, oldState, state });
  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    update: (event) => emitGestureEvent(testId, 'onGestureHandlerEvent', { state: State.ACTIVE, ...event }),
    finish: (state) => changeState(State.ACTIVE, state).then(() => advanceTime()),
  };
}

async function startPan(testId, point) {
  const { update, finish } = await startGesture(testId, point);
  return {
    moveBy: (translationX) => update({ translationX }),
    drop: () => finish(State.END),
    cancel: () => finish(State.CANCELLED),
  };
}

/** `x` and `y` are relative to the timeline's viewport. */
export function longPressAt(x, y) {
  return startPan('gantt-lift', { x: getTitleWidth() + x, y });
}

export function liftBar(id) {
  const { left, top, width } = getBarBox(id);
  return longPressAt(left + width / 2, top + ROW_HEIGHT / 2);
}

export async function dragBar(id, distance) {
  const finger = await liftBar(id);
  await finger.moveBy(distance);
  await finger.drop();
}

/** `mode` is `resizeStart` or `resizeEnd`. */
export async function dragHandle(mode, distance) {
  const finger = await startPan(`gantt-${mode}`, { x: 22, y: 22 });
  await finger.moveBy(distance);
  await finger.drop();
}

/** `x` is the point between the fingers, relative to the timeline's viewport. */
export async function pinchAt(x, ...scales) {
  const { update, finish } = await startGesture('gantt-pinch', {});
  const allTouches = [-50, 50].map((offset) => ({ x: getTitleWidth() + x + offset }));
  await update({ eventType: TOUCHES_MOVE_EVENT_TYPE, allTouches });
  for (const scale of scales) await update({ scale });
  await finish(State.END);
}
