import * as fc from 'fast-check';

import { countDays, toDayRange } from '@/domain/dates';
import { summarizeProject } from '@/domain/project-summary';
import { getTaskTree } from '@/domain/records';
import { previewShift } from '@/domain/shift';

import { planArbitrary, PROPERTY_OPTIONS } from '../support/plan-arbitraries';
import { loadStoreWithPlans, readStoredRecords } from '../support/store';

const optionsArbitrary = fc.record({
  scope: fc.constantFrom('task', 'taskAndLater', 'project'),
  dayCount: fc.integer({ min: -400, max: 400 }),
  includesCompleted: fc.boolean(),
});

/** Runs `check` after a random shift of a random plan. */
function assertAfterShift(check) {
  const property = fc.asyncProperty(planArbitrary, optionsArbitrary, fc.nat(), async (plan, options, taskIndex) => {
    const app = await loadStoreWithPlans(plan);
    const request = { ...options, projectId: plan.project.id, taskId: plan.tasks[taskIndex % plan.tasks.length].id };
    const preview = previewShift(app.getState().records, request);
    const commit = await app.actions.shiftDates(request);
    await check({ app, plan, preview, commit, readTasks: () => readStoredRecords(app.services, 'tasks') });
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

function mapById(tasks, getValue) {
  return Object.fromEntries(tasks.map((task) => [task.id, getValue(task)]));
}

test('a shift keeps every duration and sets no missing date', () =>
  assertAfterShift(({ plan, readTasks }) => {
    const getShape = (task) => [
      task.startDate === null,
      task.endDate === null,
      toDayRange(task) && countDays(toDayRange(task)),
    ];
    expect(mapById(readTasks(), getShape)).toEqual(mapById(plan.tasks, getShape));
  }));

test('a shift and its undo restore the dates', () =>
  assertAfterShift(async ({ app, plan, readTasks }) => {
    await app.getState().toast?.actions.at(-1).run();
    const getDates = (task) => [task.startDate, task.endDate];
    expect(mapById(readTasks(), getDates)).toEqual(mapById(plan.tasks, getDates));
  }));

test('the preview gives the project range that the shift produces', () =>
  assertAfterShift(({ plan, preview, commit }) => {
    expect(summarizeProject(getTaskTree(commit.records, plan.project.id)).range).toEqual(preview.projectRange);
  }));

test('after any moves and resizes, no end precedes its start', () => {
  const stepArbitrary = fc.tuple(fc.nat(), fc.boolean(), fc.integer({ min: -30, max: 30 }));
  const property = fc.asyncProperty(planArbitrary, fc.array(stepArbitrary), async (plan, steps) => {
    const { actions, services } = await loadStoreWithPlans(plan);
    const leafTasks = plan.tasks.filter((task) => !plan.tasks.some(({ parentId }) => parentId === task.id));
    for (const [index, isMove, dayCount] of steps) {
      if (isMove) await actions.moveTaskDates(plan.tasks[index % plan.tasks.length].id, dayCount);
      else await actions.setTaskRange(leafTasks[index % leafTasks.length].id, { startDay: 0, endDay: dayCount });
    }
    const reversedTasks = readStoredRecords(services, 'tasks').filter(
      ({ startDate, endDate }) => startDate && endDate && endDate < startDate,
    );
    expect(reversedTasks).toEqual([]);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});
