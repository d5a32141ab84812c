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

function getDemolitionBar(app) {
  return app.page.getByTestId(/^gantt-bar-/).filter({ hasText: /Demolition|解体工事/ });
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
  async 'gantt-moved-bar'(app) {
    await openSampleChart(app);
    const from = await getCenter(getDemolitionBar(app));
    const touchscreen = await createTouchscreen(app.page);
    await touchscreen.drag(from, { x: from.x + 72, y: from.y }, { holdMs: 700 });
    await app.page.getByRole('button', { name: app.strings.common.undo }).waitFor();
  },
};
