import { createEntries } from '../../__tests__/support/plans';
import { createTouchscreen, getCenter } from '../support/preview';

async function openChart(app, scale = 'day') {
  await app.page.getByTestId('tab-gantt').click();
  if (scale !== 'day') await app.page.getByTestId(`gantt-scale-${scale}`).click();
}

async function openSampleChart(app, scale) {
  await app.openSampleProject();
  await openChart(app, scale);
}

/** Drags a bar of the sample project two days to the right, and leaves the finger down. */
async function dragSampleBar(app) {
  await openSampleChart(app);
  const from = await getCenter(app.page.getByTestId(/^gantt-bar-/).filter({ hasText: /Demolition|解体工事/ }));
  const touchscreen = await createTouchscreen(app.page);
  await touchscreen.start(from);
  await app.page.getByTestId('gantt-lifted-bar').waitFor();
  await touchscreen.move({ x: from.x + 72, y: from.y });
  await app.page.getByText('+2').waitFor();
  return touchscreen;
}

export const GANTT_SCENES = {
  'gantt-day': (app) => openSampleChart(app),
  'gantt-week': (app) => openSampleChart(app, 'week'),
  'gantt-fit': (app) => openSampleChart(app, 'fit'),
  async 'gantt-empty'(app) {
    await app.openPlan([]);
    await openChart(app);
  },
  async 'gantt-unscheduled'(app) {
    await app.openPlan([{ title: 'Flights', subtasks: [{ title: 'Compare fares' }] }, { title: '宿の予約' }]);
    await openChart(app);
  },
  async 'gantt-long-text'(app) {
    await app.launch({ entries: createEntries([app.createLongPlan()]) });
    await app.openFirstProject();
    await openChart(app);
  },
  async 'gantt-detail'(app) {
    await app.openSampleTask();
    await openChart(app);
  },
  // A resized window cancels the drag, so the other sizes show the selected bar with its handles.
  'gantt-dragged-bar': dragSampleBar,
  async 'gantt-moved-bar'(app) {
    const touchscreen = await dragSampleBar(app);
    await touchscreen.end();
    await app.page.getByRole('button', { name: app.strings.common.undo }).waitFor();
  },
};
