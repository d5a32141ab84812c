import { toIsoDate } from '@/domain/dates';

const SHIFT_SCOPES = ['task', 'taskAndLater', 'project'];

const selectItem = (items, index) => items[index % items.length];
const selectParent = ({ tasks }, projectId, index) =>
  selectItem(
    tasks.filter((task) => task.projectId === projectId && task.parentId === null),
    index,
  );
const listTaskAndSubtasks = ({ tasks }, { id }) => tasks.filter((task) => task.id === id || task.parentId === id);
const listProjectTasks = ({ tasks }, { id }) => tasks.filter((task) => task.projectId === id);
const includeAttachments = ({ attachments }, tasks) => [
  ...tasks,
  ...attachments.filter((attachment) => tasks.some((task) => task.id === attachment.taskId)),
];

/**
 * One command for each action of the store, and one for the buttons of a toast.
 *
 * - `target` names the collection from which the step selects a record. The step is skipped if it is empty.
 * - `createArguments(record, step, model)` returns the action's arguments.
 * - `listRemoved` and `countAdded` take the same parameters and predict the effect of a commit. The default is none.
 * - `mayBeRejected` is set if the rules can refuse the random arguments. Every other command must succeed without a fault.
 */
export const COMMANDS = {
  load: { weight: 1 },
  unload: { weight: 1 },
  refreshToday: { weight: 1 },
  showToast: { weight: 1, createArguments: () => [{ message: () => 'Saved' }] },
  dismissToast: { weight: 1 },
  deleteAllData: {
    weight: 1,
    listRemoved: (_record, _step, model) => [...model.projects, ...model.tasks, ...model.attachments],
  },

  updateSettings: { createArguments: (_record, { flag }) => [{ ganttScale: flag ? 'week' : 'day' }] },
  toggleLanguage: {},
  toggleTaskExpanded: { target: 'tasks', createArguments: (task) => [task.id] },
  setTasksExpanded: { createArguments: (_record, { flag }, { tasks }) => [tasks.map((task) => task.id), flag] },
  setChartRowsCollapsed: { weight: 1, target: 'tasks', createArguments: (task, { flag }) => [[task.id], flag] },

  createProject: { createArguments: () => [{ name: 'Garden' }], countAdded: () => 1 },
  updateProject: {
    target: 'projects',
    createArguments: (project, { fields }) => [project.id, { name: '庭', description: fields.title }],
  },
  deleteProject: {
    weight: 1,
    target: 'projects',
    createArguments: (project) => [project.id],
    listRemoved: (project, _step, model) => [project, ...includeAttachments(model, listProjectTasks(model, project))],
  },
  duplicateProject: {
    target: 'projects',
    mayBeRejected: true,
    createArguments: (project, { flag, day }) => [
      project.id,
      { name: 'Copy', startDate: flag ? toIsoDate(day) : null },
    ],
    countAdded: (project, _step, model) => 1 + listProjectTasks(model, project).length,
  },

  addTask: {
    weight: 8,
    target: 'projects',
    createArguments(project, { fields, flag, otherIndex }, model) {
      const parent = flag ? selectParent(model, project.id, otherIndex) : null;
      return [{ ...fields, projectId: project.id, parentId: parent?.id ?? null }];
    },
    countAdded: () => 1,
  },
  addOutline: {
    weight: 4,
    target: 'projects',
    createArguments: (project, { fields, count }) => [
      project.id,
      Array.from({ length: count }, (_, depth) => ({ lineNumber: depth + 1, depth, fields })),
    ],
    countAdded: (_project, { count }) => count,
  },
  updateTask: { weight: 8, target: 'tasks', createArguments: (task, { fields }) => [task.id, fields] },
  cycleTaskStatus: { weight: 4, target: 'tasks', createArguments: (task) => [task.id] },
  reorderTask: { weight: 4, target: 'tasks', createArguments: (task, { otherIndex }) => [task.id, otherIndex % 3] },
  reorderTaskBy: { target: 'tasks', createArguments: (task, { flag }) => [task.id, flag ? 1 : -1] },
  deleteTask: {
    weight: 4,
    target: 'tasks',
    createArguments: (task) => [task.id],
    listRemoved: (task, _step, model) => includeAttachments(model, listTaskAndSubtasks(model, task)),
  },
  duplicateTask: {
    target: 'tasks',
    createArguments: (task) => [task.id],
    countAdded: (task, _step, model) => listTaskAndSubtasks(model, task).length,
  },
  // Any task can be drawn as the new parent, so this also tries a third level and another project.
  moveTaskToParent: {
    weight: 6,
    target: 'tasks',
    mayBeRejected: true,
    createArguments: (task, { otherIndex }, { tasks }) => [
      task.id,
      selectItem(tasks, otherIndex).id,
      [undefined, 0, 1][otherIndex % 3],
    ],
  },
  makeParentTask: { weight: 4, target: 'tasks', createArguments: (task) => [task.id] },

  moveTaskDates: { target: 'tasks', mayBeRejected: true, createArguments: (task, { dayCount }) => [task.id, dayCount] },
  setTaskRange: {
    target: 'tasks',
    mayBeRejected: true,
    createArguments: (task, { day, count }) => [task.id, { startDay: day, endDay: day + count }],
  },
  shiftDates: {
    target: 'tasks',
    mayBeRejected: true,
    createArguments: ({ id, projectId }, { otherIndex, dayCount, flag }) => [
      { projectId, taskId: id, scope: selectItem(SHIFT_SCOPES, otherIndex), dayCount, includesCompleted: flag },
    ],
  },

  importAttachments: {
    weight: 10,
    target: 'tasks',
    mayBeRejected: true,
    createArguments: (task, { flag }) => [{ taskId: task.id, kind: flag ? 'image' : 'pdf' }],
    countAdded: (_task, { count }) => count,
  },
  removeAttachment: {
    weight: 4,
    target: 'attachments',
    createArguments: (attachment) => [attachment.id],
    listRemoved: (attachment) => [attachment],
  },

  runToastAction: { weight: 12, mayBeRejected: true, createArguments: (_record, { index }) => [index] },
};

/** Returns the call that `step` makes in the state `model` and its predicted effect, or null if it has no target. */
export function planCall(step, model) {
  const { target, createArguments, listRemoved, countAdded, mayBeRejected = false } = COMMANDS[step.commandName];
  const record = target && selectItem(model[target], step.index);
  if (target && !record) return null;
  return {
    args: createArguments?.(record, step, model) ?? [],
    removedIds: (listRemoved?.(record, step, model) ?? []).map(({ id }) => id),
    addedCount: countAdded?.(record, step, model) ?? 0,
    mayBeRejected,
  };
}
