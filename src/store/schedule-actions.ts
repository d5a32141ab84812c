import type { DayRange } from '@/domain/dates';
import { getTaskNode } from '@/domain/records';
import { listLaterNodes, moveTaskDates, setTaskRange, shiftDates, shiftNodes, type ShiftRequest } from '@/domain/shift';

import type { Commit, Rule } from './commit-changes';
import type { ToastAction } from './state';
import type { StoreContext } from './store-context';
import { commitWithUndo } from './undo';

export interface ScheduleActions {
  /** A drag on the chart. `dayCount` is negative for earlier dates. */
  moveTaskDates(taskId: string, dayCount: number): Promise<Commit | null>;
  /** A resize on the chart, or the first dates of an unscheduled task. */
  setTaskRange(taskId: string, range: DayRange): Promise<Commit | null>;
  shiftDates(request: ShiftRequest): Promise<Commit | null>;
}

function countChangedTasks(commit: Commit): number {
  return commit.changes.tasks?.put?.length ?? 0;
}

export function createScheduleActions(context: StoreContext): ScheduleActions {
  function commitShift(rule: Rule, dayCount: number, precedingCommit?: Commit): Promise<Commit | null> {
    return commitWithUndo(
      context,
      rule,
      (commit) => ({ message: (strings) => strings.shift.tasksShifted(countChangedTasks(commit), dayCount) }),
      precedingCommit,
    );
  }

  /** If `commit` made the task end later, offers the same delay for the tasks from the old day of `movedEdge` onward. */
  function createShiftLaterActions(commit: Commit, taskId: string, movedEdge: keyof DayRange): ToastAction[] {
    const oldRange = getTaskNode(commit.previousRecords, taskId).range;
    const newRange = getTaskNode(commit.records, taskId).range;
    if (!oldRange || !newRange || newRange.endDay <= oldRange.endDay) return [];
    const laterNodes = listLaterNodes(commit.records, taskId, oldRange[movedEdge]);
    if (laterNodes.length === 0) return [];

    const dayCount = newRange.endDay - oldRange.endDay;
    const rule: Rule = () => shiftNodes(laterNodes, dayCount);
    return [{ label: (strings) => strings.shift.shiftLaterTasks, run: () => commitShift(rule, dayCount, commit) }];
  }

  return {
    moveTaskDates: (taskId, dayCount) =>
      commitWithUndo(
        context,
        ({ records }) => moveTaskDates(records, taskId, dayCount),
        (commit) => ({
          message: (strings) => strings.shift.taskMoved(dayCount),
          extraActions: createShiftLaterActions(commit, taskId, 'startDay'),
        }),
      ),
    setTaskRange: (taskId, range) =>
      commitWithUndo(
        context,
        ({ records }) => setTaskRange(records, taskId, range),
        (commit) => ({
          message: (strings) => strings.shift.datesChanged,
          extraActions: createShiftLaterActions(commit, taskId, 'endDay'),
        }),
      ),
    shiftDates: (request) => commitShift(({ records }) => shiftDates(records, request), request.dayCount),
  };
}
