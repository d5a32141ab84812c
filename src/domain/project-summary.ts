import { memoizeByIdentity, sumBy } from './collections';
import { type DayRange, mergeRanges } from './dates';
import type { TaskStatus } from './schemas';
import { deriveParentStatus, type Progress } from './status';
import { listLeaves, type TaskNode, type TaskTree } from './task-tree';

export interface ProjectSummary extends Progress {
  status: TaskStatus;
  range: DayRange | null;
  inProgressCount: number;
}

const countLeavesByStatus = memoizeByIdentity((parent: TaskNode) => {
  const counts: Record<TaskStatus, number> = { notStarted: 0, inProgress: 0, completed: 0 };
  for (const leaf of listLeaves([parent])) counts[leaf.status] += 1;
  return counts;
});

/** Cached per tree and per parent task, so a change recounts only the subtasks of one parent. */
export const summarizeProject = memoizeByIdentity((tree: TaskTree): ProjectSummary => {
  const statusCounts = tree.map(countLeavesByStatus);
  return {
    status: deriveParentStatus(tree.map((parent) => parent.status)),
    range: mergeRanges(tree.map((parent) => parent.range)),
    leafCount: sumBy(tree, (parent) => parent.subtaskProgress?.leafCount ?? 1),
    completedCount: sumBy(statusCounts, (counts) => counts.completed),
    inProgressCount: sumBy(statusCounts, (counts) => counts.inProgress),
  };
});
