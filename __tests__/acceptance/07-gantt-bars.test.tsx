import { TABLET, TABLET_PORTRAIT } from '../support/app';
import { DAY_WIDTH, getBarBox, getViewportWidth, launchChart, rotateChart } from '../support/gantt';
import { createPlan } from '../support/plans';

const plan = createPlan([
  {
    title: 'Design',
    subtasks: [
      { title: 'Sketch', startDate: '2026-06-01', endDate: '2026-06-03' },
      { title: 'Review', startDate: '2026-06-05', endDate: '2026-06-09' },
    ],
  },
]);

test('subtasks have bars of 3 and 5 days, and the parent bar spans both', async () => {
  await launchChart(plan, { size: TABLET_PORTRAIT });

  const { left } = getBarBox(plan.ids.Sketch);
  expect(getBarBox(plan.ids.Sketch).width).toBe(3 * DAY_WIDTH);
  expect(getBarBox(plan.ids.Review)).toMatchObject({ left: left + 4 * DAY_WIDTH, width: 5 * DAY_WIDTH });
  expect(getBarBox(plan.ids.Design)).toMatchObject({ left, width: 9 * DAY_WIDTH });
});

test('rotating to landscape widens the timeline', async () => {
  await launchChart(plan, { size: TABLET_PORTRAIT });
  const portraitWidth = getViewportWidth();

  await rotateChart(TABLET);

  expect(getViewportWidth()).toBe(portraitWidth + TABLET.width - TABLET_PORTRAIT.width);
});
