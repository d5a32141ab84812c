import type { ChangeSet } from './change-set';
import {
  type DayRange,
  type EpochDay,
  MAX_DAY,
  mergeRanges,
  MIN_DAY,
  type TaskDates,
  toEpochDay,
  toIsoDate,
} from './dates';
import { getTaskNode, getTaskTree, type Records } from './records';
import { RuleError } from './rule-error';
import { updateTask } from './task-rules';
import { isUnfinished, flattenTree, type TaskNode, type TaskTree } from './task-tree';

/** `taskAndLater` is the task and every task that starts on or after its first day. */
export type ShiftScope = 'task' | 'taskAndLater' | 'project';

export interface ShiftRequest {
  projectId: string;
  /** Without it, every scope covers the whole project. */
  taskId?: string;
  scope: ShiftScope;
  /** Negative for earlier dates. */
  dayCount: number;
  includesCompleted: boolean;
}

export interface ShiftPreview {
  taskCount: number;
  /** The number of tasks in the scope that stay because they are Completed. */
  skippedCount: number;
  /** The project's range after the shift. */
  projectRange: DayRange | null;
  /** The range of the request's task after the shift. */
  taskRange: DayRange | null;
}

type DatedNode = TaskNode & { range: DayRange };

/** Lists the tasks whose own dates are in effect. A parent with a dated subtask is not one of them. */
function listDatedNodes(tree: TaskTree): DatedNode[] {
  return flattenTree(tree).filter((node): node is DatedNode => node.range !== null && !node.hasDerivedRange);
}

function listNodesFrom(tree: TaskTree, firstDay: EpochDay): DatedNode[] {
  return listDatedNodes(tree).filter((node) => node.range.startDay >= firstDay);
}

function listNodesInScope(records: Records, { projectId, taskId, scope }: ShiftRequest): DatedNode[] {
  const tree = getTaskTree(records, projectId);
  if (scope === 'project' || taskId === undefined) return listDatedNodes(tree);
  const node = getTaskNode(records, taskId);
  if (scope === 'task') return listDatedNodes([node]);
  return node.range ? listNodesFrom(tree, node.range.startDay) : [];
}

function listNodesToShift(records: Records, request: ShiftRequest): DatedNode[] {
  return listNodesInScope(records, request).filter((node) => request.includesCompleted || isUnfinished(node));
}

export function shiftRange({ startDay, endDay }: DayRange, dayCount: number): DayRange {
  return { startDay: startDay + dayCount, endDay: endDay + dayCount };
}

export function isWithinDateLimits({ startDay, endDay }: DayRange): boolean {
  return startDay >= MIN_DAY && endDay <= MAX_DAY;
}

/** A date that is not set stays unset. */
export function shiftTaskDates({ startDate, endDate }: TaskDates, dayCount: number): TaskDates {
  const shiftDate = (date: string | null): string | null => date && toIsoDate(toEpochDay(date) + dayCount);
  return { startDate: shiftDate(startDate), endDate: shiftDate(endDate) };
}

export function shiftNodes(nodes: readonly TaskNode[], dayCount: number): ChangeSet {
  if (dayCount === 0) return {};
  return { tasks: { put: nodes.map(({ task }) => ({ ...task, ...shiftTaskDates(task, dayCount) })) } };
}

export function shiftDates(records: Records, request: ShiftRequest): ChangeSet {
  return shiftNodes(listNodesToShift(records, request), request.dayCount);
}

export function previewShift(records: Records, request: ShiftRequest): ShiftPreview {
  const shiftedNodes = new Set(listNodesToShift(records, request));
  const getRangeAfterShift = (nodes: readonly TaskNode[]): DayRange | null =>
    mergeRanges(
      listDatedNodes(nodes).map((node) =>
        shiftedNodes.has(node) ? shiftRange(node.range, request.dayCount) : node.range,
      ),
    );
  return {
    taskCount: shiftedNodes.size,
    skippedCount: listNodesInScope(records, request).length - shiftedNodes.size,
    projectRange: getRangeAfterShift(getTaskTree(records, request.projectId)),
    taskRange: request.taskId === undefined ? null : getRangeAfterShift([getTaskNode(records, request.taskId)]),
  };
}

/** Moves a bar: the task's own dates whatever its status, or its unfinished subtasks if its dates follow them. */
export function moveTaskDates(records: Records, taskId: string, dayCount: number): ChangeSet {
  const node = getTaskNode(records, taskId);
  const datedNodes = listDatedNodes([node]);
  return shiftNodes(node.hasDerivedRange ? datedNodes.filter(isUnfinished) : datedNodes, dayCount);
}

/** Gives a task both dates. Scheduling or resizing a parent whose dates follow its subtasks is an error. */
export function setTaskRange(records: Records, taskId: string, range: DayRange): ChangeSet {
  const node = getTaskNode(records, taskId);
  if (node.hasDerivedRange) throw new RuleError('invalidChange', `The range of task ${taskId} is derived`);
  if (node.range?.startDay === range.startDay && node.range.endDay === range.endDay) return {};
  return updateTask(records, taskId, { startDate: toIsoDate(range.startDay), endDate: toIsoDate(range.endDay) });
}

/** Lists the unfinished tasks that start on or after `firstDay`, other than `taskId` and its subtasks. */
export function listLaterNodes(records: Records, taskId: string, firstDay: EpochDay): TaskNode[] {
  const tree = getTaskTree(records, getTaskNode(records, taskId).task.projectId);
  return listNodesFrom(tree, firstDay)
    .filter(isUnfinished)
    .filter(({ task }) => task.id !== taskId && task.parentId !== taskId);
}
